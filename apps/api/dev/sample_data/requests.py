"""Conversion of sample definitions to the requests that an editor would send."""

from datetime import date, datetime, timedelta
from uuid import NAMESPACE_URL, UUID, uuid5

from dev.sample_data.definitions import VENUES, SampleBrand, SampleEvent
from epingle.brands.editor_schemas import BrandCreateRequest, BrandSampleMessage
from epingle.clock import PARIS_TIME_ZONE
from epingle.events.editor_schemas import EventCreateRequest, SessionInput
from epingle.text import normalize_search_text


def get_brand_id(brand_name: str) -> UUID:
    return uuid5(NAMESPACE_URL, f"epingle://sample/{brand_name}")


def get_event_id(event: SampleEvent, seed_date: date) -> UUID:
    return uuid5(get_brand_id(event.brand), f"{seed_date}/{event.title}")


def get_brand_domain(brand_name: str) -> str:
    return f"{normalize_search_text(brand_name).replace(' ', '-')}.example.com"


def build_brand_request(brand: SampleBrand, logo_url: str) -> BrandCreateRequest:
    body = f"Hello {{firstName}},\n\n{brand.body}\n\n{brand.name}"
    return BrandCreateRequest(
        id=get_brand_id(brand.name),
        name=brand.name,
        logo_url=logo_url,
        contact_email=f"contact@{get_brand_domain(brand.name)}",
        message_kinds=brand.message_kinds,
        sample_message=BrandSampleMessage(subject=brand.subject, body=body),
        active=brand.active,
    )


def build_sessions(event: SampleEvent, seed_date: date) -> list[SessionInput]:
    if event.hours is None:
        return []
    start, end = (datetime.combine(seed_date, time, PARIS_TIME_ZONE) for time in event.hours)
    if end <= start:
        end += timedelta(days=1)
    return [
        SessionInput(start=start + timedelta(days=offset), end=end + timedelta(days=offset))
        for offset in event.day_offsets
    ]


def build_event_request(
    event: SampleEvent, seed_date: date, poster_url: str | None
) -> EventCreateRequest:
    has_entry_url = event.entry in ("rsvp", "ticket")
    location = VENUES[event.venue] if event.venue else {}
    computed_fields = {
        "id": get_event_id(event, seed_date),
        "brand_id": get_brand_id(event.brand),
        "title": {"en": event.title, "fr": event.title_fr},
        "description": {"en": event.description, "fr": event.description_fr},
        "entry_url": f"{get_brand_domain(event.brand)}/{event.entry}" if has_entry_url else None,
        "poster_url": poster_url,
        "sessions": build_sessions(event, seed_date),
    }
    return EventCreateRequest.model_validate(event.model_dump() | location | computed_fields)
