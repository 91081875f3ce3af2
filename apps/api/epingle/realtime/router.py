"""The WebSocket that tells open apps when to request a catalog delta."""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect

from epingle.catalog.revision_poller import RevisionPoller

router = APIRouter()


async def send_revisions(websocket: WebSocket, poller: RevisionPoller, revision: int) -> None:
    """Send `revision`, then each new one. A slow client blocks only this task and has no queue."""
    with suppress(WebSocketDisconnect):
        while True:
            await websocket.send_json({"type": "catalogChanged", "revision": revision})
            revision = await poller.wait_for_change(revision)


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass


@router.websocket("/realtime")
async def stream_revisions(websocket: WebSocket) -> None:
    poller: RevisionPoller = websocket.app.state.revision_poller
    revision = await poller.get_revision()
    await websocket.accept()
    async with asyncio.TaskGroup() as task_group:
        sender = task_group.create_task(send_revisions(websocket, poller, revision))
        await wait_for_disconnect(websocket)
        sender.cancel()
