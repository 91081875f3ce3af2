import json
from uuid import uuid4

import pytest

NO_POSITION = {"lat": None, "lng": None, "postcode": None}
LYON_ADDRESS = "12 rue de la République, 69002 Lyon"


def build_sessions(start, end, count=1):
    return {"sessions": [{"start": start, "end": end}] * count}


@pytest.mark.parametrize(
    ("field", "value", "expected"),
    [
        ("entryUrl", " www.example.com/rsvp ", "https://www.example.com/rsvp"),
        ("entryUrl", "example.com:8443/rsvp", "https://example.com:8443/rsvp"),
        ("entryUrl", "Http://Example.com/RSVP", "http://example.com/RSVP"),
        ("entryUrl", " ", None),
        ("priceMin", 12.505, 12.51),
        ("priceMin", 0.1 + 0.2, 0.3),
        ("perks", ["drinks", " drinks ", ""], ["drinks"]),
        ("title", {"en": " Sale\n", "fr": "  "}, {"en": "Sale", "fr": None}),
        ("address", "12 rue de Lyon, 75012 ", "12 rue de Lyon, 75012"),
    ],
)
async def test_typed_value_is_normalized(editor_client, complete_body, field, value, expected):
    response = await editor_client.post("/editor/events", json=complete_body | {field: value})

    assert response.json()[field] == expected


@pytest.mark.parametrize(
    ("changes", "expected_field"),
    [
        ({"brandId": str(uuid4())}, "brandId"),
        ({"title": {"en": "  "}}, "title.en"),
        ({"title": {"en": "a" * 201}}, "title.en"),
        ({"title": {"en": "Sale", "fr": "a\x00b"}}, "title.fr"),
        ({"description": {"en": "a" * 5001}}, "description.en"),
        ({"perks": ["\ud800"]}, "perks.0"),
        ({"entryUrl": "javascript:alert(1)"}, "entryUrl"),
        ({"entryUrl": "java\tscript:alert(document.domain)"}, "entryUrl"),
        ({"entryUrl": "rsvp@example.com"}, "entryUrl"),
        ({"entryUrl": "ask at the door"}, "entryUrl"),
        ({"priceMin": -1}, "priceMin"),
        ({"priceMin": 1e300}, "priceMin"),
        ({"priceMin": float("nan")}, "priceMin"),
        ({"priceMin": 20, "priceMax": 10}, "priceMax"),
        ({"lat": float("nan")}, "lat"),
        ({"posterUrl": f"/media/{'0' * 32}.webp"}, "posterUrl"),
        ({"posterUrl": "https://example.com/poster.webp"}, "posterUrl"),
        (build_sessions("2027-03-03T22:00Z", "2027-03-03T02:00Z"), "sessions.0.end"),
        (build_sessions("2027-03-03T10:00Z", "2027-03-03T10:00Z"), "sessions.0.end"),
        (build_sessions("2027-10-30T12:00+02:00", "2027-10-31T12:00+01:00"), "sessions.0.end"),
        (build_sessions("2027-03-03T10:00", "2027-03-03T11:00Z"), "sessions.0.start"),
        (build_sessions("0001-01-01T00:00+14:00", "2027-03-03T11:00Z"), "sessions.0.start"),
        (build_sessions("2027-03-03T10:00Z", "9999-12-31T23:59-12:00"), "sessions.0.end"),
        (build_sessions("2027-03-03T10:00Z", "2027-03-03T11:00Z", count=2), "sessions.1.start"),
        (build_sessions("2027-03-03T10:00Z", "2027-03-03T11:00Z", count=401), "sessions"),
    ],
)
async def test_invalid_value_is_refused_beside_its_field(
    editor_client, complete_body, changes, expected_field
):
    # httpx's own encoder refuses NaN and lone surrogates.
    content = json.dumps(complete_body | changes)

    response = await editor_client.post(
        "/editor/events", content=content, headers={"Content-Type": "application/json"}
    )

    assert response.status_code == 422
    assert list(response.json()["fieldErrors"]) == [expected_field]
    assert (await editor_client.get("/editor/events")).json()["totalCount"] == 0


@pytest.mark.parametrize(
    ("changes", "expected_field"),
    [
        ({"address": LYON_ADDRESS, "lat": 45.76, "lng": 4.84, "postcode": "69002"}, "address"),
        ({"address": LYON_ADDRESS}, "address"),
        ({"address": "Place Bellecour, Lyon", **NO_POSITION}, "address"),
        ({"lat": 48.93}, "address"),
        ({"lng": None}, "address"),
        ({"postcode": "78000"}, "postcode"),
        ({"postcode": ""}, "postcode"),
    ],
)
async def test_location_outside_paris_is_refused_in_a_draft(
    editor_client, complete_body, changes, expected_field
):
    response = await editor_client.post("/editor/events", json=complete_body | changes)

    assert response.status_code == 422
    assert response.json()["fieldErrors"][expected_field].startswith("Paris only")


@pytest.mark.parametrize(
    ("start", "end"),
    [
        ("2027-03-05T22:00+01:00", "2027-03-06T02:00+01:00"),
        ("2027-03-05T10:00+01:00", "2027-03-06T10:00+01:00"),
        ("2027-03-27T12:00+01:00", "2027-03-28T13:00+02:00"),
    ],
)
async def test_session_of_up_to_24_elapsed_hours_is_accepted(editor_client, draft_body, start, end):
    body = draft_body | build_sessions(start, end)

    response = await editor_client.post("/editor/events", json=body)

    assert response.status_code == 201
