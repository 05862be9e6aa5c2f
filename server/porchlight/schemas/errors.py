from datetime import datetime
from typing import Any

from pydantic import ConfigDict, Field

from porchlight.schemas.base import Schema


class ErrorRead(Schema):
    model_config = ConfigDict(json_schema_serialization_defaults_required=False)

    code: str
    detail: str
    fields: dict[str, str] | None = Field(default=None, description="With `invalid_input`: the reason for each field.")
    current_values: dict[str, Any] | None = Field(
        default=None, description="With `stale_write`: the stored value of each conflicting field."
    )
    updated_at: datetime | None = Field(default=None, description="With `stale_write`: the time of the latest edit.")
