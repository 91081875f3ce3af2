import asyncio


async def test_invalid_field_has_user_message_in_request_language(client):
    response = await client.post(
        "/auth/link", json={"email": "lea"}, headers={"Accept-Language": "fr"}
    )

    assert response.status_code == 422
    assert response.json()["fieldErrors"] == {"email": "Saisissez une adresse e-mail valide."}


async def test_oversized_json_body_returns_413_that_names_the_limit(client):
    response = await client.post("/auth/link", json={"email": "a" * 300_000})

    assert response.status_code == 413
    assert "256 KB" in response.json()["message"]


async def test_nul_character_returns_422(member_client):
    response = await member_client.patch("/me", json={"firstName": "L\x00a"})

    assert response.status_code == 422


async def test_unknown_route_returns_error_body(client):
    response = await client.get("/unknown")

    assert response.json()["code"] == "not_found"


async def test_long_run_of_combining_marks_returns_422_that_names_the_limit(member_client):
    response = await member_client.patch("/me", json={"firstName": "e" + "\u0301" * 31})

    assert response.status_code == 422
    assert response.json()["userMessage"] == "Use at most 30 accents on one letter."


async def test_interrupted_upload_is_a_client_error(app, editor_client):
    headers = [(name.lower(), value) for name, value in editor_client.headers.raw]
    headers.append((b"content-type", b"multipart/form-data; boundary=part"))
    scope = {"type": "http", "method": "POST", "path": "/editor/images", "query_string": b""}
    incoming, outgoing = asyncio.Queue(), asyncio.Queue()
    incoming.put_nowait({"type": "http.disconnect"})

    await app(scope | {"headers": headers}, incoming.get, outgoing.put)

    assert outgoing.get_nowait()["status"] == 400
