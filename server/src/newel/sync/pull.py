"""Reads the rows that changed after a revision."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from functools import cache, lru_cache
from typing import Any

from msgspec import Struct
from sqlalchemy import ColumnElement, and_, bindparam, select, union_all

from newel.access.home_access import HomeAccess
from newel.access.policies import POLICIES
from newel.compiled_query import CompiledQuery
from newel.entities import ENTITIES
from newel.sync.entity import Entity, Row
from newel.sync.head import HomeHead
from newel.sync.serialization import select_wire_columns, serialize_records, serialize_rows
from newel.transaction import Transaction

PAGE_ROW_COUNT = 1_000


@dataclass(frozen=True, slots=True)
class Page:
    # In the shape of `EntityRows`.
    rows: Mapping[str, Sequence[Row | Struct]]
    revision: int
    has_more: bool = False
    is_snapshot: bool = False


async def pull_page(transaction: Transaction, access: HomeAccess, since: int) -> Page:
    """Read the next page after revision `since`.

    Every query is bounded by the head that was read before it. A row that is written meanwhile
    moves past that head, so the next pull returns it, and no consistent snapshot is needed.
    """
    head = access.head
    if since == head.revision:
        return Page({}, since)
    # Only a contractor's rows need filtering. A cursor past the head means that the database was
    # restored from a backup.
    if access.is_contractor or since > head.revision:
        return await _read_snapshot(transaction, access)

    entities = tuple(e for e in ENTITIES if head.entity_revisions.get(e.name, 0) > since)
    page_end = await _find_page_end(transaction, head, entities, since)
    parameters = {"home_id": head.home_id, "since": since, "until": page_end}
    rows = {}
    for entity in entities:
        if records := await transaction.run_query(_build_rows_query(entity), parameters):
            rows[entity.name] = serialize_records(entity, records)
    return Page(rows, page_end, has_more=page_end < head.revision)


async def _find_page_end(
    transaction: Transaction, head: HomeHead, entities: tuple[Entity, ...], since: int
) -> int:
    """Return the revision of the page's last row. A page never splits a revision."""
    if head.revision == since + 1:
        return head.revision
    parameters = {
        "home_id": head.home_id,
        "since": since,
        "until": head.revision,
        "row_count": PAGE_ROW_COUNT,
        "offset": PAGE_ROW_COUNT - 1,
    }
    rows = await transaction.fetch_rows(_build_page_end_query(entities), parameters)
    return int(rows[0]["revision"]) if rows else head.revision


async def _read_snapshot(transaction: Transaction, access: HomeAccess) -> Page:
    rows = {}
    for entity in ENTITIES:
        statement = entity.select_rows.where(entity.table.c.home_id == access.home_id)
        if access.is_contractor:
            if POLICIES[entity].contractor is None:
                continue
            statement = statement.where(entity.table.c.deleted_at.is_(None))
        rows[entity] = await transaction.fetch_rows(statement)
    return Page(serialize_rows(access, rows), access.head.revision, is_snapshot=True)


def _build_range_condition(entity: Entity) -> ColumnElement[Any]:
    columns = entity.table.c
    return and_(
        columns.home_id == bindparam("home_id"),
        columns.revision > bindparam("since"),
        columns.revision <= bindparam("until"),
    )


@cache
def _build_rows_query(entity: Entity) -> CompiledQuery:
    return CompiledQuery(select_wire_columns(entity).where(_build_range_condition(entity)))


@lru_cache(maxsize=256)
def _build_page_end_query(entities: tuple[Entity, ...]) -> CompiledQuery:
    # The limit on each table keeps the cost of a page independent of the rows that follow it.
    revisions = union_all(
        *(
            select(entity.table.c.revision)
            .where(_build_range_condition(entity))
            .order_by(entity.table.c.revision)
            .limit(bindparam("row_count"))
            for entity in entities
        )
    ).subquery()
    return CompiledQuery(
        select(revisions).order_by(revisions.c.revision).offset(bindparam("offset")).limit(1)
    )
