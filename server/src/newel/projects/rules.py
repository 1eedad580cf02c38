from newel.errors import ConflictError
from newel.projects.models import OPEN_PROJECT_STATUSES, Phase, PhaseStatus, ProjectStatus
from newel.sync.batch import Batch
from newel.sync.changes import RowWrite
from newel.sync.entity import Row


def is_project_open(project: Row | None) -> bool:
    return (
        project is not None
        and project["deleted_at"] is None
        and project["status"] in OPEN_PROJECT_STATUSES
    )


async def set_creation_time(batch: Batch, write: RowWrite) -> None:
    if write.old is None and write.new["created_at"] is None:
        write.new["created_at"] = batch.transaction.now


async def check_phases_done(batch: Batch, write: RowWrite) -> None:
    if write.new["status"] != ProjectStatus.COMPLETED or "status" not in write.changed_fields:
        return
    phases = await batch.list_rows(Phase, "project_id", write.id)
    unfinished_count = sum(phase["status"] != PhaseStatus.DONE for phase in phases)
    if unfinished_count:
        raise ConflictError(
            "phases_not_done", f"project {write.id} has {unfinished_count} unfinished phases"
        )
