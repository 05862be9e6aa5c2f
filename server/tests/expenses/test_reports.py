import csv
from io import StringIO

import pytest

from tests.support.expenses import create_expense, settle_up
from tests.support.records import create_record, get_error, list_items

JANUARY = {"startDate": "2027-01-01", "endDate": "2027-01-31"}


async def export_rows(client):
    response = await client.get("/expenses/export", params=JANUARY)
    return list(csv.DictReader(StringIO(response.content.decode("utf-8-sig"), newline="")))


@pytest.mark.usefixtures("coparent_client")
async def test_settled_expense_still_counts_as_spending(owner_client):
    await create_expense(owner_client, "60.00")
    await settle_up(owner_client)

    [month] = await list_items(owner_client, "/expenses/summary", **JANUARY)

    assert (month["month"], month["amount"]) == ("2027-01", "60.00")


async def test_summary_separates_currencies_and_categories(owner_client):
    await create_expense(owner_client, "10.00", category="school")
    await create_expense(owner_client, "2.50", category="school")
    await create_expense(owner_client, "7.00", category="health", currency="EUR")

    months = await list_items(owner_client, "/expenses/summary", **JANUARY)

    assert {month["currency"]: month["categories"] for month in months} == {
        "EUR": [{"category": "health", "amount": "7.00"}],
        "GBP": [{"category": "school", "amount": "12.50"}],
    }


async def test_expense_for_two_children_is_divided_to_the_penny(owner_client, child):
    sibling = await create_record(owner_client, "/children", name="Leo")
    await create_expense(owner_client, "10.01", childIds=[child["id"], sibling["id"]])

    [month] = await list_items(owner_client, "/expenses/summary", **JANUARY)

    assert [item["amount"] for item in month["children"]] == ["5.01", "5.00"]


@pytest.mark.parametrize("path", ["/expenses/summary", "/expenses/export"])
async def test_reversed_date_range_is_refused(owner_client, path):
    response = await owner_client.get(path, params={"startDate": "2027-02-01", "endDate": "2027-01-01"})

    assert get_error(response) == (422, "invalid_input")


@pytest.mark.usefixtures("coparent_client")
async def test_export_row_names_people_and_shares(owner_client, child):
    await create_expense(owner_client, "10.01", title='Café, "large"\nsize', childIds=[child["id"]], category="school")

    [row] = await export_rows(owner_client)

    assert row == {
        "Date": "2027-01-05",
        "Title": 'Café, "large"\nsize',
        "Category": "School",
        "Children": "Mia",
        "Currency": "GBP",
        "Amount": "10.01",
        "Paid by": "Alex",
        "Payer's share (%)": "50",
        "Shared with": "Sam",
        "Their share": "5.00",
        "Status": "Unsettled",
        "Settled on": "",
    }


@pytest.mark.parametrize("title", ["=1+1", "+1", "-1", "@SUM(A1)"])
async def test_formula_is_exported_as_text(owner_client, title):
    await create_expense(owner_client, title=title)

    assert (await export_rows(owner_client))[0]["Title"] == f"'{title}"


async def test_export_includes_both_ends_of_the_range(owner_client):
    for date in ("2026-12-31", "2027-01-01", "2027-01-31", "2027-02-01"):
        await create_expense(owner_client, date=date)

    assert [row["Date"] for row in await export_rows(owner_client)] == ["2027-01-01", "2027-01-31"]


async def test_export_is_marked_as_utf8(owner_client):
    response = await owner_client.get("/expenses/export", params=JANUARY)

    assert response.content.startswith(b'\xef\xbb\xbf"Date"')


async def test_export_hides_a_former_members_name(users, owner_client, coparent_client):
    await create_expense(coparent_client)
    await users.end_membership(coparent_client)

    assert (await export_rows(owner_client))[0]["Paid by"] == "Former member"
