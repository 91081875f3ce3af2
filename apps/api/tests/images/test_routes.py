import re

import pytest
from PIL import Image

from tests.images.helpers import encode_image

POSTER_JPEG = encode_image(Image.new("RGB", (80, 100), "blue"), "JPEG")
HEIC_HEADER = b"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic"
MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=boundary"}
MEGABYTE = 1024 * 1024


async def upload_file(client, content):
    return await client.post("/editor/images", files={"file": ("poster.jpg", content)})


@pytest.mark.parametrize("url_key", ["url", "thumbnailUrl"])
async def test_uploaded_image_is_public_and_immutable(client, editor_client, url_key):
    url = (await upload_file(editor_client, POSTER_JPEG)).json()[url_key]

    response = await client.get(url)

    assert re.fullmatch(r"/media/[0-9a-f]{32}(-thumbnail)?\.webp", url)
    assert response.headers["content-type"] == "image/webp"
    assert response.headers["cache-control"] == "public, max-age=31536000, immutable"


async def test_repeated_upload_stores_one_image(settings, editor_client):
    first_response = await upload_file(editor_client, POSTER_JPEG)

    response = await upload_file(editor_client, POSTER_JPEG)

    assert response.json() == first_response.json()
    assert len(list(settings.media_directory.iterdir())) == 2


async def test_heic_file_named_jpg_is_refused_by_format_name(settings, editor_client):
    response = await upload_file(editor_client, HEIC_HEADER)

    assert response.status_code == 422
    assert "HEIC" in response.json()["userMessage"]
    assert not settings.media_directory.exists()


async def test_file_under_15_mb_is_accepted(editor_client):
    response = await upload_file(editor_client, POSTER_JPEG + bytes(14 * MEGABYTE))

    assert response.status_code == 201


async def test_file_over_15_mb_returns_413_that_names_the_limit(editor_client):
    response = await upload_file(editor_client, POSTER_JPEG + bytes(15 * MEGABYTE))

    assert response.status_code == 413
    assert "15 MB" in response.json()["userMessage"]


async def test_request_without_file_returns_422(editor_client):
    response = await editor_client.post("/editor/images", data={"file": "poster.jpg"})

    assert (response.status_code, response.json()["code"]) == (422, "missing_file")


async def test_malformed_multipart_body_returns_400(editor_client):
    response = await editor_client.post(
        "/editor/images", content=POSTER_JPEG, headers=MULTIPART_HEADERS
    )

    assert response.status_code == 400


async def test_body_of_visitor_or_member_is_not_read(client, member_client):
    async def fail_on_read():
        yield pytest.fail("The request body was read")

    responses = [
        await http_client.post("/editor/images", content=fail_on_read(), headers=MULTIPART_HEADERS)
        for http_client in (client, member_client)
    ]

    assert [response.status_code for response in responses] == [401, 403]


async def test_upload_holds_no_database_connection(context, editor_client):
    connection_counts = []

    async def stream_body():
        connection_counts.append(context.engine.pool.checkedout())
        yield b"--boundary--\r\n"

    await editor_client.post("/editor/images", content=stream_body(), headers=MULTIPART_HEADERS)

    assert connection_counts == [0]


async def test_unwritable_media_directory_returns_503(settings, editor_client):
    settings.media_directory.write_text("A file in the directory's path blocks even root.")

    response = await upload_file(editor_client, POSTER_JPEG)

    assert (response.status_code, response.json()["code"]) == (503, "media_unavailable")


@pytest.mark.parametrize("file_name", [f"{'0' * 32}.webp", "notes.txt", "%00"])
async def test_only_stored_images_are_served(settings, client, file_name):
    settings.media_directory.mkdir()
    (settings.media_directory / "notes.txt").write_text("Not an image")

    response = await client.get(f"/media/{file_name}")

    assert response.status_code == 404
