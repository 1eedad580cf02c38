"""The values that pass through the merge: changes in, row writes out."""

from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass
from enum import StrEnum
from typing import TYPE_CHECKING, Self
from uuid import UUID

from newel.sync.entity import Entity, Row

if TYPE_CHECKING:
    from newel.access.home_access import HomeAccess
    from newel.transaction import Transaction


@dataclass(frozen=True, slots=True)
class Change:
    entity: Entity
    is_create: bool
    id: UUID
    values: Row
    # By wire name. None marks a write by the server, which replaces whatever is stored.
    timestamps: dict[str, int] | None


def create_row(entity: Entity, row_id: UUID, /, **values: object) -> Change:
    """Build the server's creation of a row. Omitted fields take their defaults."""
    return Change(entity, True, row_id, entity.validate_values(values), None)


def update_row(entity: Entity, row_id: UUID, /, **values: object) -> Change:
    """Build the server's update of a row."""
    return Change(entity, False, row_id, entity.validate_values(values), None)


class ActorSource(StrEnum):
    APP = "app"
    MAILBOX = "mailbox"
    SERVER = "server"


@dataclass(frozen=True, slots=True)
class Actor:
    """The author of changes. Without `access` the changes are trusted and not authorized."""

    source: ActorSource
    user_id: UUID | None = None
    access: "HomeAccess | None" = None

    @classmethod
    def from_access(cls, access: "HomeAccess") -> Self:
        return cls(ActorSource.APP, access.user_id, access)


@dataclass(frozen=True, slots=True)
class RowWrite:
    """One change with the row before it (None for a create) and after it."""

    change: Change
    old: Row | None
    new: Row

    @property
    def entity(self) -> Entity:
        return self.change.entity

    @property
    def id(self) -> UUID:
        return self.change.id

    @property
    def changed_fields(self) -> set[str]:
        """The fields that differ from the old row or, for a create, from their defaults."""
        before = self.entity.defaults if self.old is None else self.old
        return {
            name
            for name in (*self.entity.data_fields, "deleted_at")
            if name not in before or before[name] != self.new[name]
        }


@dataclass(frozen=True, slots=True)
class MergeResult:
    home_id: UUID
    actor: Actor
    revision: int
    # The changes that altered a row, in order.
    writes: Sequence[RowWrite]
    # The final state of every row that a change named, altered or not.
    rows: dict[Entity, list[Row]]


# Runs inside the transaction, after the rows of a merge that altered any are written.
Observer = Callable[["Transaction", MergeResult], Awaitable[None]]
