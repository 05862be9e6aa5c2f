"""Development entry point: `uvicorn dev.main:app`."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import email_validator
from fastapi import APIRouter, FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.demo import seed_demo_family_once
from dev.fakes import FakeMailer, FakePushGateway, FakeReceiptVerifier
from dev.routes import create_dev_router
from dev.settings import DevSettings
from porchlight.application import create_app
from porchlight.database import Database
from porchlight.gateways import Gateways
from porchlight.gateways.file_storage import DiskFileStorage
from porchlight.gateways.push import InAppPushGateway
from porchlight.jobs.runner import JobContext

# The fake mailer delivers to any address, so those of the reserved .test domain are valid here.
email_validator.TEST_ENVIRONMENT = True

settings = DevSettings()
database = Database(settings.database_url)
mailer = FakeMailer()
push = FakePushGateway(delegate=InAppPushGateway(database))
gateways = Gateways(
    mailer=mailer,
    push=push,
    receipt_verifier=FakeReceiptVerifier(),
    file_storage=DiskFileStorage(settings.media_directory),
)


@asynccontextmanager
async def seed_at_start(_app: FastAPI) -> AsyncIterator[None]:
    await seed_demo_family_once(JobContext(settings, database, gateways))
    yield


app = create_app(settings, database, gateways)
app.include_router(create_dev_router(mailer, push))
app.include_router(APIRouter(lifespan=seed_at_start))
# The browser preview runs on another port of this machine.
app.add_middleware(
    CORSMiddleware,
    allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
    allow_methods=["*"],
    allow_headers=["*"],
    expose_headers=["Retry-After"],
)
