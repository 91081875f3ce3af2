import asyncio
from datetime import timedelta

import pytest

from epingle.optins import cleanup
from epingle.optins.cleanup import clean_up_stopped_opt_ins
from tests.mail.helpers import get_body, list_emails
from tests.optins.helpers import (
    confirm_preview,
    create_opt_in,
    dump_database,
    get_preview,
    run_jobs,
    send_update,
    simulate_outage,
    stall_delivery,
    stop_opt_in,
    update_brand,
)


def list_deletion_requests(smtp_server, recipient):
    emails = list_emails(smtp_server, recipient)
    return [get_body(email) for email in emails if "Deletion request" in email["Subject"]]


async def test_stop_sends_one_deletion_request(member_client, member, brand, context, smtp_server):
    await stop_opt_in(member_client, await create_opt_in(member_client, brand))

    await run_jobs(context)
    await run_jobs(context)

    [body] = list_deletion_requests(smtp_server, brand.contact_email)
    assert member.email in body


async def test_contact_without_the_values_gets_no_request(
    member_client, brand, context, smtp_server
):
    with simulate_outage(smtp_server):
        await create_opt_in(member_client, brand)
    await member_client.delete("/me")

    await run_jobs(context)

    assert smtp_server.envelopes == []


@pytest.mark.parametrize("columns", [{"contact_email": "new@example.com"}, {"active": False}])
async def test_request_goes_to_the_notified_address_after_a_brand_change(
    member_client, member, brand, context, smtp_server, columns
):
    notified_address = brand.contact_email
    await stop_opt_in(member_client, await create_opt_in(member_client, brand))
    await update_brand(context, brand, **columns)

    await run_jobs(context)

    assert smtp_server.list_recipients() == [member.email, notified_address, notified_address]


async def test_newer_opt_in_cancels_a_queued_request(member_client, brand, context, smtp_server):
    await stop_opt_in(member_client, await create_opt_in(member_client, brand))
    await clean_up_stopped_opt_ins(context)
    await create_opt_in(member_client, brand)

    await run_jobs(context)

    assert list_deletion_requests(smtp_server, brand.contact_email) == []


async def test_cancelled_request_is_sent_when_the_newer_opt_in_stops(
    member_client, brand, context, smtp_server
):
    previous_address = brand.contact_email
    await stop_opt_in(member_client, await create_opt_in(member_client, brand))
    await update_brand(context, brand, contact_email="new@example.com")
    newer_opt_in = await create_opt_in(member_client, brand)
    await run_jobs(context)

    await stop_opt_in(member_client, newer_opt_in)
    await run_jobs(context)

    for address in (previous_address, "new@example.com"):
        assert len(list_deletion_requests(smtp_server, address)) == 1


async def test_values_in_flight_during_cleanup_get_a_request(
    member_client, brand, context, smtp_server
):
    confirmation = create_opt_in(member_client, brand)
    async with stall_delivery(smtp_server, brand.contact_email, confirmation):
        await member_client.delete("/me")
        await clean_up_stopped_opt_ins(context)

    await run_jobs(context, timedelta(seconds=30))

    assert len(list_deletion_requests(smtp_server, brand.contact_email)) == 1


async def test_no_table_identifies_a_deleted_member(
    client, member_client, member, editor_client, brand, context, smtp_server
):
    await client.post("/auth/link", json={"email": member.email})
    preview = await get_preview(member_client, brand)
    smtp_server.replies_by_recipient[member.email] = "451 Try again later"
    await confirm_preview(member_client, preview)
    await send_update(editor_client, brand)
    identifiers = [member.email, member.first_name, str(member.id), preview["previewHash"]]
    dump_before = await dump_database(context)

    await member_client.delete("/me")
    await run_jobs(context, timedelta(seconds=1))

    dump_after = await dump_database(context)
    assert [value for value in identifiers if value in dump_before] == identifiers
    assert [value for value in identifiers if value in dump_after] == []


async def test_refused_request_is_erased(member_client, member, brand, context, smtp_server):
    await create_opt_in(member_client, brand)
    await member_client.delete("/me")
    smtp_server.replies_by_recipient[brand.contact_email] = "550 No such user"

    await run_jobs(context)

    assert member.email not in await dump_database(context)


async def test_confirmation_concurrent_with_deletion_leaves_no_values(
    member_client, member, brand, context
):
    preview = await get_preview(member_client, brand)

    await asyncio.gather(confirm_preview(member_client, preview), member_client.delete("/me"))
    await run_jobs(context)

    assert member.email not in await dump_database(context)


async def test_one_run_erases_every_batch(member_client, brand, context, monkeypatch):
    monkeypatch.setattr(cleanup, "BATCH_SIZE", 2)
    for _ in range(5):
        await stop_opt_in(member_client, await create_opt_in(member_client, brand))
    await member_client.delete("/me")

    await clean_up_stopped_opt_ins(context)

    assert "Léa" not in await dump_database(context)
