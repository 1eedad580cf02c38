"""Takes a pending message to its outcome."""

import asyncio
import hashlib
import re
from dataclasses import asdict
from datetime import timedelta
from uuid import UUID

import structlog
from sqlmodel import col, delete, or_, select, update

from newel.context import AppContext
from newel.fields import MAX_NAME_LENGTH
from newel.live.notices import MailboxNotice
from newel.mailbox.item_queries import list_editable_items
from newel.mailbox.item_updates import apply_message
from newel.mailbox.matching import match_items
from newel.mailbox.models import InboundMessage, MailOutcome, PendingMessage
from newel.mailbox.parsing.parser import parse_mail
from newel.mailbox.parsing.types import Document, ParsedMail, UnreadableMailError
from newel.mailbox.senders import is_sent_by
from newel.transaction import Transaction, open_transaction
from newel.users.models import User

logger = structlog.get_logger()

# An attempt that has not finished by now is assumed to have ended with its worker.
ATTEMPT_TIMEOUT = timedelta(seconds=20)
# A message that stops the worker this often is failed, so that it cannot do so forever.
MAX_ATTEMPT_COUNT = 5


async def process_message(context: AppContext, message_id: UUID) -> None:
    """Parse and apply a message, exactly once however often this is called."""
    async with open_transaction(context) as transaction:
        if not await _begin_attempt(transaction, message_id):
            return
        pending = await transaction.session.get_one(PendingMessage, message_id)
        message = await transaction.session.get_one(InboundMessage, message_id)

    # No connection or lock is held while the parser runs.
    is_exhausted = pending.attempt_count > MAX_ATTEMPT_COUNT
    parsed = None if is_exhausted else await asyncio.to_thread(_parse_or_none, pending, message)

    async with open_transaction(context) as transaction:
        await _finish_message(transaction, message.user_id, pending, parsed)


async def list_stalled_ids(transaction: Transaction) -> list[UUID]:
    """List the messages whose job Redis lost, or whose worker stopped, oldest first."""
    statement = (
        select(PendingMessage.id)
        .where(PendingMessage.updated_at <= transaction.now - ATTEMPT_TIMEOUT)
        .order_by(col(PendingMessage.updated_at))
    )
    return list(await transaction.session.exec(statement))


async def _begin_attempt(transaction: Transaction, message_id: UUID) -> bool:
    """Count an attempt, unless the message is finished or another attempt is running."""
    is_available = or_(
        PendingMessage.attempt_count == 0,
        PendingMessage.updated_at <= transaction.now - ATTEMPT_TIMEOUT,
    )
    statement = (
        update(PendingMessage)
        .where(col(PendingMessage.id) == message_id, is_available)
        .values(attempt_count=PendingMessage.attempt_count + 1, updated_at=transaction.now)
    )
    return (await transaction.execute(statement)).rowcount > 0


def _parse_or_none(pending: PendingMessage, message: InboundMessage) -> ParsedMail | None:
    try:
        return parse_mail(pending.content, message.received_at)
    except UnreadableMailError as error:
        logger.info("mail_unreadable", message_id=str(message.id), reason=str(error))
    except Exception:
        # The parser is deterministic, so a retry would raise again.
        logger.exception("mail_parser_failed", message_id=str(message.id))
    return None


async def _finish_message(
    transaction: Transaction, user_id: UUID, pending: PendingMessage, parsed: ParsedMail | None
) -> None:
    # Locking the homes first also serializes the messages of one user.
    editable_items = await list_editable_items(transaction, user_id, should_lock=True)
    message = await transaction.session.get(InboundMessage, pending.id, with_for_update=True)
    if message is None or message.outcome is not MailOutcome.PENDING:
        return
    await transaction.execute(delete(PendingMessage).where(col(PendingMessage.id) == message.id))
    transaction.publish(MailboxNotice(user_id=user_id))
    if parsed is None:
        message.set_outcome(MailOutcome.UNREADABLE)
        return

    _store_parsed_values(message, parsed)
    user = await transaction.session.get_one(User, user_id)
    items = [item for item, _ in editable_items.values()]
    if not is_sent_by(user.email, pending, parsed.from_address):
        message.set_outcome(MailOutcome.OTHER_SENDER)
    elif await _is_duplicate(transaction, message):
        message.set_outcome(MailOutcome.DUPLICATE)
    elif not message.extracted.is_about_order:
        message.set_outcome(MailOutcome.NOT_AN_ORDER)
    elif message.status and (matched := match_items(message.extracted, message.full_text, items)):
        await apply_message(transaction, message, matched)
    else:
        message.set_outcome(MailOutcome.NO_MATCH)


def _store_parsed_values(message: InboundMessage, parsed: ParsedMail) -> None:
    original = parsed.original
    message.sqlmodel_update(asdict(parsed.extraction))
    message.subject = original.subject[:MAX_NAME_LENGTH] or message.subject
    message.text = original.text
    # A wrong date in the future would otherwise outrank every later notice.
    message.sent_at = min(original.sent_at, message.received_at)
    message.sent_on = message.sent_at.astimezone(original.sent_at.tzinfo).date()
    message.fingerprint = _compute_fingerprint(original)


def _compute_fingerprint(original: Document) -> str:
    """Hash the original's day and characters, which survive a mail client's rewrapping."""
    day = original.sent_at.date().isoformat() if original.is_dated else ""
    characters = re.sub(r"\W", "", original.full_text)
    return hashlib.sha256(f"{day}{characters}".encode()).hexdigest()


async def _is_duplicate(transaction: Transaction, message: InboundMessage) -> bool:
    """A copy that is held from another sender does not count: the user may forward it anew."""
    statement = select(InboundMessage.id).where(
        InboundMessage.user_id == message.user_id,
        InboundMessage.fingerprint == message.fingerprint,
        InboundMessage.id != message.id,
        col(InboundMessage.outcome).not_in([MailOutcome.OTHER_SENDER, MailOutcome.DUPLICATE]),
    )
    return (await transaction.session.exec(statement.limit(1))).first() is not None
