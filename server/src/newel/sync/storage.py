"""Stores the writes of a merge, with at most one INSERT and one UPDATE per entity."""

from collections import defaultdict
from collections.abc import Sequence
from functools import cache, lru_cache

from newel.bulk_queries import build_bulk_insert, build_bulk_update
from newel.compiled_query import CompiledQuery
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
    final_rows = {write.id: write.new for write in writes}
    created_rows = [final_rows.pop(write.id) for write in writes if write.old is None]
    if created_rows:
        await transaction.run_query(_build_insert(entity), {"rows": created_rows})
    if final_rows:
        column_names = frozenset({"revision", "timestamps"}).union(
            *(write.changed_fields for write in writes if write.id in final_rows)
        )
        rows = [{name: row[name] for name in ("id", *column_names)} for row in final_rows.values()]
        parameters = {"ids": list(final_rows), "rows": rows}
        await transaction.run_query(_build_update(entity, column_names), parameters)


@cache
def _build_insert(entity: Entity) -> CompiledQuery:
    return build_bulk_insert(entity.table, entity.row_fields)


@lru_cache(maxsize=256)
def _build_update(entity: Entity, column_names: frozenset[str]) -> CompiledQuery:
    return build_bulk_update(entity.table, column_names)
