import asyncio

import pytest

from tests.mail.helpers import get_body, list_emails
from tests.optins.helpers import (
    confirm_preview,
    create_opt_in,
    get_preview,
    get_stop_url,
    list_statuses,
    stop_opt_in,
    update_brand,
)


async def test_opt_in_stores_the_previewed_terms(member_client, brand):
    preview = await get_preview(member_client, brand)

    await confirm_preview(member_client, preview)

    [opt_in] = (await member_client.get("/optins")).json()
    assert opt_in["sharedFields"] == ["email", "firstName", "language"]
    for key in ("brand", "consentText", "messageKinds"):
        assert opt_in[key] == preview[key]


async def test_member_receives_the_previewed_message(member_client, member, brand, smtp_server):
    preview = await get_preview(member_client, brand)

    await confirm_preview(member_client, preview)

    [email] = list_emails(smtp_server, member.email)
    expected = preview["firstMessage"]
    stop_url = get_stop_url(smtp_server, member.email)
    assert email["Subject"] == expected["subject"]
    assert get_body(email) == f"{expected['body']}\n\n{expected['stopLinkLabel']}\n{stop_url}\n"
    assert f'href="{stop_url}"' in get_body(email, "html")
    assert email["List-Unsubscribe-Post"] == "List-Unsubscribe=One-Click"


async def test_contact_receives_the_previewed_values(member_client, brand, smtp_server):
    preview = await get_preview(member_client, brand)

    await confirm_preview(member_client, preview)

    [email] = list_emails(smtp_server, brand.contact_email)
    field_lines = get_body(email).split("\n\n")[-1].splitlines()
    expected_values = [field["value"] for field in preview["sharedFields"]]
    assert [line.split(": ")[1] for line in field_lines] == expected_values


@pytest.mark.parametrize("subtype", ["plain", "html"])
async def test_contact_email_varies_only_by_the_previewed_values(
    member_client, member, editor_client, editor, brand, smtp_server, subtype
):
    await editor_client.patch("/me", json={"firstName": member.first_name})

    await create_opt_in(member_client, brand)
    await create_opt_in(editor_client, brand)

    first_email, second_email = list_emails(smtp_server, brand.contact_email)
    expected = get_body(first_email, subtype).replace(member.email, editor.email)
    assert get_body(second_email, subtype) == expected


async def test_markup_in_first_name_stays_text(member_client, member, brand, context, smtp_server):
    await update_brand(context, brand, sample_subject="For {firstName}")
    await member_client.patch("/me", json={"firstName": "<b>Léa</b>"})

    await create_opt_in(member_client, brand)

    for recipient in (member.email, brand.contact_email):
        html = get_body(list_emails(smtp_server, recipient)[0], "html")
        assert "&lt;b&gt;Léa&lt;/b&gt;" in html
        assert "<b>" not in html


async def test_url_in_body_becomes_a_link(member_client, member, brand, context, smtp_server):
    await update_brand(context, brand, sample_body="Book at https://example.com/?a=1&b=2.")

    await create_opt_in(member_client, brand)

    [email] = list_emails(smtp_server, member.email)
    assert 'href="https://example.com/?a=1&amp;b=2"' in get_body(email, "html")


@pytest.mark.parametrize(
    "columns",
    [{"name": "Lune"}, {"message_kinds": ["newsletter"]}, {"sample_body": "Hi"}, {"active": False}],
)
async def test_brand_change_after_preview_returns_409(member_client, brand, context, columns):
    preview = await get_preview(member_client, brand)
    await update_brand(context, brand, **columns)

    response = await confirm_preview(member_client, preview)

    assert (response.status_code, await list_statuses(member_client)) == (409, [])


@pytest.mark.parametrize("changes", [{"firstName": "Zoé"}, {"language": "fr"}])
async def test_profile_change_after_preview_returns_409(member_client, brand, changes):
    preview = await get_preview(member_client, brand)
    await member_client.patch("/me", json=changes)

    response = await confirm_preview(member_client, preview)

    assert (response.status_code, response.json()["code"]) == (409, "preview_changed")


async def test_new_terms_do_not_replace_an_active_opt_in(member_client, brand, context):
    await create_opt_in(member_client, brand)
    await update_brand(context, brand, message_kinds=["newsletter"])

    response = await confirm_preview(member_client, await get_preview(member_client, brand))

    assert (response.status_code, response.json()["code"]) == (409, "already_opted_in")


async def test_20_concurrent_confirmations_act_once(member_client, member, brand, smtp_server):
    preview = await get_preview(member_client, brand)

    responses = await asyncio.gather(*(confirm_preview(member_client, preview) for _ in range(20)))

    assert {response.status_code for response in responses} == {201}
    assert await list_statuses(member_client) == ["active"]
    assert sorted(smtp_server.list_recipients()) == [brand.contact_email, member.email]


async def test_opting_in_again_creates_a_new_record(member_client, brand):
    await stop_opt_in(member_client, await create_opt_in(member_client, brand))

    await create_opt_in(member_client, brand)

    assert await list_statuses(member_client) == ["active", "stopped"]
