"""Catalog content, read from one database snapshot."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncEngine

from epingle.catalog.schemas import CatalogMetadata
from epingle.events.models import Event
from epingle.events.revision import read_revision
from epingle.events.serialization import load_events_json, open_snapshot


async def load_catalog(
    engine: AsyncEngine, since_revision: int | None
) -> tuple[CatalogMetadata, list[bytes]]:
    """Return the changes after `since_revision`, or every published event if it is None."""
    condition = (
        Event.status == "published" if since_revision is None else Event.revision > since_revision
    )
    async with open_snapshot(engine) as snapshot:
        revision = await read_revision(snapshot)
        result = await snapshot.execute(
            select(Event.id, Event.cache_key, Event.status).where(condition).order_by(Event.id)
        )
        rows = result.all()
        events_json = await load_events_json(
            snapshot, {row.id: row.cache_key for row in rows if row.status == "published"}
        )
    metadata = CatalogMetadata(
        revision=revision,
        is_full=since_revision is None,
        removed_ids=[row.id for row in rows if row.status != "published"],
    )
    return metadata, events_json
