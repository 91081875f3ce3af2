import asyncio
from datetime import timedelta

from epingle.auth.models import SignInLink


async def request_link(client, email="lea@example.com"):
    return await client.post("/auth/link", json={"email": email})


async def test_concurrent_requests_for_one_email_send_one_link(client):
    responses = await asyncio.gather(*(request_link(client) for _ in range(5)))

    assert sorted(response.status_code for response in responses) == [204] + [429] * 4


async def test_second_link_is_sent_after_one_minute(client, clock):
    await request_link(client)
    clock.advance(timedelta(seconds=60))

    response = await request_link(client)

    assert response.status_code == 204


async def test_eleventh_link_in_one_hour_is_refused(client, clock):
    for _ in range(10):
        (await request_link(client)).raise_for_status()
        clock.advance(timedelta(minutes=2))

    response = await request_link(client)

    assert response.status_code == 429
    assert "10 per hour" in response.json()["message"]


async def test_301st_link_from_one_ip_address_is_refused(client, context):
    async with context.session_factory.begin() as db_session:
        db_session.add_all(
            SignInLink(
                token_hash=index.to_bytes(2),
                email=f"guest{index}@example.com",
                language="en",
                ip_address="127.0.0.1",
                created_at=context.clock.now(),
            )
            for index in range(300)
        )

    response = await request_link(client)

    assert response.status_code == 429
    assert "300 per hour" in response.json()["message"]
