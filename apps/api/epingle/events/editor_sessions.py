"""Reconciliation of an event's stored sessions with those that an editor submits."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from epingle.events.editor_rules import create_field_error
from epingle.events.editor_schemas import SessionInput
from epingle.events.models import EventSession
from epingle.language import UserMessage

SESSION_ID_MESSAGE = UserMessage(
    "We can’t save these hours. Remove them and add them again.",
    "Impossible d’enregistrer ce créneau. Supprimez-le, puis ajoutez-le à nouveau.",
)
DUPLICATE_SESSION_MESSAGE = UserMessage(
    "These hours are listed twice.", "Ce créneau figure deux fois."
)


def get_interval(session: EventSession | SessionInput) -> tuple[datetime, datetime]:
    return session.start, session.end


async def require_unique_sessions(
    db_session: AsyncSession, event_id: UUID, inputs: Sequence[SessionInput]
) -> None:
    """Reject a repeated interval, a repeated id, and the id of another event's session."""
    used_ids = set(
        await db_session.scalars(
            select(EventSession.id).where(
                EventSession.id.in_([session.id for session in inputs if session.id]),
                EventSession.event_id != event_id,
            )
        )
    )
    used_intervals = set()
    for index, session in enumerate(inputs):
        if session.id in used_ids:
            raise create_field_error(
                "invalid_session_id",
                f"sessions.{index}.id {session.id} identifies another session",
                {f"sessions.{index}.id": SESSION_ID_MESSAGE},
            )
        if get_interval(session) in used_intervals:
            raise create_field_error(
                "duplicate_session",
                f"sessions.{index} has the start and end of an earlier session",
                {f"sessions.{index}.start": DUPLICATE_SESSION_MESSAGE},
            )
        used_intervals.add(get_interval(session))
        if session.id:
            used_ids.add(session.id)


def merge_sessions(
    stored_sessions: Sequence[EventSession], inputs: Sequence[SessionInput]
) -> list[EventSession]:
    """Return a row per input, in start order, reusing the stored row with its id or interval."""
    input_ids = {session.id for session in inputs}
    rows_by_id = {row.id: row for row in stored_sessions}
    rows_by_interval = {
        get_interval(row): row for row in stored_sessions if row.id not in input_ids
    }
    rows = []
    for session in sorted(inputs, key=get_interval):
        interval = get_interval(session)
        stored_row = rows_by_id.get(session.id) if session.id else rows_by_interval.get(interval)
        row = stored_row or EventSession(id=session.id)
        row.start, row.end = interval
        rows.append(row)
    return rows
