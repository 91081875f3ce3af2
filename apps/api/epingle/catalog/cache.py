"""A worker's copy of the full catalog, compressed once per revision."""

import asyncio
import hashlib
import time
from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncEngine

from epingle.catalog.revision_poller import RevisionPoller
from epingle.catalog.schemas import CatalogMetadata
from epingle.catalog.service import load_full_catalog, serialize_catalog
from epingle.json_responses import compress_body


@dataclass(frozen=True)
class CompressedCatalog:
    revision: int
    etag: str
    gzipped_body: bytes


def compress_catalog(metadata: CatalogMetadata, events_json: list[bytes]) -> CompressedCatalog:
    body = serialize_catalog(metadata, events_json)
    # A hash, because a restore or a new release can change the body of a revision. The tag is
    # weak because the gzipped and plain responses share it.
    etag = f'W/"{hashlib.sha256(body).hexdigest()[:32]}"'
    return CompressedCatalog(metadata.revision, etag, compress_body(body))


class CatalogCache:
    def __init__(self, engine: AsyncEngine, poller: RevisionPoller) -> None:
        self._engine = engine
        self._poller = poller
        self._catalog: CompressedCatalog | None = None
        self._last_check_time = 0.0
        self._rebuild_lock = asyncio.Lock()

    async def get_catalog(self) -> CompressedCatalog:
        """Return a catalog that is at most one poll old, normally without a query."""
        revision = await self._poller.get_revision()
        if self._catalog and self._catalog.revision == revision:
            return self._catalog
        return await self.refresh_catalog()

    async def refresh_catalog(self) -> CompressedCatalog:
        """Return the catalog at the database's revision. Concurrent calls share the work."""
        call_time = time.monotonic()
        async with self._rebuild_lock:
            if self._catalog and self._last_check_time > call_time:
                return self._catalog
            check_time = time.monotonic()
            revision = await self._poller.fetch_revision()
            if self._catalog is None or self._catalog.revision != revision:
                metadata, events_json = await load_full_catalog(self._engine)
                self._catalog = await asyncio.to_thread(compress_catalog, metadata, events_json)
            self._last_check_time = check_time
            return self._catalog
