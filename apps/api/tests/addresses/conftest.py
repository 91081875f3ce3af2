import pytest
from sqlalchemy import delete, func, select

from epingle.addresses.bundled_index import load_bundled_index
from epingle.addresses.models import AddressEntry


@pytest.fixture
async def context(context):
    """Undo imports after each test, because the address index is preserved between tests."""
    count_statement = select(func.count()).select_from(AddressEntry)
    async with context.engine.connect() as connection:
        bundled_count = await connection.scalar(count_statement)
    yield context
    async with context.engine.begin() as connection:
        await connection.execute(delete(AddressEntry).where(AddressEntry.is_imported))
        if await connection.scalar(count_statement) != bundled_count:
            await connection.run_sync(load_bundled_index)
