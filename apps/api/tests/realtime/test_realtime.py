import asyncio
import json
from contextlib import asynccontextmanager

import pytest
from psycopg import sql
from websockets.asyncio.client import connect
from websockets.exceptions import InvalidStatus

from dev.database import connect_to_server
from tests.catalog.helpers import decrement_revision, fetch_catalog
from tests.factories import create_event

TIMEOUT_SECONDS = 30


@pytest.fixture
def realtime_url(server_port):
    return f"ws://127.0.0.1:{server_port}/realtime"


@pytest.fixture
async def websocket(realtime_url):
    async with connect(realtime_url, proxy=None) as connection:
        yield connection


async def receive_revision(websocket):
    message = json.loads(await asyncio.wait_for(websocket.recv(), TIMEOUT_SECONDS))
    assert message["type"] == "catalogChanged"
    return message["revision"]


@asynccontextmanager
async def simulate_database_outage(context, client):
    """Drop and refuse the test database's connections. Enters once /catalog responds with 503."""
    name = context.engine.url.database
    statement = sql.SQL("ALTER DATABASE {} ALLOW_CONNECTIONS {}")
    with connect_to_server(context.settings.database_url) as connection:
        connection.execute(statement.format(sql.Identifier(name), False))
        try:
            connection.execute(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
                "WHERE datname = %s AND usename = current_user",
                [name],
            )
            async with asyncio.timeout(TIMEOUT_SECONDS):
                while (await client.get("/catalog")).status_code != 503:  # noqa: ASYNC110
                    await asyncio.sleep(0.01)
            yield
        finally:
            connection.execute(statement.format(sql.Identifier(name), True))


async def test_current_revision_is_sent_on_connect(client, websocket):
    revision = await receive_revision(websocket)

    assert revision == (await fetch_catalog(client))["revision"]


async def test_each_change_is_sent(context, websocket):
    initial_revision = await receive_revision(websocket)
    revisions = []

    for _ in range(2):
        await create_event(context)
        revisions.append(await receive_revision(websocket))

    assert revisions == [initial_revision + 1, initial_revision + 2]


async def test_revision_decrease_is_sent(context, websocket):
    initial_revision = await receive_revision(websocket)

    await decrement_revision(context)

    assert await receive_revision(websocket) == initial_revision - 1


async def test_full_catalog_is_current_once_a_change_is_sent(context, client, websocket):
    await receive_revision(websocket)
    await fetch_catalog(client)

    await create_event(context)
    await receive_revision(websocket)

    assert len((await fetch_catalog(client))["events"]) == 1


async def test_client_messages_are_ignored(context, websocket):
    initial_revision = await receive_revision(websocket)

    await websocket.send("not JSON")
    await websocket.send(b"\x00")
    await create_event(context)

    assert await receive_revision(websocket) == initial_revision + 1


async def test_blocked_client_does_not_delay_others(app, context, websocket):
    initial_revision = await receive_revision(websocket)
    # `outgoing` has room for the handshake only, so the first message blocks.
    incoming, outgoing = asyncio.Queue(), asyncio.Queue(maxsize=1)
    incoming.put_nowait({"type": "websocket.connect"})
    scope = {"type": "websocket", "path": "/realtime", "query_string": b"", "headers": []}
    blocked_connection = asyncio.create_task(app(scope, incoming.get, outgoing.put))

    await create_event(context)
    revision = await receive_revision(websocket)
    incoming.put_nowait({"type": "websocket.disconnect", "code": 1006})
    await asyncio.wait_for(blocked_connection, TIMEOUT_SECONDS)

    assert outgoing.full()
    assert revision == initial_revision + 1


async def test_changes_are_sent_after_a_database_outage(context, client, websocket):
    initial_revision = await receive_revision(websocket)

    async with simulate_database_outage(context, client):
        pass
    await create_event(context)

    assert await receive_revision(websocket) == initial_revision + 1


async def test_handshake_gives_503_during_a_database_outage(context, client, realtime_url):
    async with simulate_database_outage(context, client):
        with pytest.raises(InvalidStatus, match="HTTP 503"):
            await connect(realtime_url, proxy=None)
