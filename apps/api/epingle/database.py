"""The SQLAlchemy declarative base and engine."""

import hashlib
from datetime import datetime
from typing import Any, ClassVar

from sqlalchemy import URL, CheckConstraint, DateTime, MetaData, Text, column, make_url
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase

POOL_SIZE = 10
POOL_MAX_OVERFLOW = 5
CONNECTION_TIMEOUT_SECONDS = 5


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


def create_database_engine(database_url: str) -> AsyncEngine:
    return create_async_engine(
        parse_database_url(database_url),
        pool_size=POOL_SIZE,
        max_overflow=POOL_MAX_OVERFLOW,
        pool_timeout=CONNECTION_TIMEOUT_SECONDS,
        # Bound parameters include email addresses, which must stay out of logged exceptions.
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECTION_TIMEOUT_SECONDS, "options": "-c timezone=UTC"},
    )


def compute_advisory_lock_key(name: str) -> int:
    """Map `name` to the signed 64-bit key that PostgreSQL's advisory lock functions take."""
    return int.from_bytes(hashlib.sha256(name.encode()).digest()[:8], signed=True)
