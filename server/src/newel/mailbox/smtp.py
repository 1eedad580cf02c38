"""The SMTP receiver. It accepts mail for existing mailboxes only, and never sends or relays."""

import asyncio
from ssl import SSLContext

import structlog
from aiosmtpd.smtp import SMTP, Envelope, Session

from newel.context import AppContext
from newel.mailbox.addresses import find_recipient_id
from newel.mailbox.intake import MAX_MESSAGES_PER_HOUR, is_over_hourly_limit, store_message
from newel.transaction import open_transaction

logger = structlog.get_logger()

MAX_MESSAGE_BYTES = 25 * 1024 * 1024
# aiosmtpd holds each line as an object, so 25 MB of empty lines would take a gigabyte.
MAX_LINE_COUNT = 1_000_000
MAX_RECIPIENT_COUNT = 10

ACCEPTED = "250 OK"
UNKNOWN_RECIPIENT = "550 5.1.1 No such mailbox"


class MailboxHandler:
    def __init__(self, context: AppContext) -> None:
        self._context = context

    async def handle_RCPT(  # noqa: N802
        self, server: SMTP, session: Session, envelope: Envelope, address: str, options: list[str]
    ) -> str:
        if len(envelope.rcpt_tos) >= MAX_RECIPIENT_COUNT:
            return f"452 4.5.3 At most {MAX_RECIPIENT_COUNT} recipients per message"
        async with open_transaction(self._context) as transaction:
            user_id = await find_recipient_id(transaction, address)
            if user_id is None:
                return UNKNOWN_RECIPIENT
            if await is_over_hourly_limit(transaction, user_id):
                return f"450 4.2.1 At most {MAX_MESSAGES_PER_HOUR} messages an hour per mailbox"
        envelope.rcpt_tos.append(address)
        return ACCEPTED

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        """Answer 250 only after the message is committed."""
        sender, content = envelope.mail_from or "", envelope.original_content or b""
        async with open_transaction(self._context) as transaction:
            # An address may have been replaced or deleted since its RCPT command.
            recipient_ids = [await find_recipient_id(transaction, to) for to in envelope.rcpt_tos]
            user_ids = {user_id for user_id in recipient_ids if user_id}
            for user_id in user_ids:
                await store_message(transaction, user_id, sender, content)
        return ACCEPTED if user_ids else UNKNOWN_RECIPIENT

    async def handle_exception(self, error: Exception) -> str:
        """Make the sender retry. aiosmtpd's default is a permanent 500 with the error's text."""
        logger.error("smtp_command_failed", exc_info=error)
        return "451 4.3.0 Temporary failure, try again later"


class MailboxProtocol(SMTP):
    # Stores send HTML as one long line, whatever RFC 5321 says.
    line_length_limit = MAX_MESSAGE_BYTES

    _counted_envelope: Envelope | None = None
    _line_count = 0

    def data_received(self, data: bytes) -> None:
        if self.envelope is not self._counted_envelope:
            self._counted_envelope, self._line_count = self.envelope, 0
        self._line_count += data.count(b"\n")
        if self._line_count <= MAX_LINE_COUNT:
            super().data_received(data)
        elif isinstance(self.transport, asyncio.Transport):
            self.transport.write(b"552 5.3.4 At most %d lines per message\r\n" % MAX_LINE_COUNT)
            self.transport.close()


async def start_smtp_server(
    context: AppContext, host: str, port: int, tls_context: SSLContext | None = None
) -> asyncio.Server:
    """Listen on `host` and `port`. With `tls_context`, the server offers STARTTLS."""
    loop = asyncio.get_running_loop()
    handler = MailboxHandler(context)

    def create_protocol() -> MailboxProtocol:
        return MailboxProtocol(
            handler,
            data_size_limit=MAX_MESSAGE_BYTES,
            enable_SMTPUTF8=True,
            hostname=context.settings.mailbox_domain,
            ident="Newel",
            tls_context=tls_context,
            loop=loop,
        )

    return await loop.create_server(create_protocol, host, port)
