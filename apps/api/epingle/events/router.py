from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response

from epingle.context import Context
from epingle.events.schemas import EventPage, EventQuery, PublicEvent
from epingle.events.service import load_event_page_json, load_public_event_json
from epingle.json_responses import create_json_response

router = APIRouter(prefix="/events", tags=["events"])


@router.get("", response_model=EventPage)
async def list_events(
    query: Annotated[EventQuery, Query()], request: Request, context: Context
) -> Response:
    """List matching events: ongoing first, then upcoming, then past.

    Without dates, the result holds published events with a session that has not ended. With
    `startDate` or `endDate` (inclusive days in Paris), it holds published and ended events with a
    session in that range. A range without `startDate` starts now.
    """
    body = await load_event_page_json(context.engine, query, context.clock.now())
    return await create_json_response(request, body)


@router.get("/{event_id}", response_model=PublicEvent)
async def get_event(event_id: UUID, request: Request, context: Context) -> Response:
    """Return a published, cancelled or ended event. A draft gives 404."""
    body = await load_public_event_json(context.engine, event_id)
    return await create_json_response(request, body)
