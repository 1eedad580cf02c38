"""The definition of a synced entity: all that the engine knows about one table."""

from collections.abc import Awaitable, Callable, Mapping, Sequence
from typing import TYPE_CHECKING, Any

from pydantic import TypeAdapter
from pydantic.alias_generators import to_camel
from sqlalchemy import Index, any_, bindparam, select
from sqlmodel import SQLModel

from newel.compiled_query import CompiledQuery
from newel.sync.models import SyncedRow
from newel.sync.schema_factory import build_partial_schema, get_declared_fields
from newel.tables import add_check_constraints, get_table

if TYPE_CHECKING:
    from newel.sync.batch import Batch
    from newel.sync.changes import RowWrite

# Column values by column name (snake_case).
Row = dict[str, Any]

# Runs for each authorized change, before it is stored. It may refuse the change by raising
# `ApiError`, amend `write.new`, or add rows with `batch.add_row`.
Rule = Callable[["Batch", "RowWrite"], Awaitable[None]]


class Entity:
    """A synced table. Defining one also adds its CHECK constraints and its revision index.

    Args:
        model: The table model.
        fields: The fields that clients write.
        server_fields: The fields that clients only read.
        list_references: The name of the table that each list-of-ids field refers to.
        rules: The rules that run for each change, in order.
    """

    def __init__(
        self,
        model: type[SyncedRow],
        fields: type[SQLModel],
        *,
        server_fields: type[SQLModel] = SQLModel,
        list_references: Mapping[str, str] | None = None,
        rules: Sequence[Rule] = (),
    ) -> None:
        self.model = model
        self.table = get_table(model)
        self.name = to_camel(str(self.table.name))
        self.rules = rules

        self.client_fields = get_declared_fields(fields)
        self.data_fields = self.client_fields | get_declared_fields(server_fields)
        self.row_fields = get_declared_fields(SyncedRow) | self.data_fields
        self.wire_names = {name: to_camel(name) for name in self.row_fields}
        self.defaults: Row = {
            name: field.default
            for name, field in self.row_fields.items()
            if not field.is_required()
        }
        self.references = {
            name: key.target_fullname.removesuffix(".id")
            for name in self.client_fields
            for key in self.table.c[name].foreign_keys
        } | dict(list_references or {})

        self.select_rows = select(*(self.table.c[name] for name in self.row_fields))
        self.select_rows_by_ids = CompiledQuery(
            self.select_rows.where(self.table.c.id == any_(bindparam("ids")))
        )
        self._values_adapter: TypeAdapter[Row] = TypeAdapter(
            build_partial_schema(f"{model.__name__}Values", self.row_fields)
        )

        add_check_constraints(model)
        Index(None, self.table.c.home_id, self.table.c.revision)
        _entities_by_model[model] = self

    def validate_values(self, values: Row) -> Row:
        """Validate column values that server code is about to write."""
        return self._values_adapter.validate_python(values, by_name=True)

    def __repr__(self) -> str:
        return f"Entity({self.name})"


_entities_by_model: dict[type[SQLModel], Entity] = {}


def get_entity(model: type[SQLModel]) -> Entity:
    """Return the entity of `model`, for a rule, which cannot import the entity that lists it."""
    return _entities_by_model[model]
