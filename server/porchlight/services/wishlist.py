from dataclasses import replace
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from porchlight.clock import get_current_time
from porchlight.errors import ActionForbiddenError, ConflictError, InvalidInputError, NotFoundError
from porchlight.models.audit import AuditAction
from porchlight.models.children import Child, build_visible_child_condition
from porchlight.models.expenses import Expense
from porchlight.models.wishlist import WishlistItem, WishlistStatus
from porchlight.permissions import Area, Member
from porchlight.schemas.base import Page
from porchlight.schemas.wishlist import WishlistItemCreate, WishlistItemPatch, WishlistItemRead, WishlistPageRequest
from porchlight.services import records
from porchlight.services.filters import build_optional_condition
from porchlight.services.history.audit import announce_change, append_audit_entry, compute_changes, describe_record
from porchlight.services.pagination import Paginator
from porchlight.services.records import CreateResult

ITEMS_QUERY = records.select_records(WishlistItem).where(build_visible_child_condition(WishlistItem.child_id))
ITEMS_PAGINATOR = Paginator(
    ITEMS_QUERY.where(
        build_optional_condition("child_id", WishlistItem.child_id),
        build_optional_condition("status", WishlistItem.status),
    ),
    WishlistItemRead,
    sort_keys=("created_at", "id"),
    descending=True,
)
EXPENSE_QUERY = select(Expense.id).where(
    Expense.family_id == bindparam("family_id"), Expense.id == bindparam("expense_id"), Expense.deleted_at.is_(None)
)


async def list_items(
    connection: AsyncConnection, member: Member, *, page: WishlistPageRequest
) -> Page[WishlistItemRead]:
    parameters = {"family_id": member.family_id, "child_id": page.child_id, "status": page.status}
    result = await ITEMS_PAGINATOR.fetch_page(connection, page, parameters)
    result.items = [redact_item(item, member) for item in result.items]
    return result


async def get_item(connection: AsyncConnection, member: Member, *, item_id: UUID) -> WishlistItemRead:
    item = await records.read_record(connection, member, ITEMS_QUERY, WishlistItemRead, record_id=item_id)
    return redact_item(item, member)


async def create_item(
    session: AsyncSession, member: Member, *, body: WishlistItemCreate
) -> CreateResult[WishlistItemRead]:
    item, is_created = await records.create_record(session, member, WishlistItem, values=body.model_dump())
    return CreateResult(redact_item(item, member), is_created)


async def update_item(
    session: AsyncSession, member: Member, *, item_id: UUID, body: WishlistItemPatch
) -> WishlistItemRead:
    item = await records.lock_editable_record(session, member, WishlistItem, record_id=item_id)
    await require_visible_child(session, item)
    await records.update_record(session, member, item, values=body.get_changed_values(), edited_at=body.updated_at)
    return redact_item(item, member)


async def delete_item(session: AsyncSession, member: Member, *, item_id: UUID) -> None:
    await records.delete_record(session, member, WishlistItem, record_id=item_id)


async def mark_bought(
    session: AsyncSession, member: Member, *, item_id: UUID, expense_id: UUID | None
) -> WishlistItemRead:
    """The buyer can call it again to link an expense."""
    item = await records.lock_record(session, member, WishlistItem, record_id=item_id)
    await require_visible_child(session, item)
    reject_other_buyer(item, buyer_id=member.user_id)
    if expense_id is not None:
        await require_expense(session, member, expense_id=expense_id)
        item.expense_id = expense_id
        # Only readers of expenses see the link, and their apps refetch the wishlist with that area.
        await announce_change(session, replace(describe_record(item), area=Area.EXPENSES))
    await set_buyer(session, member, item, buyer_id=member.user_id)
    return redact_item(item, member)


async def mark_wanted(
    session: AsyncSession, member: Member, *, item_id: UUID, expected_buyer_id: UUID | None
) -> WishlistItemRead:
    """Undo `mark_bought`. A linked expense is unlinked, not deleted."""
    item = await records.lock_record(session, member, WishlistItem, record_id=item_id)
    await require_visible_child(session, item)
    if expected_buyer_id is not None:
        reject_other_buyer(item, buyer_id=expected_buyer_id)
    if not member.is_parent and item.bought_by not in (None, member.user_id):
        raise ActionForbiddenError(f"Only a parent or the buyer may mark wishlist item {item_id} as wanted.")
    item.expense_id = None
    await set_buyer(session, member, item, buyer_id=None)
    return redact_item(item, member)


def reject_other_buyer(item: WishlistItem, *, buyer_id: UUID) -> None:
    if item.bought_by not in (None, buyer_id):
        error = ConflictError("already_bought", f"Wishlist item {item.id} was bought by {item.bought_by}.")
        error.current_values = {"boughtBy": item.bought_by}
        raise error


async def set_buyer(session: AsyncSession, member: Member, item: WishlistItem, *, buyer_id: UUID | None) -> None:
    """The audit entry omits `expense_id`, because its readers may lack access to expenses."""
    status = WishlistStatus.BOUGHT if buyer_id else WishlistStatus.WANTED
    if status is item.status:
        return
    changes = compute_changes({"status": item.status}, {"status": status})
    item.status, item.bought_by = status, buyer_id
    item.bought_at = get_current_time() if buyer_id else None
    await append_audit_entry(
        session, describe_record(item), actor_id=member.user_id, action=AuditAction.UPDATED, changes=changes
    )


async def require_visible_child(session: AsyncSession, item: WishlistItem) -> None:
    if (await session.get_one(Child, item.child_id)).deleted_at is not None:
        raise NotFoundError(f"The child of wishlist item {item.id} is deleted.")


async def require_expense(session: AsyncSession, member: Member, *, expense_id: UUID) -> None:
    # Not area_access_denied, on which the app would remove the wishlist.
    if not member.can_view(Area.EXPENSES):
        raise ActionForbiddenError("expenseId requires access to area 'expenses'.")
    if await session.scalar(EXPENSE_QUERY, {"family_id": member.family_id, "expense_id": expense_id}) is None:
        raise InvalidInputError({"expenseId": f"{expense_id} is not an expense of this family"})


def redact_item(item: WishlistItem | WishlistItemRead, member: Member) -> WishlistItemRead:
    result = WishlistItemRead.model_validate(item)
    if not member.can_view(Area.EXPENSES):
        result.expense_id = None
    return result
