"""Lists and restores records between their deletion and their purge."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import any_, bindparam, exists, literal, select, union_all
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from porchlight.errors import ConflictError
from porchlight.models.audit import AuditAction
from porchlight.models.record import Record, get_record_models
from porchlight.permissions import Level, Member
from porchlight.schemas.activity import DeletedRecordRead, RestorableType
from porchlight.schemas.base import Page, Schema
from porchlight.services import records
from porchlight.services.family.members import lock_family_as_member
from porchlight.services.filters import VISIBLE_AREAS
from porchlight.services.history import activity
from porchlight.services.history.audit import append_audit_entry, describe_record
from porchlight.services.history.purge import RESTORE_PERIOD
from porchlight.services.pagination import PageRequest, Paginator

RESTORABLE_MODELS = {
    model.record_type: model for model in get_record_models() if model.record_type in set(RestorableType)
}


class Deletion(Schema):
    record_type: RestorableType
    id: UUID
    deleted_at: datetime


DELETIONS = union_all(
    *(
        select(literal(record_type).label("record_type"), model.id, model.deleted_at).where(
            model.family_id == bindparam("family_id"),
            model.deleted_at.is_not(None),
            literal(model.area.value) == any_(VISIBLE_AREAS),
        )
        for record_type, model in RESTORABLE_MODELS.items()
    )
).subquery()
DELETIONS_PAGINATOR = Paginator(select(DELETIONS), Deletion, sort_keys=("deleted_at", "id"), descending=True)


async def list_deleted_records(
    connection: AsyncConnection, member: Member, *, page: PageRequest
) -> Page[DeletedRecordRead]:
    parameters = {"family_id": member.family_id, "visible_areas": member.list_visible_areas()}
    deletions = await DELETIONS_PAGINATOR.fetch_page(connection, page, parameters)
    items = [build_deleted_record(record, member) for record in await load_records(connection, deletions.items)]
    items.sort(key=lambda item: (item.deleted_at, item.id), reverse=True)
    return Page(items=items, next_cursor=deletions.next_cursor)


async def load_records(connection: AsyncConnection, deletions: Sequence[Deletion]) -> list[Record]:
    """Run one statement for each record type in `deletions`. A record that was restored meanwhile is omitted."""
    loaded_records: list[Record] = []
    for record_type in {deletion.record_type for deletion in deletions}:
        model = RESTORABLE_MODELS[record_type]
        record_ids = [deletion.id for deletion in deletions if deletion.record_type is record_type]
        query = select(model.__table__).where(model.id.in_(record_ids), model.deleted_at.is_not(None))
        loaded_records += [model(**row._asdict()) for row in await connection.execute(query)]
    return loaded_records


def build_deleted_record(record: Record, member: Member) -> DeletedRecordRead:
    assert record.deleted_at is not None
    assert record.deleted_by is not None
    return DeletedRecordRead(
        id=record.id,
        record_type=RestorableType(record.record_type),
        area=record.area,
        label=record.get_label(),
        deleted_by=record.deleted_by,
        deleted_at=record.deleted_at,
        restorable_until=record.deleted_at + RESTORE_PERIOD,
        can_restore=member.permissions[record.area] is Level.EDIT and record.is_editable_by(member),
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
    if entry.action is not AuditAction.DELETED or entry.record_type not in RESTORABLE_MODELS:
        raise ConflictError("not_restorable", f"Activity entry {entry_id} is not the deletion of a restorable record.")
    await restore_record(session, member, record_type=entry.record_type, record_id=entry.record_id)
