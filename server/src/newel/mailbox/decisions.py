"""The user's decisions about a message: assign, confirm, dismiss and undo."""

from collections.abc import Collection, Mapping
from uuid import UUID

from sqlmodel import col, delete

from newel.checklist.models import Item
from newel.errors import ConflictError, NotFoundError
from newel.live.notices import MailboxNotice
from newel.mailbox.item_queries import list_editable_items, list_matches
from newel.mailbox.item_updates import apply_message, record_updates, write_updates
from newel.mailbox.models import InboundMessage, MailOutcome, MessageMatch, ParseStatus
from newel.mailbox.update_rules import build_cancellation_update, build_undo_update
from newel.transaction import Transaction

ASSIGNABLE_OUTCOMES = (MailOutcome.NO_MATCH, MailOutcome.OTHER_SENDER, MailOutcome.UNDONE)


def is_assignable(message: InboundMessage) -> bool:
    return message.outcome in ASSIGNABLE_OUTCOMES and message.extracted.is_about_order


async def load_message(
    transaction: Transaction, user_id: UUID, message_id: UUID, *, should_lock: bool = False
) -> InboundMessage:
    message = await transaction.session.get(InboundMessage, message_id, with_for_update=should_lock)
    if message is None or message.user_id != user_id:
        raise NotFoundError("message_not_found", f"message {message_id} was not found")
    return message


async def assign_message(
    transaction: Transaction, user_id: UUID, message_id: UUID, item_ids: Collection[UUID]
) -> InboundMessage:
    editable_items = await list_editable_items(transaction, user_id, should_lock=True)
    message = await _begin_decision(transaction, user_id, message_id)
    _require_state(is_assignable(message), message, "assigned")
    await apply_message(transaction, message, _select_items(editable_items, item_ids))
    return message


async def confirm_cancellation(
    transaction: Transaction, user_id: UUID, message_id: UUID, item_ids: Collection[UUID]
) -> InboundMessage:
    """Put `item_ids` back on the list to order. The message's other items stay as they are."""
    editable_items = await list_editable_items(transaction, user_id, should_lock=True)
    message = await _begin_decision(transaction, user_id, message_id)
    _require_state(message.outcome is MailOutcome.CANCELLATION_REQUESTED, message, "confirmed")
    items = _select_items(editable_items, item_ids)
    updates = [(item, build_cancellation_update(item)) for item in items]
    await _delete_matches(transaction, message_id)
    await record_updates(transaction, message, updates)
    return message


async def dismiss_message(
    transaction: Transaction, user_id: UUID, message_id: UUID
) -> InboundMessage:
    message = await _begin_decision(transaction, user_id, message_id)
    if message.outcome is MailOutcome.CANCELLATION_REQUESTED:
        message.outcome = MailOutcome.UNCHANGED
    message.needs_attention = False
    return message


async def undo_message(transaction: Transaction, user_id: UUID, message_id: UUID) -> InboundMessage:
    editable_items = await list_editable_items(transaction, user_id, should_lock=True)
    message = await _begin_decision(transaction, user_id, message_id)
    _require_state(message.parse_status is ParseStatus.MATCHED, message, "undone")
    updates = []
    for match, _, _ in await list_matches(transaction, user_id, [message_id]):
        [item] = _select_items(editable_items, [match.item_id])
        updates.append((item, build_undo_update(item, match.previous_values, match.new_values)))
    await write_updates(transaction, user_id, updates)
    await _delete_matches(transaction, message_id)
    message.set_outcome(MailOutcome.UNDONE)
    return message


async def delete_message(transaction: Transaction, user_id: UUID, message_id: UUID) -> None:
    await transaction.session.delete(await _begin_decision(transaction, user_id, message_id))


async def _begin_decision(
    transaction: Transaction, user_id: UUID, message_id: UUID
) -> InboundMessage:
    transaction.publish(MailboxNotice(user_id=user_id))
    return await load_message(transaction, user_id, message_id, should_lock=True)


def _require_state(is_allowed: bool, message: InboundMessage, action: str) -> None:
    if not is_allowed:
        detail = f"message {message.id} with outcome {message.outcome} cannot be {action}"
        raise ConflictError("message_state_conflict", detail)


def _select_items(
    editable_items: Mapping[UUID, tuple[Item, str]], item_ids: Collection[UUID]
) -> list[Item]:
    for item_id in item_ids:
        if item_id not in editable_items:
            detail = f"item {item_id} is not in an open project that the caller may edit"
            raise NotFoundError("item_unavailable", detail)
    return [editable_items[item_id][0] for item_id in dict.fromkeys(item_ids)]


async def _delete_matches(transaction: Transaction, message_id: UUID) -> None:
    await transaction.execute(
        delete(MessageMatch).where(col(MessageMatch.message_id) == message_id)
    )
