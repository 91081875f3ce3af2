"""The editor's list of events: search, counts per status, and one page of rows."""

from typing import get_args

from sqlalchemy import ColumnElement, and_, func, or_, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from epingle.brands.models import Brand
from epingle.events.editor_schemas import (
    EditorEventPage,
    EditorEventQuery,
    EditorEventRow,
    StatusCounts,
)
from epingle.events.models import Event, EventSession, EventStatus
from epingle.events.search import SEARCHABLE_TEXT, build_search_text
from epingle.events.serialization import get_event_fields
from epingle.text import normalize_search_text


async def build_search_condition(db_session: AsyncSession, search_text: str) -> ColumnElement[bool]:
    words = normalize_search_text(search_text).split()
    if not words:
        return true()
    # Drafts have no stored `search_text`.
    drafts = await db_session.execute(
        select(Event.id, SEARCHABLE_TEXT).join(Event.brand).where(Event.status == "draft")
    )
    texts_by_draft_id = {event_id: build_search_text(text) for event_id, text in drafts}
    draft_ids = [
        event_id
        for event_id, text in texts_by_draft_id.items()
        if all(word in text for word in words)
    ]
    has_every_word = and_(*(func.strpos(Event.search_text, word) > 0 for word in words))
    return or_(has_every_word, Event.id.in_(draft_ids))


async def list_event_rows(
    db_session: AsyncSession, condition: ColumnElement[bool], query: EditorEventQuery
) -> list[EditorEventRow]:
    order = (Event.updated_at.desc(), Event.id.desc())
    page_ids = select(Event.id).where(condition).order_by(*order)
    rows = await db_session.execute(
        select(
            Event,
            Brand.name.label("brand_name"),
            func.count(EventSession.id).label("session_count"),
            func.min(EventSession.start).label("first_start"),
            func.max(EventSession.end).label("last_end"),
        )
        .join(Event.brand)
        .outerjoin(Event.sessions)
        .where(Event.id.in_(page_ids.limit(query.limit).offset(query.offset)))
        .group_by(Event.id, Brand.id)
        .order_by(*order)
    )
    return [
        EditorEventRow.model_validate(get_event_fields(row.Event) | row._asdict()) for row in rows
    ]


async def get_event_page(db_session: AsyncSession, query: EditorEventQuery) -> EditorEventPage:
    condition = await build_search_condition(db_session, query.q)
    count_rows = await db_session.execute(
        select(Event.status, func.count()).where(condition).group_by(Event.status)
    )
    counts = dict.fromkeys(get_args(EventStatus), 0) | dict(count_rows.all())
    if query.status:
        condition = and_(condition, Event.status == query.status)
    return EditorEventPage(
        items=await list_event_rows(db_session, condition, query),
        total_count=counts[query.status] if query.status else sum(counts.values()),
        status_counts=StatusCounts.model_validate(counts),
    )
