"""No input causes a 5xx. An unhandled exception propagates through the ASGI transport and fails the test."""

import json
from datetime import date, timedelta
from urllib.parse import quote
from uuid import uuid4

import pytest

from tests.support.access_rules import RULES, list_family_values
from tests.support.demo import seed_new_demo_family
from tests.support.generated_input import BAD_STRINGS, build_valid_value, list_bad_variants

# A valid call of these ends the caller's access, which would hide the other operations.
ACCESS_ENDING_OPERATIONS = {"POST /auth/sign-out", "POST /family/leave", "DELETE /family"}


@pytest.fixture(scope="module")
async def demo(job_context):
    return await seed_new_demo_family(job_context)


@pytest.fixture(scope="module")
def known_values(demo):
    start_date = date.today() + timedelta(days=100)  # noqa: DTZ011
    return {
        "childId": str(demo.mia_id),
        "childIds": [str(demo.mia_id)],
        "payerId": str(demo.owner.user_id),
        "allDay": True,
        "startDate": str(start_date),
        "endDate": str(start_date + timedelta(days=2)),
        "year": start_date.year,
        "body": "Text",
        "amount": "10.01",
        "currency": "GBP",
        "countryCode": "GB",
        "timeZone": "Europe/London",
        "homeSequence": "AAAABBB",
        "handoverTime": "17:30",
        "email": f"{uuid4().hex}@example.com",
    }


async def find_path_id(database, demo, rule, column):
    if rule["caller"] == "signed_in":
        return uuid4()
    return (await list_family_values(database, demo.owner.family_id, column))[0]


def encode_text(value):
    return quote(str(value), safe="", errors="surrogatepass")


def list_bad_parameters(values, names):
    return [values | {name: text} for name in names for text in BAD_STRINGS if text]


@pytest.mark.parametrize("operation", sorted(set(RULES) - ACCESS_ENDING_OPERATIONS))
async def test_bad_input_causes_no_server_error(app, database, users, demo, known_values, operation):
    method, template = operation.split()
    rule, description = RULES[operation], app.openapi()["paths"][template][method.lower()]
    schemas = app.openapi()["components"]["schemas"]
    parameters = [parameter for parameter in description.get("parameters", []) if parameter["in"] == "query"]
    body_schema = description.get("requestBody", {}).get("content", {}).get("application/json", {}).get("schema")

    path = rule.get("path", {}) | {
        name: await find_path_id(database, demo, rule, column) for name, column in rule.get("ids", {}).items()
    }
    query = {item["name"]: known_values.get(item["name"], "text") for item in parameters if item["required"]}
    body = build_valid_value(body_schema, schemas, known_values) | rule.get("body", {}) if body_schema else None
    requests = [
        *((variant, query, body) for variant in list_bad_parameters(path, path)),
        *((path, variant, body) for variant in list_bad_parameters(query, [item["name"] for item in parameters])),
        *((path, query, variant) for variant in (list_bad_variants(body) if body_schema else [])),
    ]

    client = await users.sign_in(demo.owner.user_id)
    failures = []
    for path_values, query_values, json_body in requests:
        url = template.format(**{name: encode_text(value) for name, value in path_values.items()})
        url += "?" + "&".join(f"{name}={encode_text(value)}" for name, value in query_values.items())
        content = json.dumps(json_body)
        response = await client.request(method, url, content=content, headers={"Content-Type": "application/json"})
        if response.status_code >= 500 or (response.status_code == 401 and rule["caller"] != "anyone"):
            failures.append((response.status_code, url[:200], content[:500]))

    assert failures == []
