async def put_event(client, event, **changes):
    return await client.put(f"/editor/events/{event['id']}", json=event | changes)


async def get_catalog(client, since_revision=None):
    params = {} if since_revision is None else {"sinceRevision": since_revision}
    return (await client.get("/catalog", params=params)).json()


async def get_revision(client):
    return (await get_catalog(client, since_revision=1))["revision"]
