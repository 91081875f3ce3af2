import asyncio
from contextlib import asynccontextmanager, contextmanager
from datetime import timedelta

from sqlalchemy import select

from epingle.database import Base
from epingle.optins.cleanup import clean_up_stopped_opt_ins
from epingle.optins.delivery import deliver_brand_updates, deliver_transactional_messages
from epingle.optins.models import BrandOptIn
from tests.factories import create_user, insert_row
from tests.mail.helpers import list_emails

UPDATE = {
    "kind": "private_sales",
    "subject": "Friday’s sale",
    "body": "Hello {firstName}, join us.",
}


async def get_preview(client, brand):
    return (await client.get("/optins/preview", params={"brandId": str(brand.id)})).json()


async def confirm_preview(client, preview):
    body = {"brandId": preview["brand"]["id"], "previewHash": preview["previewHash"]}
    return await client.post("/optins", json=body)


async def create_opt_in(client, brand):
    response = await confirm_preview(client, await get_preview(client, brand))
    return response.raise_for_status().json()


async def stop_opt_in(client, opt_in):
    return await client.post(f"/optins/{opt_in['id']}/stop")


async def list_statuses(client):
    return [opt_in["status"] for opt_in in (await client.get("/optins")).json()]


async def insert_subscribers(context, brand, count):
    """Insert members with an active opt-in, without sending mail, and return their addresses."""
    emails = [f"member{index}@example.com" for index in range(count)]
    for email in emails:
        user = await create_user(context, email=email)
        opt_in = BrandOptIn(
            user_id=user.id,
            brand_id=brand.id,
            shared_fields=["email", "language"],
            message_kinds=brand.message_kinds,
            consent_text="I agree.",
            created_at=context.clock.now(),
            email=email,
            language="en",
        )
        await insert_row(context, opt_in)
    return emails


async def update_brand(context, brand, **columns):
    for name, value in columns.items():
        setattr(brand, name, value)
    await insert_row(context, brand)


async def send_update(editor_client, brand, **fields):
    return await editor_client.post(f"/editor/brands/{brand.id}/messages", json=UPDATE | fields)


async def get_nonzero_counts(editor_client, brand):
    [message] = (await editor_client.get(f"/editor/brands/{brand.id}/messages")).json()
    names = ("pending", "delivered", "failed", "skipped")
    return {name: count for name in names if (count := message[f"{name}Count"])}


async def run_jobs(context, delay=timedelta(minutes=20)):
    context.clock.advance(delay)
    await clean_up_stopped_opt_ins(context)
    await deliver_transactional_messages(context)
    await deliver_brand_updates(context)


@contextmanager
def simulate_outage(smtp_server, accepted_count=0):
    smtp_server.max_message_count = len(smtp_server.envelopes) + accepted_count
    yield
    smtp_server.max_message_count = None


@asynccontextmanager
async def stall_delivery(smtp_server, recipient, request):
    """Run the coroutine `request`, and keep its message to `recipient` in flight in the block."""
    smtp_server.stalled_recipient = recipient
    task = asyncio.create_task(request)
    await asyncio.wait_for(smtp_server.stall_event.wait(), timeout=30)
    yield task
    smtp_server.resume_event.set()
    await asyncio.wait([task])


def get_stop_url(smtp_server, recipient):
    return list_emails(smtp_server, recipient)[0]["List-Unsubscribe"].strip("<>")


async def dump_database(context):
    async with context.engine.connect() as connection:
        tables = Base.metadata.sorted_tables
        return repr([(await connection.execute(select(table))).all() for table in tables])
