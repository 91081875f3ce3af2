"""The public representation of events. Image URLs are paths relative to the API's origin."""

from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from epingle.brands.schemas import PublicBrand
from epingle.events.models import Entry, EventType
from epingle.language import UserMessage
from epingle.schemas import ApiModel
from epingle.validation_messages import FieldValueError

MAX_FILTER_VALUE_COUNT = 100

FilterText = Annotated[str, Field(max_length=200)]


class LocalizedText(ApiModel):
    en: str
    fr: str | None


class SessionResponse(ApiModel):
    id: UUID
    start: datetime
    end: datetime


class BaseEvent(ApiModel):
    """The fields whose type is the same in a draft and in a public event."""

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
    address: str
    description: LocalizedText
    updated_at: datetime
    sessions: list[SessionResponse]


class PublicEvent(BaseEvent):
    poster_url: str
    poster_thumbnail_url: str
    lat: float
    lng: float
    postcode: str
    status: Literal["published", "cancelled", "ended"]


class EventQuery(ApiModel):
    """The values of one filter combine with OR, and separate filters with AND."""

    q: FilterText = ""
    type: list[EventType] = Field(default=[], max_length=MAX_FILTER_VALUE_COUNT)
    category: list[FilterText] = Field(default=[], max_length=MAX_FILTER_VALUE_COUNT)
    entry: list[Entry] = Field(default=[], max_length=MAX_FILTER_VALUE_COUNT)
    perk: list[FilterText] = Field(default=[], max_length=MAX_FILTER_VALUE_COUNT)
    is_free: bool = False
    max_price_eur: Annotated[float, Field(ge=0)] | None = None
    start_date: date | None = None
    end_date: date | None = None
    limit: int = Field(default=100, ge=1, le=500)
    offset: int = Field(default=0, ge=0, le=1_000_000)

    @field_validator("end_date")
    @classmethod
    def reject_reversed_range(cls, end_date: date | None, info: ValidationInfo) -> date | None:
        start_date = info.data.get("start_date")
        if start_date and end_date and end_date < start_date:
            raise FieldValueError(
                f"endDate {end_date} is before startDate {start_date}",
                UserMessage(
                    "The end date can’t be before the start date.",
                    "La date de fin ne peut pas précéder la date de début.",
                ),
            )
        return end_date


class EventPageMetadata(ApiModel):
    total_count: int


class EventPage(EventPageMetadata):
    items: list[PublicEvent]
