"""The advisory lock that admits one run of a job at a time, across workers."""

import logging
from collections.abc import Awaitable, Callable

from sqlalchemy import func, select
from sqlalchemy.exc import OperationalError

from epingle.context import AppContext
from epingle.database import compute_advisory_lock_key

logger = logging.getLogger(__name__)

Job = Callable[[AppContext], Awaitable[None]]


async def run_job_exclusively(context: AppContext, job: Job) -> None:
    """Run `job` unless another worker is running it."""
    lock_key = compute_advisory_lock_key(f"job:{job.__name__}")
    try:
        async with context.engine.begin() as connection:
            if await connection.scalar(select(func.pg_try_advisory_xact_lock(lock_key))):
                await job(context)
    except OperationalError:
        logger.warning("Job %s interrupted: database unavailable", job.__name__)
