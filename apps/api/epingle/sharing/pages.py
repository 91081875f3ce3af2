"""The page behind a shared event's link, for link previews and phones without the app."""

from uuid import UUID

from fastapi import APIRouter, Request
from fastapi.responses import HTMLResponse

from epingle.context import AppContext, Context
from epingle.errors import NotFoundError
from epingle.events.schemas import PublicEvent
from epingle.events.service import load_public_event_json
from epingle.language import get_request_language
from epingle.rendering import render_page
from epingle.sharing.formatting import (
    LABELS_BY_TYPE,
    format_address,
    format_entry,
    format_session,
    get_localized_text,
)

router = APIRouter(include_in_schema=False)

MAX_LISTED_SESSION_COUNT = 5


async def find_public_event(context: AppContext, event_id: str) -> PublicEvent | None:
    try:
        event_json = await load_public_event_json(context.engine, UUID(event_id))
    except (ValueError, NotFoundError):
        return None
    return PublicEvent.model_validate_json(event_json)


@router.api_route("/share/{event_id}", methods=["GET", "HEAD"])
async def get_share_page(event_id: str, request: Request, context: Context) -> HTMLResponse:
    language = get_request_language(request)
    settings = context.settings
    event = await find_public_event(context, event_id)
    if event is None:
        return render_page(
            "sharing/not_found_page.html", language, status_code=404, app_url=settings.app_link_url
        )
    now = context.clock.now()
    remaining_sessions = [session for session in event.sessions if session.end > now]
    sessions = remaining_sessions or event.sessions
    listed_sessions = sessions[:MAX_LISTED_SESSION_COUNT]
    return render_page(
        "sharing/event_page.html",
        language,
        event=event,
        title=get_localized_text(event.title, language),
        description=get_localized_text(event.description, language),
        type_label=LABELS_BY_TYPE[event.type].get_text(language),
        has_ended=not remaining_sessions,
        sessions=[format_session(session, now, language) for session in listed_sessions],
        unlisted_session_count=len(sessions) - len(listed_sessions),
        address=format_address(event),
        entry=format_entry(event, language),
        public_url=settings.public_url,
        app_url=f"{settings.app_link_url}event/{event.id}",
    )
