"""The App Store and Google Play behind one ReceiptVerifier."""

from porchlight.gateways.receipts import RefundEvent, StorePlatform, VerifiedReceipt
from porchlight.gateways.stores.app_store import AppStore
from porchlight.gateways.stores.google_play import GooglePlay
from porchlight.gateways.stores.settings import StoreSettings


class StoreReceiptVerifier:
    def __init__(self, settings: StoreSettings) -> None:
        self._app_store = AppStore(settings)
        self._google_play = GooglePlay(settings)

    async def verify(self, platform: StorePlatform, receipt: str) -> VerifiedReceipt:
        if platform is StorePlatform.IOS:
            return self._app_store.verify_transaction(receipt)
        return await self._google_play.verify_purchase_token(receipt)

    def verify_app_store_notification(self, signed_payload: str) -> RefundEvent | None:
        return self._app_store.verify_notification(signed_payload)

    async def list_google_play_refunds(self) -> list[RefundEvent]:
        return await self._google_play.list_refunds()
