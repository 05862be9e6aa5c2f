from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Response

from porchlight.clock import get_current_time
from porchlight.permissions import Area, Level, Member
from porchlight.routes.access import CurrentCaller, MemberAccess
from porchlight.routes.dependencies import AppDatabase, AppGateways, ReadConnection, WriteSession
from porchlight.routes.responses import send_create_result
from porchlight.schemas.base import Page
from porchlight.schemas.messages import MessageContextRead, MessageCreate, MessagePageRequest, MessageRead, ThreadRead
from porchlight.services.messaging import message_context, message_sending, messages, threads

router = APIRouter(tags=["messages"])

Viewer = Annotated[Member, Depends(MemberAccess(Area.MESSAGES))]
Editor = Annotated[Member, Depends(MemberAccess(Area.MESSAGES, Level.EDIT))]


@router.get("/threads")
async def list_threads(connection: ReadConnection, member: Viewer) -> Page[ThreadRead]:
    return await threads.list_threads(connection, member)


@router.get("/threads/{thread_id}/messages")
async def list_messages(
    thread_id: UUID, connection: ReadConnection, member: Viewer, page: Annotated[MessagePageRequest, Query()]
) -> Page[MessageRead]:
    return await messages.list_messages(connection, member, thread_id=thread_id, page=page)


@router.post("/threads/{thread_id}/messages", status_code=201)
async def send_message(
    thread_id: UUID,
    body: MessageCreate,
    member: Editor,
    caller: CurrentCaller,
    database: AppDatabase,
    gateways: AppGateways,
    response: Response,
) -> MessageRead:
    result = await message_sending.send_message(
        database, gateways.push, member, thread_id=thread_id, body=body, idempotency_key=caller.idempotency_key
    )
    return send_create_result(response, result)


@router.get("/messages/{message_id}/context")
async def get_message_context(message_id: UUID, connection: ReadConnection, member: Viewer) -> MessageContextRead:
    return await message_context.get_message_context(connection, member, message_id=message_id)


@router.post("/messages/{message_id}/mark-read", status_code=204)
async def mark_message_read(message_id: UUID, member: Viewer, session: WriteSession) -> None:
    await messages.mark_read(session, member, message_id=message_id, now=get_current_time())
