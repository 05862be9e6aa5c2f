from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.family import DemoFamily
from porchlight.schemas.contacts import ContactCreate
from porchlight.services.contacts import create_contact


async def add_demo_data(session: AsyncSession, demo: DemoFamily) -> None:
    both_ids = [demo.mia_id, demo.leo_id]
    contacts = (
        ("Riverside Surgery", "Doctor", "020 7946 0321", None, both_ids, "Same-day appointments open at 08:00."),
        ("Oakfield Primary", "School office", "020 7946 0654", "office@oakfield.example.com", both_ids, None),
        ("Priya Nair", "Swimming teacher", "07700 900782", "priya@example.com", [demo.mia_id], None),
        ("Tom Whitfield", "Football coach", "07700 900215", None, [demo.leo_id], "Text him if Leo can't come."),
        ("Hannah Cole", "Babysitter", "07700 900964", None, both_ids, "Free on most Friday evenings."),
    )
    for days_ago, (name, role, phone, email, child_ids, notes) in zip((197, 196, 120, 112, 19), contacts, strict=True):
        await demo.backdater.set_days_ago(days_ago)
        body = ContactCreate(
            id=uuid4(), name=name, role=role, phone=phone, email=email, child_ids=child_ids, notes=notes
        )
        await create_contact(session, demo.owner, body=body)
