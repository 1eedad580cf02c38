"""Issues mailbox addresses, and finds the user that an address belongs to."""

import secrets
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select

from newel.mailbox.models import Mailbox
from newel.transaction import Transaction
from newel.users.models import User

# Crockford's base 32, which omits the letters that look like digits.
ALPHABET = "0123456789abcdefghjkmnpqrstvwxyz"
# 65 random bits: an address can be neither guessed nor, in practice, drawn twice.
LOCAL_PART_LENGTH = 13


async def ensure_address(transaction: Transaction, user_id: UUID) -> str:
    """Return the address of `user_id`, which is issued on first use."""
    mailbox = await transaction.session.get(Mailbox, user_id)
    if mailbox is None:
        statement = insert(Mailbox).values(user_id=user_id, local_part=_generate_local_part())
        await transaction.execute(statement.on_conflict_do_nothing(index_elements=["user_id"]))
        mailbox = await transaction.session.get_one(Mailbox, user_id)
    return f"{mailbox.local_part}@{transaction.context.settings.mailbox_domain}"


async def replace_address(transaction: Transaction, user_id: UUID) -> None:
    await ensure_address(transaction, user_id)
    mailbox = await transaction.session.get_one(Mailbox, user_id)
    mailbox.local_part = _generate_local_part()


async def find_recipient_id(transaction: Transaction, address: str) -> UUID | None:
    """Return the id of the user whose mailbox `address` is, unless their account is deleted."""
    local_part, _, domain = address.lower().rpartition("@")
    is_own_domain = domain == transaction.context.settings.mailbox_domain.lower()
    if not is_own_domain or not set(local_part) <= set(ALPHABET):
        return None
    statement = (
        select(User.id)
        .join(Mailbox)
        .where(Mailbox.local_part == local_part, col(User.deleted_at).is_(None))
    )
    return (await transaction.session.exec(statement)).first()


def _generate_local_part() -> str:
    return "".join(secrets.choice(ALPHABET) for _ in range(LOCAL_PART_LENGTH))
