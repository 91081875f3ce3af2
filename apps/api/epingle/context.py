"""The resources that routes and scheduled jobs share, and their FastAPI dependencies."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker
from starlette.requests import HTTPConnection

from epingle.clock import Clock
from epingle.mail.mailer import Mailer
from epingle.settings import Settings


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    engine: AsyncEngine
    session_factory: async_sessionmaker[AsyncSession]
    mailer: Mailer
    clock: Clock


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def get_db_session(context: Context) -> AsyncIterator[AsyncSession]:
    async with context.session_factory.begin() as db_session:
        yield db_session


# scope="function" commits before the response is sent, so a failed commit is not acknowledged.
DbSession = Annotated[AsyncSession, Depends(get_db_session, scope="function")]
