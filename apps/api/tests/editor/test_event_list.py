from datetime import timedelta

import pytest

from tests.factories import REFERENCE_TIME, create_event


async def get_page(client, **params):
    return (await client.get("/editor/events", params=params)).json()


async def test_status_filters_rows_but_not_status_counts(context, editor_client):
    for status in ("draft", "draft", "published"):
        await create_event(context, status=status)

    page = await get_page(editor_client, status="draft")

    assert [row["status"] for row in page["items"]] == ["draft", "draft"]
    assert page["totalCount"] == 2
    assert page["statusCounts"] == {"draft": 2, "published": 1, "cancelled": 0, "ended": 0}


@pytest.mark.parametrize("status", ["draft", "published"])
@pytest.mark.parametrize("search_text", ["l’atelier", "EPHEMERE", "lune éphém"])
async def test_search_ignores_case_accents_and_order(context, editor_client, status, search_text):
    await create_event(context, status=status, title_en="L'Atelier Éphémère")
    await create_event(context, status=status, title_en="Archive Sale")

    page = await get_page(editor_client, q=search_text)

    assert [row["title"]["en"] for row in page["items"]] == ["L'Atelier Éphémère"]
    assert page["statusCounts"][status] == 1


async def test_pages_list_the_most_recently_updated_first(context, editor_client):
    for index in range(4):
        updated_at = REFERENCE_TIME + timedelta(minutes=index)
        await create_event(context, title_en=f"Event {index}", updated_at=updated_at)

    page = await get_page(editor_client, limit=2, offset=1)

    assert [row["title"]["en"] for row in page["items"]] == ["Event 2", "Event 1"]
    assert page["totalCount"] == 4


async def test_row_summarizes_sessions(context, editor_client):
    starts = [REFERENCE_TIME, REFERENCE_TIME + timedelta(days=1)]
    await create_event(context, sessions=[(start, start + timedelta(hours=1)) for start in starts])

    [row] = (await get_page(editor_client))["items"]

    assert row["sessionCount"] == 2
    assert (row["firstStart"], row["lastEnd"]) == ("2027-03-02T11:20:00Z", "2027-03-03T12:20:00Z")


async def test_draft_without_sessions_or_poster_is_listed(context, editor_client):
    await create_event(context, status="draft", sessions=[], poster_url=None)

    [row] = (await get_page(editor_client))["items"]

    assert (row["sessionCount"], row["firstStart"], row["posterThumbnailUrl"]) == (0, None, None)
