"""A home's head revision. Its row lock orders all writes to the home."""

from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, select

from newel.compiled_query import CompiledQuery
from newel.errors import HomeNotFoundError
from newel.homes.models import Home
from newel.sync.entity import Entity
from newel.tables import get_table
from newel.transaction import Transaction

_home = get_table(Home)
_is_requested_home = _home.c.id == bindparam("requested_home_id")

_LOCK_HEAD = CompiledQuery(
    select(_home.c.head_revision, _home.c.entity_revisions)
    .where(_is_requested_home)
    .with_for_update(key_share=True)
)
_UPDATE_HEAD = CompiledQuery(
    _home.update()
    .where(_is_requested_home)
    .values(
        head_revision=bindparam("head_revision"), entity_revisions=bindparam("entity_revisions")
    )
)


@dataclass(frozen=True, slots=True)
class HomeHead:
    home_id: UUID
    revision: int
    # The latest revision by entity name, which lets a pull skip the tables that did not change.
    entity_revisions: dict[str, int]


async def lock_head(transaction: Transaction, home_id: UUID) -> HomeHead:
    """Lock the home until `transaction` ends. Lock a home before any user."""
    rows = await transaction.fetch_rows(_LOCK_HEAD, {"requested_home_id": home_id})
    if not rows:
        raise HomeNotFoundError(home_id)
    return HomeHead(home_id, rows[0]["head_revision"], rows[0]["entity_revisions"])


async def advance_head(
    transaction: Transaction, head: HomeHead, entities: Iterable[Entity]
) -> None:
    revision = head.revision + 1
    parameters = {
        "requested_home_id": head.home_id,
        "head_revision": revision,
        "entity_revisions": head.entity_revisions | {entity.name: revision for entity in entities},
    }
    await transaction.run_query(_UPDATE_HEAD, parameters)
