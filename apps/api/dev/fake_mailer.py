from contextlib import nullcontext
from typing import Self

from epingle.mail.mailer import OutgoingEmail


class FakeMailer:
    """A `Mailer` that keeps messages in memory, oldest first."""

    def __init__(self) -> None:
        self.outbox: list[OutgoingEmail] = []

    def open_connection(self) -> nullcontext[Self]:
        return nullcontext(self)

    async def send_email(self, email: OutgoingEmail) -> None:
        self.outbox.append(email)
