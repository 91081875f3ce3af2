import asyncio

import pytest

from dev.statements import record_statements
from epingle.catalog.schemas import CatalogResponse
from tests.catalog.helpers import decrement_revision, fetch_catalog, update_event
from tests.factories import create_event


async def test_full_catalog_holds_only_published_events(context, client):
    published_event = await create_event(context)
    for status in ("draft", "cancelled", "ended"):
        await create_event(context, status=status)

    catalog = CatalogResponse.model_validate(await fetch_catalog(client))

    assert [event.id for event in catalog.events] == [published_event.id]
    assert catalog.removed_ids == []
    assert catalog.is_full


async def test_delta_holds_only_the_edited_event(context, client):
    await create_event(context)
    event = await create_event(context)
    revision = (await fetch_catalog(client))["revision"]
    await update_event(context, event, title_en="Renamed")

    delta = await fetch_catalog(client, sinceRevision=revision)

    assert [event["title"]["en"] for event in delta["events"]] == ["Renamed"]
    assert (delta["revision"], delta["isFull"]) == (revision + 1, False)


@pytest.mark.parametrize("status", ["cancelled", "ended"])
async def test_delta_lists_unpublished_event_as_removed(context, client, status):
    event = await create_event(context)
    revision = (await fetch_catalog(client))["revision"]
    await update_event(context, event, status=status)

    delta = await fetch_catalog(client, sinceRevision=revision)

    assert (delta["events"], delta["removedIds"]) == ([], [str(event.id)])


async def test_delta_omits_drafts(context, client):
    await create_event(context, status="draft")

    delta = await fetch_catalog(client, sinceRevision=0)

    assert (delta["events"], delta["removedIds"]) == ([], [])


async def test_delta_is_current_while_the_poller_lags(app, context, client):
    revision = (await fetch_catalog(client))["revision"]
    await fetch_catalog(client, sinceRevision=revision)
    await app.state.revision_poller.poll_revision()
    event = await create_event(context)

    delta = await fetch_catalog(client, sinceRevision=revision)

    assert [item["id"] for item in delta["events"]] == [str(event.id)]


async def test_revision_ahead_of_the_database_gives_the_full_catalog(app, context, client):
    await create_event(context)
    revision = (await fetch_catalog(client))["revision"]
    await app.state.revision_poller.poll_revision()
    await decrement_revision(context)

    catalog = await fetch_catalog(client, sinceRevision=revision)

    assert (catalog["revision"], catalog["isFull"]) == (revision - 1, True)
    assert len(catalog["events"]) == 1


async def test_cached_full_catalog_needs_no_query(app, context, client):
    await app.state.revision_poller.poll_revision()
    await fetch_catalog(client)

    with record_statements(context) as statements:
        await fetch_catalog(client)

    assert statements == []


async def test_concurrent_delta_requests_share_queries(app, context, client):
    await create_event(context)
    await app.state.revision_poller.poll_revision()

    with record_statements(context) as statements:
        await asyncio.gather(*(fetch_catalog(client, sinceRevision=0) for _ in range(50)))

    assert len(statements) < 10


async def test_matching_etag_gives_304(client):
    etag = (await client.get("/catalog")).headers["ETag"]

    response = await client.get("/catalog", headers={"If-None-Match": f'"other", {etag}'})

    assert (response.status_code, response.content) == (304, b"")
    assert response.headers["ETag"] == etag


async def test_etag_from_before_an_edit_gives_the_new_catalog(context, client):
    event = await create_event(context)
    etag = (await client.get("/catalog")).headers["ETag"]
    await update_event(context, event, title_en="Renamed")

    response = await client.get("/catalog", headers={"If-None-Match": etag})

    assert response.json()["events"][0]["title"]["en"] == "Renamed"


@pytest.mark.parametrize("since_revision", ["-1", "1.5", "abc", ""])
async def test_invalid_since_revision_gives_422(client, since_revision):
    response = await client.get("/catalog", params={"sinceRevision": since_revision})

    assert response.status_code == 422
    assert list(response.json()["fieldErrors"]) == ["sinceRevision"]


async def test_since_revision_beyond_64_bits_gives_the_full_catalog(client):
    catalog = await fetch_catalog(client, sinceRevision=2**70)

    assert catalog["isFull"]
