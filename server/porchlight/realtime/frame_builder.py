from sqlalchemy.ext.asyncio import AsyncConnection

from porchlight.permissions import Member
from porchlight.schemas.frames import ChangeFrame, MessageFrame, ReadFrame, ServerFrame
from porchlight.services.messaging.message_access import find_readable_message
from porchlight.services.realtime_notices import ChangeNotice, FamilyNotice, MessageNotice


async def build_frame(connection: AsyncConnection, member: Member, notice: FamilyNotice) -> ServerFrame | None:
    """Return what `member` may learn of `notice`, by the same rules as a REST request."""
    if isinstance(notice, ChangeNotice):
        if member.can_view(notice.area, notice.audience):
            return ChangeFrame(area=notice.area)
        return ChangeFrame(area=None) if notice.affects_family else None
    message = await find_readable_message(connection, member, message_id=notice.message_id)
    if message is None:
        return None
    if isinstance(notice, MessageNotice):
        return MessageFrame(message=message)
    return ReadFrame(
        thread_id=message.thread_id,
        message_id=message.id,
        sequence=message.sequence,
        user_id=notice.user_id,
        read_at=notice.read_at,
    )
