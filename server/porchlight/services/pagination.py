"""Keyset pagination with opaque cursors."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Mapping
from datetime import date, datetime
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from pydantic import BaseModel, Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Integer, bindparam, tuple_

from porchlight.database import Executor
from porchlight.errors import InvalidInputError
from porchlight.schemas.base import Page, PageRequest
from porchlight.schemas.fields import CalendarDate, Instant, ShortText
from porchlight.services.records import RowQuery

SchemaT = TypeVar("SchemaT", bound=BaseModel)

# Cursors come from clients, so each value is validated before it reaches PostgreSQL.
CURSOR_VALUE_ADAPTERS: dict[type, TypeAdapter[Any]] = {
    UUID: TypeAdapter(UUID),
    datetime: TypeAdapter(Instant),
    date: TypeAdapter(CalendarDate),
    str: TypeAdapter(ShortText),
    int: TypeAdapter(Annotated[int, Field(ge=0, lt=2**31)]),
}
CURSOR_ADAPTER = TypeAdapter(list[Any])


class Paginator(Generic[SchemaT]):
    """Create one at module level, so that its statements are built once.

    `sort_keys` names non-null columns of `query` that together are unique.
    """

    def __init__(
        self, query: RowQuery, schema: type[SchemaT], *, sort_keys: tuple[str, ...], descending: bool = False
    ) -> None:
        self._page_schema = Page[schema]  # type: ignore[valid-type]
        self._sort_keys = sort_keys
        columns = [query.selected_columns[key] for key in sort_keys]
        self._value_adapters = [CURSOR_VALUE_ADAPTERS[column.type.python_type] for column in columns]

        ordering = [column.desc() if descending else column.asc() for column in columns]
        self._first_page_query = query.order_by(*ordering).limit(bindparam("row_limit", type_=Integer))
        row = tuple_(*columns)
        cursor = tuple_(*(bindparam(f"cursor_{key}", type_=query.selected_columns[key].type) for key in sort_keys))
        self._next_page_query = self._first_page_query.where(row < cursor if descending else row > cursor)

    async def fetch_page(self, executor: Executor, page: PageRequest, parameters: Mapping[str, Any]) -> Page[SchemaT]:
        query = self._next_page_query if page.cursor else self._first_page_query
        cursor_parameters = self._decode_cursor(page.cursor) if page.cursor else {}
        result = await executor.execute(query, {**parameters, **cursor_parameters, "row_limit": page.limit + 1})
        column_names = list(result.keys())
        rows = [dict(zip(column_names, row, strict=True)) for row in result.all()]
        items = rows[: page.limit]
        next_cursor = self._encode_cursor(items[-1]) if len(rows) > page.limit else None
        return self._page_schema.model_validate({"items": items, "next_cursor": next_cursor})

    def _encode_cursor(self, row: Mapping[str, Any]) -> str:
        return urlsafe_b64encode(to_json([row[key] for key in self._sort_keys])).decode()

    def _decode_cursor(self, cursor: str) -> dict[str, Any]:
        try:
            values = CURSOR_ADAPTER.validate_json(urlsafe_b64decode(cursor))
            return {
                f"cursor_{key}": adapter.validate_python(value)
                for key, adapter, value in zip(self._sort_keys, self._value_adapters, values, strict=True)
            }
        except ValueError as error:
            raise InvalidInputError({"cursor": "must be a nextCursor value of this list"}) from error
