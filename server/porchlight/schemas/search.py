import datetime as dt
from typing import Annotated
from uuid import UUID

from pydantic import Field

from porchlight.permissions import Area
from porchlight.schemas.base import Schema
from porchlight.schemas.fields import constrain_text

SearchQuery = Annotated[str, constrain_text(min_length=1, max_length=100)]


class SearchResultRead(Schema):
    id: UUID
    record_type: str
    area: Area
    title: str | None = Field(description="Null for a message and a timeline entry.")
    excerpt: str = Field(description="The part of the text or notes around the match.")
    author_id: UUID
    thread_id: UUID | None
    child_id: UUID | None
    date: dt.date | None = Field(description="The date of an expense, or the first date of an event.")
    created_at: dt.datetime
