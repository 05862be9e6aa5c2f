from collections.abc import Mapping
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.errors import ConflictError, InvalidInputError
from porchlight.models.audit import AuditAction
from porchlight.models.family import GuardianPermission
from porchlight.permissions import Area, Audience, Level, Member
from porchlight.schemas.family import PermissionsRead
from porchlight.services.family.members import lock_family
from porchlight.services.family.memberships import describe_membership, get_active_member
from porchlight.services.history.audit import append_audit_entry, compute_changes


async def update_permissions(
    session: AsyncSession, owner: Member, *, user_id: UUID, levels: Mapping[Area, Level]
) -> PermissionsRead:
    """Every area is stored, also for empty `levels`, which marks the guardian's permissions as reviewed."""
    if levels.get(Area.CHILDREN) is Level.EDIT:
        raise InvalidInputError({Area.CHILDREN: "must be 'none' or 'view'"})
    await lock_family(session, family_id=owner.family_id)
    guardian = await get_active_member(session, family_id=owner.family_id, user_id=user_id)
    if guardian.is_parent:
        raise ConflictError("not_a_guardian", f"User {user_id} has role '{guardian.role}'.")

    new_levels = {**guardian.permissions, **levels}
    statement = insert(GuardianPermission).values(
        [{"membership_id": guardian.membership_id, "area": area, "level": level} for area, level in new_levels.items()]
    )
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=["membership_id", "area"], set_={"level": statement.excluded.level}
        )
    )
    permissions = PermissionsRead.model_validate(new_levels)
    changes = compute_changes(
        PermissionsRead.model_validate(guardian.permissions).model_dump(), permissions.model_dump()
    )
    if changes:
        await append_audit_entry(
            session,
            describe_membership(guardian, Audience.PARENTS),
            actor_id=owner.user_id,
            action=AuditAction.UPDATED,
            changes=changes,
        )
    return permissions
