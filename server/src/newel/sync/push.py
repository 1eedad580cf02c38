"""Applies the mutations of a device."""

from uuid import UUID

from sqlalchemy import Uuid, bindparam, func, select
from sqlalchemy.dialects.postgresql import ARRAY, insert

from newel.access.home_access import HomeAccess
from newel.compiled_query import CompiledQuery
from newel.sync.changes import Actor, MergeResult
from newel.sync.merge import ChangeGroup, merge_groups
from newel.sync.models import AppliedMutation
from newel.sync.schemas import Mutation
from newel.tables import get_table
from newel.transaction import Transaction

_log = get_table(AppliedMutation)

_RECORD_MUTATIONS = CompiledQuery(
    insert(_log)
    .from_select(
        ["home_id", "id", "applied_at"],
        select(
            bindparam("home_id", type_=Uuid),
            func.unnest(bindparam("ids", type_=ARRAY(Uuid))),
            func.now(),
        ),
    )
    .on_conflict_do_nothing()
    .returning(_log.c.id)
)


async def push_mutations(
    transaction: Transaction, access: HomeAccess, mutations: list[Mutation]
) -> MergeResult:
    """Merge those of `mutations` that are new. `access` must hold the lock of its home."""
    parameters = {"home_id": access.home_id, "ids": [mutation.id for mutation in mutations]}
    new_ids: set[UUID] = {
        row["id"] for row in await transaction.run_query(_RECORD_MUTATIONS, parameters)
    }
    groups = []
    for mutation in mutations:
        changes = [change.to_change() for change in mutation.changes]
        groups.append(ChangeGroup(changes, mutation.id, mutation.id not in new_ids))
        new_ids.discard(mutation.id)
    return await merge_groups(transaction, access.head, groups, Actor.from_access(access))
