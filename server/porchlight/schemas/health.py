from typing import Literal

from porchlight.schemas.base import Schema


class HealthRead(Schema):
    status: Literal["ok"] = "ok"
