from datetime import datetime, timedelta
from typing import get_args

import pytest

from dev.routes import create_dev_router
from dev.sample_data.definitions import BRANDS, EVENTS
from dev.sample_data.requests import build_sessions
from dev.sample_data.seeding import COVERED_DAY_COUNT, ensure_current_sample_data
from epingle.events.models import EventType
from tests.factories import REFERENCE_TIME, create_event


async def get_event_count(editor_client):
    return (await editor_client.get("/editor/events")).json()["totalCount"]


async def reset_and_get_events(client):
    body = {"time": REFERENCE_TIME.isoformat(), "withSampleData": True}
    await client.post("/dev/reset", json=body)
    return (await client.get("/events", params={"limit": 100})).json()["items"]


@pytest.mark.parametrize(
    "midnight", ["2027-03-02T00:00+01:00", "2027-03-26T00:00+01:00", "2027-10-29T00:00+02:00"]
)
def test_an_event_is_ongoing_at_every_hour_of_the_sample_week(midnight):
    week_start = datetime.fromisoformat(midnight)
    times = [week_start + timedelta(hours=hour) for hour in range(COVERED_DAY_COUNT * 24)]
    events = [event for event in EVENTS if event.status == "published"]

    sessions = [session for event in events for session in build_sessions(event, week_start.date())]

    assert all(any(session.start <= time < session.end for session in sessions) for time in times)


async def test_sample_data_has_every_type_and_status(context, editor_client):
    await ensure_current_sample_data(context)

    page = (await editor_client.get("/editor/events", params={"limit": 100})).json()
    assert {row["type"] for row in page["items"]} == set(get_args(EventType))
    assert page["statusCounts"] == {"draft": 3, "published": 52, "cancelled": 2, "ended": 3}


async def test_start_during_the_sample_week_adds_nothing(context, clock, editor_client):
    await ensure_current_sample_data(context)
    clock.advance(timedelta(days=COVERED_DAY_COUNT - 1))

    await ensure_current_sample_data(context)

    assert await get_event_count(editor_client) == len(EVENTS)


async def test_start_after_the_sample_week_adds_events_only(context, clock, editor_client):
    await ensure_current_sample_data(context)
    await create_event(context)
    clock.advance(timedelta(days=COVERED_DAY_COUNT))

    await ensure_current_sample_data(context)

    assert await get_event_count(editor_client) == 2 * len(EVENTS) + 1
    assert len((await editor_client.get("/editor/brands")).json()) == len(BRANDS) + 1


async def test_repeated_reset_restores_the_same_events(app, client, mailer, clock):
    app.include_router(create_dev_router(mailer, clock, allow_reset=True))
    first_events = await reset_and_get_events(client)

    events = await reset_and_get_events(client)

    assert "Lune Archive Sale" in [event["title"]["en"] for event in events]
    assert events == first_events
