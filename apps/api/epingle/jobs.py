"""Scheduled jobs. Every worker schedules them; an advisory lock admits one run at a time."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import UTC, datetime

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from apscheduler.triggers.base import BaseTrigger
from apscheduler.triggers.cron import CronTrigger
from apscheduler.triggers.interval import IntervalTrigger

from epingle.auth.service import delete_old_sign_in_links
from epingle.clock import PARIS_TIME_ZONE
from epingle.context import AppContext
from epingle.events.editor_service import end_past_events
from epingle.job_lock import Job, run_job_exclusively
from epingle.optins.cleanup import clean_up_stopped_opt_ins
from epingle.optins.delivery import (
    DELIVERY_INTERVAL_SECONDS,
    deliver_brand_updates,
    deliver_transactional_messages,
)

TRIGGERS_BY_JOB: dict[Job, BaseTrigger] = {
    clean_up_stopped_opt_ins: IntervalTrigger(seconds=30),
    delete_old_sign_in_links: IntervalTrigger(minutes=10),
    end_past_events: CronTrigger(hour=4, timezone=PARIS_TIME_ZONE),
    deliver_brand_updates: IntervalTrigger(seconds=DELIVERY_INTERVAL_SECONDS),
    deliver_transactional_messages: IntervalTrigger(seconds=DELIVERY_INTERVAL_SECONDS),
}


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
