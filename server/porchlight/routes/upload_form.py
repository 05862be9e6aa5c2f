"""Parses the body of an upload. As a dependency declared after the member, it runs after authentication."""

from collections.abc import AsyncGenerator, AsyncIterator
from dataclasses import dataclass
from typing import Annotated, BinaryIO
from uuid import UUID

from fastapi import Depends, Request
from python_multipart.exceptions import FormParserError
from starlette.datastructures import FormData, UploadFile
from starlette.formparsers import MultiPartException, MultiPartParser
from starlette.requests import ClientDisconnect

from porchlight.errors import FileTooLargeError, InvalidInputError
from porchlight.services.files.uploads import MAX_FILE_BYTES, translate_storage_errors

MULTIPART_MEDIA_TYPE = "multipart/form-data"
MAX_FIELD_COUNT = 8
MAX_FIELD_BYTES = 1024
# The margin is for boundaries, part headers and fields.
MAX_BODY_BYTES = MAX_FILE_BYTES + 16 * 1024

UPLOAD_REQUEST_BODY = {
    "required": True,
    "content": {
        MULTIPART_MEDIA_TYPE: {
            "schema": {
                "type": "object",
                "required": ["id", "file"],
                "properties": {
                    "id": {"type": "string", "format": "uuid"},
                    "file": {"type": "string", "format": "binary"},
                },
            }
        }
    },
}


@dataclass(frozen=True)
class Upload:
    file_id: UUID
    content: BinaryIO


async def open_upload(request: Request) -> AsyncIterator[Upload]:
    form = await parse_form(request)
    try:
        file = form.get("file")
        if not isinstance(file, UploadFile):
            raise InvalidInputError({"file": "must be a file part"})
        yield Upload(parse_id_field(form), file.file)
    finally:
        await form.close()


async def parse_form(request: Request) -> FormData:
    """The parser keeps one megabyte of the file in memory and spools the rest to an anonymous temporary file."""
    if not request.headers.get("Content-Type", "").lower().startswith(MULTIPART_MEDIA_TYPE):
        raise InvalidInputError({"body": f"must be {MULTIPART_MEDIA_TYPE}"})
    parser = MultiPartParser(
        request.headers, stream_body(request), max_files=1, max_fields=MAX_FIELD_COUNT, max_part_size=MAX_FIELD_BYTES
    )
    try:
        with translate_storage_errors():
            return await parser.parse()
    except (MultiPartException, FormParserError, ClientDisconnect, ValueError) as error:
        raise InvalidInputError({"body": f"must be complete {MULTIPART_MEDIA_TYPE} with one file"}) from error


async def stream_body(request: Request) -> AsyncGenerator[bytes]:
    received_bytes = 0
    async for chunk in request.stream():
        received_bytes += len(chunk)
        if received_bytes > MAX_BODY_BYTES:
            raise FileTooLargeError(f"file exceeds {MAX_FILE_BYTES} bytes.")
        yield chunk


def parse_id_field(form: FormData) -> UUID:
    try:
        return UUID(str(form.get("id")))
    except ValueError as error:
        raise InvalidInputError({"id": "must be a UUID"}) from error


UploadForm = Annotated[Upload, Depends(open_upload, scope="function")]
