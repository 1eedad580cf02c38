"""The one path by which synced rows are written, for devices, online requests and jobs."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from newel.access.writes import authorize_change, authorize_write
from newel.entities import ENTITIES_BY_TABLE_NAME
from newel.errors import ApiError, ConflictError, NotFoundError
from newel.live.notices import HomeNotice
from newel.sync.batch import Batch
from newel.sync.changes import Actor, Change, MergeResult
from newel.sync.entity import Entity, Row
from newel.sync.head import HomeHead, advance_head, lock_head
from newel.sync.references import check_references, iterate_references
from newel.sync.storage import store_writes
from newel.transaction import Transaction


@dataclass(frozen=True, slots=True)
class ChangeGroup:
    """The changes of one mutation. They may refer to each other's rows in any order."""

    changes: Sequence[Change]
    mutation_id: UUID | None = None
    is_already_applied: bool = False


async def write_changes(
    transaction: Transaction, home_id: UUID, changes: Sequence[Change], actor: Actor
) -> MergeResult:
    """Lock the home and merge `changes` into it as its next revision."""
    head = await lock_head(transaction, home_id)
    return await merge_groups(transaction, head, [ChangeGroup(changes)], actor)


async def merge_groups(
    transaction: Transaction, head: HomeHead, groups: Sequence[ChangeGroup], actor: Actor
) -> MergeResult:
    """Merge `groups` as the revision after `head`, whose home `transaction` has locked."""
    batch = Batch(transaction, head.home_id, actor, head.revision + 1)
    changes = [change for group in groups for change in group.changes]
    await _load_rows(batch, changes)
    for group in groups:
        if not group.is_already_applied:
            await _apply_group(batch, group)

    revision = batch.revision if batch.writes else head.revision
    result = MergeResult(head.home_id, actor, revision, batch.writes, _collect_rows(batch, changes))
    if batch.writes:
        await store_writes(transaction, batch.writes)
        await advance_head(transaction, head, {write.entity for write in batch.writes})
        transaction.publish(HomeNotice(home_id=head.home_id, revision=revision))
        for observe in transaction.context.observers:
            await observe(transaction, result)
    return result


async def _load_rows(batch: Batch, changes: Sequence[Change]) -> None:
    row_ids: defaultdict[Entity, set[UUID]] = defaultdict(set)
    for change in changes:
        row_ids[change.entity].add(change.id)
        for _, table_name, row_id in iterate_references(change):
            if table_name in ENTITIES_BY_TABLE_NAME:
                row_ids[ENTITIES_BY_TABLE_NAME[table_name]].add(row_id)
    for entity, ids in row_ids.items():
        await batch.load_rows(entity, ids)


async def _apply_group(batch: Batch, group: ChangeGroup) -> None:
    try:
        for change in group.changes:
            await _apply_change(batch, change)
        for change in group.changes:
            await check_references(batch, change)
    except ApiError as error:
        error.mutation_id = group.mutation_id
        raise


async def _apply_change(batch: Batch, change: Change) -> None:
    entity, access = change.entity, batch.actor.access
    old = batch.get_row(entity, change.id)
    if access:
        authorize_change(access, change, old)
    if change.is_create and old is not None:
        return
    if change.is_create and batch.is_foreign_id(entity, change.id):
        raise ConflictError("id_conflict", f"{entity.name} id {change.id} is already in use")
    if not change.is_create and old is None:
        raise NotFoundError("row_not_found", f"{entity.name} {change.id} was not found")

    write = batch.prepare_write(change, old)
    if access:
        await authorize_write(access, batch, write)
    for rule in entity.rules:
        await rule(batch, write)
    batch.stage_write(write)


def _collect_rows(batch: Batch, changes: Sequence[Change]) -> dict[Entity, list[Row]]:
    rows: defaultdict[Entity, list[Row]] = defaultdict(list)
    all_changes = (*changes, *(write.change for write in batch.writes))
    for entity, row_id in dict.fromkeys((change.entity, change.id) for change in all_changes):
        if row := batch.get_row(entity, row_id):
            rows[entity].append(row)
    return dict(rows)
