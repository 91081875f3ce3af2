"""The public representation of events. Image URLs are paths relative to the API's origin."""

from datetime import datetime
from typing import Literal
from uuid import UUID

from epingle.brands.schemas import PublicBrand
from epingle.events.models import Entry, EventType
from epingle.schemas import ApiModel


class LocalizedText(ApiModel):
    en: str
    fr: str | None


class SessionResponse(ApiModel):
    id: UUID
    start: datetime
    end: datetime


class PublicEvent(ApiModel):
    id: UUID
    brand_id: UUID
    brand: PublicBrand
    title: LocalizedText
    type: EventType
    category: str
    entry: Entry
    entry_details: str
    entry_url: str | None
    perks: list[str]
    price_min: float
    price_max: float | None
    poster_url: str
    poster_thumbnail_url: str
    address: str
    lat: float
    lng: float
    postcode: str
    description: LocalizedText
    status: Literal["published", "cancelled", "ended"]
    updated_at: datetime
    sessions: list[SessionResponse]
