"""Multiplies the accounts of a database in SQL, many times faster than the API creates them."""

from typing import Any

from sqlalchemy import (
    ARRAY,
    Column,
    ColumnElement,
    Insert,
    Table,
    Text,
    Uuid,
    cast,
    func,
    select,
    true,
)

from newel.metadata import METADATA
from newel.tables import get_table
from newel.transaction import Transaction
from newel.users.models import User


async def copy_accounts(transaction: Transaction, copy_count: int) -> None:
    """Add `copy_count` copies of every user, each with a copy of their homes and all rows."""
    for table in METADATA.sorted_tables:
        await transaction.execute(_build_copy_statement(table, copy_count))


def _build_copy_statement(table: Table, copy_count: int) -> Insert:
    copies = func.generate_series(1, copy_count).table_valued("number").render_derived()
    columns = [column for column in table.c if column is not table.autoincrement_column]
    values = select(*(_build_copied_value(column, copies.c.number) for column in columns))
    # A copy's rows are adjacent on disk, as when a device creates them.
    rows = values.select_from(table.join(copies, true())).order_by(copies.c.number)
    return table.insert().from_select(columns, rows)


def _build_copied_value(column: Column[Any], copy_number: ColumnElement[int]) -> ColumnElement[Any]:
    if isinstance(column.type, Uuid):
        return _derive_id(column, copy_number)
    if isinstance(column.type, ARRAY) and isinstance(column.type.item_type, Uuid):
        element = func.unnest(column).column_valued()
        return func.array(select(_derive_id(element, copy_number)).scalar_subquery())
    if column is get_table(User).c.email:
        return func.concat(copy_number, ".", column)
    return column


def _derive_id(
    original_id: ColumnElement[Any], copy_number: ColumnElement[int]
) -> ColumnElement[Any]:
    """Map an id to the same new id wherever it occurs in one copy, and NULL to NULL."""
    return cast(func.md5(cast(original_id, Text) + cast(copy_number, Text)), Uuid)
