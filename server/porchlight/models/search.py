"""The searched text of each record type, with its trigram index."""

from typing import Any

from sqlalchemy import Column, ColumnElement, Computed, Index, Text, func
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.orm import InstrumentedAttribute

from porchlight.models.base import SEARCH_TEXT_COLUMN, Base
from porchlight.models.contacts import Contact
from porchlight.models.documents import Document
from porchlight.models.events import Event, OccurrenceException
from porchlight.models.expenses import Expense
from porchlight.models.messages import Message
from porchlight.models.timeline import TimelineEntry

SearchedModel = type[Message | TimelineEntry | Event | Document | Contact | Expense]
TextSource = ColumnElement[Any] | InstrumentedAttribute[Any]

# In kB. Every search reads the whole pending list, whose default limit is 4 MB.
PENDING_LIST_LIMIT = 64


def normalize_text(*values: TextSource) -> ColumnElement[str]:
    """Join `values` in lower case and without accents. The first migration defines the SQL function."""
    return func.normalize_search_text(array(values), type_=Text())


def add_search_text(model: SearchedModel | type[OccurrenceException], *sources: TextSource) -> Column[str]:
    """Add an indexed, generated column to the table. The model does not map it, so the ORM never loads it."""
    column = Column(SEARCH_TEXT_COLUMN, Text(), Computed(normalize_text(*sources), persisted=True))
    Base.metadata.tables[model.__tablename__].append_column(column)
    Index(
        f"ix_{model.__tablename__}_search_text",
        model.family_id,
        column,
        postgresql_using="gin",
        postgresql_ops={SEARCH_TEXT_COLUMN: "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": PENDING_LIST_LIMIT},
    )
    return column


SEARCH_TEXTS: dict[SearchedModel, Column[str]] = {
    Message: add_search_text(Message, Message.text),
    TimelineEntry: add_search_text(TimelineEntry, TimelineEntry.body),
    Event: add_search_text(Event, Event.title, Event.notes),
    Document: add_search_text(Document, Document.title),
    Contact: add_search_text(Contact, Contact.name, Contact.role, Contact.phone, Contact.email, Contact.notes),
    Expense: add_search_text(Expense, Expense.title, Expense.category),
}
OVERRIDES_SEARCH_TEXT = add_search_text(
    OccurrenceException, *(OccurrenceException.overrides[name].as_string() for name in ("title", "notes"))
)
