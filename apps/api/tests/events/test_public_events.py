from datetime import timedelta
from unittest.mock import ANY
from uuid import uuid4

import pytest

from dev.statements import record_statements
from epingle.events.schemas import EventPage
from tests.catalog.helpers import decrement_revision, rename_brand, update_event
from tests.factories import REFERENCE_TIME, create_event


async def create_daily_events(context, event_count):
    starts = [REFERENCE_TIME + timedelta(days=index) for index in range(event_count)]
    return [
        await create_event(context, sessions=[(start, start + timedelta(hours=1))])
        for start in starts
    ]


async def test_event_holds_exactly_the_public_fields(context, client):
    event = await create_event(
        context, title_fr='Vente "100%b"', price_min=12.5, updated_at=REFERENCE_TIME
    )

    response = await client.get(f"/events/{event.id}")

    brand_id = str(event.brand_id)
    assert response.json() == {
        "id": str(event.id),
        "brandId": brand_id,
        "brand": {"id": brand_id, "name": "Maison Lune", "logoUrl": None, "active": True},
        "title": {"en": "Lune Archive Sale", "fr": 'Vente "100%b"'},
        "type": "sample_sale",
        "category": "womenswear",
        "entry": "open",
        "entryDetails": "",
        "entryUrl": None,
        "perks": [],
        "priceMin": 12.5,
        "priceMax": None,
        "posterUrl": event.poster_url,
        "posterThumbnailUrl": event.poster_url.replace(".webp", "-thumbnail.webp"),
        "address": "64 rue de Turenne",
        "lat": 48.8596,
        "lng": 2.3646,
        "postcode": "75003",
        "description": {"en": "", "fr": None},
        "status": "published",
        "updatedAt": "2027-03-02T11:20:00Z",
        "sessions": [{"id": ANY, "start": "2027-03-02T12:20:00Z", "end": "2027-03-02T14:20:00Z"}],
    }


@pytest.mark.parametrize("status", ["cancelled", "ended"])
async def test_unpublished_event_remains_readable(context, client, status):
    event = await create_event(context, status=status)

    response = await client.get(f"/events/{event.id}")

    assert response.json()["status"] == status


async def test_draft_and_unknown_event_give_404(context, client):
    draft = await create_event(context, status="draft")

    responses = [await client.get(f"/events/{event_id}") for event_id in (draft.id, uuid4())]

    assert [response.status_code for response in responses] == [404, 404]


async def test_event_is_current_when_a_restore_repeats_its_revision(context, client):
    event = await create_event(context)
    await client.get(f"/events/{event.id}")
    await decrement_revision(context)
    await update_event(context, event, title_en="Renamed")

    response = await client.get(f"/events/{event.id}")

    assert response.json()["title"]["en"] == "Renamed"


@pytest.mark.parametrize("params", [{}, {"startDate": "2027-03-01"}])
async def test_list_omits_drafts(context, client, params):
    await create_event(context, status="draft")

    response = await client.get("/events", params=params)

    assert response.json() == {"items": [], "totalCount": 0}


@pytest.mark.parametrize("offset", [0, 2, 4])
async def test_every_page_has_the_total_count(context, client, offset):
    events = await create_daily_events(context, 3)

    response = await client.get("/events", params={"limit": 2, "offset": offset})

    page = EventPage.model_validate(response.json())
    assert [item.id for item in page.items] == [event.id for event in events[offset : offset + 2]]
    assert page.total_count == 3


@pytest.mark.parametrize(("search_text", "expected_count"), [("soleil", 1), ("maison", 0)])
async def test_search_follows_a_brand_rename(context, client, search_text, expected_count):
    event = await create_event(context)
    await rename_brand(context, event.brand_id, "Studio Soleil")

    response = await client.get("/events", params={"q": search_text})

    assert response.json()["totalCount"] == expected_count


async def test_list_runs_no_query_per_event(context, client):
    await create_daily_events(context, 10)

    with record_statements(context) as statements:
        await client.get("/events")

    assert len(statements) == 3


@pytest.mark.parametrize(
    "params",
    [
        {"startDate": "0001-01-01", "endDate": "9999-12-31"},
        {"maxPriceEur": "1e300"},
        {"q": "lune\x00", "category": "womenswear\x00"},
    ],
)
async def test_extreme_filter_value_is_accepted(context, client, params):
    await create_event(context)

    response = await client.get("/events", params=params)

    assert response.json()["totalCount"] == 1


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("q", "a" * 201),
        ("maxPriceEur", "nan"),
        ("maxPriceEur", -1),
        ("endDate", "2027-03-01"),
        ("limit", 501),
        ("offset", 2**63),
        ("perk", ["drinks"] * 101),
    ],
)
async def test_invalid_parameter_gives_422_that_names_it(client, name, value):
    response = await client.get("/events", params={"startDate": "2027-03-02", name: value})

    assert response.status_code == 422
    assert list(response.json()["fieldErrors"]) == [name]
