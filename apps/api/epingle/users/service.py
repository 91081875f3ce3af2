"""Changes to an account."""

from datetime import datetime

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from epingle.auth.models import SignInLink, User
from epingle.optins.service import stop_all_user_opt_ins
from epingle.users.schemas import UserUpdateRequest


def update_user(user: User, changes: UserUpdateRequest) -> None:
    if "first_name" in changes.model_fields_set:
        user.first_name = changes.first_name or None
    if changes.language is not None:
        user.language = changes.language


async def delete_user(db_session: AsyncSession, user: User, now: datetime) -> None:
    """Stop the user's opt-ins, then delete the user, their sign-in links and their bookmarks."""
    await stop_all_user_opt_ins(db_session, user, now)
    await db_session.execute(delete(SignInLink).where(SignInLink.email == user.email))
    await db_session.execute(delete(User).where(User.id == user.id))


async def grant_editor_role(db_session: AsyncSession, email: str, now: datetime) -> None:
    """Give the account with `email` the editor role, creating the account if necessary."""
    await db_session.execute(
        insert(User)
        .values(email=email, role="editor", created_at=now)
        .on_conflict_do_update(index_elements=[User.email], set_={"role": "editor"})
    )
