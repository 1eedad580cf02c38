"""Builds the mailbox's responses."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, func, select

from newel.mailbox.addresses import ensure_address
from newel.mailbox.decisions import is_assignable
from newel.mailbox.item_queries import list_editable_items, list_matches
from newel.mailbox.matching import suggest_items
from newel.mailbox.models import InboundMessage, MessageMatch
from newel.mailbox.schemas import (
    MailboxSummary,
    MatchedItem,
    MessagePage,
    MessageSummary,
    OrderField,
    OrderFieldChange,
    SuggestedItem,
)
from newel.transaction import Transaction
from newel.users.models import User

PAGE_SIZE = 30


async def build_mailbox_summary(transaction: Transaction, user: User) -> MailboxSummary:
    statement = select(func.count()).where(
        InboundMessage.user_id == user.id, InboundMessage.needs_attention
    )
    return MailboxSummary(
        address=await ensure_address(transaction, user.id),
        verified_sender=user.email,
        attention_count=(await transaction.session.exec(statement)).one(),
    )


async def build_message_page(transaction: Transaction, user_id: UUID, offset: int) -> MessagePage:
    statement = (
        select(InboundMessage)
        .where(InboundMessage.user_id == user_id)
        .order_by(
            col(InboundMessage.needs_attention).desc(),
            col(InboundMessage.received_at).desc(),
            col(InboundMessage.id),
        )
        .offset(offset)
        .limit(PAGE_SIZE + 1)
    )
    messages = (await transaction.session.exec(statement)).all()
    return MessagePage(
        messages=await summarize_messages(transaction, user_id, messages[:PAGE_SIZE]),
        next_offset=offset + PAGE_SIZE if len(messages) > PAGE_SIZE else None,
    )


async def summarize_messages(
    transaction: Transaction, user_id: UUID, messages: Sequence[InboundMessage]
) -> list[MessageSummary]:
    """Suggestions are computed on each read, so that they include items added since."""
    summaries = {message.id: MessageSummary.model_validate(message) for message in messages}
    for match, name, project_name in await list_matches(transaction, user_id, list(summaries)):
        summaries[match.message_id].items.append(
            MatchedItem(
                id=match.item_id, name=name, project_name=project_name, changes=_list_changes(match)
            )
        )

    assignable_messages = [message for message in messages if is_assignable(message)]
    editable_items = await list_editable_items(transaction, user_id) if assignable_messages else {}
    items = [item for item, _ in editable_items.values()]
    for message in assignable_messages:
        summaries[message.id].suggestions = [
            SuggestedItem(
                id=item.id,
                name=item.name,
                project_name=editable_items[item.id][1],
                vendor=item.vendor,
            )
            for item in suggest_items(message.extracted, message.full_text, items)
        ]
    return list(summaries.values())


def _list_changes(match: MessageMatch) -> list[OrderFieldChange]:
    return [
        OrderFieldChange(
            field=field,
            previous_value=match.previous_values[name],
            new_value=match.new_values[name],
        )
        for field in OrderField
        if (name := field.name.lower()) in match.new_values
    ]
