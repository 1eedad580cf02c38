"""Checks that every id in a change names a row that the actor may read in the same home."""

from collections.abc import Iterator
from uuid import UUID

from newel.access.reads import can_read_row
from newel.access.service import has_joined_home
from newel.entities import ENTITIES_BY_TABLE_NAME
from newel.errors import InvalidRequestError
from newel.sync.batch import Batch
from newel.sync.changes import Change
from newel.users.queries import is_user_deleted


def iterate_references(change: Change) -> Iterator[tuple[str, str, UUID]]:
    """Yield the field name, the target's table name and the id of each reference in `change`."""
    for field_name, table_name in change.entity.references.items():
        value = change.values.get(field_name)
        if value is not None:
            for row_id in value if isinstance(value, list) else (value,):
                yield field_name, table_name, row_id


async def check_references(batch: Batch, change: Change) -> None:
    for field_name, table_name, row_id in iterate_references(change):
        if not await _is_valid_reference(batch, table_name, row_id):
            raise InvalidRequestError(
                "invalid_reference",
                f"{change.entity.name}.{change.entity.wire_names[field_name]} refers to "
                f"{row_id}, which is not in home {batch.home_id}",
            )


async def _is_valid_reference(batch: Batch, table_name: str, row_id: UUID) -> bool:
    if table_name == "user_account":
        has_joined = await has_joined_home(batch.transaction, row_id, batch.home_id)
        # The entity's rule clears a deleted user. A refusal could never be retried successfully.
        return has_joined or await is_user_deleted(batch.transaction, row_id)
    entity = ENTITIES_BY_TABLE_NAME[table_name]
    row = batch.get_row(entity, row_id)
    access = batch.actor.access
    return row is not None and (access is None or can_read_row(access, entity, row))
