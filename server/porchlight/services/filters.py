from typing import Any

from sqlalchemy import ARRAY, BindParameter, ColumnElement, Text, bindparam, or_
from sqlalchemy.orm import InstrumentedAttribute

# Takes the result of `Member.list_visible_areas`.
VISIBLE_AREAS = bindparam("visible_areas", type_=ARRAY(Text()))


def build_optional_condition(parameter_name: str, column: InstrumentedAttribute[Any]) -> ColumnElement[bool]:
    """Return the condition that `column` equals the parameter. It is true for every row if the parameter is None."""
    parameter: BindParameter[Any] = bindparam(parameter_name, type_=column.type)
    # PostgreSQL infers the type of an enum parameter from its first use, so the comparison comes first.
    return or_(column == parameter, parameter.is_(None))
