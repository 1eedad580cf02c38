"""Merge rules that keep the quantity that was bought when another device recalculates it."""

from newel.checklist.models import ItemStatus
from newel.sync.batch import Batch
from newel.sync.changes import RowWrite

_QUANTITY_FIELDS = ("quantity", "unit")


async def keep_ordered_quantity(_batch: Batch, write: RowWrite) -> None:
    """Let the ordered quantity win over a recalculation, whichever of the two arrives first.

    The app writes `quantity` and `unit` together: with `status` when it orders the item, with
    `isQuantityManual` true when the user types them, and otherwise as a recalculation.
    """
    old, values = write.old, write.change.values
    if old is None or write.new["status"] == ItemStatus.TO_ORDER:
        return
    if any(name not in values for name in _QUANTITY_FIELDS) or values.get("is_quantity_manual"):
        return

    if "status" not in values:
        for name in (*_QUANTITY_FIELDS, "is_quantity_manual"):
            wire_name = write.entity.wire_names[name]
            write.new[name] = old[name]
            # A typed quantity that arrives later must not lose to the discarded timestamp.
            write.new["timestamps"][wire_name] = old["timestamps"].get(wire_name, 0)
    elif old["status"] == ItemStatus.TO_ORDER and not old["is_quantity_manual"]:
        write.new.update({name: values[name] for name in _QUANTITY_FIELDS})
