"""The vocabulary of `newel.access.policies`."""

from collections.abc import Callable, Set
from dataclasses import dataclass
from uuid import UUID

from newel.sync.changes import RowWrite
from newel.sync.entity import Row

# Takes the contractor's user id and a row of one of their projects.
RowCondition = Callable[[UUID, Row], bool]


@dataclass(frozen=True)
class ContractorGrant:
    """What a contractor may do with an entity, within the projects that they were invited to."""

    readable_fields: Set[str]
    can_read: RowCondition = lambda user_id, row: True
    creatable_fields: Set[str] = frozenset()
    updatable_fields: Set[str] = frozenset()
    can_update: RowCondition = lambda user_id, row: False


@dataclass(frozen=True)
class PaidFeature:
    """Writes that need a paid plan, and the error code that refuses them without one."""

    error_code: str
    is_used_by: Callable[[RowWrite], bool] = lambda write: True


@dataclass(frozen=True)
class Policy:
    """Who may access an entity. The default: homeowners, on any plan, and no contractor."""

    can_homeowners_write: bool = True
    paid_features: tuple[PaidFeature, ...] = ()
    # Fields that stay writable in a read-only project, so that it can be closed.
    closing_fields: Set[str] = frozenset()
    contractor: ContractorGrant | None = None
