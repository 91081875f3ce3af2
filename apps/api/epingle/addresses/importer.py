"""The `import-addresses` command."""

from collections.abc import Callable, Sequence
from pathlib import Path

from sqlalchemy import text
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncEngine

from epingle.addresses.models import AddressEntry
from epingle.addresses.register import RegisterAddress, create_street_rows, read_register_file

BATCH_SIZE = 1000
# A known street keeps its spelling, because the register omits many accents and hyphens.
UPDATED_COLUMN_NAMES = (
    "postcodes",
    "max_house_number",
    "is_approximate",
    "is_imported",
    "points",
    "search_keys",
)


async def import_addresses(
    engine: AsyncEngine, paths: Sequence[Path], report_progress: Callable[[str], None]
) -> None:
    """Insert or replace the streets in `paths`, in one transaction that does not block searches.

    Raises RegisterFileError, before any write, if a file is invalid.
    """
    addresses: list[RegisterAddress] = []
    for path in paths:
        report_progress(f"Reading {path}")
        addresses += read_register_file(path)
    rows = create_street_rows(addresses)

    statement = insert(AddressEntry)
    statement = statement.on_conflict_do_update(
        index_elements=[AddressEntry.id],
        set_={name: statement.excluded[name] for name in UPDATED_COLUMN_NAMES},
    )
    async with engine.begin() as connection:
        for start in range(0, len(rows), BATCH_SIZE):
            batch = rows[start : start + BATCH_SIZE]
            await connection.execute(statement, batch)
            report_progress(f"Wrote {start + len(batch):,} of {len(rows):,} streets")
        await connection.execute(text("ANALYZE address_entries"))
    report_progress(f"Imported {len(addresses):,} addresses.")
