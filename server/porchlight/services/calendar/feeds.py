"""Creates, revokes and resolves the tokens of ICS subscriptions."""

import secrets
from hashlib import sha256

from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from porchlight.clock import get_current_time
from porchlight.errors import NotFoundError
from porchlight.models.calendar_feeds import CalendarFeed
from porchlight.models.family import Family, Membership
from porchlight.permissions import Member
from porchlight.schemas.calendar import CalendarFeedStatus
from porchlight.services.family.members import IS_ACTIVE, MEMBER_COLUMNS, build_member

SUBSCRIBER_QUERY = (
    select(*MEMBER_COLUMNS)
    .select_from(CalendarFeed)
    .join(Membership, (Membership.id == CalendarFeed.membership_id) & IS_ACTIVE)
    .join(Family, Family.id == Membership.family_id)
    .where(CalendarFeed.token_hash == bindparam("token_hash"))
)


async def get_feed_status(connection: AsyncConnection, member: Member) -> CalendarFeedStatus:
    query = select(CalendarFeed.created_at, CalendarFeed.last_used_at).filter_by(membership_id=member.membership_id)
    row = (await connection.execute(query)).first()
    return CalendarFeedStatus.model_validate(row) if row else CalendarFeedStatus()


async def issue_feed_token(session: AsyncSession, member: Member) -> str:
    """Return a new token, which replaces the member's previous one. Only its hash is stored."""
    token = secrets.token_urlsafe(32)
    values = {"token_hash": hash_feed_token(token), "created_at": get_current_time(), "last_used_at": None}
    await session.execute(
        insert(CalendarFeed)
        .values(membership_id=member.membership_id, family_id=member.family_id, **values)
        .on_conflict_do_update(index_elements=["membership_id"], set_=values)
    )
    return token


async def revoke_feed_token(session: AsyncSession, member: Member) -> None:
    await session.execute(delete(CalendarFeed).filter_by(membership_id=member.membership_id))


async def resolve_subscriber(connection: AsyncConnection, *, token: str) -> Member:
    """Return the token's member with their current permissions, and record the use."""
    token_hash = hash_feed_token(token)
    row = (await connection.execute(SUBSCRIBER_QUERY, {"token_hash": token_hash})).first()
    if row is None:
        raise NotFoundError("The feed token is unknown or revoked.")
    await connection.execute(
        update(CalendarFeed).filter_by(token_hash=token_hash).values(last_used_at=get_current_time())
    )
    return build_member(row)


def hash_feed_token(token: str) -> str:
    # A token has 256 random bits, so it needs no salt and no slow hash.
    return sha256(token.encode()).hexdigest()
