"""Encodes rows for the wire. They are already valid, so they skip the response models."""

from typing import Any

import orjson
from asyncpg import Record
from fastapi import Response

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


def serialize_records(entity: Entity, records: list[Record]) -> list[Row]:
    """Return every field of `records`, which `entity.select_rows` selected, by its wire name."""
    wire_names = tuple(entity.wire_names.values())
    return [dict(zip(wire_names, record, strict=True)) for record in records]


def build_json_response(body: dict[str, Any]) -> Response:
    # `default` encodes asyncpg's subclass of UUID, which orjson does not recognize.
    content = orjson.dumps(body, default=str, option=orjson.OPT_UTC_Z)
    return Response(content, media_type="application/json")
