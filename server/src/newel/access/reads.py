"""Decides which rows and fields a member may read. No plan restricts reading."""

from uuid import UUID

from newel.access.home_access import HomeAccess
from newel.access.policies import POLICIES
from newel.access.policy import ContractorGrant
from newel.homes.entities import HOME
from newel.projects.entities import PROJECT
from newel.sync.entity import Entity, Row


def get_project_id(entity: Entity, row: Row) -> UUID | None:
    return row.get("id" if entity is PROJECT else "project_id")


def can_read_row(access: HomeAccess, entity: Entity, row: Row) -> bool:
    """Return whether `access` may read `row`, a row of its home."""
    if not access.is_contractor:
        return True
    grant = POLICIES[entity].contractor
    is_in_scope = entity is HOME or get_project_id(entity, row) in access.project_ids
    return grant is not None and is_in_scope and grant.can_read(access.user_id, row)


def filter_readable_rows(access: HomeAccess, entity: Entity, rows: list[Row]) -> list[Row]:
    """Return the rows that `access` may read, with each hidden field at its default."""
    if not access.is_contractor:
        return rows
    grant = POLICIES[entity].contractor
    if grant is None:
        return []
    return [_redact_row(entity, grant, row) for row in rows if can_read_row(access, entity, row)]


def _redact_row(entity: Entity, grant: ContractorGrant, row: Row) -> Row:
    visible_fields = ("id", "home_id", "revision", "deleted_at", *grant.readable_fields)
    wire_names = {entity.wire_names[name] for name in visible_fields}
    return {
        **entity.defaults,
        **{name: row[name] for name in visible_fields},
        "timestamps": {name: ms for name, ms in row["timestamps"].items() if name in wire_names},
    }
