"""Catalog bodies, each read from one database snapshot."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncEngine

from epingle.catalog.schemas import CatalogMetadata
from epingle.events.models import Event
from epingle.events.revision import read_revision
from epingle.events.serialization import load_events_json, open_snapshot
from epingle.json_responses import append_json_field, join_json_array


def serialize_catalog(metadata: CatalogMetadata, events_json: list[bytes]) -> bytes:
    return append_json_field(metadata, "events", join_json_array(events_json))


async def load_full_catalog(engine: AsyncEngine) -> tuple[CatalogMetadata, list[bytes]]:
    async with open_snapshot(engine) as snapshot:
        revision = await read_revision(snapshot)
        rows = await snapshot.execute(
            select(Event.id, Event.cache_key).where(Event.status == "published").order_by(Event.id)
        )
        events_json = await load_events_json(snapshot, {row.id: row.cache_key for row in rows})
    return CatalogMetadata(revision=revision, is_full=True, removed_ids=[]), events_json


async def load_delta_json(engine: AsyncEngine, since_revision: int) -> bytes | None:
    """Return the changes after `since_revision`, or None if it is ahead of the database."""
    async with open_snapshot(engine) as snapshot:
        revision = await read_revision(snapshot)
        if since_revision > revision:
            return None
        changed_events = select(Event.id, Event.cache_key, Event.status).where(
            Event.revision > since_revision
        )
        rows = (await snapshot.execute(changed_events)).all()
        events_json = await load_events_json(
            snapshot, {row.id: row.cache_key for row in rows if row.status == "published"}
        )
    removed_ids = [row.id for row in rows if row.status != "published"]
    metadata = CatalogMetadata(revision=revision, is_full=False, removed_ids=removed_ids)
    return serialize_catalog(metadata, events_json)
