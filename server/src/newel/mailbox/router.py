from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, status

from newel.auth.dependencies import CurrentUser
from newel.dependencies import RequestTransaction
from newel.live.notices import MailboxNotice
from newel.mailbox import decisions
from newel.mailbox.addresses import replace_address
from newel.mailbox.listing import build_mailbox_summary, build_message_page, summarize_messages
from newel.mailbox.models import InboundMessage
from newel.mailbox.schemas import (
    ItemSelection,
    MailboxSummary,
    MessageDetail,
    MessagePage,
    MessageSummary,
)
from newel.transaction import Transaction

MAX_OFFSET = 1_000_000

router = APIRouter(prefix="/mailbox", tags=["mailbox"])


@router.get("")
async def get_mailbox(user: CurrentUser, transaction: RequestTransaction) -> MailboxSummary:
    return await build_mailbox_summary(transaction, user)


@router.post("/replace-address")
async def replace_mailbox_address(
    user: CurrentUser, transaction: RequestTransaction
) -> MailboxSummary:
    """Issue a new address. The old one is refused at once."""
    await replace_address(transaction, user.id)
    transaction.publish(MailboxNotice(user_id=user.id))
    return await build_mailbox_summary(transaction, user)


@router.get("/messages")
async def list_messages(
    user: CurrentUser,
    transaction: RequestTransaction,
    offset: Annotated[int, Query(ge=0, le=MAX_OFFSET)] = 0,
) -> MessagePage:
    """List the messages that need the user, then the rest, each newest first."""
    return await build_message_page(transaction, user.id, offset)


@router.get("/messages/{message_id}")
async def get_message(
    user: CurrentUser, transaction: RequestTransaction, message_id: UUID
) -> MessageDetail:
    message = await decisions.load_message(transaction, user.id, message_id)
    return MessageDetail(**dict(await _summarize(transaction, message)), text=message.text)


@router.delete("/messages/{message_id}", status_code=status.HTTP_204_NO_CONTENT)
async def delete_message(
    user: CurrentUser, transaction: RequestTransaction, message_id: UUID
) -> None:
    """Delete the message. What it changed in items stays."""
    await decisions.delete_message(transaction, user.id, message_id)


@router.post("/messages/{message_id}/assign")
async def assign_message(
    user: CurrentUser, transaction: RequestTransaction, message_id: UUID, body: ItemSelection
) -> MessageSummary:
    """Apply an unmatched message to the items, by the same rules as an automatic match."""
    message = await decisions.assign_message(transaction, user.id, message_id, body.item_ids)
    return await _summarize(transaction, message)


@router.post("/messages/{message_id}/confirm-cancellation")
async def confirm_cancellation(
    user: CurrentUser, transaction: RequestTransaction, message_id: UUID, body: ItemSelection
) -> MessageSummary:
    """Put the items of a cancelled order back on the list to order."""
    message = await decisions.confirm_cancellation(transaction, user.id, message_id, body.item_ids)
    return await _summarize(transaction, message)


@router.post("/messages/{message_id}/dismiss")
async def dismiss_message(
    user: CurrentUser, transaction: RequestTransaction, message_id: UUID
) -> MessageSummary:
    """Stop asking about the message, and change no item."""
    message = await decisions.dismiss_message(transaction, user.id, message_id)
    return await _summarize(transaction, message)


@router.post("/messages/{message_id}/undo")
async def undo_message(
    user: CurrentUser, transaction: RequestTransaction, message_id: UUID
) -> MessageSummary:
    """Restore each value that the message changed, unless it has been changed again since."""
    message = await decisions.undo_message(transaction, user.id, message_id)
    return await _summarize(transaction, message)


async def _summarize(transaction: Transaction, message: InboundMessage) -> MessageSummary:
    [summary] = await summarize_messages(transaction, message.user_id, [message])
    return summary
