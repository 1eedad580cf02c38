"""An SMTP server that keeps what the API sends, in memory."""

import asyncio
import re
from collections import deque
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP, Envelope, Session

from newel.schemas import ApiModel

MAX_MESSAGE_COUNT = 1_000


class SinkMessage(ApiModel):
    to: str
    subject: str
    text: str


class MailSink:
    def __init__(self) -> None:
        self._messages: deque[SinkMessage] = deque(maxlen=MAX_MESSAGE_COUNT)

    async def start_server(self, port: int) -> asyncio.Server:
        return await asyncio.get_running_loop().create_server(
            lambda: SMTP(self, hostname="localhost", enable_SMTPUTF8=True), "127.0.0.1", port
        )

    def list_messages(self, recipient: str | None = None) -> list[SinkMessage]:
        """List the messages to `recipient`, or to anyone, newest first."""
        return [m for m in self._messages if recipient is None or m.to == recipient.lower()]

    def find_sign_in_code(self, recipient: str) -> str | None:
        matches = (re.match(r"\d{6}", message.subject) for message in self.list_messages(recipient))
        return next((match.group() for match in matches if match), None)

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        body = message.get_body(("plain",))
        text = body.get_content() if body else ""
        for recipient in envelope.rcpt_tos:
            self._messages.appendleft(
                SinkMessage(to=recipient.lower(), subject=message["Subject"], text=text)
            )
            print(f"Mail to {recipient}: {message['Subject']}", flush=True)
        return "250 OK"
