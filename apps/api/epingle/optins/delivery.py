"""Delivery of outbox rows, one at a time, with a consent check just before each."""

import logging
import time
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import ColumnElement, bindparam, func, update
from sqlalchemy.ext.asyncio import AsyncSession

from epingle.context import AppContext
from epingle.mail import outbox
from epingle.mail.mailer import MailDeliveryError, OutgoingEmail
from epingle.mail.models import OutboxMessage
from epingle.optins.emails import build_email
from epingle.optins.models import BrandMessage, BrandOptIn
from epingle.optins.service import OPT_INS_WITH_BRAND

logger = logging.getLogger(__name__)

DELIVERY_INTERVAL_SECONDS = 10
# A graceful shutdown waits for background tasks, so a run ends and the next one continues.
MAX_RUN_SECONDS = DELIVERY_INTERVAL_SECONDS - 0.5

# These statements run once per message, and building one costs more than executing it.
MESSAGE_SOURCES_QUERY = (
    OPT_INS_WITH_BRAND.add_columns(BrandMessage)
    .outerjoin(BrandMessage, BrandMessage.id == bindparam("brand_message_id"))
    .where(BrandOptIn.id == bindparam("opt_in_id"))
)
INCREMENT_COUNTS_STATEMENT = (
    update(BrandMessage)
    .where(BrandMessage.id == bindparam("brand_message_id"))
    .values(
        delivered_count=BrandMessage.delivered_count + bindparam("delivered_increment"),
        failed_count=BrandMessage.failed_count + bindparam("failed_increment"),
    )
    .execution_options(synchronize_session=False)
)


@dataclass
class DeliveryAttempt:
    message: OutboxMessage
    email: OutgoingEmail
    error: MailDeliveryError | None = None


async def add_notified_contact(
    db_session: AsyncSession, condition: ColumnElement[bool], contact_email: str
) -> bool:
    """Record that `contact_email` has an opt-in's values. Return whether `condition` matched."""
    contact_emails = func.array_append(BrandOptIn.notified_contact_emails, contact_email)
    opt_in_id = await db_session.scalar(
        update(BrandOptIn)
        .where(condition)
        .values(notified_contact_emails=contact_emails)
        .returning(BrandOptIn.id)
    )
    return opt_in_id is not None


async def authorize_message(
    db_session: AsyncSession, message: OutboxMessage, opt_in: BrandOptIn
) -> bool:
    """Return whether `message` may be sent now.

    A newer active opt-in cancels a deletion request and inherits its address, so the request is
    queued again when that opt-in stops.
    """
    if message.purpose != "deletion_request":
        return opt_in.status == "active" and opt_in.brand.active
    is_newer_opt_in = (
        (BrandOptIn.brand_id == opt_in.brand_id)
        & (BrandOptIn.status == "active")
        & (BrandOptIn.email == message.payload["member_email"])
    )
    contact_email = message.payload["contact_email"]
    return not await add_notified_contact(db_session, is_newer_opt_in, contact_email)


async def prepare_attempt(
    db_session: AsyncSession, message: OutboxMessage, public_url: str
) -> DeliveryAttempt | None:
    """Build the email for `message`, or delete `message` if it may no longer be sent."""
    parameters = {"opt_in_id": message.opt_in_id, "brand_message_id": message.brand_message_id}
    opt_in, brand_message = (await db_session.execute(MESSAGE_SOURCES_QUERY, parameters)).one()
    if await authorize_message(db_session, message, opt_in):
        return DeliveryAttempt(message, build_email(message, opt_in, brand_message, public_url))
    await outbox.delete_message(db_session, message)
    return None


async def record_attempt(db_session: AsyncSession, attempt: DeliveryAttempt, now: datetime) -> None:
    message, error = attempt.message, attempt.error
    if error:
        logger.warning("Outbox message %d (%s) not sent: %s", message.id, message.purpose, error)
        if outbox.is_retryable(message, error):
            await outbox.schedule_retry(db_session, message, now)
            return
    await outbox.delete_message(db_session, message)
    if message.purpose == "brand_update":
        parameters = {
            "brand_message_id": message.brand_message_id,
            "delivered_increment": 0 if error else 1,
            "failed_increment": 1 if error else 0,
        }
        await db_session.execute(INCREMENT_COUNTS_STATEMENT, parameters)
    elif message.purpose == "shared_fields" and not error:
        contact_email = attempt.email.recipient
        await add_notified_contact(db_session, BrandOptIn.id == message.opt_in_id, contact_email)


async def deliver_messages(context: AppContext, outbox_filter: outbox.OutboxFilter) -> None:
    """Send the due rows that match `outbox_filter`, until an outage or `MAX_RUN_SECONDS`.

    One transaction records an attempt and leases the next row, so a message costs one commit.
    """
    lease_statement = outbox.build_lease_statement(outbox_filter)
    deadline = time.monotonic() + MAX_RUN_SECONDS
    attempt: DeliveryAttempt | None = None
    is_outage = False
    async with context.mailer.open_connection() as connection:
        while True:
            async with context.session_factory.begin() as db_session:
                now = context.clock.now()
                if attempt:
                    await record_attempt(db_session, attempt, now)
                if is_outage or time.monotonic() >= deadline:
                    return
                message = await outbox.lease_next_message(db_session, lease_statement, now)
                if message is None:
                    return
                attempt = await prepare_attempt(db_session, message, context.settings.public_url)
            if attempt:
                try:
                    await connection.send_email(attempt.email)
                except MailDeliveryError as error:
                    attempt.error = error
                    is_outage = error.kind == "outage"


async def deliver_brand_updates(context: AppContext) -> None:
    await deliver_messages(context, OutboxMessage.purpose == "brand_update")


async def deliver_transactional_messages(context: AppContext) -> None:
    """Send everything except brand updates, so that a bulk send delays none of it."""
    await deliver_messages(context, OutboxMessage.purpose != "brand_update")
