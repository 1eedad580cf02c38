from uuid import UUID

from newel.transaction import Transaction
from newel.users.models import User


async def is_user_deleted(transaction: Transaction, user_id: UUID) -> bool:
    """An unknown `user_id` counts too, since the purge leaves no record of an account."""
    user = await transaction.session.get(User, user_id)
    return user is None or user.deleted_at is not None
