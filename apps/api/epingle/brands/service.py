from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from epingle.brands.editor_schemas import BrandContent, BrandCreateRequest, BrandUpdateRequest
from epingle.brands.models import Brand
from epingle.context import AppContext
from epingle.editing import (
    acquire_edit_lock,
    compute_updated_at,
    create_edit_conflict_error,
    has_column_values,
    set_column_values,
)
from epingle.errors import NotFoundError
from epingle.images.service import require_stored_image
from epingle.language import UserMessage
from epingle.text import normalize_search_text


def get_column_values(content: BrandContent) -> dict[str, object]:
    return {
        "name": content.name,
        "logo_url": content.logo_url,
        "contact_email": content.contact_email,
        "message_kinds": content.message_kinds,
        "sample_subject": content.sample_message.subject,
        "sample_body": content.sample_message.body,
        "active": content.active,
    }


async def list_brands(db_session: AsyncSession) -> list[Brand]:
    brands = await db_session.scalars(select(Brand))
    return sorted(brands, key=lambda brand: (normalize_search_text(brand.name), brand.id))


async def get_brand(db_session: AsyncSession, brand_id: UUID) -> Brand:
    brand = await db_session.get(Brand, brand_id)
    if brand is None:
        raise NotFoundError(
            "brand_not_found",
            f"No brand has id {brand_id}",
            UserMessage("We can’t find this brand.", "Cette marque est introuvable."),
        )
    return brand


async def apply_content(context: AppContext, brand: Brand, content: BrandContent) -> None:
    if content.logo_url and content.logo_url != brand.logo_url:
        await require_stored_image(context.settings.media_directory, content.logo_url, "logoUrl")
    set_column_values(brand, get_column_values(content))
    brand.updated_at = compute_updated_at(context.clock.now(), brand.updated_at)


async def create_brand(
    context: AppContext, db_session: AsyncSession, request: BrandCreateRequest
) -> Brand:
    await acquire_edit_lock(db_session)
    if request.id and (brand := await db_session.get(Brand, request.id)):
        if not has_column_values(brand, get_column_values(request)):
            raise create_edit_conflict_error(brand.updated_at)
        return brand
    brand = Brand(id=request.id)
    await apply_content(context, brand, request)
    db_session.add(brand)
    await db_session.flush()
    return brand


async def update_brand(
    context: AppContext, db_session: AsyncSession, brand_id: UUID, request: BrandUpdateRequest
) -> Brand:
    """Replace the brand's content. Content that is already stored is never a conflict."""
    await acquire_edit_lock(db_session)
    brand = await get_brand(db_session, brand_id)
    if has_column_values(brand, get_column_values(request)):
        return brand
    if request.updated_at != brand.updated_at:
        raise create_edit_conflict_error(brand.updated_at)
    await apply_content(context, brand, request)
    return brand
