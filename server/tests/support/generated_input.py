"""Builds a valid value from a JSON schema of the OpenAPI document, and variants of it with one bad part."""

import json
from datetime import UTC, datetime

from tests.support.records import generate_id

BAD_STRINGS = [
    "",
    " ",
    "a\x00b",
    "\ud800",
    "%_\\'\"\r\n;--",
    "x" * 6000,
    "9" * 400,
    "-1",
    "NaN",
    "1e400",
    "0001-01-01",
    "1900-01-01",
    "2199-12-31",
    "9999-12-31",
    "0001-01-01T00:00:00+23:59",
    "1900-01-01T00:00:00+23:59",
    "2199-12-31T23:59:59-23:59",
    "9999-12-31T23:59:59-23:59",
    "00000000-0000-0000-0000-000000000000",
]
BAD_VALUES = [
    *BAD_STRINGS,
    None,
    True,
    -1,
    0,
    10**30,
    1e308,
    float("nan"),
    [],
    [None],
    {},
    json.loads("[" * 200 + "]" * 200),
]


def build_valid_value(schema, schemas, known_values):
    """`known_values` gives the fields whose value the schema cannot determine. Other optional fields are null."""
    if "$ref" in schema:
        return build_valid_value(schemas[schema["$ref"].rpartition("/")[2]], schemas, known_values)
    if alternatives := schema.get("anyOf") or schema.get("oneOf"):
        is_optional_field = {"type": "null"} in alternatives and "$ref" not in alternatives[0]
        return None if is_optional_field else build_valid_value(alternatives[0], schemas, known_values)
    if "properties" in schema:
        return {
            name: known_values[name] if name in known_values else build_valid_value(field, schemas, known_values)
            for name, field in schema["properties"].items()
        }
    if "propertyNames" in schema:
        name = build_valid_value(schema["propertyNames"], schemas, known_values)
        return {name: build_valid_value(schema["additionalProperties"], schemas, known_values)}
    for keyword in ("const", "default"):
        if keyword in schema:
            return schema[keyword]
    if "enum" in schema:
        return schema["enum"][0]
    now = datetime.now(UTC)
    by_format = {"uuid": generate_id(), "date": now.date().isoformat(), "date-time": now.isoformat(), "time": "12:00"}
    by_type = {"string": "Text", "integer": 1, "number": 1, "boolean": False, "array": []}
    return by_format.get(schema.get("format")) or by_type.get(schema.get("type"))


def list_bad_variants(value):
    """Yield copies of `value` in which the whole, one field or one item is replaced by each bad value."""
    yield from BAD_VALUES
    if isinstance(value, dict):
        for name, field_value in value.items():
            for variant in list_bad_variants(field_value):
                # A repeated id would be answered as a replay, before the bad field is used.
                yield value | ({"id": generate_id()} if "id" in value else {}) | {name: variant}
    elif isinstance(value, list):
        for variant in list_bad_variants(value[0] if value else None):
            yield [variant]
