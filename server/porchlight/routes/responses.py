from typing import TypeVar

from fastapi import Response, status

from porchlight.services.records import CreateResult

ValueT = TypeVar("ValueT")


def send_create_result(response: Response, result: CreateResult[ValueT]) -> ValueT:
    """Set status 201 for a new record and 200 for a replay, and return the response body."""
    response.status_code = status.HTTP_201_CREATED if result.is_created else status.HTTP_200_OK
    return result.value
