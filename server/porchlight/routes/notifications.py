from fastapi import APIRouter

from porchlight.routes.access import CurrentCaller, CurrentMember
from porchlight.routes.dependencies import AppGateways, PageParameters, ReadConnection, WriteSession
from porchlight.schemas.base import Page
from porchlight.schemas.notifications import (
    NotificationPreferences,
    NotificationRead,
    NotificationsSeen,
    PushTokenCreate,
    UnseenSummary,
)
from porchlight.services.notifications import inbox, preferences

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_notifications(
    connection: ReadConnection, member: CurrentMember, page: PageParameters
) -> Page[NotificationRead]:
    return await inbox.list_notifications(connection, member, page=page)


@router.get("/notifications/unseen")
async def summarize_unseen_notifications(connection: ReadConnection, member: CurrentMember) -> UnseenSummary:
    return await inbox.summarize_unseen(connection, member)


@router.post("/notifications/mark-seen", status_code=204)
async def mark_notifications_seen(body: NotificationsSeen, member: CurrentMember, session: WriteSession) -> None:
    await inbox.mark_notifications_seen(session, member, body=body)


@router.get("/me/notification-preferences")
async def get_notification_preferences(connection: ReadConnection, caller: CurrentCaller) -> NotificationPreferences:
    return await preferences.get_preferences(connection, user_id=caller.user_id)


@router.put("/me/notification-preferences")
async def replace_notification_preferences(
    body: NotificationPreferences, caller: CurrentCaller, session: WriteSession
) -> NotificationPreferences:
    return await preferences.replace_preferences(session, user_id=caller.user_id, preferences=body)


@router.post("/me/push-tokens", status_code=204)
async def register_push_token(body: PushTokenCreate, _caller: CurrentCaller, gateways: AppGateways) -> None:
    await gateways.push.register(body.token)
