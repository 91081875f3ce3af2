"""The production `Mailer`."""

import asyncio
from email import policy
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr

import aiosmtplib

from epingle.mail.mailer import MailDeliveryError, OutgoingEmail
from epingle.settings import Settings

# Shorter than the app's request timeout (15 s), so that the app receives the 503.
SEND_TIMEOUT_SECONDS = 10
FIRST_PERMANENT_FAILURE_CODE = 500


def build_mime_message(email: OutgoingEmail, sender: str) -> EmailMessage:
    message = EmailMessage(policy.SMTP)
    message["From"] = sender
    message["To"] = email.recipient
    message["Subject"] = " ".join(email.subject.splitlines())
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=parseaddr(sender)[1].rpartition("@")[2])
    for name, value in email.headers.items():
        message[name] = value
    message.set_content(email.text, cte="quoted-printable")
    message.add_alternative(email.html, subtype="html", cte="quoted-printable")
    return message


class SmtpMailer:
    def __init__(self, settings: Settings, timeout_seconds: float = SEND_TIMEOUT_SECONDS) -> None:
        self.settings = settings
        self.timeout_seconds = timeout_seconds

    async def send_email(self, email: OutgoingEmail) -> None:
        settings = self.settings
        password = settings.smtp_password
        try:
            async with asyncio.timeout(self.timeout_seconds):
                await aiosmtplib.send(
                    build_mime_message(email, settings.mail_from),
                    hostname=settings.smtp_host,
                    port=settings.smtp_port,
                    username=settings.smtp_username,
                    password=password.get_secret_value() if password else None,
                    use_tls=settings.smtp_security == "tls",
                    start_tls=settings.smtp_security == "starttls",
                )
        # `from None`: SMTP replies quote the recipient, which must stay out of logs.
        except aiosmtplib.SMTPRecipientsRefused as error:
            code = error.recipients[0].code
            raise MailDeliveryError(
                f"SMTP server refused the recipient with code {code}",
                is_permanent=code >= FIRST_PERMANENT_FAILURE_CODE,
            ) from None
        except (aiosmtplib.SMTPException, OSError) as error:
            raise MailDeliveryError(f"SMTP delivery failed: {type(error).__name__}") from None
