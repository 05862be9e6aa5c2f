"""The behaviour that all record types share: replay, last write wins and soft delete."""

from collections.abc import Mapping
from datetime import datetime
from typing import Any, Generic, NamedTuple, TypeVar
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import Select, bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from porchlight.clock import get_current_time
from porchlight.errors import ActionForbiddenError, ConflictError, NotFoundError
from porchlight.models.audit import AuditAction
from porchlight.models.record import Record
from porchlight.permissions import Member
from porchlight.services.child_references import require_added_children
from porchlight.services.conflicts import expand_field_groups, reject_stale_write
from porchlight.services.files.file_attachments import attach_files
from porchlight.services.history.audit import append_audit_entry, compute_changes, describe_record

RecordT = TypeVar("RecordT", bound=Record)
SchemaT = TypeVar("SchemaT", bound=BaseModel)
ValueT = TypeVar("ValueT")

RowQuery = Select[*tuple[Any, ...]]


class CreateResult(NamedTuple, Generic[ValueT]):
    """`is_created` is False for the author's replay of an id."""

    value: ValueT
    is_created: bool


def select_records(model: type[Record]) -> RowQuery:
    """Return a query for a family's rows that are not deleted. It takes the parameter `family_id`."""
    return select(*model.list_data_columns()).where(
        model.family_id == bindparam("family_id"), model.deleted_at.is_(None)
    )


async def read_record(
    connection: AsyncConnection, member: Member, query: RowQuery, schema: type[SchemaT], *, record_id: UUID
) -> SchemaT:
    """`query` is built on `select_records`."""
    result = await connection.execute(
        query.where(query.selected_columns.id == record_id), {"family_id": member.family_id}
    )
    row = result.mappings().first()
    if row is None:
        raise NotFoundError(f"Record {record_id} does not exist.")
    return schema.model_validate(dict(row))


async def create_record(
    session: AsyncSession, member: Member, model: type[RecordT], *, values: Mapping[str, Any]
) -> CreateResult[RecordT]:
    """Insert a row with the client's `values["id"]`. A replay returns the stored row, even a deleted one."""
    if await session.get(model, values["id"]) is None:
        record = await insert_record(session, member, model, values=values)
        if record is not None:
            return CreateResult(record, is_created=True)
    stored_record = await session.get_one(model, values["id"])
    if (stored_record.family_id, stored_record.created_by) != (member.family_id, member.user_id):
        raise ConflictError("id_in_use", f"id {values['id']} belongs to another author's record.")
    return CreateResult(stored_record, is_created=False)


async def insert_record(
    session: AsyncSession, member: Member, model: type[RecordT], *, values: Mapping[str, Any]
) -> RecordT | None:
    """Return None if a concurrent request committed the same id first."""
    await require_added_children(session, family_id=member.family_id, old_values={}, new_values=values)
    now = get_current_time()
    statement = insert(model).values(
        **values, family_id=member.family_id, created_by=member.user_id, created_at=now, updated_at=now
    )
    record = await session.scalar(statement.on_conflict_do_nothing(index_elements=["id"]).returning(model))
    if record is not None:
        await attach_files(session, member, record)
        changes = compute_changes({}, {name: value for name, value in values.items() if name != "id"})
        await append_audit_entry(
            session, describe_record(record), actor_id=member.user_id, action=AuditAction.CREATED, changes=changes
        )
    return record


async def lock_record(
    session: AsyncSession, member: Member, model: type[RecordT], *, record_id: UUID, include_deleted: bool = False
) -> RecordT:
    query = select(model).where(model.id == record_id, model.family_id == member.family_id)
    record = await session.scalar(query.with_for_update(key_share=True).execution_options(populate_existing=True))
    if record is None or (record.deleted_at is not None and not include_deleted):
        raise NotFoundError(f"{model.record_type} {record_id} does not exist.")
    return record


async def lock_editable_record(
    session: AsyncSession, member: Member, model: type[RecordT], *, record_id: UUID, include_deleted: bool = False
) -> RecordT:
    record = await lock_record(session, member, model, record_id=record_id, include_deleted=include_deleted)
    if not record.is_editable_by(member):
        raise ActionForbiddenError(f"The caller may not change {model.record_type} {record_id}.")
    return record


async def update_record(
    session: AsyncSession, member: Member, record: Record, *, values: Mapping[str, Any], edited_at: datetime
) -> None:
    """Apply `values` to the locked `record`. A future `edited_at` counts as the current time."""
    changed_values = {name: value for name, value in values.items() if value != getattr(record, name)}
    if not changed_values:
        return
    edited_at = min(edited_at, get_current_time())
    old_values = {name: getattr(record, name) for name in expand_field_groups(changed_values, record.field_groups)}
    await reject_stale_write(session, record, edited_at=edited_at, current_values=old_values)
    await require_added_children(session, family_id=member.family_id, old_values=old_values, new_values=changed_values)

    for name, value in changed_values.items():
        setattr(record, name, value)
    await attach_files(session, member, record, old_values=old_values)
    record.updated_at = max(record.updated_at, edited_at)
    await append_audit_entry(
        session,
        describe_record(record),
        actor_id=member.user_id,
        action=AuditAction.UPDATED,
        changes=compute_changes(old_values, changed_values),
        edited_at=edited_at,
    )


async def delete_record(session: AsyncSession, member: Member, model: type[RecordT], *, record_id: UUID) -> RecordT:
    """Mark the record as deleted. Deleting it again changes nothing."""
    record = await lock_editable_record(session, member, model, record_id=record_id, include_deleted=True)
    if record.deleted_at is None:
        record.deleted_at = get_current_time()
        record.deleted_by = member.user_id
        await append_audit_entry(session, describe_record(record), actor_id=member.user_id, action=AuditAction.DELETED)
    return record
