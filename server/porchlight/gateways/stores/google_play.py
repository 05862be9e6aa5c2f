"""The Google Play Developer API: purchases.products.get and purchases.voidedpurchases.list."""

import re
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime, timedelta
from typing import Literal

import jwt
from httpx2 import AsyncClient, HTTPError, HTTPStatusError, Response
from pydantic import BaseModel, ValidationError

from porchlight.clock import get_current_time
from porchlight.gateways.receipts import (
    InvalidReceiptError,
    PurchaseStatus,
    RefundEvent,
    StoreUnavailableError,
    VerifiedReceipt,
)
from porchlight.gateways.stores.settings import ServiceAccount, StoreSettings
from porchlight.schemas.base import Schema

OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
ASSERTION_LIFETIME = timedelta(minutes=10)
REQUEST_TIMEOUT_SECONDS = 10
# The token becomes a path segment and an indexed value.
PURCHASE_TOKEN_PATTERN = re.compile(r"[\w-][\w.-]{0,1999}", re.ASCII)
STATUS_BY_PURCHASE_STATE = {0: PurchaseStatus.PAID, 1: PurchaseStatus.FAILED, 2: PurchaseStatus.PENDING}


class AccessToken(BaseModel):
    access_token: str


class ProductPurchase(Schema):
    purchase_state: Literal[0, 1, 2]
    purchase_time_millis: datetime


class VoidedPurchase(Schema):
    purchase_token: str
    voided_time_millis: datetime


class TokenPagination(Schema):
    next_page_token: str | None = None


class VoidedPurchasePage(Schema):
    voided_purchases: tuple[VoidedPurchase, ...] = ()
    token_pagination: TokenPagination = TokenPagination()


class GooglePlay:
    def __init__(self, settings: StoreSettings) -> None:
        self._account = settings.google_service_account
        self._product_id = settings.store_product_id
        self._purchases_url = (
            f"{settings.google_play_api_url}/androidpublisher/v3/applications/{settings.store_app_id}/purchases"
        )

    async def verify_purchase_token(self, token: str) -> VerifiedReceipt:
        if not PURCHASE_TOKEN_PATTERN.fullmatch(token):
            raise InvalidReceiptError("receipt does not have the form of a purchase token.")
        async with self._open_client() as client:
            response = await client.get(f"/products/{self._product_id}/tokens/{token}")
            if is_token_refused(response):
                raise InvalidReceiptError("Google Play has no purchase of the unlock product with this token.")
            purchase = ProductPurchase.model_validate_json(response.raise_for_status().content)
        return VerifiedReceipt(
            provider_ref=token,
            status=STATUS_BY_PURCHASE_STATE[purchase.purchase_state],
            purchased_at=purchase.purchase_time_millis,
        )

    async def list_refunds(self) -> list[RefundEvent]:
        if self._account is None:
            return []
        refunds: list[RefundEvent] = []
        parameters: dict[str, str] = {}
        async with self._open_client() as client:
            while True:
                response = await client.get("/voidedpurchases", params=parameters)
                page = VoidedPurchasePage.model_validate_json(response.raise_for_status().content)
                refunds += (
                    RefundEvent(provider_ref=item.purchase_token, is_refunded=True, occurred_at=item.voided_time_millis)
                    for item in page.voided_purchases
                )
                if not page.token_pagination.next_page_token:
                    return refunds
                parameters = {"token": page.token_pagination.next_page_token}

    @asynccontextmanager
    async def _open_client(self) -> AsyncIterator[AsyncClient]:
        """Yield an authorized client. Any failed request or unexpected body raises StoreUnavailableError."""
        if self._account is None:
            raise StoreUnavailableError("GOOGLE_SERVICE_ACCOUNT is not set.")
        try:
            async with AsyncClient(base_url=self._purchases_url, timeout=REQUEST_TIMEOUT_SECONDS) as client:
                client.headers["Authorization"] = f"Bearer {await fetch_access_token(client, self._account)}"
                yield client
        except HTTPStatusError as error:
            raise StoreUnavailableError(f"Google answered with status {error.response.status_code}.") from error
        except (HTTPError, ValidationError) as error:
            raise StoreUnavailableError("Google is unreachable or its response is malformed.") from error


async def fetch_access_token(client: AsyncClient, account: ServiceAccount) -> str:
    now = get_current_time()
    claims = {
        "iss": account.client_email,
        "scope": OAUTH_SCOPE,
        "aud": account.token_uri,
        "iat": now,
        "exp": now + ASSERTION_LIFETIME,
    }
    assertion = jwt.encode(claims, account.private_key.get_secret_value(), "RS256")
    response = await client.post(
        account.token_uri, data={"grant_type": "urn:ietf:params:oauth:grant-type:jwt-bearer", "assertion": assertion}
    )
    return AccessToken.model_validate_json(response.raise_for_status().content).access_token


def is_token_refused(response: Response) -> bool:
    """A 404 with another reason, such as applicationNotFound, is a fault of the settings and not of the token."""
    return response.status_code in (400, 410) or (
        response.status_code == 404 and "purchaseTokenNotFound" in response.text
    )
