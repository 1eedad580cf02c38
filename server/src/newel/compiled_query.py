"""Statements that are compiled once and then run by asyncpg directly.

SQLAlchemy's execution layer costs several times as much CPU as the driver, which matters for the
statements that every sync request runs. Others need not use this.
"""

from collections.abc import Callable, Mapping
from functools import cached_property
from typing import Any

from sqlalchemy import Insert, Select, Update
from sqlalchemy.dialects.postgresql.asyncpg import dialect
from sqlalchemy.sql.compiler import SQLCompiler

from newel.database import encode_json

_DIALECT = dialect(paramstyle="numeric_dollar", json_serializer=encode_json)  # type: ignore[no-untyped-call]


class CompiledQuery:
    """A statement with `bindparam` placeholders, for `Transaction.fetch_rows`.

    Results are as asyncpg decodes them, so an enum is a string that equals its member. The SQL
    must not depend on the parameters: write `== any_(bindparam(...))` instead of `in_`.
    """

    def __init__(self, statement: Select[Any] | Insert | Update) -> None:
        self._statement = statement

    @property
    def sql(self) -> str:
        return self._compiled.string

    def build_arguments(self, parameters: Mapping[str, Any]) -> list[Any]:
        """Return the positional arguments of `sql`, from `parameters` and its constants."""
        values = {**self._constants, **parameters}
        return [
            convert(values[name]) if convert else values[name] for name, convert in self._converters
        ]

    # Compiling waits for the first use, when every table that a foreign key names is defined.
    @cached_property
    def _compiled(self) -> SQLCompiler:
        return self._statement.compile(dialect=_DIALECT)

    @cached_property
    def _constants(self) -> dict[str, Any]:
        return {
            name: bind.value for name, bind in self._compiled.binds.items() if not bind.required
        }

    @cached_property
    def _converters(self) -> list[tuple[str, Callable[[Any], Any] | None]]:
        binds = self._compiled.binds
        return [
            (name, binds[name].type.dialect_impl(_DIALECT).bind_processor(_DIALECT))
            for name in self._compiled.positiontup or ()
        ]
