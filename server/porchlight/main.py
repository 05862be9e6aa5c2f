"""Production entry point: `uvicorn porchlight.main:app`."""

import structlog

from porchlight.application import create_app
from porchlight.database import Database
from porchlight.gateways import Gateways
from porchlight.gateways.file_storage import DiskFileStorage
from porchlight.gateways.mailer import SmtpMailer
from porchlight.gateways.push import InAppPushGateway
from porchlight.gateways.stores import StoreReceiptVerifier
from porchlight.logs import RequestLogMiddleware, configure_json_logs
from porchlight.production_settings import load_production_settings

settings = load_production_settings()
configure_json_logs()
if settings.google_service_account is None:
    structlog.get_logger().warning("android_purchases_disabled", detail="GOOGLE_SERVICE_ACCOUNT is not set.")

database = Database(settings.database_url)
gateways = Gateways(
    mailer=SmtpMailer(settings),
    push=InAppPushGateway(database),
    receipt_verifier=StoreReceiptVerifier(settings),
    file_storage=DiskFileStorage(settings.media_directory),
)
# Outside the application, so that it also sees the response to an unhandled exception.
app = RequestLogMiddleware(create_app(settings, database, gateways))
