"""The editor's brand routes. Events embed their brand, so a brand edit changes the catalog."""

from uuid import UUID

from fastapi import APIRouter, Depends

from epingle.auth.dependencies import require_editor
from epingle.brands import service
from epingle.brands.editor_schemas import (
    BrandCreateRequest,
    BrandUpdateRequest,
    EditorBrand,
    build_editor_brand,
)
from epingle.context import Context, DbSession
from epingle.events.models import Event
from epingle.events.revision import record_public_change

router = APIRouter(prefix="/editor/brands", tags=["editor"], dependencies=[Depends(require_editor)])


@router.get("")
async def list_brands(db_session: DbSession) -> list[EditorBrand]:
    return [build_editor_brand(brand) for brand in await service.list_brands(db_session)]


@router.post("", status_code=201)
async def create_brand(
    body: BrandCreateRequest, context: Context, db_session: DbSession
) -> EditorBrand:
    return build_editor_brand(await service.create_brand(context, db_session, body))


@router.get("/{brand_id}")
async def get_brand(brand_id: UUID, db_session: DbSession) -> EditorBrand:
    return build_editor_brand(await service.get_brand(db_session, brand_id))


@router.put("/{brand_id}")
async def update_brand(
    brand_id: UUID, body: BrandUpdateRequest, context: Context, db_session: DbSession
) -> EditorBrand:
    brand = await service.update_brand(context, db_session, brand_id, body)
    if db_session.is_modified(brand):
        await record_public_change(db_session, Event.brand_id == brand.id)
    return build_editor_brand(brand)
