import asyncio
from uuid import uuid4

import pytest

from tests.editor.helpers import get_catalog, get_revision, put_event
from tests.factories import create_brand, create_event

BRAND_BODY = {
    "name": "Vella",
    "contactEmail": "press@vella.example.com",
    "messageKinds": ["newsletter", "Studio visits"],
    "sampleMessage": {"subject": "Welcome, {firstName}", "body": "See you soon.\n\nVella"},
    "active": True,
}


@pytest.fixture
async def brand(editor_client, draft_body):
    return (await editor_client.get(f"/editor/brands/{draft_body['brandId']}")).json()


async def put_brand(client, brand, **changes):
    return await client.put(f"/editor/brands/{brand['id']}", json=brand | changes)


async def test_every_field_is_stored(editor_client, image_url):
    body = BRAND_BODY | {"logoUrl": image_url}

    brand_id = (await editor_client.post("/editor/brands", json=body)).json()["id"]

    stored_brand = (await editor_client.get(f"/editor/brands/{brand_id}")).json()
    assert {key: stored_brand[key] for key in body} == body


async def test_repeated_create_stores_one_brand(editor_client):
    body = BRAND_BODY | {"id": str(uuid4())}
    await editor_client.post("/editor/brands", json=body)

    response = await editor_client.post("/editor/brands", json=body)

    assert (await editor_client.get("/editor/brands")).json() == [response.json()]


async def test_list_is_sorted_by_name_ignoring_case_and_accents(context, editor_client):
    for name in ("Vella", "Écume", "atelier Sud"):
        await create_brand(context, name=name)

    response = await editor_client.get("/editor/brands")

    assert [brand["name"] for brand in response.json()] == ["atelier Sud", "Écume", "Vella"]


@pytest.mark.parametrize(
    ("changes", "expected_field"),
    [
        ({"name": " "}, "name"),
        ({"contactEmail": "press"}, "contactEmail"),
        ({"messageKinds": [" "]}, "messageKinds"),
        ({"sampleMessage": {"subject": "Welcome", "body": ""}}, "sampleMessage.body"),
        ({"logoUrl": f"/media/{'0' * 32}.webp"}, "logoUrl"),
    ],
)
async def test_invalid_value_is_refused_beside_its_field(editor_client, changes, expected_field):
    response = await editor_client.post("/editor/brands", json=BRAND_BODY | changes)

    assert response.status_code == 422
    assert list(response.json()["fieldErrors"]) == [expected_field]


async def test_save_over_newer_version_returns_409(editor_client, brand):
    await put_brand(editor_client, brand, name="Lune")

    response = await put_brand(editor_client, brand, active=False)

    assert (response.status_code, response.json()["code"]) == (409, "edit_conflict")


async def test_retried_save_changes_nothing(editor_client, brand):
    first_response = await put_brand(editor_client, brand, name="Lune")
    revision = await get_revision(editor_client)

    response = await put_brand(editor_client, brand, name="Lune")

    assert (response.status_code, response.json()) == (200, first_response.json())
    assert await get_revision(editor_client) == revision


async def test_edit_puts_only_the_brands_events_in_the_catalog_delta(
    context, editor_client, brand, published_event
):
    await create_event(context)
    revision = await get_revision(editor_client)

    await put_brand(editor_client, brand, name="Lune")

    [event] = (await get_catalog(editor_client, revision))["events"]
    assert (event["id"], event["brand"]["name"]) == (published_event["id"], "Lune")


async def test_concurrent_brand_and_event_edits_succeed(editor_client, brand, published_event):
    responses = await asyncio.gather(
        put_brand(editor_client, brand, name="Lune"),
        put_event(editor_client, published_event, category="vintage"),
    )

    assert [response.status_code for response in responses] == [200, 200]


async def test_unknown_brand_returns_404(editor_client):
    response = await editor_client.get(f"/editor/brands/{uuid4()}")

    assert response.status_code == 404
