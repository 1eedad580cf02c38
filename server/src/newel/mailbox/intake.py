"""Stores a received message for the worker."""

from datetime import timedelta
from uuid import UUID

from sqlmodel import func, select

from newel.fields import MAX_NAME_LENGTH
from newel.live.notices import MailboxNotice
from newel.mailbox.models import InboundMessage, PendingMessage
from newel.mailbox.parsing.mime import read_header, read_headers, read_sender
from newel.mailbox.parsing.plain_text import normalize_text
from newel.transaction import Transaction

MAX_MESSAGES_PER_HOUR = 200


async def is_over_hourly_limit(transaction: Transaction, user_id: UUID) -> bool:
    statement = select(func.count()).where(
        InboundMessage.user_id == user_id,
        InboundMessage.received_at > transaction.now - timedelta(hours=1),
    )
    return (await transaction.session.exec(statement)).one() >= MAX_MESSAGES_PER_HOUR


async def store_message(
    transaction: Transaction, user_id: UUID, envelope_sender: str, content: bytes
) -> InboundMessage:
    """Store `content` as a pending message, and enqueue its job after the commit."""
    headers = read_headers(content)
    envelope_sender = normalize_text(envelope_sender.encode(errors="replace").decode()).lower()
    message = InboundMessage(
        user_id=user_id,
        received_at=transaction.now,
        sender_address=read_sender(headers)[1] or envelope_sender,
        subject=read_header(headers, "Subject")[:MAX_NAME_LENGTH],
    )
    transaction.session.add(message)
    await transaction.flush()
    transaction.session.add(
        PendingMessage(
            id=message.id,
            envelope_sender=envelope_sender,
            content=content,
            updated_at=transaction.now,
        )
    )
    transaction.enqueue_job("process_inbound_message", message.id)
    transaction.publish(MailboxNotice(user_id=user_id))
    return message
