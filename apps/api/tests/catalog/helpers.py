from sqlalchemy import update

from epingle.brands.models import Brand
from epingle.events.models import CatalogRevision, Event
from epingle.events.revision import record_public_change


async def update_event(context, event, **columns):
    async with context.session_factory.begin() as db_session:
        await db_session.execute(update(Event).where(Event.id == event.id).values(**columns))
        await record_public_change(db_session, Event.id == event.id)


async def rename_brand(context, brand_id, name):
    async with context.session_factory.begin() as db_session:
        await db_session.execute(update(Brand).where(Brand.id == brand_id).values(name=name))
        await record_public_change(db_session, Event.brand_id == brand_id)


async def decrement_revision(context):
    """Move the revision backwards, as restoring a backup does."""
    async with context.engine.begin() as connection:
        await connection.execute(
            update(CatalogRevision).values(revision=CatalogRevision.revision - 1)
        )


async def fetch_catalog(client, **params):
    return (await client.get("/catalog", params=params)).raise_for_status().json()
