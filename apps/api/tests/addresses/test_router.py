async def test_search_returns_401_for_visitor(client):
    response = await client.get("/editor/addresses", params={"q": "rue de Turenne"})

    assert response.status_code == 401


async def test_search_returns_403_for_member(member_client):
    response = await member_client.get("/editor/addresses", params={"q": "rue de Turenne"})

    assert response.status_code == 403


async def test_search_returns_422_for_query_over_200_characters(editor_client):
    response = await editor_client.get("/editor/addresses", params={"q": "a" * 201})

    assert response.status_code == 422


async def test_search_returns_bundled_venue(editor_client):
    response = await editor_client.get("/editor/addresses", params={"q": "palais de tokyo"})

    assert response.json()[0] == {
        "label": "Palais de Tokyo, 13 avenue du Président Wilson, 75116 Paris",
        "address": "Palais de Tokyo, 13 avenue du Président Wilson",
        "postcode": "75116",
        "lat": 48.8645,
        "lng": 2.2966,
        "isApproximate": True,
    }
