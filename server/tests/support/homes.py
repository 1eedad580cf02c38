"""Fills a home with one row of every entity."""

from uuid import UUID, uuid4

from newel.context import AppContext
from newel.entities import ENTITIES_BY_NAME, ENTITIES_BY_TABLE_NAME
from newel.sync.changes import Actor, ActorSource
from newel.sync.merge import write_changes
from newel.sync.schemas import Mutation
from newel.transaction import open_transaction
from tests.support.changes import MINIMAL_FIELDS, Json, build_create, build_mutation

RowIds = dict[str, str]


def build_linked_create(entity_name: str, row_ids: RowIds, row_id: object = None) -> Json:
    """Build a create whose project and required references are those in `row_ids`."""
    entity = ENTITIES_BY_NAME[entity_name]
    references = {
        entity.wire_names[field_name]: row_ids[ENTITIES_BY_TABLE_NAME[table_name].name]
        for field_name, table_name in entity.references.items()
        if field_name == "project_id" or field_name not in entity.defaults
    }
    return build_create(entity_name, row_id, **references)


async def fill_home(context: AppContext, home_id: UUID) -> RowIds:
    """Write the rows as the server, whatever the plan, and return their ids by entity name."""
    row_ids = {name: str(uuid4()) for name in MINIMAL_FIELDS}
    creates = [build_linked_create(name, row_ids, row_id) for name, row_id in row_ids.items()]
    mutation = Mutation.model_validate(build_mutation(*creates))
    async with open_transaction(context) as transaction:
        changes = [change.to_change() for change in mutation.changes]
        await write_changes(transaction, home_id, changes, Actor(ActorSource.SERVER))
    return row_ids | {"home": str(home_id)}
