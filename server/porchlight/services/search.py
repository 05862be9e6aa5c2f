"""Finds the records that contain every word of a query, ignoring case and accents."""

import re
from collections.abc import Sequence
from datetime import UTC, datetime
from itertools import zip_longest
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Date,
    Integer,
    SQLColumnExpression,
    Text,
    Uuid,
    all_,
    and_,
    any_,
    bindparam,
    cast,
    func,
    literal_column,
    null,
    or_,
    select,
    tuple_,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncConnection

from porchlight.models.contacts import Contact
from porchlight.models.documents import Document
from porchlight.models.events import Event, OccurrenceException
from porchlight.models.expenses import Expense
from porchlight.models.messages import IS_READABLE_THREAD, READABLE_SINCE, Message, Thread, build_reader_parameters
from porchlight.models.search import OVERRIDES_SEARCH_TEXT, SEARCH_TEXTS, SearchedModel, normalize_text
from porchlight.models.timeline import TimelineEntry
from porchlight.permissions import Member
from porchlight.schemas.base import Page
from porchlight.schemas.search import SearchPageRequest, SearchResultRead
from porchlight.services.calendar.exception_queries import (
    EVENT_START_DATE,
    OCCURRENCE_NOTES,
    OCCURRENCE_START_DATE,
    OCCURRENCE_TITLE,
    SERIES_EXCEPTIONS_QUERY,
)
from porchlight.services.filters import VISIBLE_AREAS
from porchlight.services.pagination import Paginator
from porchlight.services.query_plans import force_custom_plans
from porchlight.services.records import RowQuery, select_records
from porchlight.services.timeline import ENTRIES_QUERY

NORMALIZE_QUERY = select(normalize_text(bindparam("query", type_=Text())))
FIRST_PAGE_CURSOR = {"cursor_created_at": datetime.max.replace(tzinfo=UTC), "cursor_id": UUID(int=0)}

Expression = SQLColumnExpression[Any]
NULL = null()
TRIGRAM_LENGTH = 3
# `LIKE ALL` cannot use the trigram index, so the longest words have a parameter each.
INDEXED_PATTERNS = [bindparam(f"pattern_{index}", type_=Text()) for index in range(3)]


def build_match_condition(search_text: Expression) -> ColumnElement[bool]:
    return and_(
        *(or_(pattern.is_(None), search_text.like(pattern)) for pattern in INDEXED_PATTERNS),
        search_text.like(all_(bindparam("other_patterns", type_=ARRAY(Text())))),
    )


def select_matches(
    model: SearchedModel,
    readable_rows: RowQuery,
    *,
    author_id: Expression,
    created_at: Expression,
    title: Expression = NULL,
    text: Expression = NULL,
    thread_id: Expression = NULL,
    child_id: Expression = NULL,
    date: Expression = NULL,
    week_index: Expression = NULL,
    search_text: Expression | None = None,
) -> RowQuery:
    """PostgreSQL does not push a limit into a union, so each branch applies the paginator's cursor and limit."""
    area: ColumnElement[str] = literal_column(f"'{model.area}'", Text())
    return (
        readable_rows.with_only_columns(
            model.id,
            literal_column(f"'{model.record_type}'", Text()).label("record_type"),
            area.label("area"),
            cast(title, Text).label("title"),
            func.concat(text).label("text"),
            author_id.label("author_id"),
            cast(thread_id, Uuid).label("thread_id"),
            cast(child_id, Uuid).label("child_id"),
            cast(date, Date).label("date"),
            cast(week_index, Integer).label("week_index"),
            created_at.label("created_at"),
        )
        .where(
            area == any_(VISIBLE_AREAS),
            model.family_id == bindparam("family_id"),
            build_match_condition(SEARCH_TEXTS[model] if search_text is None else search_text),
            tuple_(created_at, model.id)
            < tuple_(bindparam("cursor_created_at", type_=Event.created_at.type), bindparam("cursor_id", type_=Uuid())),
        )
        .order_by(created_at.desc(), model.id.desc())
        .limit(bindparam("row_limit", type_=Integer))
    )


def select_record_matches(model: type[Event | Document | Contact | Expense], **columns: Expression) -> RowQuery:
    return select_matches(
        model, select_records(model), author_id=model.created_by, created_at=model.created_at, **columns
    )


# With a join to threads, PostgreSQL assumes an average thread and reads all of a long one instead of using an index.
SEARCHED_MESSAGES_QUERY = select(Message.__table__).where(
    Message.sent_at
    >= select(READABLE_SINCE).where(Thread.id == Message.thread_id, IS_READABLE_THREAD).scalar_subquery()
)

# A series that matches stands for all of its occurrences. Any other match has at least one word in its overrides.
SEARCHED_OCCURRENCES_QUERY = SERIES_EXCEPTIONS_QUERY.where(
    ~OccurrenceException.is_deleted,
    OVERRIDES_SEARCH_TEXT.like(any_(bindparam("all_patterns", type_=ARRAY(Text())))),
    ~build_match_condition(SEARCH_TEXTS[Event]),
)

MATCHES = union_all(
    select_matches(
        Message,
        SEARCHED_MESSAGES_QUERY,
        author_id=Message.sender_id,
        created_at=Message.sent_at,
        text=Message.text,
        thread_id=Message.thread_id,
    ),
    select_matches(
        TimelineEntry,
        ENTRIES_QUERY,
        author_id=TimelineEntry.created_by,
        created_at=TimelineEntry.created_at,
        text=TimelineEntry.body,
        child_id=TimelineEntry.child_id,
    ),
    select_record_matches(Event, title=Event.title, text=Event.notes, date=EVENT_START_DATE),
    select_matches(
        Event,
        SEARCHED_OCCURRENCES_QUERY,
        author_id=Event.created_by,
        created_at=OccurrenceException.created_at,
        title=OCCURRENCE_TITLE,
        text=OCCURRENCE_NOTES,
        date=OCCURRENCE_START_DATE,
        week_index=OccurrenceException.week_index,
        search_text=normalize_text(OCCURRENCE_TITLE, OCCURRENCE_NOTES),
    ),
    select_record_matches(Document, title=Document.title, child_id=Document.child_id),
    select_record_matches(
        Contact,
        title=Contact.name,
        text=func.concat_ws(" · ", func.nullif(Contact.role, ""), Contact.phone, Contact.email, Contact.notes),
    ),
    select_record_matches(
        Expense,
        title=func.coalesce(func.nullif(Expense.title, ""), func.initcap(Expense.category)),
        date=Expense.date,
    ),
).subquery()
MATCH_INDEX = func.strpos(normalize_text(MATCHES.c.text), bindparam("first_word", type_=Text())) - 1
PAGINATOR = Paginator(
    select(MATCHES, MATCH_INDEX.label("match_index")), SearchResultRead, sort_keys=("created_at", "id"), descending=True
)


async def search_records(
    connection: AsyncConnection, member: Member, *, page: SearchPageRequest
) -> Page[SearchResultRead]:
    """Return the matches in `page.area`, or in every visible area, newest first."""
    normalized_query = (await connection.execute(NORMALIZE_QUERY, {"query": page.query})).scalar_one()
    # The longest word is usually the most selective one.
    words = sorted(set(normalized_query.split()), key=lambda word: (-len(word), word))
    if not words:
        return Page(items=[], next_cursor=None)
    parameters = {
        **build_reader_parameters(member),
        **FIRST_PAGE_CURSOR,
        "family_id": member.family_id,
        "time_zone": member.time_zone,
        "visible_areas": [visible for visible in member.list_visible_areas() if page.area in (None, visible)],
        "first_word": words[0],
        "all_patterns": [build_pattern(word) for word in words],
        **build_pattern_parameters(words),
    }
    # A rare word needs the trigram index and a common one a scan by time.
    async with force_custom_plans(connection):
        return await PAGINATOR.fetch_page(connection, page, parameters)


def build_pattern_parameters(words: Sequence[str]) -> dict[str, Any]:
    """Return the parameters of `build_match_condition`. A word without a trigram would scan the whole index."""
    indexed_words = [word for word in words if len(word) >= TRIGRAM_LENGTH][: len(INDEXED_PATTERNS)]
    patterns = zip_longest((pattern.key for pattern in INDEXED_PATTERNS), map(build_pattern, indexed_words))
    return {**dict(patterns), "other_patterns": [build_pattern(word) for word in words if word not in indexed_words]}


def build_pattern(word: str) -> str:
    return "%" + re.sub(r"[\\%_]", r"\\\g<0>", word) + "%"
