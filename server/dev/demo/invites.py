"""An open guardian invite, and the owner's review of the guardian's default levels."""

from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.family import DemoFamily
from porchlight.permissions import Role
from porchlight.services.family.guardian_permissions import update_permissions
from porchlight.services.family.invites import create_invite


async def add_demo_data(session: AsyncSession, demo: DemoFamily) -> None:
    await demo.backdater.set_days_ago(129)
    await update_permissions(session, demo.owner, user_id=demo.guardian.user_id, levels={})
    await demo.backdater.set_age(timedelta(hours=3))
    await create_invite(session, demo.owner, role=Role.GUARDIAN)
