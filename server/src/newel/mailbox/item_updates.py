"""Applies a message to items through the sync merge, and records what it changed."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select

from newel.checklist.entities import ITEM
from newel.checklist.models import Item
from newel.mailbox.models import InboundMessage, MailOutcome, MessageMatch
from newel.mailbox.parsing.types import OrderStatus
from newel.mailbox.update_rules import (
    ItemValues,
    build_cancellation_update,
    build_notice_update,
    read_item_value,
)
from newel.sync.changes import Actor, ActorSource, Change, update_row
from newel.sync.merge import write_changes
from newel.transaction import Transaction

ItemUpdates = Sequence[tuple[Item, ItemValues]]


async def apply_message(
    transaction: Transaction, message: InboundMessage, items: Sequence[Item]
) -> None:
    """Match `message` to `items`, whose homes are locked. A cancellation only asks the user."""
    if message.status is OrderStatus.CANCELLED:
        cancellable_items = [item for item in items if build_cancellation_update(item)]
        matched_items = cancellable_items or items
        await record_updates(transaction, message, [(item, {}) for item in matched_items])
        if cancellable_items:
            message.set_outcome(MailOutcome.CANCELLATION_REQUESTED)
        return

    superseded_ids = await _list_superseded_ids(transaction, message, items)
    updates = []
    for item in items:
        values = build_notice_update(
            item, message.extracted, message.sent_on, is_superseded=item.id in superseded_ids
        )
        updates.append((item, values))
    await record_updates(transaction, message, updates)


async def record_updates(
    transaction: Transaction, message: InboundMessage, updates: ItemUpdates
) -> None:
    """Write `updates`, keep them for Undo, and set the outcome of `message`."""
    for item, values in updates:
        match = MessageMatch(
            message_id=message.id,
            item_id=item.id,
            previous_values={field: read_item_value(item, field) for field in values},
            new_values=values,
        )
        await transaction.session.merge(match)
    await write_updates(transaction, message.user_id, updates)
    has_changes = any(values for _, values in updates)
    message.set_outcome(MailOutcome.UPDATED if has_changes else MailOutcome.UNCHANGED)


async def write_updates(transaction: Transaction, user_id: UUID, updates: ItemUpdates) -> None:
    changes_by_home: defaultdict[UUID, list[Change]] = defaultdict(list)
    for item, values in updates:
        if values:
            change = update_row(ITEM, item.id, mail_updated_at=transaction.now, **values)
            changes_by_home[item.home_id].append(change)
    for home_id, changes in changes_by_home.items():
        await write_changes(transaction, home_id, changes, Actor(ActorSource.MAILBOX, user_id))


async def _list_superseded_ids(
    transaction: Transaction, message: InboundMessage, items: Sequence[Item]
) -> set[UUID]:
    """List the ids of the `items` that a message sent after `message` has matched."""
    statement = (
        select(MessageMatch.item_id)
        .join(InboundMessage)
        .where(col(MessageMatch.item_id).in_([item.id for item in items]))
        .where(col(InboundMessage.sent_at) > (message.sent_at or message.received_at))
    )
    return set(await transaction.session.exec(statement))
