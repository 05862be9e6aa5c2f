from sqlalchemy.orm import Mapped

from porchlight.models.base import Base, CreationTime, PrimaryKey


class QueuedMail(Base):
    """Sending the mail deletes the row."""

    __tablename__ = "queued_mails"

    id: Mapped[PrimaryKey]
    recipient: Mapped[str]
    subject: Mapped[str]
    body: Mapped[str]
    created_at: Mapped[CreationTime]
