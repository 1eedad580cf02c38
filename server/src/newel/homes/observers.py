from newel.homes.entities import HOME
from newel.homes.notifications import notify_members
from newel.projects.entities import PROJECT
from newel.projects.rules import is_project_open
from newel.sync.changes import MergeResult, Observer, RowWrite
from newel.transaction import Transaction


async def announce_listing_changes(transaction: Transaction, result: MergeResult) -> None:
    if any(_affects_listing(write) for write in result.writes):
        await notify_members(transaction, result.home_id)


def _affects_listing(write: RowWrite) -> bool:
    if write.entity is PROJECT:
        # Open projects decide a free plan's capabilities, and deleted ones a contractor's access.
        is_open_changed = is_project_open(write.old) != is_project_open(write.new)
        return is_open_changed or "deleted_at" in write.changed_fields
    return write.entity is HOME


OBSERVERS: list[Observer] = [announce_listing_changes]
