from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Depends, Path

from epingle.auth.dependencies import CurrentUser, require_editor
from epingle.brands.service import get_brand
from epingle.context import Context, DbSession
from epingle.job_lock import run_job_exclusively
from epingle.optins.brand_messages import count_recipients, create_brand_message, list_messages
from epingle.optins.delivery import deliver_brand_updates
from epingle.optins.models import BrandMessage
from epingle.optins.preview import render_message
from epingle.optins.schemas import (
    BrandMessageRequest,
    BrandMessageResponse,
    MemberValues,
    MessageKind,
    MessageTemplate,
    RecipientCountResponse,
    RenderedMessage,
)
from epingle.optins.service import get_active_brand

router = APIRouter(
    prefix="/editor/brands/{brandId}",
    tags=["brand updates"],
    dependencies=[Depends(require_editor)],
)

BrandId = Annotated[UUID, Path(alias="brandId")]

SAMPLE_FIRST_NAME = "Camille"


@router.get("/recipient-count")
async def get_recipient_count(
    brand_id: BrandId, kind: MessageKind, db_session: DbSession
) -> RecipientCountResponse:
    """Count the members whose active opt-in lists `kind`. An inactive brand has none."""
    brand = await get_brand(db_session, brand_id)
    return RecipientCountResponse(recipient_count=await count_recipients(db_session, brand, kind))


@router.post("/messages/preview")
async def preview_brand_message(
    brand_id: BrandId, template: MessageTemplate, editor: CurrentUser, db_session: DbSession
) -> RenderedMessage:
    """Render an update with the editor's language and first name, or with a sample name."""
    member = MemberValues.model_validate(editor)
    member.first_name = member.first_name or SAMPLE_FIRST_NAME
    brand = await get_brand(db_session, brand_id)
    return render_message(brand, member, template.subject, template.body)


@router.post("/messages", status_code=201)
async def send_brand_message(
    brand_id: BrandId,
    body: BrandMessageRequest,
    context: Context,
    db_session: DbSession,
    background_tasks: BackgroundTasks,
) -> BrandMessageResponse:
    """Queue an update for delivery. An inactive brand returns 409."""
    brand = await get_active_brand(db_session, brand_id)
    await create_brand_message(db_session, brand, body, context.clock.now())
    background_tasks.add_task(run_job_exclusively, context, deliver_brand_updates)
    [message] = await list_messages(db_session, BrandMessage.id == body.id)
    return message


@router.get("/messages")
async def list_brand_messages(
    brand_id: BrandId, db_session: DbSession
) -> list[BrandMessageResponse]:
    """List the brand's last 100 updates with their delivery counts, newest first."""
    brand = await get_brand(db_session, brand_id)
    return await list_messages(db_session, BrandMessage.brand_id == brand.id)
