"""Runs the cases that the app's filter also runs, which keeps the two implementations equal."""

import json
from datetime import datetime
from pathlib import Path
from uuid import UUID

import pytest

from tests.factories import create_brand, create_event

FIXTURE_PATH = Path(__file__).parents[4] / "fixtures" / "event-filter-cases.json"
FIXTURE = json.loads(FIXTURE_PATH.read_text(encoding="utf-8"))
# An event's UUID is its index here, so UUIDs and fixture ids sort alike.
SORTED_IDS = sorted(event["id"] for event in FIXTURE["events"])


async def create_fixture_event(context, event):
    await create_event(
        context,
        id=UUID(int=SORTED_IDS.index(event["id"])),
        brand=await create_brand(context, name=event["brandName"]),
        title_en=event["title"]["en"],
        title_fr=event["title"]["fr"],
        description_en=event["description"]["en"],
        price_min=event["priceMin"],
        price_max=event["priceMax"],
        sessions=[
            (datetime.fromisoformat(session["start"]), datetime.fromisoformat(session["end"]))
            for session in event["sessions"]
        ],
        **{
            name: event[name]
            for name in ("type", "category", "entry", "perks", "address", "postcode", "status")
        },
    )


@pytest.mark.parametrize("case", FIXTURE["cases"], ids=lambda case: case["name"])
async def test_query_returns_expected_events_in_order(context, client, clock, monkeypatch, case):
    monkeypatch.setattr(clock, "now", lambda: datetime.fromisoformat(FIXTURE["now"]))
    for overrides in FIXTURE["events"]:
        await create_fixture_event(context, FIXTURE["eventDefaults"] | overrides)

    page = (await client.get("/events", params=case["query"])).json()

    assert [SORTED_IDS[UUID(event["id"]).int] for event in page["items"]] == case["expectedIds"]
    assert page["totalCount"] == len(case["expectedIds"])
