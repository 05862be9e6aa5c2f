from datetime import datetime
from uuid import UUID

from pydantic import AliasChoices, Field

from porchlight.models.privacy import DeletionStatus
from porchlight.schemas.accounts import EnteredPassword, IdentityProof
from porchlight.schemas.base import Schema


class DeletionRequestCreate(IdentityProof):
    """The body holds no new password, so `password` is accepted as a name for `currentPassword`."""

    current_password: EnteredPassword | None = Field(
        default=None, validation_alias=AliasChoices("currentPassword", "password")
    )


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
