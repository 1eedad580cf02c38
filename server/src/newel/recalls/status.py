"""The recall fields of a product, given its matches and the user's decisions."""

from newel.checklist.product_fields import RecallStatus
from newel.sync.entity import Row


def decide_recall_fields(product: Row, matched_numbers: list[str]) -> Row:
    """Return the `recall_status` and `recall_numbers` that `product` should have."""
    if product["recall_status"] == RecallStatus.CONFIRMED:
        known_numbers = set(product["recall_numbers"])
        if not _has_model_changed_since_confirmation(product):
            # A change of the data never withdraws a recall that the user verified.
            numbers = sorted(known_numbers.union(matched_numbers))
            return {"recall_status": RecallStatus.CONFIRMED, "recall_numbers": numbers}
        if known_numbers.intersection(matched_numbers):
            return {"recall_status": RecallStatus.CONFIRMED, "recall_numbers": matched_numbers}
    has_open_match = bool(set(matched_numbers) - set(product["dismissed_recall_numbers"]))
    status = RecallStatus.POSSIBLE if has_open_match else RecallStatus.NONE
    return {"recall_status": status, "recall_numbers": matched_numbers}


def _has_model_changed_since_confirmation(product: Row) -> bool:
    timestamps: dict[str, int] = product["timestamps"]
    changed_at = max(timestamps.get("brand", 0), timestamps.get("modelNumber", 0))
    return changed_at > timestamps.get("recallStatus", 0)
