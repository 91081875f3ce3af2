from fastapi import APIRouter

from epingle.auth.dependencies import CurrentUser
from epingle.auth.schemas import UserResponse
from epingle.context import Context, DbSession
from epingle.users.schemas import UserUpdateRequest
from epingle.users.service import delete_user, update_user

router = APIRouter(prefix="/me", tags=["account"])


@router.get("")
async def get_account(user: CurrentUser) -> UserResponse:
    return UserResponse.model_validate(user)


@router.patch("")
async def update_account(body: UserUpdateRequest, user: CurrentUser) -> UserResponse:
    update_user(user, body)
    return UserResponse.model_validate(user)


@router.delete("", status_code=204)
async def delete_account(user: CurrentUser, context: Context, db_session: DbSession) -> None:
    await delete_user(db_session, user, context.clock.now())
