"""Creation of development, test and benchmark databases on the server at `DATABASE_URL`."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

DEFAULT_DATABASE_URL = "postgresql:///epingle_dev"


class DatabaseUnavailableError(Exception):
    pass


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def replace_database_name(database_url: str, database_name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=database_name)
    return url.render_as_string(hide_password=False)


def connect_to_server(database_url: str) -> psycopg.Connection:
    try:
        return psycopg.connect(replace_database_name(database_url, "postgres"), autocommit=True)
    except psycopg.OperationalError as error:
        raise DatabaseUnavailableError(
            f"Cannot connect to PostgreSQL at {make_url(database_url)}; start it or set "
            f"DATABASE_URL ({str(error).splitlines()[0]})"
        ) from None


def create_alembic_config(database_url: str) -> Config:
    config_path = Path(__file__).parent.parent / "alembic.ini"
    return Config(config_path, attributes={"database_url": database_url})


def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, and apply every migration."""
    name = str(make_url(database_url).database)
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
    command.upgrade(create_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database, and drop the database on exit."""
    name = f"epingle_temporary_{secrets.token_hex(6)}"
    database_url = replace_database_name(get_database_url(), name)
    try:
        prepare_database(database_url)
        yield database_url
    finally:
        with connect_to_server(database_url) as connection:
            statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
            connection.execute(statement.format(sql.Identifier(name)))
