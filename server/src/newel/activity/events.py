"""Selects the writes that belong in the log: those of dates, order status and money."""

from collections.abc import Iterator
from dataclasses import dataclass

from newel.activity.models import ActivityKind
from newel.budget.entities import EXPENSE, LABOR_ENTRY, LABOR_PAYMENT
from newel.checklist.entities import ITEM
from newel.projects.entities import PHASE, PROJECT
from newel.proposals.entities import DATE_PROPOSAL
from newel.sync.changes import RowWrite
from newel.sync.entity import Entity


@dataclass(frozen=True, slots=True)
class ActivityEvent:
    kind: ActivityKind
    old_value: object
    new_value: object


_FIELD_KINDS: dict[Entity, dict[str, ActivityKind]] = {
    PROJECT: {
        "start_date": ActivityKind.PROJECT_START,
        "budget_total": ActivityKind.BUDGET_TOTAL,
        "contingency_pct": ActivityKind.BUDGET_CONTINGENCY,
    },
    PHASE: {
        "order": ActivityKind.PHASE_ORDER,
        "duration_days": ActivityKind.PHASE_DURATION,
        "lag_days": ActivityKind.PHASE_LAG,
    },
    ITEM: {
        "status": ActivityKind.ITEM_STATUS,
        "delivery_estimate": ActivityKind.ITEM_DELIVERY,
        "lead_time_days": ActivityKind.ITEM_LEAD_TIME,
        "est_cost": ActivityKind.ITEM_ESTIMATE,
        "actual_cost": ActivityKind.ITEM_PRICE,
    },
    EXPENSE: {"amount": ActivityKind.EXPENSE_AMOUNT},
    LABOR_ENTRY: {"estimate": ActivityKind.LABOR_AMOUNT},
    LABOR_PAYMENT: {"amount": ActivityKind.LABOR_AMOUNT},
}

# The kind for a row that appears, the kind for one that disappears, and the field to record.
_EXISTENCE_KINDS: dict[Entity, tuple[ActivityKind, ActivityKind, str]] = {
    PHASE: (ActivityKind.PHASE_ADDED, ActivityKind.PHASE_REMOVED, "duration_days"),
    EXPENSE: (ActivityKind.EXPENSE_ADDED, ActivityKind.EXPENSE_REMOVED, "amount"),
    LABOR_ENTRY: (ActivityKind.LABOR_ADDED, ActivityKind.LABOR_REMOVED, "estimate"),
    LABOR_PAYMENT: (ActivityKind.LABOR_ADDED, ActivityKind.LABOR_REMOVED, "amount"),
}


def iterate_events(write: RowWrite) -> Iterator[ActivityEvent]:
    old, new = write.old, write.new
    if write.entity is DATE_PROPOSAL:
        if old is None or old["status"] != new["status"]:
            kind = ActivityKind(f"proposal_{new['status']}")
            yield ActivityEvent(kind, new["new_start"], new["new_end"])
    elif old is None or old["deleted_at"] or new["deleted_at"]:
        yield from _iterate_existence_events(write)
    else:
        for field_name, kind in _FIELD_KINDS.get(write.entity, {}).items():
            if old[field_name] != new[field_name]:
                yield ActivityEvent(kind, old[field_name], new[field_name])


def _iterate_existence_events(write: RowWrite) -> Iterator[ActivityEvent]:
    was_present = write.old is not None and write.old["deleted_at"] is None
    is_present = write.new["deleted_at"] is None
    if write.entity in _EXISTENCE_KINDS and was_present != is_present:
        added_kind, removed_kind, field_name = _EXISTENCE_KINDS[write.entity]
        yield ActivityEvent(added_kind if is_present else removed_kind, None, write.new[field_name])
