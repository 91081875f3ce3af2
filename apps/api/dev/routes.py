"""The `/dev` routes: the outbox, the clock, and the reset that end-to-end tests call."""

from datetime import timedelta

from fastapi import APIRouter, Request
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader
from pydantic import AwareDatetime

from dev.accounts import EDITOR_EMAIL, create_test_editor
from dev.fake_clock import FakeClock
from dev.fake_mailer import FakeMailer
from dev.reset import delete_all_rows
from dev.sample_data.cache import SampleDataCache
from epingle.context import Context
from epingle.mail.mailer import OutgoingEmail
from epingle.schemas import ApiModel

OUTBOX_PAGE_SIZE = 20

templates = Environment(loader=PackageLoader("dev"), autoescape=True)


class ClockRequest(ApiModel):
    advance_seconds: float


class ResetRequest(ApiModel):
    time: AwareDatetime
    with_sample_data: bool = False


def create_dev_router(mailer: FakeMailer, clock: FakeClock, *, allow_reset: bool) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.get("/outbox")
    async def get_outbox_page() -> HTMLResponse:
        emails = list(reversed(mailer.outbox[-OUTBOX_PAGE_SIZE:]))
        template = templates.get_template("outbox.html")
        return HTMLResponse(template.render(emails=emails, editor_email=EDITOR_EMAIL))

    @router.get("/outbox/messages")
    async def list_outbox_messages() -> list[OutgoingEmail]:
        return mailer.outbox

    @router.post("/clock", status_code=204)
    async def advance_clock(body: ClockRequest) -> None:
        clock.advance(timedelta(seconds=body.advance_seconds))

    if allow_reset:
        sample_data_cache = SampleDataCache()

        @router.post("/reset", status_code=204)
        async def reset_server(body: ResetRequest, request: Request, context: Context) -> None:
            clock.set_time(body.time)
            mailer.outbox.clear()
            await delete_all_rows(context)
            await create_test_editor(context)
            if body.with_sample_data:
                await sample_data_cache.fill_empty_database(context)
            # No delta reports deleted rows, so the cached catalog must not outlive this request.
            await request.app.state.revision_poller.poll_revision()

    return router
