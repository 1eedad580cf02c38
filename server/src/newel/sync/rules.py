"""Rules that several entities share."""

from newel.sync.batch import Batch
from newel.sync.changes import RowWrite
from newel.sync.entity import Rule


def build_author_rule(field_name: str) -> Rule:
    """Build a rule that stores the id of the user who creates a row in `field_name`."""

    async def set_author(batch: Batch, write: RowWrite) -> None:
        if write.old is None and write.new[field_name] is None:
            write.new[field_name] = batch.actor.user_id

    return set_author
