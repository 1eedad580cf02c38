from uuid import UUID

from newel.access.reads import get_project_id
from newel.activity.events import ActivityEvent, iterate_events
from newel.activity.models import ActivityEntry, ActivityKind
from newel.budget.entities import EXPENSE
from newel.bulk_queries import build_bulk_insert
from newel.projects.entities import PROJECT
from newel.projects.models import Phase
from newel.proposals.entities import DATE_PROPOSAL
from newel.sync.changes import MergeResult, Observer, RowWrite
from newel.tables import get_table
from newel.transaction import Transaction

_INSERT_ENTRIES = build_bulk_insert(
    get_table(ActivityEntry), [name for name in ActivityEntry.model_fields if name != "id"]
)


async def record_activity(transaction: Transaction, result: MergeResult) -> None:
    entries = []
    for write, event in _list_events(result):
        subject_id, subject_name = await _identify_subject(transaction, write)
        entries.append(
            {
                "project_id": get_project_id(write.entity, write.new),
                "actor_id": result.actor.user_id,
                "source": result.actor.source,
                "kind": event.kind,
                "subject_id": subject_id,
                "subject_name": subject_name,
                "old_value": event.old_value,
                "new_value": event.new_value,
                "created_at": transaction.now,
            }
        )
    if entries:
        await transaction.run_query(_INSERT_ENTRIES, {"rows": entries})


def _list_events(result: MergeResult) -> list[tuple[RowWrite, ActivityEvent]]:
    new_project_ids = {
        write.id for write in result.writes if write.entity is PROJECT and write.old is None
    }
    events = []
    reordered_project_ids = set()
    for write in result.writes:
        project_id = get_project_id(write.entity, write.new)
        for event in iterate_events(write):
            if event.kind == ActivityKind.PHASE_ADDED and project_id in new_project_ids:
                continue
            # Moving one phase renumbers several, which is one event.
            if event.kind == ActivityKind.PHASE_ORDER:
                if project_id in reordered_project_ids:
                    continue
                reordered_project_ids.add(project_id)
            events.append((write, event))
    return events


async def _identify_subject(transaction: Transaction, write: RowWrite) -> tuple[UUID, str]:
    if write.entity is DATE_PROPOSAL:
        phase = await transaction.session.get_one(Phase, write.new["phase_id"])
        return phase.id, phase.name
    return write.id, write.new["description" if write.entity is EXPENSE else "name"]


OBSERVERS: list[Observer] = [record_activity]
