"""Production entry point: `uvicorn porchlight.main:app`."""

from porchlight.application import create_app
from porchlight.database import Database
from porchlight.gateways import Gateways
from porchlight.gateways.file_storage import DiskFileStorage
from porchlight.gateways.mailer import SmtpMailer, SmtpSettings
from porchlight.gateways.push import InAppPushGateway
from porchlight.gateways.receipts import StoreReceiptVerifier
from porchlight.settings import Settings

settings = Settings()
database = Database(settings.database_url)
gateways = Gateways(
    mailer=SmtpMailer(SmtpSettings()),
    push=InAppPushGateway(database),
    receipt_verifier=StoreReceiptVerifier(),
    file_storage=DiskFileStorage(settings.media_directory),
)
app = create_app(settings, database, gateways)
