from newel.sync.batch import Batch
from newel.sync.changes import RowWrite
from newel.users.queries import is_user_deleted


async def clear_deleted_assignee(batch: Batch, write: RowWrite) -> None:
    """Keep, unassigned, a to-do that was assigned offline to an account that is now deleted."""
    assignee_id = write.new["assignee_id"]
    if assignee_id is None or "assignee_id" not in write.changed_fields:
        return
    if await is_user_deleted(batch.transaction, assignee_id):
        write.new["assignee_id"] = None
