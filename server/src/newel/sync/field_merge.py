"""Last write wins, per field."""

from uuid import UUID

from newel.sync.changes import Change
from newel.sync.entity import Row


def build_empty_row(change: Change, home_id: UUID) -> Row:
    """Build the row that the values of a create are merged into."""
    return {**change.entity.defaults, "id": change.id, "home_id": home_id, "timestamps": {}}


def merge_fields(row: Row, change: Change, now_ms: int) -> Row:
    """Return a copy of `row` with each value of `change` that is not older than the stored one."""
    timestamps = dict(row["timestamps"])
    merged = {**row, "timestamps": timestamps}
    for name, value in change.values.items():
        wire_name = change.entity.wire_names[name]
        stored = timestamps.get(wire_name, 0)
        # `stored` exceeds `now_ms` when a process with a faster clock wrote it. Clamping below it
        # would make an edit lose to a value that its device had seen.
        latest_allowed = max(now_ms, stored)
        if change.timestamps is None:
            timestamp = latest_allowed
        else:
            timestamp = min(change.timestamps.get(wire_name, 0), latest_allowed)
        if timestamp >= stored:
            merged[name] = value
            timestamps[wire_name] = timestamp
    return merged
