from fastapi import APIRouter, Request

from epingle.auth.schemas import SignInLinkRequest, UserResponse, VerifyRequest, VerifyResponse
from epingle.auth.service import consume_sign_in_link, send_sign_in_link
from epingle.auth.session_tokens import create_session_token
from epingle.context import Context, DbSession
from epingle.language import get_request_language

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/link", status_code=204)
async def request_sign_in_link(body: SignInLinkRequest, request: Request, context: Context) -> None:
    """Email a sign-in link. The response is the same for known and unknown addresses."""
    language = body.language or get_request_language(request)
    ip_address = request.client.host if request.client else ""
    await send_sign_in_link(context, body.email, language, ip_address)


@router.post("/verify")
async def verify_sign_in_link(
    body: VerifyRequest, context: Context, db_session: DbSession
) -> VerifyResponse:
    """Exchange a link's token for a session token. An expired or used link returns 410."""
    user = await consume_sign_in_link(db_session, body.token, context.clock.now())
    return VerifyResponse(
        session_token=create_session_token(context, user.auth_id),
        user=UserResponse.model_validate(user),
    )
