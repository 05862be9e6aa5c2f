"""Permanently removes records whose restore period has ended."""

from datetime import timedelta

from sqlalchemy import ColumnElement, delete, exists, func, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.clock import get_current_time
from porchlight.models.audit import AuditEntry
from porchlight.models.children import Child
from porchlight.models.record import Record, get_record_models
from porchlight.services.files.file_attachments import release_files

RESTORE_PERIOD = timedelta(days=30)


async def purge_expired_records(session: AsyncSession) -> None:
    cutoff = get_current_time() - RESTORE_PERIOD
    dependent_models = [model for model in get_record_models() if model is not Child]
    for model in dependent_models:
        await purge_records(session, model, model.deleted_at < cutoff)

    other_authors_records = [
        exists().where(model.family_id == Child.family_id, model.created_by != Child.deleted_by, condition)
        for model in dependent_models
        if (condition := build_child_reference_condition(model)) is not None
    ]
    query = select(Child.id).where(Child.deleted_at < cutoff, ~or_(False, *other_authors_records))
    child_ids = list(await session.scalars(query.with_for_update()))
    for model in dependent_models:
        child_id_column = model.__table__.columns.get("child_id")
        if child_id_column is not None and not child_id_column.nullable:
            await purge_records(session, model, child_id_column.in_(child_ids))
    await purge_records(session, Child, Child.id.in_(child_ids))


def build_child_reference_condition(model: type[Record]) -> ColumnElement[bool] | None:
    """Return the condition that a row of `model` references the enclosing query's child, if it can."""
    columns = model.__table__.columns
    if "child_id" in columns:
        return columns.child_id == Child.id
    if "child_ids" in columns:
        return Child.id == func.any(columns.child_ids)
    return None


async def purge_records(session: AsyncSession, model: type[Record], condition: ColumnElement[bool]) -> None:
    """Delete the matching rows, their files and the field values in their history. Who acted, and when, remains."""
    if model.file_fields:
        await release_files(session, model, record_ids=select(model.id).where(condition).with_for_update())
    purged = delete(model).where(condition).returning(model.id).cte()
    await session.execute(
        update(AuditEntry)
        .where(AuditEntry.record_id.in_(select(purged.c.id)), AuditEntry.record_type == model.record_type)
        .values(label=None, changes={})
        .execution_options(synchronize_session=False)
    )
