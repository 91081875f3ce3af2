from uuid import UUID

from fastapi import APIRouter, Request, Response

from epingle.auth.dependencies import AuthId, CurrentUser
from epingle.bookmarks.schemas import BookmarkResponse
from epingle.bookmarks.service import insert_bookmark, load_bookmarks_json, remove_bookmark
from epingle.context import Context, DbSession
from epingle.json_responses import create_json_response

router = APIRouter(prefix="/bookmarks", tags=["bookmarks"])


@router.get("", response_model=list[BookmarkResponse])
async def list_bookmarks(request: Request, auth_id: AuthId, context: Context) -> Response:
    """List bookmarks, oldest first, including those of cancelled and ended events."""
    return await create_json_response(request, await load_bookmarks_json(context.engine, auth_id))


@router.put("/{event_id}", status_code=204)
async def create_bookmark(event_id: UUID, auth_id: AuthId, context: Context) -> None:
    """Bookmark an event. Repeating the request changes nothing."""
    await insert_bookmark(context.engine, auth_id, event_id, context.clock.now())


@router.delete("/{event_id}", status_code=204)
async def delete_bookmark(event_id: UUID, user: CurrentUser, db_session: DbSession) -> None:
    """Delete the bookmark, if it exists."""
    await remove_bookmark(db_session, user, event_id)
