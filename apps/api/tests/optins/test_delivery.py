import asyncio
from datetime import timedelta

import pytest

from epingle.mail import outbox
from epingle.optins.delivery import deliver_brand_updates
from tests.mail.helpers import list_emails
from tests.optins.helpers import (
    create_opt_in,
    dump_database,
    get_nonzero_counts,
    insert_subscribers,
    run_jobs,
    send_update,
    simulate_outage,
    stall_delivery,
    stop_opt_in,
    update_brand,
)


@pytest.fixture
async def subscribers(context, brand):
    return await insert_subscribers(context, brand, 5)


@pytest.fixture
async def queued_update(editor_client, brand, subscribers, smtp_server):
    with simulate_outage(smtp_server):
        await send_update(editor_client, brand)


async def test_bulk_send_uses_one_connection(editor_client, brand, subscribers, smtp_server):
    await send_update(editor_client, brand)

    assert (len(smtp_server.envelopes), smtp_server.connection_count) == (5, 1)


async def test_long_outage_loses_nothing(
    member_client, member, brand, context, smtp_server, monkeypatch
):
    monkeypatch.setattr(outbox, "MAX_DEFERRED_ATTEMPTS", 1)
    with simulate_outage(smtp_server):
        await create_opt_in(member_client, brand)
        for _ in range(6):
            await run_jobs(context, timedelta(days=5))

    await run_jobs(context)

    assert sorted(smtp_server.list_recipients()) == [brand.contact_email, member.email]


async def test_only_unsent_messages_are_retried_after_a_disconnect(
    editor_client, brand, subscribers, context, smtp_server
):
    with simulate_outage(smtp_server, accepted_count=2):
        await send_update(editor_client, brand)
    counts_after_disconnect = await get_nonzero_counts(editor_client, brand)

    await run_jobs(context)

    assert counts_after_disconnect == {"delivered": 2, "pending": 3}
    assert sorted(smtp_server.list_recipients()) == subscribers


async def test_retry_delay_doubles(editor_client, brand, subscribers, context, smtp_server):
    smtp_server.replies_by_recipient[subscribers[0]] = "451 Try again later"
    await send_update(editor_client, brand)
    attempt_counts = []

    for _ in range(6):
        await run_jobs(context, timedelta(seconds=40))
        attempt_counts.append(smtp_server.connection_count)

    assert attempt_counts == [2, 2, 3, 3, 3, 4]


async def test_repeatedly_deferred_message_is_abandoned(
    editor_client, brand, subscribers, context, smtp_server, monkeypatch
):
    monkeypatch.setattr(outbox, "MAX_DEFERRED_ATTEMPTS", 2)
    smtp_server.replies_by_recipient[subscribers[0]] = "452 Mailbox full"
    await send_update(editor_client, brand)

    await run_jobs(context)

    assert await get_nonzero_counts(editor_client, brand) == {"delivered": 4, "failed": 1}


async def test_refused_address_is_abandoned_at_once(editor_client, brand, subscribers, smtp_server):
    smtp_server.replies_by_recipient[subscribers[1]] = "550 No such user"

    await send_update(editor_client, brand)

    assert await get_nonzero_counts(editor_client, brand) == {"delivered": 4, "failed": 1}


async def test_failure_log_has_no_address(editor_client, brand, subscribers, smtp_server, caplog):
    smtp_server.replies_by_recipient[subscribers[1]] = f"550 {subscribers[1]} is unknown"

    await send_update(editor_client, brand)

    assert "code 550" in caplog.text
    assert "@" not in caplog.text


async def test_stop_between_queueing_and_sending_blocks_an_update(
    member_client, member, editor_client, brand, context, smtp_server
):
    opt_in = await create_opt_in(member_client, brand)
    with simulate_outage(smtp_server):
        await send_update(editor_client, brand)
    await stop_opt_in(member_client, opt_in)
    context.clock.advance(timedelta(minutes=1))

    await deliver_brand_updates(context)

    assert len(list_emails(smtp_server, member.email)) == 1
    assert await get_nonzero_counts(editor_client, brand) == {"skipped": 1}


async def test_deactivation_blocks_a_queued_update(queued_update, editor_client, brand, context):
    await update_brand(context, brand, active=False)

    await run_jobs(context)

    assert await get_nonzero_counts(editor_client, brand) == {"skipped": 5}


async def test_concurrent_workers_send_each_row_once(
    queued_update, subscribers, context, smtp_server
):
    context.clock.advance(timedelta(minutes=1))

    await asyncio.gather(*(deliver_brand_updates(context) for _ in range(4)))

    assert sorted(smtp_server.list_recipients()) == subscribers


async def test_interrupted_worker_repeats_only_the_message_in_flight(
    editor_client, brand, subscribers, context, smtp_server
):
    request = send_update(editor_client, brand)
    async with stall_delivery(smtp_server, subscribers[2], request) as task:
        task.cancel()

    await run_jobs(context, outbox.LEASE_DURATION)

    assert sorted(smtp_server.list_recipients()) == sorted([*subscribers, subscribers[2]])
    assert await get_nonzero_counts(editor_client, brand) == {"delivered": 5}


async def test_hanging_server_holds_no_database_connection(
    member_client, member, brand, context, smtp_server
):
    async with stall_delivery(smtp_server, member.email, create_opt_in(member_client, brand)):
        assert context.engine.pool.checkedout() == 0


async def test_stalled_bulk_send_does_not_delay_a_first_message(
    member_client, member, editor_client, brand, subscribers, smtp_server
):
    async with stall_delivery(smtp_server, subscribers[0], send_update(editor_client, brand)):
        await create_opt_in(member_client, brand)

        assert member.email in smtp_server.list_recipients()


async def test_stalled_bulk_send_does_not_delay_cleanup(
    member_client, member, editor_client, brand, subscribers, context, smtp_server
):
    await create_opt_in(member_client, brand)

    async with stall_delivery(smtp_server, subscribers[0], send_update(editor_client, brand)):
        await member_client.delete("/me")
        await run_jobs(context, timedelta())

        assert member.email not in await dump_database(context)
