from datetime import timedelta

import pytest
from pydantic import SecretStr

from epingle.optins.delivery import deliver_transactional_messages
from tests.factories import create_brand
from tests.optins.helpers import (
    create_opt_in,
    get_stop_url,
    list_statuses,
    run_jobs,
    simulate_outage,
    stop_opt_in,
)


@pytest.fixture
async def opt_in(member_client, brand):
    return await create_opt_in(member_client, brand)


@pytest.fixture
def stop_url(opt_in, smtp_server, member):
    return get_stop_url(smtp_server, member.email)


async def test_stop_sets_status_and_time(member_client, opt_in):
    stopped = (await stop_opt_in(member_client, opt_in)).json()

    assert stopped["status"] == "stopped"
    assert stopped["stoppedAt"] > stopped["createdAt"]


async def test_repeated_stop_changes_nothing(member_client, opt_in):
    first_response = await stop_opt_in(member_client, opt_in)

    second_response = await stop_opt_in(member_client, opt_in)

    assert second_response.json() == first_response.json()


async def test_another_user_cannot_stop_an_opt_in(editor_client, member_client, opt_in):
    response = await stop_opt_in(editor_client, opt_in)

    assert (response.status_code, await list_statuses(member_client)) == (404, ["active"])


async def test_stop_blocks_queued_mail_before_cleanup(member_client, brand, context, smtp_server):
    with simulate_outage(smtp_server):
        await stop_opt_in(member_client, await create_opt_in(member_client, brand))
    context.clock.advance(timedelta(minutes=1))

    await deliver_transactional_messages(context)

    assert smtp_server.envelopes == []


async def test_opening_the_link_only_asks_for_confirmation(client, member_client, stop_url):
    response = await client.get(stop_url)

    assert "Stop updates from Maison Lune?" in response.text
    assert await list_statuses(member_client) == ["active"]


async def test_one_click_post_stops_without_sign_in(client, member_client, stop_url):
    response = await client.post(stop_url, data={"List-Unsubscribe": "One-Click"})

    assert (response.status_code, await list_statuses(member_client)) == (200, ["stopped"])


@pytest.mark.parametrize(
    ("method", "expected"), [("GET", "Arrêter les actualités"), ("POST", "Actualités arrêtées")]
)
async def test_pages_are_available_in_french(client, stop_url, method, expected):
    response = await client.request(method, stop_url, headers={"Accept-Language": "fr-FR"})

    assert expected in response.text


async def test_old_link_stops_a_later_opt_in(client, member_client, brand, context, stop_url):
    await client.post(stop_url)
    await run_jobs(context)
    await create_opt_in(member_client, brand)

    await client.post(stop_url)

    assert await list_statuses(member_client) == ["stopped", "stopped"]


async def test_link_leaves_other_brands_active(client, member_client, context, stop_url):
    await create_opt_in(member_client, await create_brand(context, name="Serre"))

    await client.post(stop_url)

    assert await list_statuses(member_client) == ["active", "stopped"]


async def test_link_survives_ten_years_and_a_new_jwt_secret(client, context, stop_url):
    context.settings.jwt_secret = SecretStr("0123456789abcdef" * 4)
    await run_jobs(context, timedelta(days=3650))

    response = await client.get(stop_url)

    assert "Stop updates from Maison Lune?" in response.text


async def test_link_of_a_deleted_account_shows_the_stopped_page(client, member_client, stop_url):
    await member_client.delete("/me")

    response = await client.get(stop_url)

    assert "Updates stopped" in response.text


@pytest.mark.parametrize("token", ["unknown", "%00"])
async def test_unknown_token_returns_a_404_page(client, token):
    response = await client.post(f"/stop/{token}")

    assert response.status_code == 404
    assert "Nothing has been stopped" in response.text
