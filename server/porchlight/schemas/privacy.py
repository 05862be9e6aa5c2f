from datetime import datetime
from uuid import UUID

from pydantic import Field

from porchlight.models.privacy import DeletionStatus
from porchlight.schemas.base import Schema


class DeletionRequestRead(Schema):
    id: UUID
    user_id: UUID
    status: DeletionStatus
    requested_at: datetime
    due_at: datetime = Field(description="The earliest time of the deletion. Until then it can be cancelled.")


class StoredExportRead(Schema):
    id: UUID
    size_bytes: int
    created_at: datetime
    expires_at: datetime


class ExportFilesRead(Schema):
    """A streamed export has no Content-Length. Its files make up nearly all of its size."""

    file_count: int
    size_bytes: int
