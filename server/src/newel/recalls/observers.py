from newel.recalls.jobs import check_home_recalls
from newel.recalls.service import PRODUCT_ENTITIES, mark_home_unchecked
from newel.sync.changes import ActorSource, MergeResult, Observer, RowWrite
from newel.transaction import Transaction

_INPUT_FIELDS = frozenset({"brand", "model_number", "dismissed_recall_numbers", "deleted_at"})


async def request_recall_check(transaction: Transaction, result: MergeResult) -> None:
    # The check writes `recall_status` itself, so only a device's write of it counts.
    is_from_device = result.actor.source == ActorSource.APP
    fields = _INPUT_FIELDS | {"recall_status"} if is_from_device else _INPUT_FIELDS
    if any(_has_model(write) and write.changed_fields & fields for write in result.writes):
        await mark_home_unchecked(transaction, result.home_id)
        transaction.enqueue_job(check_home_recalls.__name__, result.home_id)


def _has_model(write: RowWrite) -> bool:
    rows = (write.old, write.new)
    return write.entity in PRODUCT_ENTITIES and any(row and row["model_number"] for row in rows)


OBSERVERS: list[Observer] = [request_recall_check]
