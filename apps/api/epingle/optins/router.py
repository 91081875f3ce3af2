from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Path, Query

from epingle.auth.dependencies import CurrentUser
from epingle.context import Context, DbSession
from epingle.mail.models import OutboxMessage
from epingle.optins import service
from epingle.optins.delivery import deliver_messages
from epingle.optins.preview import build_preview
from epingle.optins.schemas import MemberValues, OptInPreviewResponse, OptInRequest, OptInResponse

router = APIRouter(prefix="/optins", tags=["opt-ins"])


@router.get("")
async def list_opt_ins(user: CurrentUser, db_session: DbSession) -> list[OptInResponse]:
    """List the member's opt-ins, newest first, stopped ones included."""
    opt_ins = await service.list_user_opt_ins(db_session, user)
    return [OptInResponse.model_validate(opt_in) for opt_in in opt_ins]


@router.get("/preview")
async def preview_opt_in(
    brand_id: Annotated[UUID, Query(alias="brandId")], user: CurrentUser, db_session: DbSession
) -> OptInPreviewResponse:
    """Return what a confirmation would store and send. An inactive brand returns 409."""
    brand = await service.get_active_brand(db_session, brand_id)
    return build_preview(brand, MemberValues.model_validate(user))


@router.post("", status_code=201)
async def create_opt_in(
    body: OptInRequest,
    user: CurrentUser,
    context: Context,
    db_session: DbSession,
    background_tasks: BackgroundTasks,
) -> OptInResponse:
    """Confirm a preview. A repeat returns the same opt-in; an outdated preview returns 409."""
    opt_in = await service.confirm_opt_in(db_session, user, body, context.clock.now())
    background_tasks.add_task(deliver_messages, context, OutboxMessage.opt_in_id == opt_in.id)
    return OptInResponse.model_validate(opt_in)


@router.post("/{optInId}/stop")
async def stop_opt_in(
    opt_in_id: Annotated[UUID, Path(alias="optInId")],
    user: CurrentUser,
    context: Context,
    db_session: DbSession,
) -> OptInResponse:
    """Stop an opt-in. A repeat changes nothing."""
    opt_in = await service.stop_user_opt_in(db_session, user, opt_in_id, context.clock.now())
    return OptInResponse.model_validate(opt_in)
