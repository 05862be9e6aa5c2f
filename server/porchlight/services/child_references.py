from collections.abc import Collection, Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import select

from porchlight.database import Executor
from porchlight.errors import InvalidInputError
from porchlight.models.children import Child


def get_referenced_child_ids(values: Mapping[str, Any]) -> set[UUID]:
    """Tables reference children in a column named `child_id` or `child_ids`."""
    return {*values.get("child_ids", ()), values.get("child_id")} - {None}


async def filter_current_child_ids(executor: Executor, *, family_id: UUID, child_ids: Collection[UUID]) -> list[UUID]:
    """Return those of `child_ids`, in their order, that name a child of the family that is not deleted."""
    if not child_ids:
        return []
    query = select(Child.id).where(Child.family_id == family_id, Child.id.in_(child_ids), Child.deleted_at.is_(None))
    current_ids = set(await executor.scalars(query))
    return [child_id for child_id in child_ids if child_id in current_ids]


async def require_added_children(
    executor: Executor, *, family_id: UUID, old_values: Mapping[str, Any], new_values: Mapping[str, Any]
) -> None:
    """Validate only the ids that `new_values` adds, so a record that names a deleted child stays editable."""
    added_ids = get_referenced_child_ids(new_values) - get_referenced_child_ids(old_values)
    current_ids = await filter_current_child_ids(executor, family_id=family_id, child_ids=added_ids)
    if unknown_ids := added_ids.difference(current_ids):
        field = "childIds" if "child_ids" in new_values else "childId"
        raise InvalidInputError({field: f"{min(unknown_ids)} is not a child of this family"})
