from tests.support.records import generate_id, list_items


async def post_expense(client, amount="100.00", **fields):
    defaults = {"id": generate_id(), "currency": "GBP", "date": "2027-01-05", "payerId": client.user_id}
    return await client.post("/expenses", json={**defaults, "amount": amount, **fields})


async def create_expense(client, amount="100.00", **fields):
    response = await post_expense(client, amount, **fields)
    assert response.status_code == 201, response.text
    return response.json()


async def get_balances(client):
    return await list_items(client, "/expenses/balance")


def build_balance(debtor_client, creditor_client, amount, currency="GBP"):
    return {
        "currency": currency,
        "debtorId": debtor_client.user_id,
        "creditorId": creditor_client.user_id,
        "amount": amount,
    }


async def post_settlement(client, expenses, expected_balances, **fields):
    body = {"expenseIds": [expense["id"] for expense in expenses], "expectedBalances": expected_balances}
    return await client.post("/settlements", json={"id": generate_id(), **body, **fields})


async def settle_up(client, **filters):
    preview = (await client.get("/settlements/preview", params=filters)).json()
    expenses = [{"id": expense_id} for expense_id in preview["expenseIds"]]
    response = await post_settlement(client, expenses, preview["balances"])
    assert response.status_code == 201, response.text
    return response.json()
