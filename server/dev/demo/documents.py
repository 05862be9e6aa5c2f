from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.family import DemoFamily
from dev.demo.pictures import draw_paper, upload_picture
from porchlight.models.documents import DocumentCategory
from porchlight.schemas.documents import DocumentCreate
from porchlight.services.documents import create_document


async def add_demo_data(session: AsyncSession, demo: DemoFamily) -> None:
    documents = (
        (demo.owner, None, "school", "Term dates", "PDF", ["Oakfield Primary", "Gates open at 08:40."]),
        (demo.coparent, demo.leo_id, "id", "Birth certificate", "JPEG", ["Name: Leo Harper", "Certified copy"]),
        (demo.coparent, demo.leo_id, "medical", "Asthma plan", "JPEG", ["Blue inhaler: two puffs before sport."]),
        (demo.owner, demo.mia_id, "medical", "Allergy action plan", "PDF", ["Mia Harper", "Allergic to peanuts."]),
    )
    for days_ago, document in zip((135, 96, 33, 11), documents, strict=True):
        uploader, child_id, category, title, image_format, lines = document
        await demo.backdater.set_days_ago(days_ago)
        file_url = await upload_picture(session, demo, uploader, draw_paper(title, lines, image_format=image_format))
        body = DocumentCreate(
            id=uuid4(), title=title, category=DocumentCategory(category), child_id=child_id, file_url=file_url
        )
        await create_document(session, uploader, body=body)
