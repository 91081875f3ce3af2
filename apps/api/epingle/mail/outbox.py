"""Leases and retries of outbox rows.

A worker leases one row and commits before it sends, so it holds no database connection or row
lock during the SMTP exchange. If the worker dies, the lease expires and the row is due again.
"""

from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, Update, bindparam, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from epingle.mail.mailer import MailDeliveryError
from epingle.mail.models import OutboxMessage

# Longer than the SMTP timeout plus the database timeout.
LEASE_DURATION = timedelta(seconds=30)
FIRST_RETRY_DELAY_SECONDS = 30
MAX_RETRY_DELAY_SECONDS = 15 * 60
# About five days at the maximum delay.
MAX_DEFERRED_ATTEMPTS = 480

OutboxFilter = ColumnElement[bool]


DELETE_STATEMENT = (
    delete(OutboxMessage)
    .where(OutboxMessage.id == bindparam("message_id"))
    .execution_options(synchronize_session=False)
)


def build_lease_statement(outbox_filter: OutboxFilter) -> Update:
    """Build the statement that leases the longest-due row that matches `outbox_filter`."""
    next_id = (
        select(OutboxMessage.id)
        .where(outbox_filter, OutboxMessage.next_attempt_at <= bindparam("now"))
        .order_by(OutboxMessage.next_attempt_at, OutboxMessage.id)
        .limit(1)
        .with_for_update(skip_locked=True)
        .scalar_subquery()
    )
    return (
        update(OutboxMessage)
        .where(OutboxMessage.id == next_id)
        .values(
            is_leased=True,
            next_attempt_at=bindparam("lease_expiry"),
            attempt_count=OutboxMessage.attempt_count + 1,
        )
        .returning(OutboxMessage)
        .execution_options(synchronize_session=False)
    )


async def lease_next_message(
    db_session: AsyncSession, lease_statement: Update, now: datetime
) -> OutboxMessage | None:
    parameters = {"now": now, "lease_expiry": now + LEASE_DURATION}
    return (await db_session.scalars(lease_statement, parameters)).one_or_none()


def build_in_flight_filter(now: datetime) -> OutboxFilter:
    return OutboxMessage.is_leased & (OutboxMessage.next_attempt_at > now)


def is_retryable(message: OutboxMessage, error: MailDeliveryError) -> bool:
    if error.kind == "deferred":
        return message.attempt_count < MAX_DEFERRED_ATTEMPTS
    return error.kind == "outage"


async def schedule_retry(db_session: AsyncSession, message: OutboxMessage, now: datetime) -> None:
    delay_seconds = min(
        FIRST_RETRY_DELAY_SECONDS * 2 ** (message.attempt_count - 1), MAX_RETRY_DELAY_SECONDS
    )
    await db_session.execute(
        update(OutboxMessage)
        .where(OutboxMessage.id == message.id)
        .values(is_leased=False, next_attempt_at=now + timedelta(seconds=delay_seconds))
    )


async def delete_message(db_session: AsyncSession, message: OutboxMessage) -> None:
    await db_session.execute(DELETE_STATEMENT, {"message_id": message.id})
