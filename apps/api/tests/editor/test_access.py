import re
from uuid import uuid4


async def get_status_codes_by_editor_route(app, client):
    status_codes = {}
    for path, operations in app.openapi()["paths"].items():
        if path.startswith("/editor/"):
            url = re.sub(r"{\w+}", str(uuid4()), path)
            for method in operations:
                status_codes[method, path] = (await client.request(method, url)).status_code
    return status_codes


async def test_every_editor_route_returns_401_to_a_visitor(app, client):
    status_codes = await get_status_codes_by_editor_route(app, client)

    assert set(status_codes.values()) == {401}, status_codes


async def test_every_editor_route_returns_403_to_a_member(app, member_client):
    status_codes = await get_status_codes_by_editor_route(app, member_client)

    assert set(status_codes.values()) == {403}, status_codes
