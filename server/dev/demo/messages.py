from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.family import DemoFamily
from dev.demo.pictures import MEADOW, draw_landscape, upload_picture
from porchlight.clock import get_current_time
from porchlight.permissions import Member
from porchlight.schemas.messages import MessageCreate
from porchlight.services.messaging.message_sending import store_message
from porchlight.services.messaging.messages import mark_read
from porchlight.services.messaging.threads import list_threads

READ_DELAY = timedelta(minutes=2)


async def add_demo_data(session: AsyncSession, demo: DemoFamily) -> None:
    alex, sam = demo.owner, demo.coparent
    family_thread, *pair_threads = (await list_threads(session, alex)).items
    pair_id = next(thread.id for thread in pair_threads if sam.user_id in thread.member_ids)
    photo_url = await upload_picture(session, demo, sam, draw_landscape(MEADOW))

    async def add_message(
        thread_id: UUID, sender: Member, text: str, *, minutes_ago: int, url: str | None = None, is_read: bool = True
    ) -> None:
        sent_at = get_current_time() - timedelta(minutes=minutes_ago)
        body = MessageCreate(id=uuid4(), text=text, attachment_url=url)
        await store_message(session, sender, thread_id=thread_id, body=body, now=sent_at)
        if is_read:
            await mark_read(session, sam if sender is alex else alex, message_id=body.id, now=sent_at + READ_DELAY)

    await add_message(family_thread.id, alex, "Term dates are up: https://example.com/term-dates", minutes_ago=4400)
    await add_message(family_thread.id, sam, "Thanks, I've put half term in the calendar.", minutes_ago=4370)
    await add_message(family_thread.id, sam, "Mia's class assembly starts at 9:15.", minutes_ago=95, is_read=False)

    await add_message(pair_id, alex, "Leo's reading book is in the front pocket of his bag.", minutes_ago=1620)
    await add_message(pair_id, sam, "Found it. He read six pages tonight.", minutes_ago=1490)
    await add_message(pair_id, sam, "Could you pop the football boots in the bag for tomorrow?", minutes_ago=61)
    await add_message(pair_id, sam, "Pitch 2, by the trees", minutes_ago=60, url=photo_url)
    await add_message(pair_id, alex, "Packed. Shin pads too.", minutes_ago=47)
    await add_message(pair_id, sam, "Thank you!", minutes_ago=45, is_read=False)
