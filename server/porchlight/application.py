import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from functools import partial

from fastapi import FastAPI

from porchlight.database import Database
from porchlight.gateways import Gateways
from porchlight.jobs import JOBS
from porchlight.jobs.runner import JobContext, schedule_jobs
from porchlight.routes.body_limit import BodyLimitMiddleware
from porchlight.routes.cache_control import NoStoreMiddleware
from porchlight.routes.error_handlers import EXCEPTION_HANDLERS
from porchlight.routes.routers import ROUTERS
from porchlight.schemas.errors import ErrorRead
from porchlight.services.mail_queue import send_committed_mails
from porchlight.services.notifications.delivery import send_pending_pushes
from porchlight.settings import Settings

# At the default of 700, the collector runs during most requests and promotes their objects.
GC_ALLOCATION_THRESHOLD = 20_000


def create_app(settings: Settings, database: Database, gateways: Gateways) -> FastAPI:
    @asynccontextmanager
    async def run_lifespan(_app: FastAPI) -> AsyncIterator[None]:
        # Modules, schemas and statements live as long as the process, so the collector need not scan them.
        gc.freeze()
        gc.set_threshold(GC_ALLOCATION_THRESHOLD)
        async with schedule_jobs(JOBS, JobContext(settings, database, gateways)):
            yield
        await database.close()

    app = FastAPI(
        title="Porchlight",
        version="0.1.0",
        lifespan=run_lifespan,
        exception_handlers=EXCEPTION_HANDLERS,
        responses={"4XX": {"model": ErrorRead}},
        generate_unique_id_function=lambda route: route.name,
        # scripts/write_openapi.py writes the schema to a file; the running server does not publish it.
        openapi_url=None,
        # OpenTelemetry is not used, and an OTEL_ variable in the environment must not start exporting requests.
        telemetry={"auto_configure": False, "tracing": False, "metrics": False, "logs": False},
    )
    app.state.settings = settings
    app.state.database = database
    app.state.gateways = gateways
    database.add_commit_listener(partial(send_pending_pushes, gateways.push))
    database.add_commit_listener(partial(send_committed_mails, database, gateways.mailer))
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    for router in ROUTERS:
        app.include_router(router)
    return app
