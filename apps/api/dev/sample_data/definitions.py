"""The sample brands, venues and events, read from the TOML files beside this module."""

import tomllib
from datetime import time
from pathlib import Path
from typing import Any, get_args

from pydantic import BaseModel

from dev.sample_data.posters.rendering import PosterDesign
from epingle.events.models import Entry, EventStatus, EventType


class SampleBrand(BaseModel, extra="forbid"):
    name: str
    logo_palette: str
    message_kinds: list[str]
    subject: str
    body: str
    active: bool = True


class SampleEvent(BaseModel, extra="forbid"):
    title: str
    title_fr: str | None = None
    brand: str
    type: EventType
    status: EventStatus = "published"
    venue: str | None = None
    # One session per offset from today. Hours that end before they start end on the next day.
    day_offsets: tuple[int, ...] = ()
    hours: tuple[time, time] | None = None
    category: str
    entry: Entry
    entry_details: str = ""
    price_min: float = 0
    price_max: float | None = None
    perks: tuple[str, ...] = ()
    description: str = ""
    description_fr: str | None = None
    poster: PosterDesign | None = None


def read_toml(relative_path: str) -> dict[str, Any]:
    return tomllib.loads((Path(__file__).parent / relative_path).read_text(encoding="utf-8"))


VENUES = read_toml("venues.toml")
BRANDS = [SampleBrand(name=name, **fields) for name, fields in read_toml("brands.toml").items()]
EVENTS = [
    SampleEvent(type=event_type, **fields)
    for event_type in get_args(EventType)
    for fields in read_toml(f"events/{event_type}.toml")["events"]
]
