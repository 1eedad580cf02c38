"""Home deletion: access ends at `closes_at`, and a job then removes the rows and files."""

from datetime import datetime
from uuid import UUID

from sqlmodel import col, delete, select, update

from newel.access.service import load_home_access
from newel.context import AppContext
from newel.errors import ForbiddenError
from newel.homes.models import Home
from newel.homes.notifications import notify_members
from newel.transaction import Transaction, open_transaction


def get_storage_prefix(home_id: UUID) -> str:
    """Return the prefix that every object storage key of `home_id` must have."""
    return f"{home_id}/"


async def delete_home(transaction: Transaction, user_id: UUID, home_id: UUID) -> None:
    access = await load_home_access(transaction, user_id, home_id, should_lock=True)
    if not access.capabilities.can_delete_home:
        raise ForbiddenError("forbidden", f"role {access.role} may not delete home {home_id}")
    await close_home(transaction, home_id, transaction.now)
    transaction.enqueue_job("purge_deleted_data")


async def close_home(transaction: Transaction, home_id: UUID, closes_at: datetime) -> None:
    await transaction.execute(
        update(Home).where(col(Home.id) == home_id).values(closes_at=closes_at)
    )
    await notify_members(transaction, home_id)


async def purge_closed_homes(context: AppContext) -> None:
    async with open_transaction(context) as transaction:
        statement = select(col(Home.id)).where(col(Home.closes_at) <= transaction.now)
        home_ids = (await transaction.session.exec(statement)).all()
    for home_id in home_ids:
        # Files go first: if this fails, the home's row is still there for the next run.
        await context.ports.storage.delete_objects(get_storage_prefix(home_id))
        async with open_transaction(context) as transaction:
            await transaction.execute(delete(Home).where(col(Home.id) == home_id))
