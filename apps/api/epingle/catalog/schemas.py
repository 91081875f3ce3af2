from uuid import UUID

from epingle.events.schemas import PublicEvent
from epingle.schemas import ApiModel


class CatalogMetadata(ApiModel):
    revision: int
    is_full: bool
    removed_ids: list[UUID]


class CatalogResponse(CatalogMetadata):
    """With `isFull`, `events` replaces the client's catalog. Otherwise it is a delta to merge."""

    events: list[PublicEvent]
