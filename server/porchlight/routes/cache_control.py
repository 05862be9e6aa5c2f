from starlette.types import ASGIApp, Message, Receive, Scope, Send

NO_STORE_HEADER = (b"cache-control", b"no-store")


class NoStoreMiddleware:
    """Forbids HTTP caching. iOS and Android otherwise keep responses on disk, where no sign-out deletes them."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_header(message: Message) -> None:
            if message["type"] == "http.response.start":
                message["headers"] = [*message.get("headers", ()), NO_STORE_HEADER]
            await send(message)

        await self.app(scope, receive, send_with_header if scope["type"] == "http" else send)
