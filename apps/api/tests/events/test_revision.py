import asyncio

from sqlalchemy import update

from epingle.events.models import Event
from epingle.events.revision import record_public_change
from tests.catalog.helpers import rename_brand
from tests.database_helpers import wait_for_blocked_statement
from tests.factories import create_event


async def count_matches(client, search_text):
    return (await client.get("/events", params={"q": search_text})).json()["totalCount"]


async def test_brand_rename_reindexes_its_events(context, client):
    event = await create_event(context)

    await rename_brand(context, event.brand_id, "Studio Soleil")

    assert await count_matches(client, "soleil") == 1
    assert await count_matches(client, "maison") == 0


async def test_concurrent_brand_and_event_edits_are_both_indexed(context, client):
    event = await create_event(context)

    async with context.session_factory.begin() as db_session:
        await db_session.execute(update(Event).values(title_en="Vernissage"))
        brand_edit = asyncio.create_task(rename_brand(context, event.brand_id, "Studio Soleil"))
        await wait_for_blocked_statement(context)
        await record_public_change(db_session, Event.id == event.id)
    await brand_edit

    assert await count_matches(client, "vernissage soleil") == 1
