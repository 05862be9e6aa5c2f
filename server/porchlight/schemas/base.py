from datetime import datetime
from typing import Any, Generic, TypeVar
from uuid import UUID

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

from porchlight.schemas.fields import Instant

ItemT = TypeVar("ItemT")

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100


class Schema(BaseModel):
    """Attributes are snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class PageRequest(Schema):
    """The query parameters of a list. A list with filters has a subclass."""

    cursor: str | None = Field(default=None, max_length=4096)
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


class RecordCreate(Schema):
    id: UUID


class RecordPatch(Schema):
    updated_at: Instant

    def get_changed_values(self) -> dict[str, Any]:
        """Return the fields present in the request body, by attribute name."""
        return self.model_dump(exclude_unset=True, exclude={"updated_at"})


class RecordRead(Schema):
    id: UUID
    family_id: UUID
    created_by: UUID
    created_at: datetime
    updated_at: datetime


def allow_omission() -> Any:  # noqa: ANN401
    """Return the default of a PATCH field that may be absent but not null."""
    return Field(default=None)
