"""Six months of the demo family's expenses, and the children's wishlists."""

from datetime import timedelta
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.family import DemoFamily
from dev.demo.pictures import draw_paper, upload_picture
from porchlight.permissions import Member
from porchlight.schemas.expenses import ExpenseCreate, QuestionCreate
from porchlight.schemas.settlements import SettlementCreate
from porchlight.schemas.wishlist import WishlistItemCreate
from porchlight.services import wishlist
from porchlight.services.expenses.balance import compute_subset_balances
from porchlight.services.expenses.questions import ask_question
from porchlight.services.expenses.settlements import create_settlement
from porchlight.services.expenses.writes import create_expense


async def add_demo_data(session: AsyncSession, demo: DemoFamily) -> None:
    alex, sam, june = demo.owner, demo.coparent, demo.guardian
    mia, leo, both = [demo.mia_id], [demo.leo_id], [demo.mia_id, demo.leo_id]

    async def add_expense(
        payer: Member,
        days_ago: int,
        title: str,
        amount: str,
        category: str,
        child_ids: list[UUID],
        **options: str,
    ) -> UUID:
        values: dict[str, Any] = {"title": title, "amount": amount, "category": category, "child_ids": child_ids}
        values |= {"date": demo.today - timedelta(days=days_ago), "payer_id": payer.user_id}
        body = ExpenseCreate(id=uuid4(), currency="GBP", **values, **options)
        await demo.backdater.set_days_ago(days_ago)
        await create_expense(session, payer if payer.is_parent else alex, body=body)
        return body.id

    settled_ids = [
        await add_expense(alex, 140, "School uniforms", "148.60", "clothing", both),
        await add_expense(sam, 112, "Football kit", "38.00", "activities", leo),
        await add_expense(alex, 84, "Dentist", "52.00", "health", mia),
        await add_expense(sam, 75, "Half-term club", "120.00", "activities", both),
        await add_expense(alex, 47, "School photos", "26.50", "school", both),
        await add_expense(sam, 29, "Swimming term", "72.00", "activities", mia),
    ]
    balances = await compute_subset_balances(session, sam, expense_ids=settled_ids)
    settlement = SettlementCreate(id=uuid4(), expense_ids=settled_ids, expected_balances=balances)
    await demo.backdater.set_days_ago(24)
    await create_settlement(session, sam, body=settlement)

    await add_expense(alex, 9, "After-school club", "64.00", "school", both, repeat="monthly")
    receipt = draw_paper("Oakfield Primary", ["Receipt", "Mia Harper", "Science Museum trip", "Paid by card: 36.00"])
    receipt_url = await upload_picture(session, demo, alex, receipt)
    await add_expense(alex, 7, "School trip", "36.00", "school", mia, receipt_url=receipt_url)
    await add_expense(june, 5, "Cinema tickets", "18.50", "activities", both)
    boots_id = await add_expense(sam, 2, "Winter boots", "40.00", "clothing", leo)
    question = QuestionCreate(id=uuid4(), text="What size did you get? I'll pick up wellies to match.")
    # The question's own time is inside a JSON column, which is not backdated.
    await demo.backdater.set_age(timedelta())
    await ask_question(session, alex, expense_id=boots_id, body=question)
    await add_wishlist_items(session, demo, boots_expense_id=boots_id)


async def add_wishlist_items(session: AsyncSession, demo: DemoFamily, *, boots_expense_id: UUID) -> None:
    async def add_item(author: Member, days_ago: int, child_id: UUID, **values: str) -> UUID:
        body = WishlistItemCreate.model_validate({"id": uuid4(), "child_id": child_id, **values})
        await demo.backdater.set_days_ago(days_ago)
        await wishlist.create_item(session, author, body=body)
        return body.id

    boots_id = await add_item(demo.owner, 21, demo.leo_id, title="Winter boots", est_price="35.00")
    await demo.backdater.set_days_ago(2)
    await wishlist.mark_bought(session, demo.coparent, item_id=boots_id, expense_id=boots_expense_id)
    await add_item(demo.coparent, 14, demo.leo_id, title="Dinosaur encyclopedia", est_price="14.99")
    await add_item(demo.coparent, 10, demo.mia_id, title="Watercolour set")
    await add_item(demo.owner, 4, demo.mia_id, title="20-inch bike", est_price="160.00", url="example.com/bike")
