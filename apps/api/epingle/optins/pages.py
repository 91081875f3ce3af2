"""The stop link's pages. They need no sign-in, and only POST changes anything (RFC 8058)."""

from fastapi import APIRouter, Request
from fastapi.responses import HTMLResponse
from sqlalchemy.ext.asyncio import AsyncSession

from epingle.context import Context, DbSession
from epingle.language import get_request_language
from epingle.optins.models import BrandOptIn
from epingle.optins.service import OPT_INS_WITH_BRAND, find_active_opt_in, stop_opt_ins
from epingle.rendering import render_page

router = APIRouter(prefix="/stop", include_in_schema=False)


async def find_opt_in_by_token(db_session: AsyncSession, token: str) -> BrandOptIn | None:
    # PostgreSQL rejects NUL in a text parameter.
    if "\x00" in token:
        return None
    return await db_session.scalar(OPT_INS_WITH_BRAND.filter_by(stop_token=token))


@router.api_route("/{token}", methods=["GET", "POST"])
async def handle_stop_link(
    token: str, request: Request, context: Context, db_session: DbSession
) -> HTMLResponse:
    """Act on the member's active opt-in for the brand, which may be newer than the token's."""
    language = get_request_language(request)
    opt_in = await find_opt_in_by_token(db_session, token)
    if opt_in is None:
        return render_page("optins/unknown_link_page.html", language, status_code=404)
    brand_name = opt_in.brand.name
    if active_opt_in := await find_active_opt_in(db_session, opt_in.user_id, opt_in.brand_id):
        if request.method != "POST":
            return render_page("optins/stop_page.html", language, brand_name=brand_name)
        await stop_opt_ins(db_session, BrandOptIn.id == active_opt_in.id, context.clock.now())
    return render_page("optins/stopped_page.html", language, brand_name=brand_name)
