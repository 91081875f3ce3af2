"""The application factory."""

import sys
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from pydantic import ValidationError
from sqlalchemy.ext.asyncio import async_sessionmaker
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from uvicorn.config import STARTUP_FAILURE

from epingle.access_log import install_access_log_filter
from epingle.addresses.router import router as addresses_router
from epingle.auth.pages import router as auth_pages_router
from epingle.auth.router import router as auth_router
from epingle.bookmarks.router import router as bookmarks_router
from epingle.catalog.cache import CatalogCache
from epingle.catalog.revision_poller import RevisionPoller
from epingle.catalog.router import router as catalog_router
from epingle.clock import Clock, SystemClock
from epingle.context import AppContext
from epingle.database import create_database_engine
from epingle.error_handlers import register_error_handlers
from epingle.errors import ErrorResponse
from epingle.events.editor_brand_router import router as editor_brands_router
from epingle.events.editor_router import router as editor_events_router
from epingle.events.router import router as events_router
from epingle.health import router as health_router
from epingle.images.router import router as images_router
from epingle.jobs import run_scheduler
from epingle.mail.mailer import Mailer
from epingle.mail.smtp_mailer import SmtpMailer
from epingle.optins.editor_router import router as brand_updates_router
from epingle.optins.pages import router as stop_pages_router
from epingle.optins.router import router as opt_ins_router
from epingle.realtime.router import router as realtime_router
from epingle.settings import Settings
from epingle.sharing.pages import router as sharing_pages_router
from epingle.users.router import router as users_router

MAX_JSON_BODY_BYTES = 256 * 1024

ROUTERS = (
    catalog_router,  # Routers are matched in order, and this one gets the most requests.
    addresses_router,
    auth_pages_router,
    auth_router,
    bookmarks_router,
    brand_updates_router,
    editor_brands_router,
    editor_events_router,
    events_router,
    health_router,
    images_router,
    opt_ins_router,
    realtime_router,
    stop_pages_router,
    sharing_pages_router,
    users_router,
)


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    async with run_scheduler(context), app.state.revision_poller.run_in_background():
        yield
    await context.engine.dispose()


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        print(error, file=sys.stderr)
        # With any other exit code, uvicorn's supervisor restarts the worker indefinitely.
        sys.exit(STARTUP_FAILURE)


def create_app(
    settings: Settings | None = None, *, mailer: Mailer | None = None, clock: Clock | None = None
) -> FastAPI:
    settings = settings or load_settings()
    engine = create_database_engine(settings.database_url)
    app = FastAPI(
        title="Épingle API",
        version="1.0.0",
        lifespan=lifespan,
        docs_url=None,
        redoc_url=None,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: route.name,
    )
    app.state.context = AppContext(
        settings=settings,
        engine=engine,
        session_factory=async_sessionmaker(engine, expire_on_commit=False),
        mailer=mailer or SmtpMailer(settings),
        clock=clock or SystemClock(),
    )
    app.state.revision_poller = RevisionPoller(engine)
    app.state.catalog_cache = CatalogCache(engine, app.state.revision_poller)
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_JSON_BODY_BYTES)
    register_error_handlers(app)
    install_access_log_filter()
    for router in ROUTERS:
        app.include_router(router)
    return app
