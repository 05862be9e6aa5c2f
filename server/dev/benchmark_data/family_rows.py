"""The table rows of one generated family."""

from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime, timedelta
from decimal import Decimal
from random import Random
from typing import Any
from uuid import UUID

from porchlight.clock import get_current_time
from porchlight.models.accounts import User
from porchlight.models.audit import AuditEntry
from porchlight.models.base import Base
from porchlight.models.children import Child
from porchlight.models.contacts import Contact
from porchlight.models.documents import Document
from porchlight.models.events import Event, OccurrenceException
from porchlight.models.expenses import Expense, ExpenseCategory, Settlement
from porchlight.models.family import Family, Membership
from porchlight.models.files import FILE_URL_PREFIX, File, FileAttachment
from porchlight.models.messages import Message, ReadPosition, Thread
from porchlight.models.packing_items import PackingItem
from porchlight.models.purchases import Purchase, StoreTransaction
from porchlight.models.record import Record
from porchlight.models.requests import ParentRequest
from porchlight.models.timeline import TimelineCategory, TimelineEntry
from porchlight.models.wishlist import WishlistItem
from porchlight.money import compute_owed_amount

Rows = Iterator[tuple[type[Base], dict[str, Any]]]

WORDS = (  # noqa: SIM905
    "the and to for at with after before school swimming football lunch dinner homework bag coat shoes dentist doctor "
    "party birthday trip weekend morning evening pickup late early thanks please tomorrow today reading piano club "
    "temperature medicine uniform teacher friend park library holiday train tickets café recital"
).split()
SETTLEMENT_INTERVAL_DAYS = 30
FILE_SIZE_BYTES = 400_000
UNREAD_COUNT = 3
EXCEPTIONS_PER_SERIES = 8


@dataclass(frozen=True)
class FamilySize:
    day_count: int
    message_count: int
    # Of timeline entries, of events and of expenses.
    record_count: int
    # Each weekly series runs for one year.
    series_count: int
    unsettled_day_count: int = 60


def get_shared_storage_key(family_id: UUID) -> str:
    """All generated files of a family have this key. A benchmark that reads them saves its content first."""
    return f"{family_id}/generated"


class FamilyRows:
    def __init__(self, random: Random, size: FamilySize, *, password_hash: str) -> None:
        self._random = random
        self._size = size
        self._password_hash = password_hash
        self._now = get_current_time()
        self._created_at = self._now - timedelta(days=size.day_count)
        self.family_id = self._generate_id()
        self.thread_id = self._generate_id()
        self.parent_ids = (self._generate_id(), self._generate_id())
        self.child_ids = [self._generate_id(), self._generate_id()]

    def generate_rows(self) -> Rows:
        yield from self._generate_members()
        yield from self._generate_purchase()
        yield from self._generate_messages()
        yield from self._generate_events()
        yield from self._generate_expenses()
        yield from self._generate_requests()
        for time in self._list_times(self._size.record_count):
            category = self._random.choice(list(TimelineCategory))
            values = {"child_id": self._random.choice(self.child_ids), "body": self._generate_text(20)}
            yield from self._build_record(TimelineEntry, time, **values, category=category, photo_urls=[])
        for time in self._list_times(self._size.record_count // 25):
            yield from self._build_record(Contact, time, name=self._generate_text(2), role="Friend", child_ids=[])
            yield from self._build_record(WishlistItem, time, child_id=self.child_ids[0], title=self._generate_text(3))
            yield from self._build_record_with_file(
                Document, time, title="Letter", category="school", mime_type="image/jpeg", size_bytes=FILE_SIZE_BYTES
            )
        for time in self._list_times(self._size.record_count // 4):
            yield from self._build_record(PackingItem, time, name="Boots", is_regular=False, packed_at=time)

    def _generate_members(self) -> Rows:
        for user_id, role in zip(self.parent_ids, ("owner", "coparent"), strict=True):
            email = f"{user_id}@example.com"
            yield User, {"id": user_id, "email": email, "display_name": role, "password_hash": self._password_hash}
            yield Membership, self._build_row(user_id=user_id, role=role, joined_at=self._created_at)
        labels = {"name": "Benchmark", "home_a_label": "A", "home_b_label": "B"}
        region = {"country_code": "GB", "currency": "GBP", "time_zone": "Europe/London"}
        yield Family, {"id": self.family_id, "owner_id": self.parent_ids[0], "unlocked": True, **labels, **region}
        for child_id in self.child_ids:
            values = {"name": "Child", "primary_home": "both", "birth_date": self._created_at.date()}
            yield from self._build_record(Child, self._created_at, id=child_id, **values)

    def _generate_purchase(self) -> Rows:
        provider_ref = f"fake:{self.family_id}"
        yield StoreTransaction, {"provider_ref": provider_ref, "is_refunded": False, "changed_at": self._created_at}
        values = {"platform": "ios", "status": "paid", "created_at": self._created_at}
        yield Purchase, self._build_row(buyer_id=self.parent_ids[0], provider_ref=provider_ref, **values)

    def _generate_messages(self) -> Rows:
        times = self._list_times(self._size.message_count)
        position = {"last_sequence": len(times), "last_sent_at": times[-1]}
        yield Thread, self._build_row(id=self.thread_id, kind="family", pair_user_ids=[], **position)
        for user_id in self.parent_ids:
            yield ReadPosition, {"thread_id": self.thread_id, "user_id": user_id, "read_through": times[-UNREAD_COUNT]}
        for sequence, time in enumerate(times, start=1):
            sender_id, reader_id = self._random.sample(self.parent_ids, 2)
            values = {"text": self._generate_text(12), "read_times": {str(reader_id): time}, "sent_at": time}
            yield Message, self._build_row(thread_id=self.thread_id, sequence=sequence, sender_id=sender_id, **values)

    def _generate_events(self) -> Rows:
        single_events = [(time, None) for time in self._list_times(self._size.record_count)]
        series = [(time, time.date() + timedelta(days=365)) for time in self._list_times(self._size.series_count)]
        for time, repeat_until in [*single_events, *series]:
            timing = {"all_day": False, "start_at": time, "end_at": time + timedelta(hours=1)}
            repeat = {"repeat": "weekly" if repeat_until else "none", "repeat_until": repeat_until}
            values = {"title": self._generate_text(3), "home": self._random.choice("AB"), "child_ids": self.child_ids}
            event_id = self._generate_id()
            yield from self._build_record(Event, time, id=event_id, **values, **timing, **repeat)
            if repeat_until:
                yield from self._generate_exceptions(event_id, time)

    def _generate_exceptions(self, event_id: UUID, series_start: datetime) -> Rows:
        """Half of them delete an occurrence, and the others give it a note."""
        for index, week_index in enumerate(self._random.sample(range(52), EXCEPTIONS_PER_SERIES)):
            is_deleted = index % 2 == 0
            edited_at = min(series_start + timedelta(weeks=week_index), self._now)
            key = {"family_id": self.family_id, "event_id": event_id, "week_index": week_index}
            deletion = {
                "deleted_at": edited_at if is_deleted else None,
                "deleted_by": self.parent_ids[0] if is_deleted else None,
            }
            overrides = {} if is_deleted else {"notes": self._generate_text(3)}
            values = {"created_at": edited_at, "is_deleted": is_deleted, "overrides": overrides, "edit_times": {}}
            yield OccurrenceException, key | deletion | values

    def _generate_expenses(self) -> Rows:
        """Each has a receipt. The parents settle once a month."""
        settlements: defaultdict[int, dict[str, Any]] = defaultdict(
            lambda: self._build_row(expense_ids=[], balances=[], created_by=self.parent_ids[0])
        )
        for time in self._list_times(self._size.record_count):
            payer_id, counterparty_id = self._random.sample(self.parent_ids, 2)
            amount = Decimal(self._random.randint(100, 20_000)) / 100
            expense_id, age_days = self._generate_id(), (self._now - time).days
            settlement = None
            if age_days > self._size.unsettled_day_count:
                settlement = settlements[age_days // SETTLEMENT_INTERVAL_DAYS]
                settlement["expense_ids"].append(expense_id)
                settlement["created_at"] = time
            yield from self._build_record_with_file(
                Expense,
                time,
                id=expense_id,
                title=self._generate_text(2),
                amount=amount,
                currency="GBP",
                date=time.date(),
                category=self._random.choice(list(ExpenseCategory)),
                child_ids=self.child_ids,
                payer_id=payer_id,
                payer_share_pct=50,
                paid_by_guardian=False,
                counterparty_id=counterparty_id,
                owed_amount=compute_owed_amount(amount, currency="GBP", payer_share_pct=50),
                settlement_id=settlement["id"] if settlement else None,
                settled_at=time if settlement else None,
            )
        for settlement in settlements.values():
            yield Settlement, settlement

    def _generate_requests(self) -> Rows:
        """One pattern a year and one holiday every two months, all approved."""
        patterns = [(time, "pattern") for time in self._list_times(1 + self._size.day_count // 365)]
        holidays = [(time, "holiday") for time in self._list_times(self._size.day_count // 60)]
        for time, kind in [*patterns, *holidays]:
            yield from self._build_record(
                ParentRequest,
                time,
                kind=kind,
                requester_home="A",
                child_ids=self.child_ids,
                start_date=time.date(),
                end_date=time.date() + timedelta(days=6) if kind == "holiday" else None,
                status="approved",
                responded_at=time,
                home_sequence="AABBAAABBAABBB",
                handover_time="17:30",
                handover_overrides=[],
            )

    def _build_record_with_file(self, model: type[Record], time: datetime, **values: object) -> Rows:
        file = self._build_row(
            uploaded_by=self.parent_ids[0],
            mime_type="image/jpeg",
            size_bytes=FILE_SIZE_BYTES,
            storage_key=get_shared_storage_key(self.family_id),
            created_at=time,
        )
        values = {"id": self._generate_id(), model.file_fields[0].name: f"{FILE_URL_PREFIX}{file['id']}", **values}
        attachment = {"file_id": file["id"], "record_type": model.record_type, "record_id": values["id"]}
        yield File, file
        yield FileAttachment, {"family_id": self.family_id, **attachment}
        yield from self._build_record(model, time, **values)

    def _build_record(self, model: type[Record], time: datetime, **values: object) -> Rows:
        author_id = self.parent_ids[0]
        row = self._build_row(created_by=author_id, created_at=time, updated_at=time, **values)
        yield model, row
        subject = {"area": model.area, "audience": model.audience, "record_type": model.record_type}
        change = {"action": "created", "actor_id": author_id, "label": "Benchmark", "changes": {}}
        yield AuditEntry, self._build_row(record_id=row["id"], created_at=time, **subject, **change)

    def _build_row(self, **values: object) -> dict[str, Any]:
        return {"id": self._generate_id(), "family_id": self.family_id, **values}

    def _list_times(self, count: int) -> list[datetime]:
        """Return `count` evenly spaced times from the family's creation until now."""
        return [self._created_at + (self._now - self._created_at) * index / count for index in range(count)]

    def _generate_id(self) -> UUID:
        return UUID(int=self._random.getrandbits(128), version=4)

    def _generate_text(self, word_count: int) -> str:
        return " ".join(self._random.choices(WORDS, k=word_count))
