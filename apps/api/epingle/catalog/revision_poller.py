"""A worker's view of the catalog revision, which any worker may change."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.ext.asyncio import AsyncEngine

from epingle.events.revision import read_revision

logger = logging.getLogger(__name__)

POLL_INTERVAL_SECONDS = 0.25


class RevisionPoller:
    def __init__(self, engine: AsyncEngine) -> None:
        self._engine = engine
        # None before the first poll, and while polls fail.
        self._revision: int | None = None
        self._changed = asyncio.Event()

    async def get_revision(self) -> int:
        """Return the polled revision, or read the database when there is none."""
        return await self.fetch_revision() if self._revision is None else self._revision

    async def wait_for_change(self, known_revision: int) -> int:
        """Return the polled revision as soon as it differs from `known_revision`."""
        while self._revision is None or self._revision == known_revision:
            await self._changed.wait()
        return self._revision

    @asynccontextmanager
    async def run_in_background(self) -> AsyncIterator[None]:
        stop_requested = asyncio.Event()
        async with asyncio.TaskGroup() as task_group:
            task_group.create_task(self._poll_until(stop_requested))
            yield
            stop_requested.set()

    async def fetch_revision(self) -> int:
        async with self._engine.connect() as connection:
            return await read_revision(connection)

    async def poll_revision(self) -> None:
        try:
            revision = await self.fetch_revision()
        except SQLAlchemyError as error:
            if self._revision is not None:
                logger.warning("Revision polling interrupted: %s", type(error).__name__)
            self._revision = None
            return
        if revision != self._revision:
            self._revision = revision
            self._changed.set()
            self._changed.clear()

    async def _poll_until(self, stop_requested: asyncio.Event) -> None:
        while not stop_requested.is_set():
            await self.poll_revision()
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
