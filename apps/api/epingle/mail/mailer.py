"""The interface for sending email."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from typing import Protocol


@dataclass(frozen=True)
class OutgoingEmail:
    recipient: str
    subject: str
    text: str
    html: str
    headers: Mapping[str, str] = field(default_factory=dict)


class MailDeliveryError(Exception):
    """The mail server did not accept a message. The error text contains no address."""

    def __init__(self, message: str, *, is_permanent: bool = False) -> None:
        super().__init__(message)
        self.is_permanent = is_permanent


class Mailer(Protocol):
    async def send_email(self, email: OutgoingEmail) -> None:
        """Return once the mail server has accepted `email`, or raise `MailDeliveryError`."""
