"""Production logs: one JSON object per line, with no token, code, email address or family content."""

import logging
import sys
import time
import traceback
from uuid import uuid4

import structlog
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.typing import ExcInfo, Processor

logger = structlog.get_logger()


def describe_exception(exc_info: ExcInfo) -> list[dict[str, object]]:
    """Return the type and stack of an exception and its causes. Messages are omitted: they quote rejected values."""
    descriptions: list[dict[str, object]] = []
    error: traceback.TracebackException | None = traceback.TracebackException(*exc_info, lookup_lines=False)
    while error is not None:
        stack = [f"{frame.filename}:{frame.lineno} in {frame.name}" for frame in error.stack]
        descriptions.append({"type": error.exc_type.__name__, "stack": stack})
        error = error.__cause__ or error.__context__
    return descriptions


def configure_json_logs() -> None:
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(describe_exception),
    ]
    renderer = structlog.processors.JSONRenderer()
    structlog.configure(
        processors=[*processors, renderer],
        logger_factory=structlog.WriteLoggerFactory(),
        cache_logger_on_first_use=True,
    )

    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(structlog.stdlib.ProcessorFormatter(renderer, foreign_pre_chain=processors))
    # At level INFO, uvicorn and httpx log URLs, which can hold a calendar feed token or a purchase token.
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    for name in ("uvicorn", "uvicorn.error", "uvicorn.access"):
        uvicorn_logger = logging.getLogger(name)
        uvicorn_logger.handlers.clear()
        uvicorn_logger.setLevel(logging.NOTSET)
        uvicorn_logger.propagate = True


class RequestLogMiddleware:
    """Gives each request an id and logs its route template, never its path or query string."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        request_id = uuid4().hex
        # The binding outlasts this call, so uvicorn's log of an unhandled exception has the id too.
        structlog.contextvars.bind_contextvars(request_id=request_id)
        start_time = time.perf_counter()
        status_code = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                message["headers"] = [*message["headers"], (b"x-request-id", request_id.encode())]
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        finally:
            logger.info(
                "request",
                method=scope["method"],
                route=scope["route"].path if "route" in scope else None,
                status=status_code,
                duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
                client=scope["client"][0] if scope["client"] else None,
            )
