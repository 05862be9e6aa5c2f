"""Interfaces to everything outside the database. An entry point chooses the implementations."""

from dataclasses import dataclass

from porchlight.gateways.file_storage import FileStorage
from porchlight.gateways.mailer import Mailer
from porchlight.gateways.push import PushGateway
from porchlight.gateways.receipts import ReceiptVerifier


@dataclass(frozen=True)
class Gateways:
    mailer: Mailer
    push: PushGateway
    receipt_verifier: ReceiptVerifier
    file_storage: FileStorage
