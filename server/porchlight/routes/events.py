from uuid import UUID

from fastapi import APIRouter, Response

from porchlight.routes.calendar_access import CalendarEditor, CalendarViewer
from porchlight.routes.dependencies import PageParameters, ReadConnection, WriteSession
from porchlight.routes.responses import send_create_result
from porchlight.schemas.base import Page
from porchlight.schemas.events import EventCreate, EventPatch, EventRead, OccurrencePatch, OccurrenceRead
from porchlight.schemas.fields import CalendarDate
from porchlight.services.calendar import events, occurrence_exceptions

router = APIRouter(prefix="/events", tags=["events"])


@router.get("")
async def list_events(connection: ReadConnection, member: CalendarViewer, page: PageParameters) -> Page[EventRead]:
    return await events.list_events(connection, member, page=page)


@router.post("", status_code=201)
async def create_event(
    body: EventCreate, member: CalendarEditor, session: WriteSession, response: Response
) -> EventRead:
    return send_create_result(response, await events.create_event(session, member, body=body))


@router.get("/{event_id}")
async def get_event(event_id: UUID, connection: ReadConnection, member: CalendarViewer) -> EventRead:
    return await events.get_event(connection, member, event_id=event_id)


@router.patch("/{event_id}")
async def update_event(event_id: UUID, body: EventPatch, member: CalendarEditor, session: WriteSession) -> EventRead:
    return await events.update_event(session, member, event_id=event_id, body=body)


@router.delete("/{event_id}", status_code=204)
async def delete_event(event_id: UUID, member: CalendarEditor, session: WriteSession) -> None:
    await events.delete_event(session, member, event_id=event_id)


@router.patch("/{event_id}/occurrences/{occurrence_date}")
async def update_occurrence(
    event_id: UUID, occurrence_date: CalendarDate, body: OccurrencePatch, member: CalendarEditor, session: WriteSession
) -> OccurrenceRead:
    return await occurrence_exceptions.update_occurrence(
        session, member, event_id=event_id, occurrence_date=occurrence_date, body=body
    )


@router.delete("/{event_id}/occurrences/{occurrence_date}", status_code=204)
async def delete_occurrence(
    event_id: UUID, occurrence_date: CalendarDate, member: CalendarEditor, session: WriteSession
) -> None:
    await occurrence_exceptions.set_occurrence_deleted(
        session, member, event_id=event_id, occurrence_date=occurrence_date, is_deleted=True
    )


@router.post("/{event_id}/occurrences/{occurrence_date}/restore", status_code=204)
async def restore_occurrence(
    event_id: UUID, occurrence_date: CalendarDate, member: CalendarEditor, session: WriteSession
) -> None:
    await occurrence_exceptions.set_occurrence_deleted(
        session, member, event_id=event_id, occurrence_date=occurrence_date, is_deleted=False
    )
