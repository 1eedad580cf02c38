"""Statements that write any number of rows, given as the list of dicts in the parameter `rows`.

The rows travel as one JSON array, so PostgreSQL prepares the table's CHECK constraints once
instead of once a row, and the SQL is the same for every row count.
"""

from collections.abc import Collection

from sqlalchemy import JSON, Table, TableValuedAlias, any_, bindparam, column, func

from newel.compiled_query import CompiledQuery


def build_bulk_insert(table: Table, column_names: Collection[str]) -> CompiledQuery:
    rows = _build_row_source(table, column_names)
    return CompiledQuery(table.insert().from_select(list(column_names), rows.select()))


def build_bulk_update(table: Table, column_names: Collection[str]) -> CompiledQuery:
    """Build an update by `id`. The parameter `ids` repeats the ids, which selects an index scan."""
    rows = _build_row_source(table, ["id", *column_names])
    return CompiledQuery(
        table.update()
        .where(table.c.id == rows.c.id, table.c.id == any_(bindparam("ids")))
        .values({name: rows.c[name] for name in column_names})
    )


def _build_row_source(table: Table, column_names: Collection[str]) -> TableValuedAlias:
    columns = (column(name, table.c[name].type) for name in column_names)
    rows = func.json_to_recordset(bindparam("rows", type_=JSON))
    return rows.table_valued(*columns).render_derived(name="new_row", with_types=True)
