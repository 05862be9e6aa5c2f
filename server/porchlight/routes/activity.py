from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from porchlight.routes.access import CurrentMember
from porchlight.routes.dependencies import PageParameters, ReadConnection, WriteSession
from porchlight.schemas.activity import ActivityEntryRead, ActivityPageRequest, DeletedRecordRead, RestorableType
from porchlight.schemas.base import Page
from porchlight.services.history import activity, deleted_records

router = APIRouter(tags=["activity"])


@router.get("/activity")
async def list_activity(
    connection: ReadConnection, member: CurrentMember, page: Annotated[ActivityPageRequest, Query()]
) -> Page[ActivityEntryRead]:
    return await activity.list_entries(connection, member, page=page)


@router.post("/activity/{entry_id}/restore", status_code=204)
async def restore_from_activity_entry(entry_id: UUID, member: CurrentMember, session: WriteSession) -> None:
    await deleted_records.restore_from_entry(session, member, entry_id=entry_id)


@router.get("/deleted-records")
async def list_deleted_records(
    connection: ReadConnection, member: CurrentMember, page: PageParameters
) -> Page[DeletedRecordRead]:
    return await deleted_records.list_deleted_records(connection, member, page=page)


@router.post("/deleted-records/{record_type}/{record_id}/restore", status_code=204)
async def restore_record(
    record_type: RestorableType, record_id: UUID, member: CurrentMember, session: WriteSession
) -> None:
    """An offline app can queue this, because it needs no id that the server assigns."""
    await deleted_records.restore_record(session, member, record_type=record_type, record_id=record_id)
