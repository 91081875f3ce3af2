"""The development entry point: the real application with a fake mailer and a settable clock."""

import argparse
import asyncio
import sys
import tempfile
from contextlib import ExitStack, suppress
from pathlib import Path

import uvicorn
from fastapi.middleware.cors import CORSMiddleware

from dev.accounts import EDITOR_EMAIL, create_test_editor
from dev.database import (
    DatabaseUnavailableError,
    create_temporary_database,
    get_database_url,
    prepare_database,
)
from dev.fake_clock import FakeClock
from dev.fake_mailer import FakeMailer
from dev.routes import create_dev_router
from dev.sample_data.seeding import ensure_current_sample_data
from dev.settings import create_dev_settings
from epingle.main import create_app
from epingle.settings import Settings

MEDIA_DIRECTORY = Path(__file__).parent.parent / ".media"
LOOPBACK_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1):\d+"


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev")
    parser.add_argument("--host", default="localhost", help="the address to listen on and link to")
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument("--app-link-url", default="http://localhost:8081")
    parser.add_argument(
        "--temporary",
        action="store_true",
        help="use an empty database that is dropped on exit, and add POST /dev/reset",
    )
    return parser.parse_args()


async def run_server(settings: Settings, arguments: argparse.Namespace) -> None:
    mailer = FakeMailer()
    clock = FakeClock()
    app = create_app(settings, mailer=mailer, clock=clock)
    app.include_router(create_dev_router(mailer, clock, allow_reset=arguments.temporary))
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=LOOPBACK_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    await create_test_editor(app.state.context)
    if not arguments.temporary:
        await ensure_current_sample_data(app.state.context)
    print(f"API: {settings.public_url}")
    print(f"Sign-in links: {settings.public_url}/dev/outbox (editor: {EDITOR_EMAIL})", flush=True)
    config = uvicorn.Config(app, arguments.host, arguments.port, log_level="warning")
    await uvicorn.Server(config).serve()


def main() -> None:
    arguments = parse_arguments()
    with ExitStack() as exit_stack, suppress(KeyboardInterrupt):
        if arguments.temporary:
            database_url = exit_stack.enter_context(create_temporary_database())
            media_directory = Path(exit_stack.enter_context(tempfile.TemporaryDirectory()))
        else:
            database_url = get_database_url()
            media_directory = MEDIA_DIRECTORY
            prepare_database(database_url)
        public_url = f"http://{arguments.host}:{arguments.port}"
        settings = create_dev_settings(
            database_url, media_directory, public_url, arguments.app_link_url
        )
        asyncio.run(run_server(settings, arguments))


if __name__ == "__main__":
    try:
        main()
    except DatabaseUnavailableError as error:
        sys.exit(str(error))
