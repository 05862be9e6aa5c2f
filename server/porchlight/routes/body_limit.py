from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_JSON_BODY_BYTES = 1024 * 1024
# The upload route enforces its own, larger limit.
UPLOAD_PATH = "/files"


class BodyLimitMiddleware:
    """Stops reading a request body at the limit. Starlette's middleware cannot answer in this API's error format."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > MAX_JSON_BODY_BYTES:
                raise HTTPException(413, f"The request body exceeds {MAX_JSON_BODY_BYTES} bytes.")
            return message

        is_limited = scope["type"] == "http" and scope["path"] != UPLOAD_PATH
        await self.app(scope, receive_within_limit if is_limited else receive, send)
