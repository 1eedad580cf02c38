from newel.errors import InvalidRequestError
from newel.projects.entities import PHASE
from newel.sync.batch import Batch
from newel.sync.changes import RowWrite

MAX_DURATION_DAYS = 365


async def check_proposal(batch: Batch, write: RowWrite) -> None:
    """Refuse what no schedule could fit. One that merely stopped fitting is kept, and shown so."""
    if write.old is not None:
        return
    proposal = write.new
    duration_days = (proposal["new_end"] - proposal["new_start"]).days + 1
    if not 1 <= duration_days <= MAX_DURATION_DAYS:
        raise InvalidRequestError(
            "invalid_request",
            f"newStart to newEnd must span 1 to {MAX_DURATION_DAYS} days, got {duration_days}",
        )
    phase = batch.get_row(PHASE, proposal["phase_id"])
    if phase is None or phase["project_id"] != proposal["project_id"]:
        raise InvalidRequestError(
            "invalid_reference",
            f"phase {proposal['phase_id']} is not in project {proposal['project_id']}",
        )
