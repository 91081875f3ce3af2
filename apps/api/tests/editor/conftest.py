import pytest

from tests.factories import create_brand


@pytest.fixture
async def draft_body(context):
    brand = await create_brand(context)
    return {"brandId": str(brand.id), "title": {"en": "Lune Archive Sale"}, "type": "sample_sale"}


@pytest.fixture
def complete_body(draft_body, image_url):
    return draft_body | {
        "posterUrl": image_url,
        "address": "64 rue de Turenne",
        "lat": 48.8596,
        "lng": 2.3646,
        "postcode": "75003",
        "sessions": [{"start": "2027-03-03T11:00:00+01:00", "end": "2027-03-03T19:00:00+01:00"}],
    }


@pytest.fixture
async def draft(editor_client, complete_body):
    response = await editor_client.post("/editor/events", json=complete_body)
    return response.raise_for_status().json()


@pytest.fixture
async def published_event(editor_client, draft):
    response = await editor_client.post(f"/editor/events/{draft['id']}/publish")
    return response.raise_for_status().json()
