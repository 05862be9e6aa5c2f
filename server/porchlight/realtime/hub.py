"""Delivers notices to the sockets of this process."""

import asyncio
from collections import defaultdict
from collections.abc import Coroutine, Iterable
from dataclasses import dataclass, field
from uuid import UUID

import structlog

from porchlight.database import Database
from porchlight.errors import MembershipRequiredError, UnauthenticatedError
from porchlight.realtime.client import CloseCode, SocketClient
from porchlight.realtime.frame_builder import build_frame
from porchlight.schemas.frames import NotificationFrame
from porchlight.services.accounts.auth_sessions import resolve_caller
from porchlight.services.family.members import list_active_members
from porchlight.services.realtime_notices import AlertNotice, FamilyNotice, Notice, RevocationNotice

logger = structlog.get_logger()


@dataclass
class FamilyGroup:
    clients: set[SocketClient] = field(default_factory=set)
    # asyncio.Lock is first in, first out, so a family's frames keep the order of its notices.
    delivery_lock: asyncio.Lock = field(default_factory=asyncio.Lock)


class SocketHub:
    def __init__(self, database: Database) -> None:
        # Set while the LISTEN connection is up. Without it a socket would miss notices.
        self.is_listening = asyncio.Event()
        self._database = database
        self._group_by_family_id: defaultdict[UUID, FamilyGroup] = defaultdict(FamilyGroup)
        self._clients_by_user_id: defaultdict[UUID, set[SocketClient]] = defaultdict(set)
        self._tasks: set[asyncio.Task[None]] = set()

    def add_client(self, client: SocketClient) -> None:
        self._group_by_family_id[client.family_id].clients.add(client)
        self._clients_by_user_id[client.user_id].add(client)
        if not self.is_listening.is_set():
            client.close(CloseCode.TRY_AGAIN_LATER)

    def remove_client(self, client: SocketClient) -> None:
        self._group_by_family_id[client.family_id].clients.remove(client)
        if not self._group_by_family_id[client.family_id].clients:
            del self._group_by_family_id[client.family_id]
        self._clients_by_user_id[client.user_id].remove(client)
        if not self._clients_by_user_id[client.user_id]:
            del self._clients_by_user_id[client.user_id]

    def suspend(self) -> None:
        """Close every socket, so that each app catches up over REST when it reconnects."""
        self.is_listening.clear()
        for group in self._group_by_family_id.values():
            request_reconnection(group.clients)

    def dispatch(self, notice: Notice) -> None:
        """A notice for a family or user without a socket in this process costs no query."""
        if isinstance(notice, AlertNotice):
            for client in self._clients_by_user_id.get(notice.user_id, ()):
                client.send(NotificationFrame(notification=notice.alert))
        elif isinstance(notice, RevocationNotice):
            for client in self._clients_by_user_id.get(notice.user_id, ()):
                self.recheck_token(client)
        elif group := self._group_by_family_id.get(notice.family_id):
            self._start_task(self._deliver(notice, group), group.clients)

    def recheck_token(self, client: SocketClient) -> None:
        self._start_task(self._close_if_revoked(client), {client})

    def _start_task(self, delivery: Coroutine[None, None, None], affected_clients: set[SocketClient]) -> None:
        async def run_delivery() -> None:
            try:
                await delivery
            except Exception:
                logger.exception("notice_delivery_failed")
                request_reconnection(affected_clients)

        task = asyncio.create_task(run_delivery())
        self._tasks.add(task)
        task.add_done_callback(self._tasks.discard)

    async def _close_if_revoked(self, client: SocketClient) -> None:
        try:
            async with self._database.connect() as connection:
                await resolve_caller(connection, auth_session_id=client.auth_session_id)
        except UnauthenticatedError as error:
            client.refuse(error)

    async def _deliver(self, notice: FamilyNotice, group: FamilyGroup) -> None:
        async with group.delivery_lock, self._database.connect() as connection:
            # Taken before the query, which might not include the membership of a client that connects later.
            clients = list(group.clients)
            members = await list_active_members(connection, family_id=notice.family_id)
            member_by_id = {member.membership_id: member for member in members}
            for client in clients:
                member = member_by_id.get(client.membership_id)
                if member is None:
                    client.refuse(MembershipRequiredError("The socket's membership has ended."))
                elif frame := await build_frame(connection, member, notice):
                    client.send(frame)


def request_reconnection(clients: Iterable[SocketClient]) -> None:
    for client in clients:
        client.close(CloseCode.TRY_AGAIN_LATER)
