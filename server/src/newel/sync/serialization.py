"""Encodes rows for the wire. They are already valid, so they skip the response models."""

from functools import cache
from typing import Any

import msgspec
from asyncpg import Record
from fastapi import Response
from sqlalchemy import Select, Text, cast, select

from newel.access.home_access import HomeAccess
from newel.access.reads import filter_readable_rows
from newel.sync.entity import Entity, Row


def serialize_rows(access: HomeAccess, rows: dict[Entity, list[Row]]) -> dict[str, list[Row]]:
    """Return what `access` may read of `rows`, in the shape of `EntityRows`."""
    serialized = {}
    for entity, entity_rows in rows.items():
        if readable_rows := filter_readable_rows(access, entity, entity_rows):
            wire_names = entity.wire_names
            serialized[entity.name] = [
                {wire_names[name]: value for name, value in row.items()} for row in readable_rows
            ]
    return serialized


def select_wire_columns(entity: Entity) -> Select[Any]:
    """Select the columns of `entity.select_rows`, with `timestamps` left as JSON text."""
    columns = entity.select_rows.selected_columns
    return select(*(cast(c, Text) if c is columns.timestamps else c for c in columns))


def serialize_records(entity: Entity, records: list[Record]) -> list[msgspec.Struct]:
    """Return every field of `records`, which `select_wire_columns` selected, by its wire name."""
    row_type = _define_wire_row(entity)
    rows = [row_type(*record) for record in records]
    for row in rows:
        row.timestamps = msgspec.Raw(row.timestamps)
    return rows


def build_json_response(body: dict[str, Any]) -> Response:
    return Response(msgspec.json.encode(body), media_type="application/json")


@cache
def _define_wire_row(entity: Entity) -> type[Any]:
    """Define a struct of the wire fields of `entity`, which is built faster than a dict."""
    return msgspec.defstruct(entity.name, entity.wire_names.values())
