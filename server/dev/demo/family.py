"""The demo family's members, test logins and children."""

from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.backdating import Backdater
from porchlight.clock import get_current_date, get_current_time
from porchlight.jobs.runner import JobContext
from porchlight.models.accounts import User
from porchlight.models.family import Family, Membership
from porchlight.permissions import Member, Role
from porchlight.schemas.children import ChildCreate
from porchlight.services.accounts.passwords import hash_password
from porchlight.services.children import create_child
from porchlight.services.family.members import list_active_members

DEMO_PASSWORD = "porchlight-demo"
DEMO_TIME_ZONE = "Europe/London"


@dataclass(frozen=True)
class DemoAccount:
    display_name: str
    role: Role
    phone: str | None
    membership_age: timedelta

    def get_email(self, domain: str = "example.com") -> str:
        return f"{self.display_name.lower()}@{domain}"


DEMO_ACCOUNTS = (
    DemoAccount("Alex", Role.OWNER, "07700 900123", timedelta(days=200)),
    DemoAccount("Sam", Role.COPARENT, "07700 900456", timedelta(days=198)),
    DemoAccount("June", Role.GUARDIAN, None, timedelta(days=130)),
)


@dataclass(frozen=True)
class DemoFamily:
    context: JobContext
    backdater: Backdater
    today: date
    owner: Member
    coparent: Member
    guardian: Member
    mia_id: UUID
    leo_id: UUID


async def create_demo_family(session: AsyncSession, context: JobContext, *, email_domain: str) -> DemoFamily:
    owner, coparent, guardian = await create_members(session, email_domain=email_domain)
    today = get_current_date(DEMO_TIME_ZONE)
    mia = ChildCreate(
        id=uuid4(),
        name="Mia",
        birth_date=today - timedelta(days=8 * 365 + 271),
        allergies="Peanuts. Pen is in her school bag.",
        school="Oakfield Primary",
        clothing_sizes="Age 9 clothes, shoe size 2",
        notes="Sleeps best with the landing light on. Reading book goes back on Mondays.",
    )
    leo = ChildCreate(
        id=uuid4(),
        name="Leo",
        birth_date=today - timedelta(days=6 * 365 - 4),
        medication="Blue inhaler, two puffs before sport.",
        school="Oakfield Primary",
        clothing_sizes="Age 6 clothes, shoe size 12",
    )
    backdater = Backdater(session, time_zone=DEMO_TIME_ZONE)
    await backdater.set_days_ago(199)
    for child in (mia, leo):
        await create_child(session, owner, body=child)
    return DemoFamily(context, backdater, today, owner, coparent, guardian, mia.id, leo.id)


async def create_members(session: AsyncSession, *, email_domain: str) -> list[Member]:
    password_hash = await hash_password(DEMO_PASSWORD)
    users = [
        User(
            email=account.get_email(email_domain),
            display_name=account.display_name,
            phone=account.phone,
            password_hash=password_hash,
        )
        for account in DEMO_ACCOUNTS
    ]
    session.add_all(users)
    await session.flush()

    now = get_current_time()
    created_at = now - DEMO_ACCOUNTS[0].membership_age
    family = Family(
        name="The Harper family",
        home_a_label="Maple Road",
        home_b_label="Harbour View",
        owner_id=users[0].id,
        unlocked=True,
        unlocked_at=created_at,
        country_code="GB",
        region_code="ENG",
        currency="GBP",
        time_zone=DEMO_TIME_ZONE,
        created_at=created_at,
    )
    session.add(family)
    await session.flush()

    session.add_all(
        Membership(family_id=family.id, user_id=user.id, role=account.role, joined_at=now - account.membership_age)
        for user, account in zip(users, DEMO_ACCOUNTS, strict=True)
    )
    return await list_active_members(session, family_id=family.id)
