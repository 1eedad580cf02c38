from newel.errors import InvalidRequestError
from newel.sync.batch import Batch
from newel.sync.changes import RowWrite


async def refuse_deletion(batch: Batch, write: RowWrite) -> None:
    if write.new["deleted_at"] is not None:
        raise InvalidRequestError(
            "invalid_request", "deletedAt cannot be set on a home; use DELETE /homes/{homeId}"
        )
