"""The state machine of all request kinds. A pending request becomes approved, declined or withdrawn, once."""

from collections.abc import Collection, Mapping
from dataclasses import replace
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.clock import get_current_time
from porchlight.errors import ActionForbiddenError, ConflictError, NotFoundError
from porchlight.models.audit import AuditAction
from porchlight.models.family import HOME_BY_ROLE
from porchlight.models.requests import ParentRequest, RequestKind, RequestStatus
from porchlight.permissions import Audience, Member
from porchlight.schemas.schedule_requests import SwapNight
from porchlight.services import records
from porchlight.services.calendar.holiday_events import create_holiday_event
from porchlight.services.family.members import list_active_members, lock_family_as_member
from porchlight.services.history.audit import announce_change, append_audit_entry, compute_changes, describe_record
from porchlight.services.schedule.resolver import load_schedules
from porchlight.services.schedule.rules import list_nights


async def submit_request(session: AsyncSession, member: Member, *, values: Mapping[str, Any]) -> bool:
    """Store the request and return False for a replay. With no other parent to respond, it is approved at once."""
    await lock_family_as_member(session, member)
    request, is_created = await records.create_record(
        session, member, ParentRequest, values={**values, "requester_home": HOME_BY_ROLE[member.role]}
    )
    if request.kind is not values["kind"]:
        raise ConflictError("id_in_use", f"id {request.id} belongs to a request of kind '{request.kind}'.")
    members = await list_active_members(session, family_id=member.family_id)
    if is_created and not any(other.is_parent and other.user_id != member.user_id for other in members):
        await apply_request(session, member, request)
        await close_request(session, request, status=RequestStatus.APPROVED, actor_id=member.user_id)
    return is_created


async def change_status(
    session: AsyncSession,
    member: Member,
    *,
    request_id: UUID,
    kinds: Collection[RequestKind],
    status: RequestStatus,
    note: str | None,
) -> None:
    """The row lock lets exactly one of several concurrent calls succeed."""
    request = await records.lock_record(session, member, ParentRequest, record_id=request_id)
    if request.kind not in kinds:
        raise NotFoundError(f"Request {request_id} has kind '{request.kind}'.")
    is_requester = request.created_by == member.user_id
    if status is RequestStatus.WITHDRAWN and not is_requester:
        raise ActionForbiddenError(f"Only the requester may withdraw request {request_id}.")
    if status is not RequestStatus.WITHDRAWN and is_requester:
        raise ActionForbiddenError(f"The requester may not respond to request {request_id}.")
    if request.status is not RequestStatus.PENDING:
        raise ConflictError("status_changed", f"Request {request_id} has status '{request.status}', not 'pending'.")

    if status is RequestStatus.APPROVED:
        await apply_request(session, member, request)
    await close_request(session, request, status=status, actor_id=member.user_id, note=note)


async def withdraw_pending_requests(session: AsyncSession, requester: Member, *, actor_id: UUID) -> None:
    query = select(ParentRequest).where(
        ParentRequest.family_id == requester.family_id,
        ParentRequest.created_by == requester.user_id,
        ParentRequest.status == RequestStatus.PENDING,
    )
    for request in (await session.scalars(query.with_for_update(key_share=True))).all():
        await close_request(session, request, status=RequestStatus.WITHDRAWN, actor_id=actor_id)


async def apply_request(session: AsyncSession, member: Member, request: ParentRequest) -> None:
    """Perform the side effects of an approval. `request` is still pending, so the schedule does not include it."""
    if request.kind is RequestKind.HOLIDAY:
        await create_holiday_event(
            session,
            member,
            request_id=request.id,
            start_date=request.start_date,
            end_date=request.end_date or request.start_date,
            child_ids=request.child_ids,
            home=request.requester_home,
            destination=request.destination,
        )
    if request.nights is not None:
        request.previous_nights = await list_replaced_nights(session, request)
    # Guardians do not see requests, but they see the nights that an approval changes.
    await announce_change(session, replace(describe_record(request), audience=Audience.MEMBERS))


async def list_replaced_nights(session: AsyncSession, swap: ParentRequest) -> list[dict[str, Any]]:
    dates = [SwapNight.model_validate(night).date for night in swap.nights or []]
    if not dates:
        return []
    schedules = await load_schedules(session, family_id=swap.family_id, start_date=min(dates), end_date=max(dates))
    affected_schedules = {child_id: schedule for child_id, schedule in schedules.items() if child_id in swap.child_ids}
    return [night.model_dump(mode="json") for night in list_nights(affected_schedules, dates)]


async def close_request(
    session: AsyncSession, request: ParentRequest, *, status: RequestStatus, actor_id: UUID, note: str | None = None
) -> None:
    request.status = status
    request.responded_at = request.updated_at = get_current_time()
    if status is not RequestStatus.WITHDRAWN and actor_id != request.created_by:
        request.responder_id = actor_id
        request.response_note = note or None
    await append_audit_entry(
        session,
        describe_record(request),
        actor_id=actor_id,
        action=AuditAction(status),
        changes=compute_changes(
            {"status": RequestStatus.PENDING}, {"status": status, "response_note": request.response_note}
        ),
    )
    await session.flush()
