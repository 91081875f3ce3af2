from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from tests.factories import REFERENCE_TIME, create_event


def build_session(start_text, duration_hours):
    start = datetime.fromisoformat(start_text)
    return start, start + timedelta(hours=duration_hours)


async def get_page_html(client, event, language="en"):
    return (await client.get(f"/share/{event.id}", headers={"Accept-Language": language})).text


async def test_page_links_to_the_event_in_the_app(context, client):
    event = await create_event(context)

    html = await get_page_html(client, event)

    assert f'href="epingle://event/{event.id}">Open in Épingle' in html


async def test_link_preview_has_a_summary_and_absolute_urls(context, settings, client):
    event = await create_event(context)

    html = await get_page_html(client, event)

    assert f'og:url" content="{settings.public_url}/share/{event.id}"' in html
    assert f'og:image" content="{settings.public_url}{event.poster_url}"' in html
    assert "Maison Lune · Tue 2 March, 13:20 – 15:20 · 64 rue de Turenne, 75003" in html


@pytest.mark.parametrize(
    ("start_text", "language", "expected"),
    [
        ("2027-03-28T08:00Z", "en", "Sun 28 March, 10:00 – 14:00"),
        ("2027-03-05T21:00Z", "en", "Fri 5 March, 22:00 – 02:00"),
        ("2027-12-31T23:30Z", "en", "Sat 1 Jan 2028, 00:30 – 04:30"),
        ("2027-03-05T10:00Z", "fr", "ven. 5 mars, 11\u00a0h – 15\u00a0h"),
        ("2027-03-05T08:30Z", "fr", "ven. 5 mars, 9\u00a0h\u00a030 – 13\u00a0h\u00a030"),
    ],
)
async def test_hours_are_in_paris_time(context, client, start_text, language, expected):
    event = await create_event(context, sessions=[build_session(start_text, duration_hours=4)])

    html = await get_page_html(client, event, language)

    assert expected in html


async def test_only_the_next_five_sessions_are_listed(context, client):
    sessions = [build_session(f"2027-03-0{day}T14:00Z", 1) for day in range(1, 10)]
    event = await create_event(context, sessions=sessions)

    html = await get_page_html(client, event)

    assert "Mon 1 March" not in html
    assert "3 more in the app" in html


@pytest.mark.parametrize(
    ("columns", "language", "expected"),
    [
        ({"title_fr": "Vente Lune"}, "fr", "<h1>Vente Lune</h1>"),
        ({"title_fr": None}, "fr", "<h1>Lune Archive Sale</h1>"),
        ({"price_min": 0, "price_max": 0}, "en", "Open to all · Free"),
        ({"price_min": 0, "price_max": 20}, "en", "€0 – €20"),
        ({"price_min": 12.5}, "fr", "12,50\u00a0€"),
        ({"status": "cancelled"}, "en", 'og:title" content="Cancelled: Lune Archive Sale"'),
        ({"status": "cancelled"}, "fr", "Cet événement est annulé"),
        ({"sessions": [(REFERENCE_TIME - timedelta(hours=1), REFERENCE_TIME)]}, "en", "has ended"),
    ],
)
async def test_event_is_described_in_the_readers_language(
    context, client, columns, language, expected
):
    event = await create_event(context, **columns)

    html = await get_page_html(client, event, language)

    assert expected in html


async def test_markup_in_event_text_is_escaped(context, client):
    markup = '"><b>Sale'
    event = await create_event(
        context, title_en=markup, address=markup, description_en=markup, status="cancelled"
    )

    html = await get_page_html(client, event)

    assert "<b>" not in html
    assert "<h1>&#34;&gt;&lt;b&gt;Sale</h1>" in html


async def test_draft_gives_the_not_found_page(context, client):
    event = await create_event(context, status="draft")

    response = await client.get(f"/share/{event.id}")

    assert response.status_code == 404
    assert event.title_en not in response.text


@pytest.mark.parametrize("event_id", [uuid4(), "truncated"])
async def test_unknown_id_gives_the_not_found_page(client, event_id):
    response = await client.get(f"/share/{event_id}")

    assert response.status_code == 404
    assert "<h1>We can’t find this event</h1>" in response.text
