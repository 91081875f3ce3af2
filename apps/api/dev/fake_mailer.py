from epingle.mail.mailer import OutgoingEmail


class FakeMailer:
    """A `Mailer` that keeps messages in memory, oldest first."""

    def __init__(self) -> None:
        self.outbox: list[OutgoingEmail] = []

    async def send_email(self, email: OutgoingEmail) -> None:
        self.outbox.append(email)
