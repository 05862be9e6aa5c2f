from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Response

from porchlight.permissions import Area, Level, Member
from porchlight.routes.access import MemberAccess
from porchlight.routes.dependencies import ReadConnection, WriteSession
from porchlight.routes.responses import send_create_result
from porchlight.schemas.base import Page
from porchlight.schemas.timeline import TimelineEntryCreate, TimelineEntryPatch, TimelineEntryRead, TimelinePageRequest
from porchlight.services import timeline

router = APIRouter(prefix="/timeline-entries", tags=["timeline"])

Viewer = Annotated[Member, Depends(MemberAccess(Area.TIMELINE))]
Editor = Annotated[Member, Depends(MemberAccess(Area.TIMELINE, Level.EDIT))]


@router.get("")
async def list_timeline_entries(
    connection: ReadConnection, member: Viewer, page: Annotated[TimelinePageRequest, Query()]
) -> Page[TimelineEntryRead]:
    return await timeline.list_entries(connection, member, page=page)


@router.post("", status_code=201)
async def create_timeline_entry(
    body: TimelineEntryCreate, member: Editor, session: WriteSession, response: Response
) -> TimelineEntryRead:
    return send_create_result(response, await timeline.create_entry(session, member, body=body))


@router.get("/{entry_id}")
async def get_timeline_entry(entry_id: UUID, connection: ReadConnection, member: Viewer) -> TimelineEntryRead:
    return await timeline.get_entry(connection, member, entry_id=entry_id)


@router.patch("/{entry_id}")
async def update_timeline_entry(
    entry_id: UUID, body: TimelineEntryPatch, member: Editor, session: WriteSession
) -> TimelineEntryRead:
    return await timeline.update_entry(session, member, entry_id=entry_id, body=body)


@router.delete("/{entry_id}", status_code=204)
async def delete_timeline_entry(entry_id: UUID, member: Editor, session: WriteSession) -> None:
    await timeline.delete_entry(session, member, entry_id=entry_id)
