import asyncio
import socket

import pytest
import uvicorn
from httpx import ASGITransport, AsyncClient
from hypothesis import settings as hypothesis_settings
from PIL import Image

from dev.database import DatabaseUnavailableError, create_temporary_database
from dev.fake_clock import FakeClock
from dev.fake_mailer import FakeMailer
from dev.reset import delete_all_rows
from dev.settings import create_dev_settings
from dev.smtp_server import run_smtp_server
from epingle.images.conversion import encode_renditions
from epingle.images.service import store_image
from epingle.mail.smtp_mailer import SmtpMailer
from epingle.main import create_app
from tests.factories import REFERENCE_TIME, create_auth_headers, create_user

PUBLIC_URL = "https://epingle.example.com"

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    try:
        with create_temporary_database() as url:
            yield url
    except DatabaseUnavailableError as error:
        pytest.exit(str(error), returncode=1)


@pytest.fixture
def settings(database_url, tmp_path):
    return create_dev_settings(database_url, tmp_path / "media", PUBLIC_URL)


@pytest.fixture
def mailer():
    return FakeMailer()


@pytest.fixture
async def smtp_server():
    async with run_smtp_server() as server:
        yield server


@pytest.fixture
def smtp_mailer(settings, smtp_server):
    return SmtpMailer(settings.model_copy(update={"smtp_port": smtp_server.port}))


@pytest.fixture
def clock():
    fake_clock = FakeClock()
    fake_clock.set_time(REFERENCE_TIME)
    return fake_clock


@pytest.fixture
async def app(settings, mailer, clock):
    application = create_app(settings, mailer=mailer, clock=clock)
    await delete_all_rows(application.state.context)
    yield application
    await application.state.context.engine.dispose()


@pytest.fixture
def context(app):
    return app.state.context


@pytest.fixture
async def member(context):
    return await create_user(context, email="lea@example.com", first_name="Léa")


@pytest.fixture
async def editor(context):
    return await create_user(context, email="editor@example.com", role="editor")


@pytest.fixture
def client(app):
    return AsyncClient(transport=ASGITransport(app), base_url=PUBLIC_URL)


@pytest.fixture
def member_client(app, context, member):
    headers = create_auth_headers(context, member)
    return AsyncClient(transport=ASGITransport(app), base_url=PUBLIC_URL, headers=headers)


@pytest.fixture
def editor_client(app, context, editor):
    headers = create_auth_headers(context, editor)
    return AsyncClient(transport=ASGITransport(app), base_url=PUBLIC_URL, headers=headers)


@pytest.fixture
async def server_port(app, monkeypatch):
    """Serve `app` on a loopback port, with its revision poller but without scheduled jobs."""
    monkeypatch.setattr("epingle.catalog.revision_poller.POLL_INTERVAL_SECONDS", 0.01)
    monkeypatch.setattr("epingle.jobs.TRIGGERS_BY_JOB", {})
    server = uvicorn.Server(uvicorn.Config(app, log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        server_task = asyncio.create_task(server.serve([listener]))
        yield listener.getsockname()[1]
        server.should_exit = True
        await server_task


@pytest.fixture
async def image_url(settings):
    return await store_image(settings.media_directory, encode_renditions(Image.new("RGB", (4, 5))))
