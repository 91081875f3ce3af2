import asyncio
from uuid import uuid4

import pytest

from tests.editor.helpers import get_catalog, get_revision, put_event

LATER_SESSION = {"start": "2027-03-04T10:00:00Z", "end": "2027-03-04T18:00:00Z"}


async def test_draft_needs_only_brand_english_title_and_type(editor_client, draft_body):
    response = await editor_client.post("/editor/events", json=draft_body)

    assert response.status_code == 201
    assert response.json()["status"] == "draft"


async def test_every_field_is_stored(editor_client, complete_body):
    body = complete_body | {
        "id": str(uuid4()),
        "title": {"en": "Archive Sale", "fr": "Vente d’archives"},
        "category": "vintage",
        "entry": "ticket",
        "entryDetails": "Last entry at 18:30.",
        "entryUrl": "https://example.com/tickets",
        "perks": ["drinks", "Free alterations"],
        "priceMin": 12.5,
        "priceMax": 30,
        "description": {"en": "Six seasons.", "fr": "Six saisons."},
        "sessions": [LATER_SESSION | {"id": str(uuid4())}],
    }

    await editor_client.post("/editor/events", json=body)

    stored_event = (await editor_client.get(f"/editor/events/{body['id']}")).json()
    assert {key: stored_event[key] for key in body} == body


async def test_concurrent_creates_with_one_id_store_one_event(editor_client, complete_body):
    body = complete_body | {"id": str(uuid4())}

    responses = await asyncio.gather(
        *(editor_client.post("/editor/events", json=body) for _ in range(5))
    )

    assert {response.status_code for response in responses} == {201}
    assert (await editor_client.get("/editor/events")).json()["totalCount"] == 1


async def test_create_with_used_id_and_other_content_returns_409(editor_client, draft):
    response = await editor_client.post("/editor/events", json=draft | {"category": "vintage"})

    assert (response.status_code, response.json()["code"]) == (409, "edit_conflict")


async def test_save_over_newer_version_returns_409_and_keeps_it(editor_client, draft):
    newer_event = (await put_event(editor_client, draft, category="vintage")).json()

    response = await put_event(editor_client, draft, category="beauty")

    assert (response.status_code, response.json()["code"]) == (409, "edit_conflict")
    assert (await editor_client.get(f"/editor/events/{draft['id']}")).json() == newer_event


async def test_one_of_two_concurrent_saves_returns_409(editor_client, draft):
    responses = await asyncio.gather(
        put_event(editor_client, draft, category="vintage"),
        put_event(editor_client, draft, category="beauty"),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_retried_save_returns_the_first_result(editor_client, published_event):
    changes = {"priceMin": 19.999, "sessions": [LATER_SESSION, *published_event["sessions"]]}
    first_response = await put_event(editor_client, published_event, **changes)

    response = await put_event(editor_client, published_event, **changes)

    assert response.status_code == 200
    assert response.json() == first_response.json()


async def test_rescheduled_session_keeps_its_id(editor_client, draft):
    sessions = [draft["sessions"][0] | LATER_SESSION]

    response = await put_event(editor_client, draft, sessions=sessions)

    assert response.json()["sessions"] == sessions


async def test_unchanged_session_sent_without_id_keeps_its_id(editor_client, draft, complete_body):
    sessions = [LATER_SESSION, *complete_body["sessions"]]

    response = await put_event(editor_client, draft, sessions=sessions)

    assert response.json()["sessions"][0] == draft["sessions"][0]


async def test_omitted_session_is_deleted(editor_client, draft):
    await put_event(editor_client, draft, sessions=[])

    assert (await editor_client.get(f"/editor/events/{draft['id']}")).json()["sessions"] == []


async def test_session_id_of_another_event_is_refused(editor_client, draft):
    response = await editor_client.post("/editor/events", json=draft | {"id": None})

    assert response.status_code == 422
    assert list(response.json()["fieldErrors"]) == ["sessions.0.id"]


async def test_repeated_session_id_is_refused(editor_client, draft):
    [session] = draft["sessions"]

    response = await put_event(editor_client, draft, sessions=[session, session | LATER_SESSION])

    assert list(response.json()["fieldErrors"]) == ["sessions.1.id"]


@pytest.mark.parametrize(
    ("changes", "expected_field"),
    [
        ({"posterUrl": None}, "posterUrl"),
        ({"sessions": []}, "sessions"),
        ({"address": "", "lat": None, "lng": None, "postcode": None}, "address"),
    ],
)
async def test_published_event_must_stay_complete(
    editor_client, published_event, changes, expected_field
):
    response = await put_event(editor_client, published_event, **changes)

    assert response.status_code == 422
    assert list(response.json()["fieldErrors"]) == [expected_field]


async def test_edit_of_published_event_reaches_the_catalog(editor_client, published_event):
    revision = await get_revision(editor_client)

    await put_event(editor_client, published_event, sessions=[LATER_SESSION])

    [event] = (await get_catalog(editor_client, revision))["events"]
    assert [session["start"] for session in event["sessions"]] == [LATER_SESSION["start"]]


async def test_edit_of_draft_keeps_the_catalog_revision(editor_client, draft):
    revision = await get_revision(editor_client)

    await put_event(editor_client, draft, category="vintage")

    assert await get_revision(editor_client) == revision


async def test_save_of_unknown_event_returns_404(editor_client, draft):
    response = await put_event(editor_client, draft | {"id": str(uuid4())})

    assert response.status_code == 404
