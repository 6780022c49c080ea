import re
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.config import LOOPBACK, DevConfig


@dataclass(frozen=True)
class ReceivedMail:
    recipient: str
    subject: str
    body: str

    @property
    def code(self) -> str | None:
        match = re.search(r"\b\d{6}\b", self.body)
        return match.group() if match else None


class FakeMailbox:
    """An SMTP server that keeps and prints what it receives."""

    def __init__(self, config: DevConfig) -> None:
        self._port = config.smtp_port
        self.messages: list[ReceivedMail] = []

    def reset(self) -> None:
        self.messages.clear()

    @contextmanager
    def serve(self) -> Iterator[None]:
        controller = Controller(self, LOOPBACK, self._port, server_hostname="localhost")
        controller.start()
        try:
            yield
        finally:
            controller.stop()

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        mail = ReceivedMail(envelope.rcpt_tos[0], message["Subject"], message.get_content())
        self.messages.append(mail)
        print(f"Mailbox: code {mail.code} for {mail.recipient}")
        return "250 OK"
