"""Events as editors read and write them, drafts included."""

from datetime import datetime, timedelta
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field, ValidationInfo, field_validator

from epingle.editing import BLANK_AS_NONE, Label, Labels
from epingle.events.editor_fields import OptionalWebUrl, PriceEur, SessionTime
from epingle.events.models import Entry, EventStatus, EventType
from epingle.events.schemas import BaseEvent, LocalizedText
from epingle.language import UserMessage
from epingle.schemas import MULTILINE, SINGLE_LINE, ApiModel
from epingle.validation_messages import FieldValueError

MAX_TITLE_LENGTH = 200
MAX_DESCRIPTION_LENGTH = 5000
MAX_SESSION_COUNT = 400
MAX_SESSION_DURATION = timedelta(hours=24)


class TitleInput(ApiModel):
    en: Annotated[str, Field(min_length=1, max_length=MAX_TITLE_LENGTH), SINGLE_LINE]
    fr: Annotated[str | None, Field(max_length=MAX_TITLE_LENGTH), SINGLE_LINE, BLANK_AS_NONE] = None


class DescriptionInput(ApiModel):
    en: Annotated[str, Field(max_length=MAX_DESCRIPTION_LENGTH), MULTILINE] = ""
    fr: Annotated[
        str | None, Field(max_length=MAX_DESCRIPTION_LENGTH), MULTILINE, BLANK_AS_NONE
    ] = None


class SessionInput(ApiModel):
    id: UUID | None = None
    start: SessionTime
    end: SessionTime

    @field_validator("end")
    @classmethod
    def check_duration(cls, end: datetime, info: ValidationInfo) -> datetime:
        start = info.data.get("start")
        if start and end <= start:
            raise FieldValueError(
                "end must be after start",
                UserMessage("The end must be after the start.", "La fin doit suivre le début."),
            )
        if start and end - start > MAX_SESSION_DURATION:
            raise FieldValueError(
                "end must be at most 24 hours after start",
                UserMessage(
                    "A session can last 24 hours at most. Add one for each day.",
                    "Un créneau dure 24 heures au maximum. Ajoutez-en un par jour.",
                ),
            )
        return end


class EventContent(ApiModel):
    brand_id: UUID
    title: TitleInput
    type: EventType
    category: Label = ""
    entry: Entry = "open"
    entry_details: Annotated[str, Field(max_length=1000), MULTILINE] = ""
    entry_url: OptionalWebUrl = None
    perks: Labels = Field(default_factory=list)
    price_min: PriceEur = 0
    price_max: PriceEur | None = None
    poster_url: Annotated[str | None, BLANK_AS_NONE] = None
    address: Annotated[str, Field(max_length=300), SINGLE_LINE] = ""
    lat: float | None = None
    lng: float | None = None
    postcode: Annotated[str | None, Field(max_length=20), SINGLE_LINE, BLANK_AS_NONE] = None
    description: DescriptionInput = Field(default_factory=DescriptionInput)
    sessions: list[SessionInput] = Field(default_factory=list, max_length=MAX_SESSION_COUNT)

    @field_validator("price_max")
    @classmethod
    def check_price_order(cls, price_max: float | None, info: ValidationInfo) -> float | None:
        if price_max is not None and price_max < info.data.get("price_min", 0):
            raise FieldValueError(
                "priceMax must be at least priceMin",
                UserMessage(
                    "The highest price can’t be below the lowest.",
                    "Le prix maximum ne peut pas être inférieur au prix minimum.",
                ),
            )
        return price_max


class EventCreateRequest(EventContent):
    id: UUID | None = Field(None, description="Makes a repeated request create nothing.")


class EventUpdateRequest(EventContent):
    updated_at: AwareDatetime = Field(description="That of the version that the client loaded.")


class EditorEvent(BaseEvent):
    poster_url: str | None
    poster_thumbnail_url: str | None
    lat: float | None
    lng: float | None
    postcode: str | None
    status: EventStatus


class EditorEventQuery(ApiModel):
    status: EventStatus | None = None
    q: Annotated[str, Field(max_length=200), SINGLE_LINE] = ""
    limit: Annotated[int, Field(ge=1, le=200)] = 50
    offset: Annotated[int, Field(ge=0, le=1_000_000)] = 0


class EditorEventRow(ApiModel):
    id: UUID
    brand_name: str
    title: LocalizedText
    type: EventType
    status: EventStatus
    poster_thumbnail_url: str | None
    address: str
    session_count: int
    first_start: datetime | None
    last_end: datetime | None
    updated_at: datetime


class StatusCounts(ApiModel):
    draft: int
    published: int
    cancelled: int
    ended: int


class EditorEventPage(ApiModel):
    items: list[EditorEventRow] = Field(description="Most recently updated first.")
    total_count: int = Field(description="The number of events that match `status` and `q`.")
    status_counts: StatusCounts = Field(description="The number of events that match `q`.")
