import asyncio
from uuid import uuid4

import pytest

from tests.factories import create_brand
from tests.mail.helpers import get_body, list_emails
from tests.optins.helpers import (
    UPDATE,
    create_opt_in,
    get_nonzero_counts,
    insert_subscribers,
    send_update,
    stop_opt_in,
    update_brand,
)


async def get_recipient_count(editor_client, brand, kind="private_sales"):
    response = await editor_client.get(f"/editor/brands/{brand.id}/recipient-count?kind={kind}")
    return response.json()["recipientCount"]


async def test_update_equals_the_editors_preview(editor_client, editor, brand, smtp_server):
    await editor_client.patch("/me", json={"firstName": "Inès", "language": "fr"})
    await create_opt_in(editor_client, brand)
    response = await editor_client.post(f"/editor/brands/{brand.id}/messages/preview", json=UPDATE)
    preview = response.json()

    await send_update(editor_client, brand)

    email = list_emails(smtp_server, editor.email)[-1]
    assert preview["body"] == "Hello Inès, join us."
    assert email["Subject"] == preview["subject"]
    assert get_body(email).startswith(f"{preview['body']}\n\n{preview['stopLinkLabel']}\nhttps://")


async def test_preview_uses_a_sample_name_if_the_editor_has_none(editor_client, brand):
    response = await editor_client.post(f"/editor/brands/{brand.id}/messages/preview", json=UPDATE)

    assert response.json()["body"] == "Hello Camille, join us."


async def test_update_excludes_a_stopped_member(
    member_client, editor_client, brand, context, smtp_server
):
    subscribers = await insert_subscribers(context, brand, 2)
    await stop_opt_in(member_client, await create_opt_in(member_client, brand))
    smtp_server.envelopes.clear()

    await send_update(editor_client, brand)

    assert sorted(smtp_server.list_recipients()) == subscribers
    assert await get_nonzero_counts(editor_client, brand) == {"delivered": 2}


async def test_update_excludes_members_who_did_not_see_its_kind(
    member_client, editor_client, brand, context
):
    await insert_subscribers(context, brand, 2)
    await update_brand(context, brand, message_kinds=["private_sales", "newsletter"])
    await create_opt_in(member_client, brand)

    response = await send_update(editor_client, brand, kind="newsletter")

    assert response.json()["recipientCount"] == 1
    assert await get_recipient_count(editor_client, brand, "newsletter") == 1


async def test_recipient_count_excludes_other_brands(editor_client, brand, context):
    await insert_subscribers(context, await create_brand(context, name="Serre"), 1)

    assert await get_recipient_count(editor_client, brand) == 0


async def test_repeated_id_sends_once(editor_client, brand, context, smtp_server):
    subscribers = await insert_subscribers(context, brand, 1)
    message_id = str(uuid4())

    responses = await asyncio.gather(
        *(send_update(editor_client, brand, id=message_id) for _ in range(3))
    )

    assert {response.json()["id"] for response in responses} == {message_id}
    assert smtp_server.list_recipients() == subscribers


async def test_repeated_id_with_other_text_returns_409(editor_client, brand):
    message = (await send_update(editor_client, brand)).json()

    response = await send_update(editor_client, brand, id=message["id"], subject="Saturday’s sale")

    assert (response.status_code, response.json()["code"]) == (409, "message_already_sent")


async def test_inactive_brand_cannot_send(editor_client, brand, context):
    await insert_subscribers(context, brand, 1)
    await update_brand(context, brand, active=False)

    response = await send_update(editor_client, brand)

    assert (response.status_code, await get_recipient_count(editor_client, brand)) == (409, 0)


@pytest.mark.parametrize(
    "fields", [{"kind": "newsletter"}, {"subject": " "}, {"body": "a" * 5001}, {"body": "\x00"}]
)
async def test_invalid_update_names_the_field(editor_client, brand, fields):
    response = await send_update(editor_client, brand, **fields)

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, list(fields))


async def test_nul_in_kind_parameter_returns_422(editor_client, brand):
    response = await editor_client.get(f"/editor/brands/{brand.id}/recipient-count?kind=%00")

    assert response.status_code == 422


@pytest.mark.parametrize(
    "route", ["GET recipient-count", "GET messages", "POST messages", "POST messages/preview"]
)
async def test_routes_require_the_editor_role(member_client, brand, route):
    method, path = route.split()

    response = await member_client.request(method, f"/editor/brands/{brand.id}/{path}")

    assert response.status_code == 403
