from datetime import datetime
from typing import Protocol
from uuid import UUID

from porchlight.database import Database
from porchlight.schemas.notifications import Alert, NotificationTarget
from porchlight.services.realtime_notices import AlertNotice, publish_notice


class PushGateway(Protocol):
    """Alerts a user's devices to a notification. The write that caused the notification has already stored it."""

    async def register(self, token: str) -> None: ...

    async def send(
        self, user_id: UUID, title: str, body: str, *, target: NotificationTarget, created_at: datetime
    ) -> None: ...


class InAppPushGateway:
    """Delivers over the user's open sockets. An app without one collects its unseen notifications later."""

    def __init__(self, database: Database) -> None:
        self._database = database

    async def register(self, token: str) -> None:
        """Discard `token`: a socket identifies its device, so this gateway has no reason to hold another identifier."""

    async def send(
        self, user_id: UUID, title: str, body: str, *, target: NotificationTarget, created_at: datetime
    ) -> None:
        alert = Alert(title=title, body=body, target=target, created_at=created_at)
        async with self._database.connect() as connection:
            await publish_notice(connection, AlertNotice(user_id=user_id, alert=alert))
