import traceback
from dataclasses import replace
from email import message_from_bytes, policy

import pytest
from hypothesis import example, given
from hypothesis import strategies as st

from epingle.mail.mailer import MailDeliveryError, OutgoingEmail
from epingle.mail.mime import encode_mime_message
from tests.mail.helpers import get_body, list_emails

EMAIL = OutgoingEmail("lea@example.com", "Été", "Chère Léa,\n.\nÀ bientôt\n", "<p>Chère Léa</p>\n")


async def capture_delivery_error(mailer, email=EMAIL):
    with pytest.raises(MailDeliveryError) as error_info:
        await mailer.send_email(email)
    return error_info.value


async def test_email_arrives_as_plain_text_and_html(smtp_mailer, smtp_server):
    await smtp_mailer.send_email(EMAIL)

    [email] = list_emails(smtp_server, EMAIL.recipient)
    assert (email["From"], email["To"]) == ("Épingle <hello@example.com>", EMAIL.recipient)
    assert (get_body(email), get_body(email, "html")) == (EMAIL.text, EMAIL.html)


async def test_sender_name_replaces_only_the_display_name(smtp_mailer, smtp_server):
    await smtp_mailer.send_email(replace(EMAIL, sender_name='Lune, "Été" <a@example.com>'))

    [sender] = list_emails(smtp_server, EMAIL.recipient)[0]["From"].addresses
    assert sender.display_name == 'Lune, "Été" <a@example.com>'
    assert sender.addr_spec == "hello@example.com"


@given(st.lists(st.text(st.characters(categories=["L", "N", "P", "S"]), min_size=1), min_size=1))
@example(["=?utf-8?q?Hi=0D=0ABcc:_tom@example.com?="])
@example(["défilé"] * 28)
@example(["archive"] * 25)
@example(["a" * 200])
def test_subject_survives_encoding(words):
    subject = " ".join(words)

    content = encode_mime_message(replace(EMAIL, subject=subject), "hello@example.com")

    assert message_from_bytes(content, policy=policy.default)["Subject"] == subject


async def test_line_break_in_subject_adds_no_header(smtp_mailer, smtp_server):
    await smtp_mailer.send_email(replace(EMAIL, subject="Hi\r\nBcc: tom@example.com"))

    [email] = list_emails(smtp_server, EMAIL.recipient)
    assert (email["Subject"], email["Bcc"]) == ("Hi Bcc: tom@example.com", None)


async def test_long_unsubscribe_url_stays_on_one_unencoded_line(smtp_mailer, smtp_server):
    value = f"<https://epingle.example.com/stop/{'x' * 200}>"

    await smtp_mailer.send_email(replace(EMAIL, headers={"List-Unsubscribe": value}))

    assert f"\r\nList-Unsubscribe: {value}\r\n".encode() in smtp_server.envelopes[0].content


@pytest.mark.parametrize(
    ("reply", "expected_kind"),
    [
        ("550 5.1.1 No such user", "permanent"),
        ("451 4.3.0 Try again later", "deferred"),
        ("554 5.7.1 Relay access denied", "deferred"),
        ("530 Authentication required", "deferred"),
    ],
)
async def test_only_an_invalid_address_is_permanent(smtp_mailer, smtp_server, reply, expected_kind):
    smtp_server.replies_by_recipient[EMAIL.recipient] = reply

    error = await capture_delivery_error(smtp_mailer)

    assert error.kind == expected_kind


async def test_traceback_omits_the_address_that_the_reply_quotes(smtp_mailer, smtp_server):
    smtp_server.replies_by_recipient[EMAIL.recipient] = f"550 <{EMAIL.recipient}> is unknown"

    error = await capture_delivery_error(smtp_mailer)

    assert EMAIL.recipient not in "".join(traceback.format_exception(error))


async def test_hanging_server_times_out_as_an_outage(smtp_mailer, smtp_server):
    smtp_server.stalled_recipient = EMAIL.recipient
    smtp_mailer.timeout_seconds = 0.05

    error = await capture_delivery_error(smtp_mailer)

    assert error.kind == "outage"


async def test_nothing_is_sent_if_the_server_lacks_starttls(smtp_mailer, smtp_server):
    smtp_mailer.settings.smtp_security = "starttls"

    error = await capture_delivery_error(smtp_mailer)

    assert (error.kind, smtp_server.envelopes) == ("outage", [])


async def test_non_ascii_address_is_sent_with_smtputf8(smtp_mailer, smtp_server):
    await smtp_mailer.send_email(replace(EMAIL, recipient="léa@example.com"))

    assert smtp_server.list_recipients() == ["léa@example.com"]


async def test_non_ascii_address_fails_permanently_without_smtputf8(smtp_mailer, smtp_server):
    smtp_server.supports_utf8 = False

    error = await capture_delivery_error(smtp_mailer, replace(EMAIL, recipient="léa@example.com"))

    assert error.kind == "permanent"
