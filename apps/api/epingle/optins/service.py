"""Creating, listing and stopping opt-ins."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from epingle.auth.dependencies import create_unauthorized_error
from epingle.auth.models import User
from epingle.brands.models import Brand
from epingle.brands.service import get_brand
from epingle.errors import ConflictError, NotFoundError
from epingle.language import UserMessage
from epingle.mail.models import OutboxMessage
from epingle.optins.models import BrandOptIn
from epingle.optins.preview import build_preview
from epingle.optins.schemas import MemberValues, OptInRequest

OPT_INS_WITH_BRAND = select(BrandOptIn).options(joinedload(BrandOptIn.brand, innerjoin=True))


async def get_active_brand(db_session: AsyncSession, brand_id: UUID) -> Brand:
    brand = await get_brand(db_session, brand_id)
    if not brand.active:
        raise ConflictError(
            "brand_inactive",
            f"Brand {brand_id} is inactive",
            UserMessage(
                "This brand isn’t sending updates at the moment.",
                "Cette marque n’envoie pas d’actualités pour le moment.",
            ),
        )
    return brand


async def find_active_opt_in(
    db_session: AsyncSession, user_id: UUID | None, brand_id: UUID
) -> BrandOptIn | None:
    return await db_session.scalar(
        OPT_INS_WITH_BRAND.filter_by(user_id=user_id, brand_id=brand_id, status="active")
    )


async def lock_user(db_session: AsyncSession, user: User) -> None:
    """Serialize this transaction with the user's other confirmations and account deletion."""
    if not await db_session.scalar(select(User.id).where(User.id == user.id).with_for_update()):
        raise create_unauthorized_error()


async def create_opt_in(
    db_session: AsyncSession, user: User, request: OptInRequest, now: datetime
) -> BrandOptIn:
    """Store the previewed values, and queue the emails to the member and the brand contact."""
    brand = await get_active_brand(db_session, request.brand_id)
    member = MemberValues.model_validate(user)
    preview = build_preview(brand, member)
    if preview.preview_hash != request.preview_hash:
        raise ConflictError(
            "preview_changed",
            "previewHash does not match the current preview",
            UserMessage(
                "These details have changed. Please check them and confirm again.",
                "Ces informations ont changé. Vérifiez-les, puis confirmez à nouveau.",
            ),
        )
    opt_in = BrandOptIn(
        **dict(member),
        user_id=user.id,
        brand=brand,
        shared_fields=[field.name for field in preview.shared_fields],
        message_kinds=preview.message_kinds,
        consent_text=preview.consent_text,
        preview_hash=preview.preview_hash,
        created_at=now,
    )
    db_session.add(opt_in)
    await db_session.flush()
    columns = {"opt_in_id": opt_in.id, "next_attempt_at": now}
    first_message = preview.first_message.model_dump()
    db_session.add(OutboxMessage(purpose="first_message", payload=first_message, **columns))
    db_session.add(OutboxMessage(purpose="shared_fields", **columns))
    return opt_in


async def confirm_opt_in(
    db_session: AsyncSession, user: User, request: OptInRequest, now: datetime
) -> BrandOptIn:
    """Create an opt-in, or return the active one if `request` repeats its confirmation."""
    await lock_user(db_session, user)
    active_opt_in = await find_active_opt_in(db_session, user.id, request.brand_id)
    if active_opt_in is None:
        return await create_opt_in(db_session, user, request, now)
    if active_opt_in.preview_hash != request.preview_hash:
        raise ConflictError(
            "already_opted_in",
            f"An opt-in for brand {request.brand_id} is active with a different previewHash",
            UserMessage(
                "You already follow this brand. Stop it in Profile to change what you share.",
                "Vous suivez déjà cette marque. Pour modifier ce que vous partagez, arrêtez "
                "d’abord ses actualités depuis votre profil.",
            ),
        )
    return active_opt_in


async def list_user_opt_ins(db_session: AsyncSession, user: User) -> Sequence[BrandOptIn]:
    query = OPT_INS_WITH_BRAND.filter_by(user_id=user.id).order_by(BrandOptIn.created_at.desc())
    return (await db_session.scalars(query)).all()


async def stop_opt_ins(
    db_session: AsyncSession, condition: ColumnElement[bool], now: datetime
) -> None:
    await db_session.execute(
        update(BrandOptIn)
        .where(condition, BrandOptIn.status == "active")
        .values(status="stopped", stopped_at=now)
    )


async def stop_user_opt_in(
    db_session: AsyncSession, user: User, opt_in_id: UUID, now: datetime
) -> BrandOptIn:
    condition = (BrandOptIn.id == opt_in_id) & (BrandOptIn.user_id == user.id)
    await stop_opt_ins(db_session, condition, now)
    opt_in = await db_session.scalar(OPT_INS_WITH_BRAND.where(condition))
    if opt_in is None:
        raise NotFoundError(
            "opt_in_not_found",
            f"The user has no opt-in with id {opt_in_id}",
            UserMessage("You don’t follow this brand.", "Vous ne suivez pas cette marque."),
        )
    return opt_in


async def stop_all_user_opt_ins(db_session: AsyncSession, user: User, now: datetime) -> None:
    await lock_user(db_session, user)
    await stop_opt_ins(db_session, BrandOptIn.user_id == user.id, now)
