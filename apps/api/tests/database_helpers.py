import asyncio

from sqlalchemy import text

COUNT_BLOCKED_STATEMENTS = text(
    "SELECT count(*) FROM pg_stat_activity "
    "WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def wait_for_blocked_statement(context):
    async with asyncio.timeout(30):
        while True:
            async with context.engine.connect() as connection:
                if await connection.scalar(COUNT_BLOCKED_STATEMENTS):
                    return
