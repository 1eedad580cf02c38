"""Checks the items and Records entries of a home against the bundled recalls."""

from uuid import UUID

from sqlalchemy import exists, or_, select
from sqlmodel import col, delete

from newel.access.service import load_home_access
from newel.checklist.entities import ITEM
from newel.checklist.product_fields import RecallStatus
from newel.errors import HomeNotFoundError
from newel.homes.models import Home
from newel.recalls import dataset
from newel.recalls.matching import find_recall_numbers
from newel.recalls.models import RecallCheck
from newel.recalls.status import decide_recall_fields
from newel.records.entities import RECORD_ENTRY
from newel.sync.changes import Actor, ActorSource, Change, update_row
from newel.sync.entity import Entity, Row
from newel.sync.head import lock_head
from newel.sync.merge import write_changes
from newel.transaction import Transaction
from newel.users.models import Plan, User

PRODUCT_ENTITIES = (ITEM, RECORD_ENTRY)


async def mark_home_unchecked(transaction: Transaction, home_id: UUID) -> None:
    await transaction.execute(delete(RecallCheck).where(col(RecallCheck.home_id) == home_id))


async def list_unchecked_home_ids(transaction: Transaction) -> list[UUID]:
    """List the homes that are due for a check and whose owner's plan may include one."""
    is_checked = exists().where(
        col(RecallCheck.home_id) == Home.id,
        col(RecallCheck.data_version) == dataset.get_bundled_version(),
    )
    expires_at = col(User.plan_expires_at)
    statement = (
        select(col(Home.id))
        .join(User, col(User.id) == Home.owner_id)
        .where(col(User.plan) == Plan.PAID, or_(expires_at.is_(None), expires_at > transaction.now))
        .where(col(Home.closes_at).is_(None), ~is_checked)
    )
    return [row["id"] for row in await transaction.fetch_rows(statement)]


async def check_home(transaction: Transaction, home_id: UUID) -> None:
    """Update the recall fields of the home's products, if its capabilities allow recalls."""
    if not await _lock_eligible_home(transaction, home_id):
        return
    changes = [
        change
        for entity in PRODUCT_ENTITIES
        for product in await _list_products(transaction, entity, home_id)
        if (change := _build_change(entity, product))
    ]
    if changes:
        await write_changes(transaction, home_id, changes, Actor(ActorSource.SERVER))
    marker = RecallCheck(home_id=home_id, data_version=dataset.get_bundled_version())
    await transaction.session.merge(marker)


async def _lock_eligible_home(transaction: Transaction, home_id: UUID) -> bool:
    """Lock the home, so that no edit falls between the check and its marker."""
    try:
        await lock_head(transaction, home_id)
        home = await transaction.session.get_one(Home, home_id)
        access = await load_home_access(transaction, home.owner_id, home_id)
    except HomeNotFoundError:
        return False
    return access.capabilities.can_receive_recalls


async def _list_products(transaction: Transaction, entity: Entity, home_id: UUID) -> list[Row]:
    columns = entity.table.c
    has_recall_data = or_(
        columns.model_number.is_not(None),
        columns.recall_status != RecallStatus.NONE,
        columns.recall_numbers != [],
    )
    statement = entity.select_rows.where(
        columns.home_id == home_id, columns.deleted_at.is_(None), has_recall_data
    )
    return await transaction.fetch_rows(statement)


def _build_change(entity: Entity, product: Row) -> Change | None:
    recalls = dataset.load_bundled_data_set().recalls
    numbers = find_recall_numbers(recalls, product["brand"] or "", product["model_number"] or "")
    fields = {
        **decide_recall_fields(product, numbers),
        "recall_checked_brand": product["brand"],
        "recall_checked_model": product["model_number"],
    }
    # Rewriting an unchanged status would advance its timestamp past the user's offline decision.
    changed_fields = {name: value for name, value in fields.items() if product[name] != value}
    return update_row(entity, product["id"], **changed_fields) if changed_fields else None
