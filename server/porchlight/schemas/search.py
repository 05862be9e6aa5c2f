import datetime as dt
from typing import Annotated
from uuid import UUID

from pydantic import Field, computed_field

from porchlight.permissions import Area
from porchlight.schemas.base import PageRequest, Schema
from porchlight.schemas.fields import constrain_text

EXCERPT_LENGTH = 160
EXCERPT_LEAD_LENGTH = 30


class SearchPageRequest(PageRequest):
    query: Annotated[str, constrain_text(min_length=1, max_length=100)]
    area: Area | None = None


class SearchResultRead(Schema):
    id: UUID
    record_type: str
    area: Area
    title: str | None = Field(description="Null for a message and a timeline entry.")
    text: str = Field(description="The whole message, update or notes. Earlier app versions show it for a message.")
    match_index: int = Field(exclude=True)
    author_id: UUID
    thread_id: UUID | None
    child_id: UUID | None
    date: dt.date | None = Field(description="The date of an expense, or the first date of an event or occurrence.")
    week_index: int | None = Field(description="Set if only this occurrence of event `id` matches.")
    created_at: dt.datetime

    @computed_field  # type: ignore[prop-decorator]
    @property
    def excerpt(self) -> str:
        """The part of `text` from a word shortly before the match. An ellipsis marks each cut."""
        start = max(self.match_index - EXCERPT_LEAD_LENGTH, 0)
        if start > 0:
            start = max(self.text.find(" ", start, self.match_index), start)
        end = start + EXCERPT_LENGTH
        words = self.text[start:end].split()
        return ("…" if start > 0 else "") + " ".join(words) + ("…" if end < len(self.text) else "")
