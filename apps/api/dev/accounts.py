"""The test login. Any other address signs in as a member."""

from epingle.context import AppContext
from epingle.users.service import grant_editor_role

EDITOR_EMAIL = "editor@example.com"


async def create_test_editor(context: AppContext) -> None:
    async with context.session_factory.begin() as db_session:
        await grant_editor_role(db_session, EDITOR_EMAIL, context.clock.now())
