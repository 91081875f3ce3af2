"""A worker's compressed catalog bodies for the current revision.

After an edit, every open app requests the same delta at once, so deltas are cached too.
"""

import asyncio
import hashlib
import time
from collections.abc import Iterator
from dataclasses import dataclass

from cachetools import LRUCache
from sqlalchemy.ext.asyncio import AsyncEngine

from epingle.catalog.revision_poller import RevisionPoller
from epingle.catalog.schemas import CatalogMetadata
from epingle.catalog.service import load_catalog
from epingle.json_responses import append_json_field, compress_parts

MAX_CACHED_DELTA_COUNT = 8
LOCK_TIMEOUT_SECONDS = 8


@dataclass(frozen=True)
class CatalogBody:
    etag: str
    gzipped_json: bytes


def generate_json_parts(metadata: CatalogMetadata, events_json: list[bytes]) -> Iterator[bytes]:
    yield append_json_field(metadata, "events", b"[]").removesuffix(b"]}")
    for index, event_json in enumerate(events_json):
        yield b"," + event_json if index else event_json
    yield b"]}"


def build_catalog_body(metadata: CatalogMetadata, events_json: list[bytes]) -> CatalogBody:
    gzipped_json = compress_parts(generate_json_parts(metadata, events_json))
    # A hash, because a restore or a new release can change the body of a revision. The tag is
    # weak because the gzipped and plain responses share it.
    return CatalogBody(f'W/"{hashlib.sha256(gzipped_json).hexdigest()[:32]}"', gzipped_json)


class CatalogCache:
    def __init__(self, engine: AsyncEngine, poller: RevisionPoller) -> None:
        self._engine = engine
        self._poller = poller
        self._revision = 0
        self._last_validation_time = 0.0
        self._full_body: CatalogBody | None = None
        self._deltas_by_since_revision = LRUCache[int, CatalogBody](MAX_CACHED_DELTA_COUNT)
        # Bodies are built one at a time, which bounds memory.
        self._lock = asyncio.Lock()

    async def get_body(self, since_revision: int | None) -> CatalogBody:
        """Return a delta, or the full catalog if `since_revision` is None or ahead.

        With `since_revision`, the body is validated against the database, so a worker that lags
        never responds with older data. Without it, the body is at most one poll old.
        """
        request_time = time.monotonic()
        # During a database outage this raises, so requests do not queue on the lock.
        polled_revision = await self._poller.get_revision()
        if since_revision is None and self._full_body and polled_revision == self._revision:
            return self._full_body
        async with asyncio.timeout(LOCK_TIMEOUT_SECONDS) as lock_timeout, self._lock:
            lock_timeout.reschedule(None)
            # One query serves every request that arrived before it started.
            if self._last_validation_time <= request_time:
                await self._discard_stale_bodies()
            if since_revision is None or since_revision > self._revision:
                self._full_body = self._full_body or await self._load_body(None)
                return self._full_body
            deltas = self._deltas_by_since_revision
            if since_revision not in deltas:
                deltas[since_revision] = await self._load_body(since_revision)
            return deltas[since_revision]

    async def _discard_stale_bodies(self) -> None:
        validation_time = time.monotonic()
        revision = await self._poller.fetch_revision()
        self._last_validation_time = validation_time
        if revision != self._revision:
            self._revision = revision
            self._full_body = None
            self._deltas_by_since_revision.clear()

    async def _load_body(self, since_revision: int | None) -> CatalogBody:
        metadata, events_json = await load_catalog(self._engine, since_revision)
        return await asyncio.to_thread(build_catalog_body, metadata, events_json)
