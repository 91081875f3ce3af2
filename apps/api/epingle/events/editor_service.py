"""An event's life cycle: draft, published, then cancelled or ended. Every write is idempotent."""

from uuid import UUID, uuid4

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from epingle.brands.models import Brand
from epingle.context import AppContext
from epingle.editing import (
    acquire_edit_lock,
    compute_updated_at,
    create_edit_conflict_error,
    has_column_values,
    set_column_values,
)
from epingle.errors import ConflictError
from epingle.events.editor_rules import (
    create_field_error,
    require_complete_event,
    require_future_session,
    require_paris_location,
)
from epingle.events.editor_schemas import EventContent, EventCreateRequest, EventUpdateRequest
from epingle.events.editor_sessions import get_interval, merge_sessions, require_unique_sessions
from epingle.events.errors import create_event_not_found_error
from epingle.events.models import Event, EventSession, EventStatus
from epingle.events.revision import record_public_change
from epingle.images.service import require_stored_image
from epingle.language import UserMessage

NESTED_FIELD_NAMES = {"title", "description", "sessions"}


def get_column_values(content: EventContent) -> dict[str, object]:
    field_names = EventContent.model_fields.keys() - NESTED_FIELD_NAMES
    return content.model_dump(include=field_names, by_alias=False) | {
        "title_en": content.title.en,
        "title_fr": content.title.fr,
        "description_en": content.description.en,
        "description_fr": content.description.fr,
    }


def has_content(event: Event, content: EventContent) -> bool:
    stored_intervals = sorted(map(get_interval, event.sessions))
    intervals = sorted(map(get_interval, content.sessions))
    return stored_intervals == intervals and has_column_values(event, get_column_values(content))


async def find_event(db_session: AsyncSession, event_id: UUID) -> Event | None:
    options = [joinedload(Event.brand), joinedload(Event.sessions)]
    return await db_session.get(Event, event_id, options=options)


async def get_event(db_session: AsyncSession, event_id: UUID) -> Event:
    event = await find_event(db_session, event_id)
    if event is None:
        raise create_event_not_found_error(event_id)
    return event


async def save_content(
    context: AppContext, db_session: AsyncSession, event: Event, content: EventContent
) -> None:
    require_paris_location(content)
    if event.status != "draft":
        require_complete_event(content)
    if content.poster_url and content.poster_url != event.poster_url:
        media_directory = context.settings.media_directory
        await require_stored_image(media_directory, content.poster_url, "posterUrl")
    await require_unique_sessions(db_session, event.id, content.sessions)
    brand = await db_session.get(Brand, content.brand_id)
    if brand is None:
        raise create_field_error(
            "unknown_brand",
            f"No brand has id {content.brand_id}",
            {"brandId": UserMessage("Choose a brand.", "Choisissez une marque.")},
        )
    set_column_values(event, get_column_values(content))
    event.brand = brand
    event.sessions = merge_sessions(event.sessions, content.sessions)
    db_session.add(event)
    await record_change(context, db_session, event)


async def record_change(context: AppContext, db_session: AsyncSession, event: Event) -> None:
    event.updated_at = compute_updated_at(context.clock.now(), event.updated_at)
    await db_session.flush()
    if event.status != "draft":
        await record_public_change(db_session, Event.id == event.id)


def require_status(event: Event, expected_status: EventStatus, user_message: UserMessage) -> None:
    if event.status != expected_status:
        message = f"The event's status is '{event.status}'; expected '{expected_status}'"
        raise ConflictError("invalid_status", message, user_message)


async def create_event(
    context: AppContext, db_session: AsyncSession, request: EventCreateRequest
) -> Event:
    await acquire_edit_lock(db_session)
    if request.id and (event := await find_event(db_session, request.id)):
        if not has_content(event, request):
            raise create_edit_conflict_error(event.updated_at)
        return event
    event = Event(id=request.id or uuid4(), status="draft", sessions=[])
    await save_content(context, db_session, event, request)
    return event


async def update_event(
    context: AppContext, db_session: AsyncSession, event_id: UUID, request: EventUpdateRequest
) -> Event:
    """Replace the event's content. Content that is already stored is never a conflict."""
    await acquire_edit_lock(db_session)
    event = await get_event(db_session, event_id)
    if has_content(event, request):
        return event
    if request.updated_at != event.updated_at:
        raise create_edit_conflict_error(event.updated_at)
    await save_content(context, db_session, event, request)
    return event


async def publish_event(context: AppContext, db_session: AsyncSession, event_id: UUID) -> Event:
    await acquire_edit_lock(db_session)
    event = await get_event(db_session, event_id)
    if event.status == "published":
        return event
    require_complete_event(event)
    if event.status != "draft":
        require_future_session(event, context.clock.now())
    event.status = "published"
    await record_change(context, db_session, event)
    return event


async def cancel_event(context: AppContext, db_session: AsyncSession, event_id: UUID) -> Event:
    await acquire_edit_lock(db_session)
    event = await get_event(db_session, event_id)
    if event.status == "cancelled":
        return event
    user_message = UserMessage(
        "Only a published event can be cancelled.", "Seul un événement publié peut être annulé."
    )
    require_status(event, "published", user_message)
    event.status = "cancelled"
    await record_change(context, db_session, event)
    return event


async def delete_draft(db_session: AsyncSession, event_id: UUID) -> None:
    await acquire_edit_lock(db_session)
    if event := await find_event(db_session, event_id):
        user_message = UserMessage(
            "Only a draft can be deleted.", "Seul un brouillon peut être supprimé."
        )
        require_status(event, "draft", user_message)
        await db_session.delete(event)


async def end_past_events(context: AppContext) -> None:
    """Set the status of published events whose last session has ended to `ended`."""
    now = context.clock.now()
    async with context.session_factory.begin() as db_session:
        await acquire_edit_lock(db_session)
        result = await db_session.scalars(
            update(Event)
            .where(Event.status == "published", ~Event.sessions.any(EventSession.end > now))
            .values(status="ended", updated_at=compute_updated_at(now))
            .returning(Event.id)
        )
        if event_ids := result.all():
            await record_public_change(db_session, Event.id.in_(event_ids))
