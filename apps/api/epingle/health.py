"""The health check, which load balancers and the app's reachability test call."""

from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from epingle.context import DbSession
from epingle.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health(db_session: DbSession) -> HealthResponse:
    """Return 200 when the database responds, and 503 `database_unavailable` otherwise."""
    await db_session.execute(select(1))
    return HealthResponse(status="ok")
