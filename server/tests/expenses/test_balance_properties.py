"""Applies seeded random operations to the API and to an independent model in integer minor units."""

from collections import Counter
from decimal import Decimal
from random import Random

import pytest

from tests.support.expenses import build_balance, create_expense, get_balances, post_settlement
from tests.support.records import list_items, patch_record

OPERATION_COUNT = 40
MINOR_UNIT_BY_CURRENCY = {"EUR": Decimal("0.01"), "GBP": Decimal("0.01"), "JPY": Decimal(1)}


class LedgerModel:
    def __init__(self, seed, owner_client, coparent_client, guardian_client):
        self.random = Random(seed)
        self.parents = (owner_client, coparent_client)
        self.payers = (*self.parents, guardian_client)
        self.unsettled_expenses = []
        self.expenses_by_settlement_id = {}

    def generate_split(self):
        currency = self.random.choice(list(MINOR_UNIT_BY_CURRENCY))
        return {
            "currency": currency,
            "amount": str(self.random.randint(1, self.random.choice([9, 99_999])) * MINOR_UNIT_BY_CURRENCY[currency]),
            "payerId": self.random.choice(self.payers).user_id,
            "payerSharePct": self.random.choice([0, 50, 100, self.random.randint(1, 99)]),
        }

    def compute_share(self, expense):
        minor_unit = MINOR_UNIT_BY_CURRENCY[expense["currency"]]
        return int(Decimal(expense["amount"]) / minor_unit) * (100 - expense["payerSharePct"]) // 100 * minor_unit

    def sum_balances(self, expenses, get_share):
        owner, coparent = self.parents
        totals = Counter()
        for expense in expenses:
            sign = {owner.user_id: 1, coparent.user_id: -1}.get(expense["payerId"], 0)
            totals[expense["currency"]] += sign * get_share(expense)
        return [
            build_balance(*((coparent, owner) if total > 0 else (owner, coparent)), f"{abs(total):.2f}", currency)
            for currency, total in sorted(totals.items())
            if total
        ]

    async def create_expense(self):
        author, split = self.random.choice(self.parents), self.generate_split()
        expense = await create_expense(author, **split, date=f"2027-01-{self.random.randint(1, 9):02}")
        self.unsettled_expenses.append({"id": expense["id"], "author": author, **split})

    async def edit_expense(self):
        expense, split = self.random.choice(self.unsettled_expenses), self.generate_split()
        (await patch_record(expense["author"], f"/expenses/{expense['id']}", **split)).raise_for_status()
        expense.update(split)

    async def delete_expense(self):
        expense = self.unsettled_expenses.pop(self.random.randrange(len(self.unsettled_expenses)))
        (await expense["author"].delete(f"/expenses/{expense['id']}")).raise_for_status()

    async def settle_expenses(self):
        expenses = self.random.sample(self.unsettled_expenses, self.random.randint(1, len(self.unsettled_expenses)))
        balances = self.sum_balances(expenses, self.compute_share)
        response = (await post_settlement(self.random.choice(self.parents), expenses, balances)).raise_for_status()
        self.expenses_by_settlement_id[response.json()["id"]] = expenses
        self.unsettled_expenses = [expense for expense in self.unsettled_expenses if expense not in expenses]

    async def undo_settlement(self):
        settlement_id = self.random.choice(list(self.expenses_by_settlement_id))
        (await self.random.choice(self.parents).delete(f"/settlements/{settlement_id}")).raise_for_status()
        self.unsettled_expenses += self.expenses_by_settlement_id.pop(settlement_id)

    async def apply_random_operation(self):
        operations = [self.create_expense] * 3
        if self.unsettled_expenses:
            operations += [self.edit_expense, self.delete_expense, self.settle_expenses]
        if self.expenses_by_settlement_id:
            operations.append(self.undo_settlement)
        await self.random.choice(operations)()


@pytest.mark.parametrize("seed", range(5))
async def test_balance_equals_the_unsettled_rows_for_both_parents(owner_client, coparent_client, guardian_client, seed):
    model = LedgerModel(seed, owner_client, coparent_client, guardian_client)

    for _ in range(OPERATION_COUNT):
        await model.apply_random_operation()

        expected_balances = model.sum_balances(model.unsettled_expenses, model.compute_share)
        rows = await list_items(owner_client, "/expenses", status="unsettled", limit=100)
        assert model.sum_balances(rows, lambda row: Decimal(row["owedAmount"])) == expected_balances
        assert await get_balances(owner_client) == await get_balances(coparent_client) == expected_balances
