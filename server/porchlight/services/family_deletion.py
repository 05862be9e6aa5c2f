from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.database import run_after_commit
from porchlight.errors import ConflictError
from porchlight.gateways import Gateways
from porchlight.models.audit import AuditAction
from porchlight.permissions import Member
from porchlight.services.audit import append_audit_entry
from porchlight.services.family import describe_family
from porchlight.services.members import lock_family
from porchlight.services.memberships import has_other_members


async def delete_family(session: AsyncSession, owner: Member, *, gateways: Gateways) -> None:
    family = await lock_family(session, family_id=owner.family_id)
    if await has_other_members(session, owner):
        raise ConflictError("family_has_members", "Immediate deletion requires that the owner is the only member.")
    # The entry is deleted with the family; its notice still reaches the owner's open sockets.
    await append_audit_entry(session, describe_family(family), actor_id=owner.user_id, action=AuditAction.DELETED)
    await session.flush()
    await session.delete(family)
    run_after_commit(session, lambda: gateways.file_storage.delete_directory(str(owner.family_id)))
