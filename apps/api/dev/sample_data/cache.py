from collections.abc import Sequence
from datetime import date

from sqlalchemy import RowMapping, Table, true

from dev.sample_data.seeding import create_sample_data, get_paris_date
from epingle.context import AppContext
from epingle.database import Base
from epingle.events.revision import record_public_change

TABLES = [Base.metadata.tables[name] for name in ("brands", "events", "event_sessions")]


class SampleDataCache:
    """Keeps the rows that the services created for each date, so later resets insert in bulk."""

    def __init__(self) -> None:
        self.rows_by_date: dict[date, dict[Table, Sequence[RowMapping]]] = {}

    async def fill_empty_database(self, context: AppContext) -> None:
        today = get_paris_date(context)
        if today in self.rows_by_date:
            async with context.session_factory.begin() as db_session:
                for table, rows in self.rows_by_date[today].items():
                    await db_session.execute(table.insert(), [dict(row) for row in rows])
                await record_public_change(db_session, true())
        else:
            await create_sample_data(context)
            async with context.session_factory() as db_session:
                self.rows_by_date[today] = {
                    table: (await db_session.execute(table.select())).mappings().all()
                    for table in TABLES
                }
