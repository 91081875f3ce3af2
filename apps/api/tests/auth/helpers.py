import re


async def request_sign_in_token(client, mailer, email="lea@example.com", **fields):
    response = await client.post("/auth/link", json={"email": email, **fields})
    response.raise_for_status()
    return re.search(r"#token=(\S+)", mailer.outbox[-1].text)[1]
