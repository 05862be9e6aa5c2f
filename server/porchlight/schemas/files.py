from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from porchlight.models.files import FILE_URL_PREFIX, MimeType
from porchlight.schemas.base import Schema

UUID_PATTERN = "[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}"

FileUrl = Annotated[str, StringConstraints(pattern=f"^{FILE_URL_PREFIX}{UUID_PATTERN}$", to_lower=True)]


class FileSize(StrEnum):
    ORIGINAL = "original"
    THUMBNAIL = "thumbnail"


class FileRead(Schema):
    url: str
    mime_type: MimeType
    size_bytes: int
    width: int | None
    height: int | None


def parse_file_id(file_url: str) -> UUID:
    return UUID(file_url.removeprefix(FILE_URL_PREFIX))
