import datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from porchlight.models.base import Base, PrimaryKey

# Stands for a family without a region in `region_codes`.
NO_REGION = ""


class PublicHolidayCache(Base):
    """A copy of the bundled JSON files, replaced by the job `load_public_holidays`."""

    __tablename__ = "public_holiday_cache"
    __table_args__ = (Index(None, "country_code", "date"),)

    id: Mapped[PrimaryKey]
    country_code: Mapped[str]
    # None if every region observes the holiday.
    region_codes: Mapped[list[str] | None]
    year: Mapped[int]
    date: Mapped[datetime.date]
    name: Mapped[str]
    local_name: Mapped[str]
