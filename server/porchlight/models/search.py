"""The searched text of each record type, with its trigram index."""

from typing import Any

from sqlalchemy import ColumnElement, Index, Text, func
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.orm import InstrumentedAttribute

from porchlight.models.contacts import Contact
from porchlight.models.documents import Document
from porchlight.models.events import Event
from porchlight.models.expenses import Expense
from porchlight.models.messages import Message
from porchlight.models.timeline import TimelineEntry

SearchedModel = type[Message | TimelineEntry | Event | Document | Contact | Expense]

# In kB. Every search reads the whole pending list, whose default limit is 4 MB.
PENDING_LIST_LIMIT = 64


def normalize_text(*values: ColumnElement[Any] | InstrumentedAttribute[Any]) -> ColumnElement[str]:
    """Join `values` in lower case and without accents. The first migration defines the SQL function."""
    return func.normalize_search_text(array(values), type_=Text())


SEARCH_TEXTS: dict[SearchedModel, ColumnElement[str]] = {
    Message: normalize_text(Message.text),
    TimelineEntry: normalize_text(TimelineEntry.body),
    Event: normalize_text(Event.title, Event.notes),
    Document: normalize_text(Document.title),
    Contact: normalize_text(Contact.name, Contact.role, Contact.phone, Contact.email, Contact.notes),
    Expense: normalize_text(Expense.title, Expense.category),
}

for model, search_text in SEARCH_TEXTS.items():
    Index(
        f"ix_{model.__tablename__}_search_text",
        model.family_id,
        search_text.label("search_text"),
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": PENDING_LIST_LIMIT},
    )
