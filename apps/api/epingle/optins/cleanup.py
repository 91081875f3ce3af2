"""The job that erases a member's values after Stop or account deletion."""

from datetime import datetime

from sqlalchemy import delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from epingle.context import AppContext
from epingle.mail.models import OutboxMessage
from epingle.mail.outbox import build_in_flight_filter
from epingle.optins.models import BrandOptIn

BATCH_SIZE = 500


async def drop_queued_messages(db_session: AsyncSession, now: datetime) -> None:
    await db_session.execute(
        delete(OutboxMessage).where(
            OutboxMessage.opt_in_id == BrandOptIn.id,
            BrandOptIn.status == "stopped",
            OutboxMessage.purpose != "deletion_request",
            ~build_in_flight_filter(now),
        )
    )


async def erase_next_batch(db_session: AsyncSession, now: datetime) -> int:
    """Queue deletion requests for stopped opt-ins, erase their values, and return their count.

    An opt-in with a message in flight waits for the next run: that message may yet reach the
    brand contact, who must then receive a deletion request.
    """
    query = select(BrandOptIn).where(
        BrandOptIn.status == "stopped",
        BrandOptIn.email.is_not(None),
        ~exists().where(OutboxMessage.opt_in_id == BrandOptIn.id),
    )
    batch_query = query.limit(BATCH_SIZE).with_for_update(skip_locked=True)
    opt_ins = (await db_session.scalars(batch_query)).all()
    for opt_in in opt_ins:
        db_session.add_all(
            OutboxMessage(
                purpose="deletion_request",
                opt_in_id=opt_in.id,
                payload={"contact_email": contact_email, "member_email": opt_in.email},
                next_attempt_at=now,
            )
            for contact_email in set(opt_in.notified_contact_emails)
        )
        opt_in.email = opt_in.first_name = opt_in.language = opt_in.preview_hash = None
        opt_in.notified_contact_emails = []
    return len(opt_ins)


async def clean_up_stopped_opt_ins(context: AppContext) -> None:
    async with context.session_factory.begin() as db_session:
        await drop_queued_messages(db_session, context.clock.now())
    erased_count = BATCH_SIZE
    while erased_count == BATCH_SIZE:
        async with context.session_factory.begin() as db_session:
            erased_count = await erase_next_batch(db_session, context.clock.now())
