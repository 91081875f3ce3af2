"""Delivery of outbox rows, one at a time, with a consent check just before each."""

import logging
import time

from sqlalchemy import ColumnElement, func, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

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


async def prepare_email(
    db_session: AsyncSession, message: OutboxMessage, public_url: str
) -> OutgoingEmail | None:
    """Build the email for `message`, or delete `message` if it may no longer be sent."""
    query = (
        OPT_INS_WITH_BRAND.add_columns(BrandMessage)
        .outerjoin(BrandMessage, BrandMessage.id == message.brand_message_id)
        .where(BrandOptIn.id == message.opt_in_id)
    )
    opt_in, brand_message = (await db_session.execute(query)).one()
    if await authorize_message(db_session, message, opt_in):
        return build_email(message, opt_in, brand_message, public_url)
    await outbox.delete_message(db_session, message)
    return None


async def complete_message(
    db_session: AsyncSession, message: OutboxMessage, counter: InstrumentedAttribute[int]
) -> None:
    """Delete `message`, and increment `counter` if it belongs to a brand update."""
    await outbox.delete_message(db_session, message)
    if message.brand_message_id is not None:
        await db_session.execute(
            update(BrandMessage)
            .where(BrandMessage.id == message.brand_message_id)
            .values({counter: counter + 1})
        )


async def record_delivery(context: AppContext, message: OutboxMessage, recipient: str) -> None:
    async with context.session_factory.begin() as db_session:
        await complete_message(db_session, message, BrandMessage.delivered_count)
        if message.purpose == "shared_fields":
            await add_notified_contact(db_session, BrandOptIn.id == message.opt_in_id, recipient)


async def record_failure(
    context: AppContext, message: OutboxMessage, error: MailDeliveryError
) -> None:
    logger.warning("Outbox message %d (%s) not sent: %s", message.id, message.purpose, error)
    async with context.session_factory.begin() as db_session:
        if outbox.is_retryable(message, error):
            await outbox.schedule_retry(db_session, message, context.clock.now())
        else:
            await complete_message(db_session, message, BrandMessage.failed_count)


async def deliver_messages(context: AppContext, outbox_filter: outbox.OutboxFilter) -> None:
    """Send the due rows that match `outbox_filter`, until an outage or `MAX_RUN_SECONDS`."""
    deadline = time.monotonic() + MAX_RUN_SECONDS
    async with context.mailer.open_connection() as connection:
        while time.monotonic() < deadline:
            async with context.session_factory.begin() as db_session:
                now = context.clock.now()
                message = await outbox.lease_next_message(db_session, outbox_filter, now)
                if message is None:
                    return
                email = await prepare_email(db_session, message, context.settings.public_url)
            if email is None:
                continue
            try:
                await connection.send_email(email)
            except MailDeliveryError as error:
                await record_failure(context, message, error)
                if error.kind == "outage":
                    return
            else:
                await record_delivery(context, message, email.recipient)


async def deliver_brand_updates(context: AppContext) -> None:
    await deliver_messages(context, OutboxMessage.brand_message_id.is_not(None))


async def deliver_transactional_messages(context: AppContext) -> None:
    """Send everything except brand updates, so that a bulk send delays none of it."""
    await deliver_messages(context, OutboxMessage.brand_message_id.is_(None))
