"""A loopback SMTP server for tests and benchmarks."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from aiosmtpd.smtp import SMTP, Envelope, Session

SUCCESS_REPLY = "250 OK"


class LoopbackSmtpServer:
    """Records accepted messages. Set the public attributes to inject faults."""

    def __init__(self) -> None:
        self.port = 0
        self.envelopes: list[Envelope] = []
        self.connection_count = 0
        self.supports_utf8 = True
        self.replies_by_recipient: dict[str, str] = {}
        # After this many accepted messages, each RCPT drops the connection.
        self.max_message_count: int | None = None
        # This recipient's message is recorded, but not acknowledged until `resume_event` is set.
        self.stalled_recipient: str | None = None
        self.stall_event = asyncio.Event()
        self.resume_event = asyncio.Event()

    def list_recipients(self) -> list[str]:
        return [recipient for envelope in self.envelopes for recipient in envelope.rcpt_tos]

    def create_protocol(self) -> SMTP:
        self.connection_count += 1
        return SMTP(self, hostname="localhost", enable_SMTPUTF8=self.supports_utf8)

    async def handle_RCPT(  # noqa: N802 (aiosmtpd's hook name)
        self, protocol: SMTP, session: Session, envelope: Envelope, address: str, options: list[str]
    ) -> str:
        if len(self.envelopes) == self.max_message_count and protocol.transport:
            protocol.transport.close()
        envelope.rcpt_tos.append(address)
        return self.replies_by_recipient.get(address, SUCCESS_REPLY)

    async def handle_DATA(  # noqa: N802 (aiosmtpd's hook name)
        self, protocol: SMTP, session: Session, envelope: Envelope
    ) -> str:
        self.envelopes.append(envelope)
        if self.stalled_recipient in envelope.rcpt_tos:
            self.stall_event.set()
            await self.resume_event.wait()
        return SUCCESS_REPLY


@asynccontextmanager
async def run_smtp_server() -> AsyncIterator[LoopbackSmtpServer]:
    server = LoopbackSmtpServer()
    loop = asyncio.get_running_loop()
    async with await loop.create_server(server.create_protocol, "127.0.0.1", 0) as listener:
        server.port = listener.sockets[0].getsockname()[1]
        yield server
