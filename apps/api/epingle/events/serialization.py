"""The public JSON of events. Each worker serializes a version of an event once and caches it."""

from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager
from uuid import UUID

from cachetools import LRUCache
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine, AsyncSession
from sqlalchemy.orm import joinedload, selectinload

from epingle.events.models import Event
from epingle.events.schemas import LocalizedText, PublicEvent
from epingle.images.urls import get_thumbnail_url

MAX_CACHE_BYTES = 48 * 1024 * 1024
# Bounds the ORM objects in memory, and the time between two yields to the event loop.
LOAD_BATCH_SIZE = 100

json_by_cache_key = LRUCache[UUID, bytes](MAX_CACHE_BYTES, getsizeof=len)


@asynccontextmanager
async def open_snapshot(engine: AsyncEngine) -> AsyncIterator[AsyncConnection]:
    """Yield a connection whose statements all see the same committed state."""
    async with engine.connect() as connection:
        yield await connection.execution_options(isolation_level="REPEATABLE READ")


def get_event_fields(event: Event) -> dict[str, object]:
    """A response model takes its fields from the keys of the same name, and ignores the rest."""
    computed_fields = {
        "title": LocalizedText(en=event.title_en, fr=event.title_fr),
        "description": LocalizedText(en=event.description_en, fr=event.description_fr),
        "poster_thumbnail_url": event.poster_url and get_thumbnail_url(event.poster_url),
    }
    return vars(event) | computed_fields


def serialize_event(event: Event) -> bytes:
    return PublicEvent.model_validate(get_event_fields(event)).model_dump_json().encode()


async def load_events_json(
    snapshot: AsyncConnection, cache_keys_by_id: Mapping[UUID, UUID]
) -> list[bytes]:
    """Return each event's JSON, in order. `cache_keys_by_id` must be read from `snapshot`."""
    json_by_id = {
        event_id: event_json
        for event_id, cache_key in cache_keys_by_id.items()
        if (event_json := json_by_cache_key.get(cache_key))
    }
    missing_ids = [event_id for event_id in cache_keys_by_id if event_id not in json_by_id]
    for start_index in range(0, len(missing_ids), LOAD_BATCH_SIZE):
        async with AsyncSession(snapshot) as db_session:
            events = await db_session.scalars(
                select(Event)
                .where(Event.id.in_(missing_ids[start_index : start_index + LOAD_BATCH_SIZE]))
                .options(joinedload(Event.brand), selectinload(Event.sessions))
            )
            for event in events:
                json_by_id[event.id] = json_by_cache_key[event.cache_key] = serialize_event(event)
    return [json_by_id[event_id] for event_id in cache_keys_by_id]
