"""Stores the writes of a merge, with at most one INSERT and one UPDATE per entity."""

from collections import defaultdict
from collections.abc import Sequence

from sqlalchemy import bindparam

from newel.sync.changes import RowWrite
from newel.sync.entity import Entity
from newel.transaction import Transaction


async def store_writes(transaction: Transaction, writes: Sequence[RowWrite]) -> None:
    writes_by_entity: defaultdict[Entity, list[RowWrite]] = defaultdict(list)
    for write in writes:
        writes_by_entity[write.entity].append(write)
    for entity, entity_writes in writes_by_entity.items():
        await _store_entity_writes(transaction, entity, entity_writes)


async def _store_entity_writes(
    transaction: Transaction, entity: Entity, writes: Sequence[RowWrite]
) -> None:
    table = entity.table
    final_rows = {write.id: write.new for write in writes}
    created_rows = [final_rows.pop(write.id) for write in writes if write.old is None]
    if created_rows:
        await transaction.execute(table.insert(), created_rows)
    if final_rows:
        column_names = {"revision", "timestamps"}.union(
            *(write.changed_fields for write in writes if write.id in final_rows)
        )
        parameters = [
            {"row_id": row_id} | {name: row[name] for name in column_names}
            for row_id, row in final_rows.items()
        ]
        await transaction.execute(
            table.update().where(table.c.id == bindparam("row_id")), parameters
        )
