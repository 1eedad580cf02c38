"""Removes a user's id from synced rows, which stay with their homes."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import select

from newel.entities import ENTITIES
from newel.sync.changes import Actor, ActorSource, Change, update_row
from newel.sync.entity import Entity
from newel.sync.merge import write_changes
from newel.tables import get_table
from newel.transaction import Transaction
from newel.users.models import User


async def clear_user_references(transaction: Transaction, user_id: UUID) -> None:
    """Clear them as a new revision. ON DELETE SET NULL would not reach any device's replica."""
    changes_by_home: defaultdict[UUID, list[Change]] = defaultdict(list)
    for entity in ENTITIES:
        columns = entity.table.c
        for field_name in _list_user_fields(entity):
            statement = select(columns.id, columns.home_id).where(columns[field_name] == user_id)
            for row in await transaction.fetch_rows(statement):
                change = update_row(entity, row["id"], **{field_name: None})
                changes_by_home[row["home_id"]].append(change)
    for home_id, changes in changes_by_home.items():
        await write_changes(transaction, home_id, changes, Actor(ActorSource.SERVER))


def _list_user_fields(entity: Entity) -> list[str]:
    user_id_column = get_table(User).c.id
    return [name for name in entity.data_fields if entity.table.c[name].references(user_id_column)]
