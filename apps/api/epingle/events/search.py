"""Search, filters and result order, in SQL.

The app applies the same rules to its own copy of the catalog. Both test suites run
`fixtures/event-filter-cases.json`.
"""

import re
from collections.abc import Iterator
from datetime import datetime, time
from uuid import UUID

from sqlalchemy import ColumnElement, Select, case, func, select

from epingle.brands.models import Brand
from epingle.clock import PARIS_TIME_ZONE
from epingle.events.models import Event, EventSession
from epingle.events.schemas import EventQuery
from epingle.text import normalize_search_text

SEARCHABLE_TEXT = func.concat_ws(
    " ", Event.title_en, Event.title_fr, Brand.name, Event.category, Event.address, Event.postcode
)
HYPHENS_AND_APOSTROPHES = re.compile("[-\u00ad\u2010-\u2015\u2212'‘’‛ʼ′`´]")


def build_search_text(text: str) -> str:
    """Normalize `text` with compounds joined, so "popup" and "pop up" both match "Pop-up"."""
    return normalize_search_text(HYPHENS_AND_APOSTROPHES.sub("", text))


def build_event_conditions(query: EventQuery) -> Iterator[ColumnElement[bool]]:
    if query.start_date or query.end_date:
        yield Event.status.in_(["published", "ended"])
    else:
        yield Event.status == "published"
    for word in normalize_search_text(query.q).split():
        yield func.strpos(Event.search_text, word) > 0
    if query.type:
        yield Event.type.in_(query.type)
    if query.category:
        yield Event.normalized_category.in_(list(map(normalize_search_text, query.category)))
    if query.entry:
        yield Event.entry.in_(query.entry)
    if query.perk:
        yield Event.normalized_perks.overlap(list(map(normalize_search_text, query.perk)))
    if query.is_free:
        yield Event.price_min == 0
    if query.max_price_eur is not None:
        yield Event.price_min <= query.max_price_eur


def build_session_conditions(query: EventQuery, now: datetime) -> Iterator[ColumnElement[bool]]:
    if query.start_date:
        yield EventSession.end > datetime.combine(query.start_date, time.min, PARIS_TIME_ZONE)
    else:
        yield EventSession.end > now
    if query.end_date:
        yield EventSession.start <= datetime.combine(query.end_date, time.max, PARIS_TIME_ZONE)


def select_matching_events(query: EventQuery, now: datetime) -> Select[UUID, UUID]:
    """Select the id and cache key of each match, ordered by its sessions in the date range.

    Ongoing events come first (earliest end first), then upcoming events (earliest start first),
    then past events (latest start first).
    """
    has_not_ended = EventSession.end > now
    ongoing_end = func.min(EventSession.end).filter(EventSession.start <= now, has_not_ended)
    next_start = func.min(EventSession.start).filter(has_not_ended)
    return (
        select(Event.id, Event.cache_key)
        .join(Event.sessions)
        .where(*build_event_conditions(query), *build_session_conditions(query, now))
        .group_by(Event.id)
        .order_by(
            ongoing_end.nulls_last(),
            case((ongoing_end.is_(None), next_start)).nulls_last(),
            case((next_start.is_(None), func.max(EventSession.start))).desc(),
            Event.id,
        )
    )
