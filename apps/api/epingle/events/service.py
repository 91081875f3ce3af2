"""Public reads of events."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncEngine

from epingle.events.errors import create_event_not_found_error
from epingle.events.models import Event
from epingle.events.schemas import EventPageMetadata, EventQuery
from epingle.events.search import select_matching_events
from epingle.events.serialization import load_events_json, open_snapshot
from epingle.json_responses import append_json_field, join_json_array


async def load_event_page_json(engine: AsyncEngine, query: EventQuery, now: datetime) -> bytes:
    matches = select_matching_events(query, now).add_columns(
        func.count().over().label("total_count")
    )
    async with open_snapshot(engine) as snapshot:
        rows = (await snapshot.execute(matches.limit(query.limit).offset(query.offset))).all()
        items = await load_events_json(snapshot, {row.id: row.cache_key for row in rows})
        if not rows and query.offset > 0:
            # A page past the end has no row to carry the count.
            rows = (await snapshot.execute(matches.limit(1))).all()
    metadata = EventPageMetadata(total_count=rows[0].total_count if rows else 0)
    return append_json_field(metadata, "items", join_json_array(items))


async def load_public_event_json(engine: AsyncEngine, event_id: UUID) -> bytes:
    async with open_snapshot(engine) as snapshot:
        cache_key = await snapshot.scalar(
            select(Event.cache_key).where(Event.id == event_id, Event.status != "draft")
        )
        if cache_key is None:
            raise create_event_not_found_error(event_id)
        [event_json] = await load_events_json(snapshot, {event_id: cache_key})
    return event_json
