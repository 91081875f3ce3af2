"""Administration commands: `python -m epingle --help`."""

import argparse
import asyncio
import sys
from functools import partial
from pathlib import Path

from pydantic import TypeAdapter, ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from epingle.addresses.importer import import_addresses
from epingle.addresses.register import RegisterFileError
from epingle.clock import SystemClock
from epingle.database import create_database_engine
from epingle.schemas import EmailAddress
from epingle.settings import DatabaseSettings
from epingle.users.service import grant_editor_role


def parse_email(value: str) -> str:
    try:
        return TypeAdapter[str](EmailAddress).validate_python(value)
    except ValidationError:
        raise argparse.ArgumentTypeError(f"{value!r} is not a valid email address") from None


async def run_grant_editor(engine: AsyncEngine, arguments: argparse.Namespace) -> None:
    async with AsyncSession(engine) as db_session, db_session.begin():
        await grant_editor_role(db_session, arguments.email, SystemClock().now())
    print(f"{arguments.email} has the editor role.")


async def run_import_addresses(engine: AsyncEngine, arguments: argparse.Namespace) -> None:
    try:
        await import_addresses(engine, arguments.files, partial(print, flush=True))
    except RegisterFileError as error:
        sys.exit(f"Cannot import {error}. The address index is unchanged.")


def create_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(prog="python -m epingle")
    commands = parser.add_subparsers(required=True)

    grant_editor = commands.add_parser("grant-editor", help="give an account the editor role")
    grant_editor.add_argument("email", type=parse_email)
    grant_editor.set_defaults(run_command=run_grant_editor)

    import_parser = commands.add_parser(
        "import-addresses", help="load Base Adresse Nationale files into the address index"
    )
    import_parser.add_argument(
        "files", nargs="+", type=Path, metavar="FILE", help="such as adresses-75.csv.gz"
    )
    import_parser.set_defaults(run_command=run_import_addresses)
    return parser


async def main() -> None:
    arguments = create_parser().parse_args()
    try:
        engine = create_database_engine(DatabaseSettings().database_url)
    except ValidationError:
        sys.exit("DATABASE_URL is not set.")
    try:
        await arguments.run_command(engine, arguments)
    except OperationalError as error:
        sys.exit(f"Cannot use the database at DATABASE_URL: {error.orig}")
    finally:
        await engine.dispose()


if __name__ == "__main__":
    asyncio.run(main())
