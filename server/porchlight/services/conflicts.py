"""Last write wins, field by field."""

from collections.abc import Iterable, Mapping
from datetime import datetime
from typing import Any

from pydantic.alias_generators import to_camel
from pydantic_core import to_jsonable_python
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.errors import StaleWriteError
from porchlight.models.audit import AuditEntry
from porchlight.models.record import Record


def expand_field_groups(names: Iterable[str], field_groups: Iterable[frozenset[str]]) -> set[str]:
    expanded_names = set(names)
    return expanded_names.union(*(group for group in field_groups if group & expanded_names))


async def reject_stale_write(
    session: AsyncSession, record: Record, *, edited_at: datetime, current_values: Mapping[str, Any]
) -> None:
    """Raise StaleWriteError if an edit later than `edited_at` changed an attribute named in `current_values`.

    The error names a field group whole, because the app keeps or replaces its values together.
    """
    query = select(func.jsonb_object_keys(AuditEntry.changes), AuditEntry.edited_at).where(
        # Clients choose ids, so an id is unique only among the stored rows of one record type.
        AuditEntry.family_id == record.family_id,
        AuditEntry.record_type == record.record_type,
        AuditEntry.record_id == record.id,
        AuditEntry.edited_at > edited_at,
    )
    later_edits = (await session.execute(query)).all()
    later_fields = {field for field, _ in later_edits}
    stale_names = expand_field_groups(
        (name for name in current_values if to_camel(name) in later_fields), record.field_groups
    )
    conflicts = {to_camel(name): value for name, value in current_values.items() if name in stale_names}
    if conflicts:
        latest_edit_time = max(edit_time for _, edit_time in later_edits if edit_time)
        raise StaleWriteError(to_jsonable_python(conflicts), updated_at=latest_edit_time)
