"""Lists and restores records between their deletion and their purge."""

from collections.abc import Sequence
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import any_, bindparam, exists, literal, null, select, union_all
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from porchlight.clock import get_current_time
from porchlight.errors import ConflictError
from porchlight.models.audit import AuditAction
from porchlight.models.events import Event, OccurrenceException
from porchlight.models.record import Record, get_record_models
from porchlight.permissions import Level, Member
from porchlight.schemas.activity import DeletedOccurrence, DeletedRecordRead, RestorableType
from porchlight.schemas.base import Page, PageRequest, Schema
from porchlight.services import records
from porchlight.services.calendar.exception_queries import (
    OCCURRENCE_DATE,
    OCCURRENCE_START_DATE,
    OCCURRENCE_TITLE,
    SERIES_EXCEPTIONS_QUERY,
)
from porchlight.services.calendar.occurrence_exceptions import restore_week
from porchlight.services.family.members import lock_family_as_member
from porchlight.services.filters import VISIBLE_AREAS
from porchlight.services.history import activity
from porchlight.services.history.audit import append_audit_entry, describe_record
from porchlight.services.history.purge import RESTORE_PERIOD
from porchlight.services.pagination import Paginator

RESTORABLE_MODELS = {
    model.record_type: model for model in get_record_models() if model.record_type in set(RestorableType)
}


class Deletion(Schema):
    """The last three fields are null unless the deletion is that of one occurrence of event `id`."""

    record_type: RestorableType
    id: UUID
    deleted_at: datetime
    deleted_by: UUID
    occurrence_title: str | None
    occurrence_date: date | None
    start_date: date | None


# An exception is never purged, because it keeps its occurrence out of the series.
OCCURRENCE_DELETIONS = SERIES_EXCEPTIONS_QUERY.with_only_columns(
    literal(Event.record_type).label("record_type"),
    Event.id,
    OccurrenceException.deleted_at,
    OccurrenceException.deleted_by,
    OCCURRENCE_TITLE.label("occurrence_title"),
    OCCURRENCE_DATE.label("occurrence_date"),
    OCCURRENCE_START_DATE.label("start_date"),
).where(OccurrenceException.deleted_at >= bindparam("cutoff"), literal(Event.area.value) == any_(VISIBLE_AREAS))
RECORD_DELETIONS = [
    select(literal(record_type), model.id, model.deleted_at, model.deleted_by, null(), null(), null()).where(
        model.family_id == bindparam("family_id"),
        model.deleted_at.is_not(None),
        literal(model.area.value) == any_(VISIBLE_AREAS),
    )
    for record_type, model in RESTORABLE_MODELS.items()
]
# The first query determines the names and types of the columns.
DELETIONS = union_all(OCCURRENCE_DELETIONS, *RECORD_DELETIONS).subquery()
DELETIONS_PAGINATOR = Paginator(select(DELETIONS), Deletion, sort_keys=("deleted_at", "id"), descending=True)


async def list_deleted_records(
    connection: AsyncConnection, member: Member, *, page: PageRequest
) -> Page[DeletedRecordRead]:
    parameters = {
        "family_id": member.family_id,
        "visible_areas": member.list_visible_areas(),
        "time_zone": member.time_zone,
        "cutoff": get_current_time() - RESTORE_PERIOD,
    }
    deletions = await DELETIONS_PAGINATOR.fetch_page(connection, page, parameters)
    records_by_key = await load_records(connection, deletions.items)
    items = [
        build_deleted_record(deletion, record, member)
        for deletion in deletions.items
        if (record := records_by_key.get((deletion.record_type, deletion.id)))
    ]
    return Page(items=items, next_cursor=deletions.next_cursor)


async def load_records(connection: AsyncConnection, deletions: Sequence[Deletion]) -> dict[tuple[str, UUID], Record]:
    """Run one statement for each record type in `deletions`. A record that was purged meanwhile is omitted."""
    records_by_key: dict[tuple[str, UUID], Record] = {}
    for record_type in {deletion.record_type for deletion in deletions}:
        model = RESTORABLE_MODELS[record_type]
        record_ids = [deletion.id for deletion in deletions if deletion.record_type is record_type]
        for row in await connection.execute(select(*model.list_data_columns()).where(model.id.in_(record_ids))):
            records_by_key[record_type, row.id] = model(**row._asdict())
    return records_by_key


def build_deleted_record(deletion: Deletion, record: Record, member: Member) -> DeletedRecordRead:
    return DeletedRecordRead(
        id=record.id,
        record_type=deletion.record_type,
        area=record.area,
        label=deletion.occurrence_title or record.get_label(),
        deleted_by=deletion.deleted_by,
        deleted_at=deletion.deleted_at,
        restorable_until=deletion.deleted_at + RESTORE_PERIOD,
        can_restore=member.permissions[record.area] is Level.EDIT and record.is_editable_by(member),
        occurrence=DeletedOccurrence.model_validate(deletion) if deletion.occurrence_date else None,
    )


async def restore_record(session: AsyncSession, member: Member, *, record_type: str, record_id: UUID) -> None:
    """Restoring needs the right to delete. Restoring a record that is not deleted changes nothing."""
    model = RESTORABLE_MODELS[record_type]
    member.require_access(model.area, Level.EDIT)
    # A restored expense changes the balance, which a settlement compares under this lock.
    await lock_family_as_member(session, member)
    record = await records.lock_editable_record(session, member, model, record_id=record_id, include_deleted=True)
    if record.deleted_at is None:
        return
    record.deleted_at = record.deleted_by = None
    await session.flush()
    if not await session.scalar(select(exists().where(model.id == record_id, model.build_read_condition(member)))):
        raise ConflictError("child_deleted", f"The child of {record_type} {record_id} must be restored first.")
    await append_audit_entry(session, describe_record(record), actor_id=member.user_id, action=AuditAction.RESTORED)


async def restore_from_entry(session: AsyncSession, member: Member, *, entry_id: UUID) -> None:
    entry = await activity.get_entry(session, member, entry_id=entry_id)
    if "isDeleted" in entry.changes and entry.changes["isDeleted"].new_value:
        member.require_access(Event.area, Level.EDIT)
        await restore_week(session, member, event_id=entry.record_id, week_index=entry.changes["weekIndex"].new_value)
    elif entry.action is AuditAction.DELETED and entry.record_type in RESTORABLE_MODELS:
        await restore_record(session, member, record_type=entry.record_type, record_id=entry.record_id)
    else:
        raise ConflictError("not_restorable", f"Activity entry {entry_id} is not the deletion of a restorable record.")
