from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from epingle.auth.dependencies import require_editor
from epingle.context import Context, DbSession
from epingle.events import editor_service
from epingle.events.editor_list import get_event_page
from epingle.events.editor_schemas import (
    EditorEvent,
    EditorEventPage,
    EditorEventQuery,
    EventCreateRequest,
    EventUpdateRequest,
)
from epingle.events.models import Event
from epingle.events.serialization import get_event_fields

router = APIRouter(prefix="/editor/events", tags=["editor"], dependencies=[Depends(require_editor)])


def build_editor_event(event: Event) -> EditorEvent:
    return EditorEvent.model_validate(get_event_fields(event))


@router.get("")
async def list_editor_events(
    query: Annotated[EditorEventQuery, Query()], db_session: DbSession
) -> EditorEventPage:
    return await get_event_page(db_session, query)


@router.post("", status_code=201)
async def create_event(
    body: EventCreateRequest, context: Context, db_session: DbSession
) -> EditorEvent:
    return build_editor_event(await editor_service.create_event(context, db_session, body))


@router.get("/{event_id}")
async def get_editor_event(event_id: UUID, db_session: DbSession) -> EditorEvent:
    return build_editor_event(await editor_service.get_event(db_session, event_id))


@router.put("/{event_id}")
async def update_event(
    event_id: UUID, body: EventUpdateRequest, context: Context, db_session: DbSession
) -> EditorEvent:
    event = await editor_service.update_event(context, db_session, event_id, body)
    return build_editor_event(event)


@router.delete("/{event_id}", status_code=204)
async def delete_draft(event_id: UUID, db_session: DbSession) -> None:
    await editor_service.delete_draft(db_session, event_id)


@router.post("/{event_id}/publish")
async def publish_event(event_id: UUID, context: Context, db_session: DbSession) -> EditorEvent:
    return build_editor_event(await editor_service.publish_event(context, db_session, event_id))


@router.post("/{event_id}/cancel")
async def cancel_event(event_id: UUID, context: Context, db_session: DbSession) -> EditorEvent:
    return build_editor_event(await editor_service.cancel_event(context, db_session, event_id))
