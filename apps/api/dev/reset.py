"""Deletion of all rows between tests."""

from sqlalchemy import true

from epingle.context import AppContext
from epingle.database import Base
from epingle.events.revision import record_public_change

PRESERVED_TABLE_NAMES = {"address_entries", "catalog_revision"}


async def delete_all_rows(context: AppContext) -> None:
    async with context.session_factory.begin() as db_session:
        for table in reversed(Base.metadata.sorted_tables):
            if table.name not in PRESERVED_TABLE_NAMES:
                await db_session.execute(table.delete())
        await record_public_change(db_session, true())
