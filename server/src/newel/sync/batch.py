"""The working set of one merge: rows are loaded in bulk, then changed in memory."""

from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlmodel import SQLModel

from newel.sync.changes import Actor, Change, RowWrite
from newel.sync.entity import Entity, Row, get_entity
from newel.sync.field_merge import build_empty_row, merge_fields
from newel.transaction import Transaction


class Batch:
    def __init__(
        self, transaction: Transaction, home_id: UUID, actor: Actor, revision: int
    ) -> None:
        self.transaction = transaction
        self.home_id = home_id
        self.actor = actor
        self.revision = revision
        self.writes: list[RowWrite] = []
        self._rows: defaultdict[Entity, dict[UUID, Row]] = defaultdict(dict)
        self._foreign_ids: set[tuple[Entity, UUID]] = set()

    async def load_rows(self, entity: Entity, row_ids: Collection[UUID]) -> None:
        """Make `get_row` aware of `row_ids`, with one query."""
        parameters = {"ids": list(row_ids)}
        for row in await self.transaction.fetch_rows(entity.select_rows_by_ids, parameters):
            if row["home_id"] == self.home_id:
                self._rows[entity].setdefault(row["id"], row)
            else:
                self._foreign_ids.add((entity, row["id"]))

    def get_row(self, entity: Entity, row_id: UUID) -> Row | None:
        """Return a row of this home that a change names or refers to, as changed so far."""
        return self._rows[entity].get(row_id)

    def is_foreign_id(self, entity: Entity, row_id: UUID) -> bool:
        return (entity, row_id) in self._foreign_ids

    async def list_rows(self, model: type[SQLModel], field_name: str, value: object) -> list[Row]:
        """List this home's undeleted rows whose `field_name` equals `value`, as changed so far."""
        entity = get_entity(model)
        columns = entity.table.c
        statement = entity.select_rows.where(
            columns.home_id == self.home_id, columns[field_name] == value
        )
        rows = self._rows[entity]
        for row in await self.transaction.fetch_rows(statement):
            rows.setdefault(row["id"], row)
        return [row for row in rows.values() if row[field_name] == value and not row["deleted_at"]]

    def prepare_write(self, change: Change, old: Row | None) -> RowWrite:
        base = build_empty_row(change, self.home_id) if old is None else old
        return RowWrite(change, old, merge_fields(base, change, self.transaction.now_ms))

    def stage_write(self, write: RowWrite) -> None:
        if write.new == write.old:
            return
        write.new["revision"] = self.revision
        self._rows[write.entity][write.id] = write.new
        self.writes.append(write)

    def add_row(self, change: Change) -> None:
        """Stage a row with an unused id that a rule creates, without authorization or rules."""
        self.stage_write(self.prepare_write(change, None))
