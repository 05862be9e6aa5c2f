"""Calls every operation as every kind of caller and compares the outcome with access_rules/*.toml.

A rule has these keys:
    caller  "anyone", "signed_in", "members", "parents" or "owner"
    area    the guardian permission area, if any
    level   "edit" if level "view" is not sufficient
    ids     for each path parameter that is an id, the "table.column" from which to take a demo family's value
    path    the values of the other path parameters
    body    a valid JSON body, for an operation with `ids`
    query   valid query parameters
"""

import re

import pytest

from porchlight.models.base import Base
from porchlight.permissions import Area
from tests.support.access_rules import RULES, list_family_values
from tests.support.demo import seed_new_demo_family
from tests.support.records import generate_id, get_error

PROTECTED_OPERATIONS = [operation for operation, rule in RULES.items() if rule["caller"] != "anyone"]
FAMILY_OPERATIONS = [operation for operation in PROTECTED_OPERATIONS if RULES[operation]["caller"] != "signed_in"]


async def call_operation(client, operation, ids=None):
    rule = RULES[operation]
    method, template = operation.split()
    path_values = rule.get("path", {}) | (ids or {name: generate_id() for name in rule.get("ids", {})})
    body = None if method == "GET" else rule.get("body", {})
    return await client.request(method, template.format(**path_values), json=body, params=rule.get("query"))


def get_refusal_code(response):
    assert response.status_code < 500
    return response.json()["code"] if response.status_code in (401, 403) else None


def get_expected_guardian_refusal(rule, level):
    if "area" in rule and level == "none":
        return "area_access_denied"
    if rule["caller"] != "members" or (rule.get("level") == "edit" and level != "edit"):
        return "action_forbidden"
    return None


@pytest.fixture(scope="module")
async def demo_family_id(job_context):
    demo = await seed_new_demo_family(job_context)
    return demo.owner.family_id


@pytest.fixture(scope="module")
async def demo_row_ids(database, demo_family_id):
    row_ids = {str(demo_family_id)}
    for table in Base.metadata.tables.values():
        if "family_id" in table.c and "id" in table.c:
            row_ids.update(await list_family_values(database, demo_family_id, f"{table.name}.id"))
    return row_ids


def test_every_operation_has_a_rule(app):
    operations = {f"{method.upper()} {path}" for path, item in app.openapi()["paths"].items() for method in item}

    assert operations == set(RULES)


@pytest.mark.parametrize("operation", PROTECTED_OPERATIONS)
async def test_anonymous_caller_is_refused(anonymous_client, operation):
    assert get_error(await call_operation(anonymous_client, operation)) == (401, "unauthenticated")


@pytest.mark.parametrize("operation", FAMILY_OPERATIONS)
async def test_former_member_is_refused(users, coparent_client, operation):
    await users.end_membership(coparent_client)

    assert get_error(await call_operation(coparent_client, operation)) == (403, "membership_required")


@pytest.mark.parametrize("operation", FAMILY_OPERATIONS)
async def test_coparent_is_refused_only_owner_operations(coparent_client, operation):
    expected_code = "action_forbidden" if RULES[operation]["caller"] == "owner" else None

    assert get_refusal_code(await call_operation(coparent_client, operation)) == expected_code


@pytest.mark.parametrize("level", ["none", "view", "edit"])
@pytest.mark.parametrize("operation", FAMILY_OPERATIONS)
async def test_guardian_access_follows_the_level_of_the_area(users, owner_client, operation, level):
    rule = RULES[operation]
    # The other areas get the opposite level, which exposes a check of the wrong area.
    other_level = "edit" if level == "none" else "none"
    levels = {area.value: level if area == rule.get("area") else other_level for area in Area}
    guardian_client = await users.create_guardian(owner_client, **levels)

    response = await call_operation(guardian_client, operation)

    assert get_refusal_code(response) == get_expected_guardian_refusal(rule, level)


@pytest.mark.parametrize("operation", [name for name in FAMILY_OPERATIONS if "ids" in RULES[name]])
async def test_another_familys_record_is_not_found(database, demo_family_id, other_family_client, operation):
    ids = {
        name: (await list_family_values(database, demo_family_id, column))[0]
        for name, column in RULES[operation]["ids"].items()
    }

    assert get_error(await call_operation(other_family_client, operation, ids)) == (404, "not_found")


@pytest.mark.parametrize("operation", [name for name in FAMILY_OPERATIONS if re.fullmatch(r"GET [^{]+", name)])
async def test_list_holds_no_row_of_another_family(demo_row_ids, other_family_client, operation):
    response = await call_operation(other_family_client, operation)

    assert response.status_code == 200
    assert [row_id for row_id in demo_row_ids if row_id in response.text] == []
