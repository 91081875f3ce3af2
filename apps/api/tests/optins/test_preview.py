from uuid import uuid4

import pytest

from epingle.optins.preview import substitute_first_name
from tests.optins.helpers import get_preview, list_statuses, run_jobs, update_brand


async def test_preview_lists_values_kinds_and_first_message(member_client, brand):
    preview = await get_preview(member_client, brand)

    assert preview["sharedFields"] == [
        {"name": "email", "value": "lea@example.com"},
        {"name": "firstName", "value": "Léa"},
        {"name": "language", "value": "English"},
    ]
    assert preview["messageKinds"] == ["event_invitations", "private_sales"]
    assert preview["firstMessage"] == {
        "subject": "Welcome to Maison Lune",
        "body": "Hello Léa,\n\nSee you at our sale.",
        "stopLinkLabel": "Stop updates from Maison Lune",
    }


async def test_preview_omits_a_missing_first_name(member_client, brand):
    await member_client.patch("/me", json={"firstName": None})

    preview = await get_preview(member_client, brand)

    assert [field["name"] for field in preview["sharedFields"]] == ["email", "language"]


async def test_preview_uses_the_members_language(member_client, brand):
    await member_client.patch("/me", json={"language": "fr"})

    preview = await get_preview(member_client, brand)

    assert preview["consentText"].startswith("J’accepte de partager ces informations avec Maison")
    assert preview["firstMessage"]["stopLinkLabel"].startswith("Ne plus suivre")


async def test_preview_omits_the_contact_email(member_client, brand):
    preview = await get_preview(member_client, brand)

    assert brand.contact_email not in str(preview)


async def test_preview_stores_and_sends_nothing(member_client, brand, context, smtp_server):
    await get_preview(member_client, brand)
    await run_jobs(context)

    assert (await list_statuses(member_client), smtp_server.envelopes) == ([], [])


async def test_inactive_brand_has_no_preview(member_client, brand, context):
    await update_brand(context, brand, active=False)

    error = await get_preview(member_client, brand)

    assert error["code"] == "brand_inactive"


async def test_unknown_brand_returns_404(member_client):
    response = await member_client.get(f"/optins/preview?brandId={uuid4()}")

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("template", "expected"),
    [
        ("Hello {firstName},", "Hello,"),
        ("Thank you, {firstName}!", "Thank you!"),
        ("Hi, {firstName}, come in", "Hi, come in"),
        ("Bonjour {firstName}\u00a0!", "Bonjour\u00a0!"),
        ("{firstName}, à vendredi", "À vendredi"),
        ("It’s on. {firstName}, join us", "It’s on. Join us"),
        ("Hello {firstName}\n\n{firstName} – welcome", "Hello\n\nWelcome"),
        ("Use {code}", "Use {code}"),
    ],
)
def test_placeholder_is_removed_with_its_separator(template, expected):
    assert substitute_first_name(template, None) == expected


def test_first_name_is_inserted_literally():
    assert substitute_first_name("Hi {firstName}", r"\1 {firstName}") == r"Hi \1 {firstName}"
