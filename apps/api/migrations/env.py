"""Alembic's entry point. It migrates `DATABASE_URL`, unless the caller passes `database_url`."""

from alembic import context
from sqlalchemy import NullPool, create_engine

import epingle.main  # noqa: F401 (imports every model into Base.metadata)
from epingle.database import Base, parse_database_url
from epingle.settings import DatabaseSettings

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(parse_database_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
