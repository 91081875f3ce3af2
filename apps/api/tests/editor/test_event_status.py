from datetime import timedelta

import pytest

from epingle.events.editor_service import end_past_events
from tests.editor.helpers import get_catalog, get_revision
from tests.factories import REFERENCE_TIME, create_event

PAST_SESSION = (REFERENCE_TIME - timedelta(hours=3), REFERENCE_TIME - timedelta(hours=2))
ONGOING_SESSION = (REFERENCE_TIME - timedelta(hours=1), REFERENCE_TIME + timedelta(hours=1))


async def test_publish_adds_the_event_to_the_catalog(client, editor_client, draft):
    revision = await get_revision(client)

    await editor_client.post(f"/editor/events/{draft['id']}/publish")

    [event] = (await get_catalog(client, revision))["events"]
    assert (event["id"], event["status"]) == (draft["id"], "published")


async def test_publish_names_every_missing_field(editor_client, draft_body):
    draft = (await editor_client.post("/editor/events", json=draft_body)).json()

    response = await editor_client.post(
        f"/editor/events/{draft['id']}/publish", headers={"Accept-Language": "fr"}
    )

    assert response.status_code == 422
    assert response.json()["fieldErrors"] == {
        "posterUrl": "Ajoutez une affiche.",
        "address": "Ajoutez une adresse.",
        "sessions": "Ajoutez une date et des horaires.",
    }


async def test_cancel_removes_the_event_from_the_catalog(client, editor_client, published_event):
    revision = await get_revision(client)

    response = await editor_client.post(f"/editor/events/{published_event['id']}/cancel")

    assert response.json()["status"] == "cancelled"
    assert (await get_catalog(client, revision))["removedIds"] == [published_event["id"]]


@pytest.mark.parametrize(("action", "status"), [("publish", "published"), ("cancel", "cancelled")])
async def test_repeated_status_change_does_nothing(context, editor_client, action, status):
    event = await create_event(context, status=status)
    revision = await get_revision(editor_client)

    response = await editor_client.post(f"/editor/events/{event.id}/{action}")

    assert response.status_code == 200
    assert await get_revision(editor_client) == revision


@pytest.mark.parametrize("status", ["draft", "ended"])
async def test_cancel_of_unpublished_event_returns_409(context, editor_client, status):
    event = await create_event(context, status=status)

    response = await editor_client.post(f"/editor/events/{event.id}/cancel")

    assert (response.status_code, response.json()["code"]) == (409, "invalid_status")


@pytest.mark.parametrize("status", ["cancelled", "ended"])
async def test_event_with_future_session_can_be_published_again(context, editor_client, status):
    event = await create_event(context, status=status)

    response = await editor_client.post(f"/editor/events/{event.id}/publish")

    assert response.json()["status"] == "published"


@pytest.mark.parametrize("status", ["cancelled", "ended"])
async def test_past_event_cannot_be_published_again(context, editor_client, status):
    event = await create_event(context, status=status, sessions=[PAST_SESSION])

    response = await editor_client.post(f"/editor/events/{event.id}/publish")

    assert (response.status_code, response.json()["code"]) == (422, "no_future_session")


async def test_delete_removes_a_draft_and_can_be_repeated(editor_client, draft):
    url = f"/editor/events/{draft['id']}"

    responses = [await editor_client.delete(url), await editor_client.delete(url)]

    assert [response.status_code for response in responses] == [204, 204]
    assert (await editor_client.get(url)).status_code == 404


async def test_delete_of_published_event_returns_409(editor_client, published_event):
    response = await editor_client.delete(f"/editor/events/{published_event['id']}")

    assert response.status_code == 409


@pytest.mark.parametrize(
    ("status", "sessions", "expected_status"),
    [
        ("published", [PAST_SESSION], "ended"),
        ("published", [PAST_SESSION, ONGOING_SESSION], "published"),
        ("cancelled", [PAST_SESSION], "cancelled"),
        ("draft", [PAST_SESSION], "draft"),
    ],
)
async def test_nightly_job_ends_only_past_published_events(
    context, editor_client, status, sessions, expected_status
):
    event = await create_event(context, status=status, sessions=sessions)

    await end_past_events(context)

    response = await editor_client.get(f"/editor/events/{event.id}")
    assert response.json()["status"] == expected_status


async def test_ended_event_leaves_the_catalog_and_stays_bookmarked(context, member_client):
    event = await create_event(context, sessions=[PAST_SESSION])
    await member_client.put(f"/bookmarks/{event.id}")
    revision = await get_revision(member_client)

    await end_past_events(context)

    assert (await get_catalog(member_client, revision))["removedIds"] == [str(event.id)]
    assert str(event.id) in (await member_client.get("/bookmarks")).text
