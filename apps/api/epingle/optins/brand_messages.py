"""The updates that editors send on a brand's behalf."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from epingle.brands.models import Brand
from epingle.errors import ConflictError, InvalidInputError
from epingle.language import UserMessage
from epingle.mail.models import OutboxMessage
from epingle.optins.models import BrandMessage, BrandOptIn
from epingle.optins.schemas import BrandMessageRequest, BrandMessageResponse

MAX_LISTED_MESSAGES = 100
UNKNOWN_KIND_MESSAGE = UserMessage(
    "Choose one of this brand’s kinds of message.",
    "Choisissez l’un des types de messages de cette marque.",
)


def build_recipient_filter(brand_id: UUID, kind: str) -> ColumnElement[bool]:
    return and_(
        BrandOptIn.brand_id == brand_id,
        BrandOptIn.status == "active",
        BrandOptIn.message_kinds.contains([kind]),
    )


async def count_recipients(db_session: AsyncSession, brand: Brand, kind: str) -> int:
    if not brand.active:
        return 0
    query = select(func.count()).where(build_recipient_filter(brand.id, kind))
    return (await db_session.scalars(query)).one()


async def enqueue_brand_message(db_session: AsyncSession, message: BrandMessage) -> int:
    """Insert an outbox row per recipient without loading them, and return the row count."""
    recipients = select(
        BrandOptIn.id, literal("brand_update"), literal(message.id), literal(message.created_at)
    ).where(build_recipient_filter(message.brand_id, message.kind))
    inserted_rows = (
        insert(OutboxMessage)
        .from_select(["opt_in_id", "purpose", "brand_message_id", "next_attempt_at"], recipients)
        .returning(OutboxMessage.id)
        .cte()
    )
    return (await db_session.scalars(select(func.count()).select_from(inserted_rows))).one()


async def create_brand_message(
    db_session: AsyncSession, brand: Brand, request: BrandMessageRequest, now: datetime
) -> None:
    """Store and queue an update, unless `request` repeats an earlier one."""
    if request.kind not in brand.message_kinds:
        raise InvalidInputError(
            "unknown_message_kind",
            f"kind must be one of {brand.message_kinds}",
            UNKNOWN_KIND_MESSAGE,
            field_errors={"kind": UNKNOWN_KIND_MESSAGE},
        )
    columns = dict(request, brand_id=brand.id)
    message = await db_session.scalar(
        insert(BrandMessage)
        .values(**columns, created_at=now)
        .on_conflict_do_nothing()
        .returning(BrandMessage)
    )
    if message is not None:
        message.recipient_count = await enqueue_brand_message(db_session, message)
    elif not await db_session.scalar(select(BrandMessage.id).filter_by(**columns)):
        raise ConflictError(
            "message_already_sent",
            f"Message {request.id} exists with different content",
            UserMessage(
                "An earlier version of this update has already been sent.",
                "Une version précédente de ce message a déjà été envoyée.",
            ),
        )


def build_message_response(message: BrandMessage, pending_count: int) -> BrandMessageResponse:
    completed_count = message.delivered_count + message.failed_count
    return BrandMessageResponse(
        id=message.id,
        kind=message.kind,
        subject=message.subject,
        body=message.body,
        created_at=message.created_at,
        recipient_count=message.recipient_count,
        pending_count=pending_count,
        delivered_count=message.delivered_count,
        failed_count=message.failed_count,
        skipped_count=message.recipient_count - pending_count - completed_count,
    )


async def list_messages(
    db_session: AsyncSession, condition: ColumnElement[bool]
) -> list[BrandMessageResponse]:
    pending_count = select(func.count()).where(OutboxMessage.brand_message_id == BrandMessage.id)
    rows = await db_session.execute(
        select(BrandMessage, pending_count.scalar_subquery())
        .where(condition)
        .order_by(BrandMessage.created_at.desc())
        .limit(MAX_LISTED_MESSAGES)
    )
    return [build_message_response(*row) for row in rows]
