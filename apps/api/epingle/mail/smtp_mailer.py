"""The production `Mailer`."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass

import aiosmtplib

from epingle.mail.mailer import MailDeliveryError, OutgoingEmail
from epingle.mail.mime import encode_mime_message
from epingle.settings import Settings

# Their sum is shorter than the app's request timeout (15 s), so that the app receives the 503.
SEND_TIMEOUT_SECONDS = 10
QUIT_TIMEOUT_SECONDS = 1
FIRST_PERMANENT_FAILURE_CODE = 500
AUTHENTICATION_REQUIRED_CODE = 530
POLICY_STATUS_PREFIX = "5.7."


def is_address_invalid(reply: aiosmtplib.SMTPRecipientRefused) -> bool:
    """Exclude replies such as "relay access denied", which are about this server's settings."""
    return (
        reply.code >= FIRST_PERMANENT_FAILURE_CODE
        and reply.code != AUTHENTICATION_REQUIRED_CODE
        and not reply.message.startswith(POLICY_STATUS_PREFIX)
    )


def convert_smtp_error(error: Exception) -> MailDeliveryError:
    """Classify `error` and omit its text, because SMTP replies quote the recipient."""
    if isinstance(error, aiosmtplib.SMTPRecipientsRefused):
        reply = error.recipients[0]
        return MailDeliveryError(
            f"SMTP server refused the recipient with code {reply.code}",
            "permanent" if is_address_invalid(reply) else "deferred",
        )
    if isinstance(error, aiosmtplib.SMTPDataError):
        return MailDeliveryError(f"SMTP server refused the data with code {error.code}", "deferred")
    return MailDeliveryError(f"SMTP delivery failed: {type(error).__name__}")


@dataclass(frozen=True)
class SmtpConnection:
    client: aiosmtplib.SMTP
    mail_from: str
    timeout_seconds: float

    async def send_email(self, email: OutgoingEmail) -> None:
        try:
            async with asyncio.timeout(self.timeout_seconds):
                if not self.client.is_connected:
                    await self.client.connect()
                await self.transmit_email(email)
        except (aiosmtplib.SMTPException, OSError, ValueError) as error:
            raise convert_smtp_error(error) from None

    async def transmit_email(self, email: OutgoingEmail) -> None:
        content = encode_mime_message(email, self.mail_from)
        options = [] if email.recipient.isascii() else ["SMTPUTF8"]
        try:
            await self.client.sendmail(
                self.mail_from, email.recipient, content, mail_options=options
            )
        except aiosmtplib.SMTPNotSupported:
            raise MailDeliveryError(
                "SMTP server lacks SMTPUTF8, which a non-ASCII recipient requires", "permanent"
            ) from None


class SmtpMailer:
    def __init__(self, settings: Settings, timeout_seconds: float = SEND_TIMEOUT_SECONDS) -> None:
        self.settings = settings
        self.timeout_seconds = timeout_seconds

    @asynccontextmanager
    async def open_connection(self) -> AsyncIterator[SmtpConnection]:
        settings = self.settings
        password = settings.smtp_password
        client = aiosmtplib.SMTP(
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=password.get_secret_value() if password else None,
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
        )
        try:
            yield SmtpConnection(client, settings.mail_from, self.timeout_seconds)
            # The server has accepted the messages, so a failed QUIT is not a delivery failure.
            with suppress(aiosmtplib.SMTPException, OSError):
                await client.quit(timeout=QUIT_TIMEOUT_SECONDS)
        finally:
            client.close()

    async def send_email(self, email: OutgoingEmail) -> None:
        async with self.open_connection() as connection:
            await connection.send_email(email)
