"""FastAPI dependencies that authenticate a request. The user is read on every request."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import select

from epingle.auth.models import User
from epingle.auth.session_tokens import decode_session_token
from epingle.context import Context, DbSession
from epingle.errors import ForbiddenError, UnauthorizedError
from epingle.language import UserMessage

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


def create_unauthorized_error() -> UnauthorizedError:
    return UnauthorizedError(
        "unauthorized",
        "The bearer token is missing, invalid or expired",
        UserMessage("Please sign in again.", "Veuillez vous reconnecter."),
        headers={"WWW-Authenticate": "Bearer"},
    )


async def get_auth_id(context: Context, credentials: Credentials) -> UUID:
    auth_id = decode_session_token(context, credentials.credentials) if credentials else None
    if auth_id is None:
        raise create_unauthorized_error()
    return auth_id


AuthId = Annotated[UUID, Depends(get_auth_id)]


async def get_current_user(auth_id: AuthId, db_session: DbSession) -> User:
    user = await db_session.scalar(select(User).where(User.auth_id == auth_id))
    if user is None:
        raise create_unauthorized_error()
    return user


CurrentUser = Annotated[User, Depends(get_current_user)]


async def require_editor(user: CurrentUser) -> None:
    if user.role != "editor":
        raise ForbiddenError(
            "editor_role_required",
            f"This route requires role 'editor'; the user has role '{user.role}'",
            UserMessage("Only editors can do this.", "Cette action est réservée à la rédaction."),
        )
