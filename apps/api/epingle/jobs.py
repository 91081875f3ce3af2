"""Scheduled jobs. Every worker schedules them; an advisory lock admits one run at a time."""

import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from datetime import UTC, datetime

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from apscheduler.triggers.base import BaseTrigger
from apscheduler.triggers.cron import CronTrigger
from apscheduler.triggers.interval import IntervalTrigger
from sqlalchemy import func, select
from sqlalchemy.exc import OperationalError

from epingle.auth.service import delete_old_sign_in_links
from epingle.clock import PARIS_TIME_ZONE
from epingle.context import AppContext
from epingle.database import compute_advisory_lock_key
from epingle.events.editor_service import end_past_events
from epingle.optins.cleanup import clean_up_stopped_opt_ins
from epingle.optins.delivery import (
    DELIVERY_INTERVAL_SECONDS,
    deliver_brand_updates,
    deliver_transactional_messages,
)

logger = logging.getLogger(__name__)

Job = Callable[[AppContext], Awaitable[None]]

TRIGGERS_BY_JOB: dict[Job, BaseTrigger] = {
    clean_up_stopped_opt_ins: IntervalTrigger(seconds=30),
    delete_old_sign_in_links: IntervalTrigger(minutes=10),
    end_past_events: CronTrigger(hour=4, timezone=PARIS_TIME_ZONE),
    deliver_brand_updates: IntervalTrigger(seconds=DELIVERY_INTERVAL_SECONDS),
    deliver_transactional_messages: IntervalTrigger(seconds=DELIVERY_INTERVAL_SECONDS),
}


async def run_job_exclusively(context: AppContext, job: Job) -> None:
    """Run `job` unless another worker is running it."""
    lock_key = compute_advisory_lock_key(f"job:{job.__name__}")
    try:
        async with context.engine.begin() as connection:
            if await connection.scalar(select(func.pg_try_advisory_xact_lock(lock_key))):
                await job(context)
    except OperationalError:
        logger.warning("Job %s interrupted: database unavailable", job.__name__)


@asynccontextmanager
async def run_scheduler(context: AppContext) -> AsyncIterator[None]:
    """Run each job once at startup, which covers runs missed during downtime, then on schedule."""
    scheduler = AsyncIOScheduler(timezone=PARIS_TIME_ZONE)
    for job, trigger in TRIGGERS_BY_JOB.items():
        scheduler.add_job(
            run_job_exclusively,
            trigger,
            args=(context, job),
            name=job.__name__,
            next_run_time=datetime.now(UTC),
            misfire_grace_time=None,
            coalesce=True,
        )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown(wait=False)
