import pytest

from tests.factories import create_event


@pytest.mark.parametrize("path", ["/catalog", "/catalog?sinceRevision=0", "/events"])
@pytest.mark.parametrize(
    ("accept_encoding", "expected_encoding"),
    [
        ("gzip", "gzip"),
        ("br, GZIP;q=0.5", "gzip"),
        ("identity", None),
        ("gzip;q=0, identity", None),
        ("", None),
    ],
)
async def test_body_is_gzipped_only_if_accepted(
    context, client, path, accept_encoding, expected_encoding
):
    await create_event(context, title_en="Défilé")

    response = await client.get(path, headers={"Accept-Encoding": accept_encoding})

    assert response.headers.get("Content-Encoding") == expected_encoding
    assert response.headers["Vary"] == "Accept-Encoding"
    assert "Défilé" in str(response.json())
