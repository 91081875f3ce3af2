from datetime import datetime
from uuid import UUID

from epingle.events.schemas import PublicEvent
from epingle.schemas import ApiModel


class BookmarkMetadata(ApiModel):
    id: UUID
    event_id: UUID
    created_at: datetime


class BookmarkResponse(BookmarkMetadata):
    event: PublicEvent
