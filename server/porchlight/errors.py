"""Errors that services raise. `routes.error_handlers` turns them into responses."""

from datetime import datetime
from typing import Any


class ApiError(Exception):
    status_code: int
    code: str

    def __init__(self, detail: str) -> None:
        super().__init__(detail)
        self.detail = detail
        self.headers: dict[str, str] = {}
        self.fields: dict[str, str] | None = None
        self.current_values: dict[str, Any] | None = None
        self.updated_at: datetime | None = None


class BadRequestError(ApiError):
    status_code = 400

    def __init__(self, code: str, detail: str) -> None:
        super().__init__(detail)
        self.code = code


class UnauthenticatedError(ApiError):
    status_code = 401
    code = "unauthenticated"


class AreaAccessDeniedError(ApiError):
    status_code = 403
    code = "area_access_denied"


class ActionForbiddenError(ApiError):
    status_code = 403
    code = "action_forbidden"


class MembershipRequiredError(ApiError):
    status_code = 403
    code = "membership_required"


class NotFoundError(ApiError):
    status_code = 404

    def __init__(self, detail: str, *, code: str = "not_found") -> None:
        super().__init__(detail)
        self.code = code


class ConflictError(ApiError):
    status_code = 409

    def __init__(self, code: str, detail: str) -> None:
        super().__init__(detail)
        self.code = code


class StaleWriteError(ConflictError):
    def __init__(self, current_values: dict[str, Any], *, updated_at: datetime) -> None:
        super().__init__("stale_write", f"An edit with a later updatedAt changed: {', '.join(current_values)}.")
        self.current_values = current_values
        self.updated_at = updated_at


class FileTooLargeError(ApiError):
    status_code = 413
    code = "file_too_large"


class UnsupportedFileTypeError(ApiError):
    status_code = 415
    code = "unsupported_file_type"


class InvalidInputError(ApiError):
    """`fields` maps each camelCase field name to the reason for its rejection."""

    status_code = 422
    code = "invalid_input"

    def __init__(self, fields: dict[str, str]) -> None:
        super().__init__("; ".join(f"{name}: {reason}" for name, reason in fields.items()))
        self.fields = fields


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"

    def __init__(self, *, retry_after_seconds: int) -> None:
        super().__init__(f"Attempt limit reached; retry after {retry_after_seconds} seconds.")
        self.headers = {"Retry-After": str(retry_after_seconds)}


class ServiceUnavailableError(ApiError):
    """A dependency (database, mail server, store) is unreachable and the request can be retried."""

    status_code = 503

    def __init__(self, code: str, detail: str) -> None:
        super().__init__(detail)
        self.code = code


class WriteAlreadyAppliedError(Exception):
    """The request's Idempotency-Key is already stored. It is answered with success."""
