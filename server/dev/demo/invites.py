"""An open guardian invite, and the owner's review of the guardian's default levels."""

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.family import DemoFamily
from porchlight.permissions import Role
from porchlight.services.family.guardian_permissions import update_permissions
from porchlight.services.family.invites import create_invite


async def add_demo_data(session: AsyncSession, demo: DemoFamily) -> None:
    await create_invite(session, demo.owner, role=Role.GUARDIAN)
    await update_permissions(session, demo.owner, user_id=demo.guardian.user_id, levels={})
