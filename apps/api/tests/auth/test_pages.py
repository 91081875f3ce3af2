async def test_sign_in_page_links_to_the_app(client):
    response = await client.get("/sign-in")

    assert 'href="epingle://sign-in"' in response.text


async def test_sign_in_page_uses_browser_language(client):
    response = await client.get("/sign-in", headers={"Accept-Language": "de,fr-FR;q=0.9,en;q=0.8"})

    assert "Ouvrir Épingle" in response.text


async def test_apple_association_lists_configured_app(client, settings):
    settings.ios_app_id = "TEAM123456.paris.epingle.app"

    response = await client.get("/.well-known/apple-app-site-association")

    assert response.json()["applinks"]["details"][0]["appIDs"] == [settings.ios_app_id]


async def test_android_asset_links_list_configured_certificate(client, settings):
    settings.android_package_name = "paris.epingle.app"
    settings.android_cert_sha256 = "AB:CD"

    response = await client.get("/.well-known/assetlinks.json")

    assert response.json()[0]["target"]["sha256_cert_fingerprints"] == ["AB:CD"]


async def test_android_asset_links_return_404_without_settings(client):
    response = await client.get("/.well-known/assetlinks.json")

    assert response.status_code == 404
