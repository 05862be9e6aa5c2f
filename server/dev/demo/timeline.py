from datetime import timedelta
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.family import DemoFamily
from dev.demo.pictures import AUTUMN, MEADOW, SEA, SUNSET, draw_landscape, upload_picture
from porchlight.models.timeline import TimelineCategory
from porchlight.schemas.timeline import TimelineEntryCreate
from porchlight.services.timeline import create_entry


async def add_demo_data(session: AsyncSession, demo: DemoFamily) -> None:
    alex, sam, mia_id, leo_id = demo.owner, demo.coparent, demo.mia_id, demo.leo_id
    entries = (
        (400, sam, leo_id, "milestone", "Rode to the end of the street with no stabilisers.", ()),
        (290, alex, mia_id, "general", "A long walk, and hot chocolate after.", (AUTUMN, MEADOW, SUNSET)),
        (170, alex, mia_id, "school", "Ten out of ten in spellings. The new list is in her book bag.", ()),
        (75, sam, leo_id, "school", "Nature walk with his class.", (MEADOW,)),
        (26, alex, leo_id, "health", "Slight temperature this evening. Gave 5 ml of paracetamol at 19:00.", ()),
        (2, sam, mia_id, "milestone", "First length without floats! She wants to show everyone.", (SEA, SUNSET)),
    )
    for age_hours, author, child_id, category, text, palettes in entries:
        await demo.backdater.set_age(timedelta(hours=age_hours))
        photo_urls = [await upload_picture(session, demo, author, draw_landscape(palette)) for palette in palettes]
        body = TimelineEntryCreate(
            id=uuid4(), child_id=child_id, category=TimelineCategory(category), body=text, photo_urls=photo_urls
        )
        await create_entry(session, author, body=body)
