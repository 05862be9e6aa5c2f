"""Shows what the fake gateways recorded."""

from ipaddress import ip_address
from uuid import UUID

from fastapi import APIRouter, Depends, Request

from dev.fakes import FakeMailer, FakePushGateway
from porchlight.errors import NotFoundError
from porchlight.gateways.mailer import Mail
from porchlight.schemas.base import Page, Schema


class PushSendRead(Schema):
    user_id: UUID
    title: str
    body: str


async def require_loopback_client(request: Request) -> None:
    if request.client is None or not ip_address(request.client.host).is_loopback:
        raise NotFoundError("/dev answers loopback clients only.")


def create_dev_router(mailer: FakeMailer, push: FakePushGateway) -> APIRouter:
    router = APIRouter(prefix="/dev", dependencies=[Depends(require_loopback_client)], include_in_schema=False)

    @router.get("/mail")
    async def list_mails(to: str) -> Page[Mail]:
        return Page(items=mailer.list_mails(to), next_cursor=None)

    @router.get("/push")
    async def list_push_sends() -> Page[PushSendRead]:
        return Page(items=[PushSendRead.model_validate(send) for send in reversed(push.sends)], next_cursor=None)

    return router
