"""The catalog revision, which lets clients download only what changed."""

from uuid import uuid4

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from epingle.events.models import CatalogRevision, Event
from epingle.events.search import SEARCHABLE_TEXT, build_search_text
from epingle.text import normalize_search_text


async def read_revision(connection: AsyncConnection) -> int:
    return (await connection.execute(select(CatalogRevision.revision))).scalar_one()


async def record_public_change(db_session: AsyncSession, condition: ColumnElement[bool]) -> None:
    """Increment the revision, and stamp and reindex the non-draft events that match `condition`.

    Call this last in a transaction that began with `acquire_edit_lock`. The revision row stays
    locked until the commit, so revisions become visible in increasing order.
    """
    await db_session.flush()
    revision = await db_session.scalar(
        update(CatalogRevision)
        .values(revision=CatalogRevision.revision + 1)
        .returning(CatalogRevision.revision)
    )
    rows = await db_session.execute(
        select(Event.id, SEARCHABLE_TEXT, Event.category, Event.perks)
        .join(Event.brand)
        .where(condition, Event.status != "draft")
    )
    changes = [
        {
            "id": event_id,
            "revision": revision,
            "cache_key": uuid4(),
            "search_text": build_search_text(searchable_text),
            "normalized_category": normalize_search_text(category),
            "normalized_perks": [normalize_search_text(perk) for perk in perks],
        }
        for event_id, searchable_text, category, perks in rows
    ]
    if changes:
        await db_session.execute(update(Event), changes)
