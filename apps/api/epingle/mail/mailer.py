"""The interface for sending email."""

from collections.abc import Mapping
from contextlib import AbstractAsyncContextManager
from dataclasses import dataclass, field
from typing import Literal, Protocol

# "outage" affects every message; the other two are replies about one message.
FailureKind = Literal["outage", "deferred", "permanent"]


@dataclass(frozen=True)
class OutgoingEmail:
    """One message. `sender_name` replaces the display name of the `MAIL_FROM` address."""

    recipient: str
    subject: str
    text: str
    html: str
    headers: Mapping[str, str] = field(default_factory=dict)
    sender_name: str | None = None


class MailDeliveryError(Exception):
    """The mail server did not accept a message. The error text contains no address."""

    def __init__(self, message: str, kind: FailureKind = "outage") -> None:
        super().__init__(message)
        self.kind = kind


class MailConnection(Protocol):
    async def send_email(self, email: OutgoingEmail) -> None:
        """Return once the mail server has accepted `email`, or raise `MailDeliveryError`."""


class Mailer(MailConnection, Protocol):
    def open_connection(self) -> AbstractAsyncContextManager[MailConnection]:
        """Return a connection for consecutive messages. It connects on the first one."""
