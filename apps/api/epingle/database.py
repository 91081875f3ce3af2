"""The SQLAlchemy declarative base and engine."""

import hashlib
from datetime import datetime
from typing import Any, ClassVar

import psycopg
from psycopg.pq import TransactionStatus
from sqlalchemy import URL, CheckConstraint, DateTime, MetaData, Text, column, event, make_url
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.engine import ExceptionContext
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase

POOL_SIZE = 10
POOL_MAX_OVERFLOW = 5
# Their sum is shorter than the app's request timeout (15 s), so that the app receives the 503.
CONNECTION_TIMEOUT_SECONDS = 5
RESPONSE_TIMEOUT_SECONDS = 8
# With these timeouts, PostgreSQL releases the locks of a worker that it can no longer reach.
SESSION_OPTIONS = (
    "-c timezone=UTC -c statement_timeout=10s -c idle_in_transaction_session_timeout=60s"
)


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        list[str]: ARRAY(Text),
        datetime: DateTime(timezone=True),
    }


def create_enum_constraint(column_name: str, values: tuple[str, ...]) -> CheckConstraint:
    return CheckConstraint(column(column_name).in_(values), name=f"{column_name}_is_valid")


def parse_database_url(database_url: str) -> URL:
    """Parse a `postgresql://` URL and select the psycopg 3 driver."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


class ConnectionWithTimeout(psycopg.AsyncConnection[Any]):
    """Raises `OperationalError` when the database stops responding. libpq waits indefinitely."""

    async def wait(self, *args: Any, **kwargs: Any) -> Any:
        kwargs.setdefault("timeout", RESPONSE_TIMEOUT_SECONDS)
        try:
            return await super().wait(*args, **kwargs)
        except psycopg.OperationalError:
            # A connection whose statement is still pending cannot be reused.
            if self.info.transaction_status == TransactionStatus.ACTIVE:
                await self.close()
            raise


def remove_error_detail(context: ExceptionContext) -> None:
    """Drop PostgreSQL's DETAIL from an exception's text, because it quotes the failing row."""
    error = context.original_exception
    if isinstance(error, psycopg.Error) and error.diag.message_detail:
        for exception in filter(None, (error, context.sqlalchemy_exception)):
            exception.args = (error.diag.message_primary,)


def create_database_engine(database_url: str) -> AsyncEngine:
    async def open_connection() -> ConnectionWithTimeout:
        arguments, parameters = engine.dialect.create_connect_args(engine.url)
        parameters.update(connect_timeout=CONNECTION_TIMEOUT_SECONDS, options=SESSION_OPTIONS)
        return await ConnectionWithTimeout.connect(*arguments, **parameters)

    engine = create_async_engine(
        parse_database_url(database_url),
        async_creator=open_connection,
        pool_size=POOL_SIZE,
        max_overflow=POOL_MAX_OVERFLOW,
        pool_timeout=CONNECTION_TIMEOUT_SECONDS,
        # Bound parameters include email addresses, which must stay out of logged exceptions.
        hide_parameters=True,
    )
    event.listen(engine.sync_engine, "handle_error", remove_error_detail)
    return engine


def compute_advisory_lock_key(name: str) -> int:
    """Map `name` to the signed 64-bit key that PostgreSQL's advisory lock functions take."""
    return int.from_bytes(hashlib.sha256(name.encode()).digest()[:8], signed=True)
