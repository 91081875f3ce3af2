"""A member's bookmarks."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select, text
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from epingle.auth.dependencies import create_unauthorized_error
from epingle.auth.models import User
from epingle.bookmarks.models import Bookmark
from epingle.bookmarks.schemas import BookmarkMetadata
from epingle.errors import InvalidInputError
from epingle.events.errors import create_event_not_found_error
from epingle.events.models import Event
from epingle.events.serialization import load_events_json, open_snapshot
from epingle.json_responses import append_json_field, join_json_array
from epingle.language import UserMessage

MAX_BOOKMARK_COUNT = 2000

# The lock serializes a user's inserts, so the next statement counts all of their bookmarks.
LOCK_USER = text("SELECT FROM users WHERE auth_id = :auth_id FOR NO KEY UPDATE")
# Returns no row for an unknown user. FOR KEY SHARE waits for a concurrent deletion of the account.
INSERT_BOOKMARK = text("""
    WITH checks AS (
        SELECT
            id AS user_id,
            EXISTS (SELECT FROM events WHERE id = :event_id AND status <> 'draft') AS is_public,
            (SELECT count(*) FROM bookmarks WHERE user_id = users.id AND event_id <> :event_id)
                < :max_count AS is_within_limit
        FROM users
        WHERE auth_id = :auth_id
        FOR KEY SHARE
    ), inserted AS (
        INSERT INTO bookmarks (id, user_id, event_id, created_at)
        SELECT gen_random_uuid(), user_id, :event_id, :now
        FROM checks
        WHERE is_public AND is_within_limit
        ON CONFLICT (user_id, event_id) DO NOTHING
    )
    SELECT is_public, is_within_limit FROM checks
""")


def create_bookmark_limit_error() -> InvalidInputError:
    return InvalidInputError(
        "bookmark_limit_reached",
        f"A user can have at most {MAX_BOOKMARK_COUNT} bookmarks",
        UserMessage(
            f"You can save up to {MAX_BOOKMARK_COUNT:,} events. Remove one to save another.",
            f"Vous pouvez enregistrer jusqu’à {MAX_BOOKMARK_COUNT} événements. "
            "Retirez-en un pour en ajouter un autre.",
        ),
    )


async def insert_bookmark(
    engine: AsyncEngine, auth_id: UUID, event_id: UUID, now: datetime
) -> None:
    """Up to half the limit, concurrent inserts cannot exceed it, so one round trip suffices."""
    parameters: dict[str, object] = {"auth_id": auth_id, "event_id": event_id, "now": now}
    async with engine.connect() as connection:
        await connection.execution_options(isolation_level="AUTOCOMMIT")
        parameters["max_count"] = MAX_BOOKMARK_COUNT // 2
        checks = (await connection.execute(INSERT_BOOKMARK, parameters)).one_or_none()
    if checks and not checks.is_within_limit:
        async with engine.begin() as connection:
            await connection.execute(LOCK_USER, parameters)
            parameters["max_count"] = MAX_BOOKMARK_COUNT
            checks = (await connection.execute(INSERT_BOOKMARK, parameters)).one_or_none()
    if checks is None:
        raise create_unauthorized_error()
    if not checks.is_public:
        raise create_event_not_found_error(event_id)
    if not checks.is_within_limit:
        raise create_bookmark_limit_error()


async def remove_bookmark(db_session: AsyncSession, user: User, event_id: UUID) -> None:
    await db_session.execute(
        delete(Bookmark).where(Bookmark.user_id == user.id, Bookmark.event_id == event_id)
    )


async def load_bookmarks_json(engine: AsyncEngine, auth_id: UUID) -> bytes:
    async with open_snapshot(engine) as snapshot:
        user_id = await snapshot.scalar(select(User.id).where(User.auth_id == auth_id))
        if user_id is None:
            raise create_unauthorized_error()
        result = await snapshot.execute(
            select(Bookmark.id, Bookmark.event_id, Bookmark.created_at, Event.cache_key)
            .join(Event)
            .where(Bookmark.user_id == user_id)
            .order_by(Bookmark.created_at, Bookmark.id)
        )
        rows = result.all()
        events_json = await load_events_json(
            snapshot, {row.event_id: row.cache_key for row in rows}
        )
    return join_json_array(
        append_json_field(BookmarkMetadata.model_validate(row), "event", event_json)
        for row, event_json in zip(rows, events_json, strict=True)
    )
