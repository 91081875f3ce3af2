import asyncio
from uuid import uuid4

import pytest

from epingle.bookmarks.schemas import BookmarkResponse
from tests.catalog.helpers import update_event
from tests.database_helpers import wait_for_blocked_statement
from tests.factories import create_event


@pytest.fixture
async def bookmarked_event(context, member_client):
    event = await create_event(context)
    (await member_client.put(f"/bookmarks/{event.id}")).raise_for_status()
    return event


async def fetch_bookmarks(client):
    return [BookmarkResponse(**item) for item in (await client.get("/bookmarks")).json()]


async def test_bookmarks_are_listed_oldest_first_with_their_events(
    context, member_client, bookmarked_event
):
    second_event = await create_event(context)
    await member_client.put(f"/bookmarks/{second_event.id}")

    bookmarks = await fetch_bookmarks(member_client)

    expected_ids = [bookmarked_event.id, second_event.id]
    assert [bookmark.event_id for bookmark in bookmarks] == expected_ids
    assert [bookmark.event.id for bookmark in bookmarks] == expected_ids


@pytest.mark.parametrize("status", ["cancelled", "ended"])
async def test_bookmark_of_unpublished_event_is_listed(
    context, member_client, bookmarked_event, status
):
    await update_event(context, bookmarked_event, status=status)

    [bookmark] = await fetch_bookmarks(member_client)

    assert bookmark.event.status == status


async def test_repeated_put_changes_nothing_even_at_the_limit(
    member_client, bookmarked_event, monkeypatch
):
    monkeypatch.setattr("epingle.bookmarks.service.MAX_BOOKMARK_COUNT", 1)
    expected_bookmarks = await fetch_bookmarks(member_client)

    response = await member_client.put(f"/bookmarks/{bookmarked_event.id}")

    assert response.status_code == 204
    assert await fetch_bookmarks(member_client) == expected_bookmarks


async def test_delete_is_idempotent(member_client, bookmarked_event):
    responses = [await member_client.delete(f"/bookmarks/{bookmarked_event.id}") for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]
    assert await fetch_bookmarks(member_client) == []


async def test_list_omits_bookmarks_of_other_users(editor_client, bookmarked_event):
    assert await fetch_bookmarks(editor_client) == []


async def test_delete_keeps_bookmarks_of_other_users(
    member_client, editor_client, bookmarked_event
):
    await editor_client.delete(f"/bookmarks/{bookmarked_event.id}")

    assert len(await fetch_bookmarks(member_client)) == 1


async def test_put_gives_404_for_draft_and_unknown_event(context, member_client):
    event_ids = [(await create_event(context, status="draft")).id, uuid4()]

    responses = [await member_client.put(f"/bookmarks/{event_id}") for event_id in event_ids]

    assert [response.status_code for response in responses] == [404, 404]
    assert await fetch_bookmarks(member_client) == []


async def test_limit_holds_under_concurrent_puts(context, member_client, monkeypatch):
    monkeypatch.setattr("epingle.bookmarks.service.MAX_BOOKMARK_COUNT", 20)
    urls = [f"/bookmarks/{(await create_event(context)).id}" for _ in range(25)]
    for url in urls[:17]:
        await member_client.put(url)

    responses = await asyncio.gather(*map(member_client.put, urls[17:]))

    error_codes = [response.json()["code"] for response in responses if response.status_code == 422]
    assert error_codes == ["bookmark_limit_reached"] * 5
    assert len(await fetch_bookmarks(member_client)) == 20


async def test_put_during_account_deletion_gives_401(context, member, member_client):
    event = await create_event(context)

    async with context.session_factory.begin() as db_session:
        await db_session.delete(member)
        await db_session.flush()
        request = asyncio.create_task(member_client.put(f"/bookmarks/{event.id}"))
        await wait_for_blocked_statement(context)

    assert (await request).status_code == 401


@pytest.mark.parametrize(
    ("method", "path"),
    [("GET", "/bookmarks"), ("PUT", "/bookmarks/{}"), ("DELETE", "/bookmarks/{}")],
)
async def test_visitor_and_deleted_user_get_401(client, member_client, method, path):
    await member_client.delete("/me")

    visitor_response = await client.request(method, path.format(uuid4()))
    deleted_user_response = await member_client.request(method, path.format(uuid4()))

    assert (visitor_response.status_code, deleted_user_response.status_code) == (401, 401)
