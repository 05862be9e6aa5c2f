"""Turns exceptions into `{code, detail}` responses."""

from collections.abc import Callable, Coroutine, Mapping
from json import JSONDecodeError
from typing import Any

import structlog
from fastapi import Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from porchlight.database_outages import DatabaseUnavailableError
from porchlight.errors import ApiError, InvalidInputError, ServiceUnavailableError, WriteAlreadyAppliedError
from porchlight.schemas.errors import ErrorRead

CODE_BY_HTTP_STATUS = {404: "not_found", 405: "method_not_allowed", 413: "body_too_large"}

logger = structlog.get_logger()


def build_error_response(status_code: int, body: ErrorRead, headers: Mapping[str, str] | None) -> Response:
    return JSONResponse(body.model_dump(mode="json", by_alias=True, exclude_none=True), status_code, headers)


async def handle_api_error(_request: Request, error: ApiError) -> Response:
    if isinstance(error, ServiceUnavailableError):
        logger.warning(error.code, detail=error.detail, cause=type(error.__cause__).__name__)
    return build_error_response(error.status_code, ErrorRead.model_validate(error), error.headers)


async def handle_validation_error(request: Request, error: RequestValidationError) -> Response:
    if isinstance(error.__cause__, JSONDecodeError):
        # Its location is a character offset, not a field.
        return await handle_api_error(request, InvalidInputError({"body": "must be valid JSON"}))
    # A location starts with "body", "query" or "path". The rejected input is never echoed.
    fields = {".".join(map(str, item["loc"][1:] or item["loc"])): item["msg"] for item in error.errors()}
    return await handle_api_error(request, InvalidInputError(fields))


async def handle_http_error(request: Request, error: HTTPException) -> Response:
    code = CODE_BY_HTTP_STATUS.get(error.status_code)
    if code is None:
        # The framework's only other error is a body that it cannot parse.
        return await handle_api_error(request, InvalidInputError({"body": error.detail}))
    return build_error_response(error.status_code, ErrorRead(code=code, detail=error.detail), error.headers)


async def handle_pool_timeout(request: Request, _error: PoolTimeoutError) -> Response:
    return await handle_api_error(request, DatabaseUnavailableError())


async def handle_applied_write(request: Request, _error: WriteAlreadyAppliedError) -> Response:
    """The original response is not stored, because it would outlive the purge of its record."""
    return Response(status_code=204) if request.method == "DELETE" else JSONResponse({"alreadyApplied": True})


EXCEPTION_HANDLERS: dict[int | type[Exception], Callable[[Request, Any], Coroutine[Any, Any, Response]]] = {
    ApiError: handle_api_error,
    RequestValidationError: handle_validation_error,
    HTTPException: handle_http_error,
    PoolTimeoutError: handle_pool_timeout,
    WriteAlreadyAppliedError: handle_applied_write,
}
