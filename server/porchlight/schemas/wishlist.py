import re
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, HttpUrl

from porchlight.models.wishlist import WishlistStatus
from porchlight.schemas.base import PageRequest, RecordCreate, RecordPatch, RecordRead, Schema, allow_omission
from porchlight.schemas.fields import Title, constrain_text
from porchlight.schemas.money import Amount, Total

SCHEME_PATTERN = re.compile(r"[a-z][a-z0-9+.-]*://", re.IGNORECASE)


def normalize_link(value: str) -> str:
    """Return an absolute HTTP(S) URL. The default scheme is https."""
    url = HttpUrl(value if SCHEME_PATTERN.match(value) else f"https://{value}")
    # Credentials can disguise the host, and "mailto:a@example.com" would parse as credentials.
    if url.username or url.password or "." not in (url.host or ""):
        raise ValueError("must be an http or https URL with a domain name and without credentials")
    return str(url)


Link = Annotated[str, constrain_text(max_length=2000), AfterValidator(normalize_link)]


class WishlistItemOptionalFields(Schema):
    url: Link | None = None
    est_price: Amount | None = None


class WishlistItemCreate(RecordCreate, WishlistItemOptionalFields):
    child_id: UUID
    title: Title


class WishlistItemPatch(RecordPatch, WishlistItemOptionalFields):
    child_id: UUID = allow_omission()
    title: Title = allow_omission()


class WishlistPurchase(Schema):
    expense_id: UUID | None = None


class WishlistPurchaseUndo(Schema):
    expected_buyer_id: UUID | None = None


class WishlistItemRead(RecordRead):
    child_id: UUID
    title: str
    url: str | None
    est_price: Total | None
    status: WishlistStatus
    bought_by: UUID | None
    bought_at: datetime | None
    expense_id: UUID | None


class WishlistPageRequest(PageRequest):
    child_id: UUID | None = None
    status: WishlistStatus | None = None
