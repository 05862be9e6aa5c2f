from collections.abc import Iterable, Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import select

from porchlight.database import Executor
from porchlight.errors import InvalidInputError
from porchlight.models.children import Child


def get_referenced_child_ids(values: Mapping[str, Any]) -> set[UUID]:
    """Tables reference children in a column named `child_id` or `child_ids`."""
    return {*values.get("child_ids", ()), values.get("child_id")} - {None}


async def require_children(executor: Executor, *, family_id: UUID, child_ids: Iterable[UUID], field: str) -> None:
    """Raise InvalidInputError for `field` unless every id is a child of the family that is not deleted."""
    unknown_ids = set(child_ids)
    if unknown_ids:
        query = select(Child.id).where(
            Child.family_id == family_id, Child.id.in_(unknown_ids), Child.deleted_at.is_(None)
        )
        unknown_ids -= set(await executor.scalars(query))
    if unknown_ids:
        raise InvalidInputError({field: f"{min(unknown_ids)} is not a child of this family"})


async def require_added_children(
    executor: Executor, *, family_id: UUID, old_values: Mapping[str, Any], new_values: Mapping[str, Any]
) -> None:
    """Validate only the ids that `new_values` adds, so a record that names a deleted child stays editable."""
    await require_children(
        executor,
        family_id=family_id,
        child_ids=get_referenced_child_ids(new_values) - get_referenced_child_ids(old_values),
        field="childIds" if "child_ids" in new_values else "childId",
    )
