from typing import Protocol
from uuid import UUID

from porchlight.database import Database


class PushGateway(Protocol):
    async def register(self, token: str) -> None: ...

    async def send(self, user_id: UUID, title: str, body: str) -> None: ...


class InAppPushGateway:
    def __init__(self, database: Database) -> None:
        self._database = database

    async def register(self, token: str) -> None:
        raise NotImplementedError

    async def send(self, user_id: UUID, title: str, body: str) -> None:
        raise NotImplementedError
