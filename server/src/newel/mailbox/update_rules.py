"""What a message changes in an item. It never changes a cost."""

from datetime import date

from newel.checklist.models import Item, ItemStatus
from newel.mailbox.parsing.types import Extraction, OrderStatus

# Item values as text, by field name: the form in which a change is stored for Undo.
ItemValues = dict[str, str | None]

STATUS_SEQUENCE = list(ItemStatus)
ITEM_STATUS_BY_ORDER_STATUS = {
    OrderStatus.ORDERED: ItemStatus.ORDERED,
    OrderStatus.DELAYED: ItemStatus.ORDERED,
    OrderStatus.SHIPPED: ItemStatus.SHIPPED,
    OrderStatus.DELIVERED: ItemStatus.DELIVERED,
}
ORDER_FIELDS = ("order_number", "order_date", "tracking_number", "carrier", "delivery_estimate")


def has_arrived(item: Item) -> bool:
    return item.status in (ItemStatus.DELIVERED, ItemStatus.INSTALLED)


def read_item_value(item: Item, field: str) -> str | None:
    return _to_text(getattr(item, field))


def build_notice_update(
    item: Item, extraction: Extraction, sent_on: date | None, *, is_superseded: bool
) -> ItemValues:
    """Return the values that a notice changes. `is_superseded`: a newer one matched `item`."""
    was_cancelled_since = is_superseded and item.status is ItemStatus.TO_ORDER
    if has_arrived(item) or was_cancelled_since:
        return {}

    status = ITEM_STATUS_BY_ORDER_STATUS[extraction.status or OrderStatus.ORDERED]
    step_count = STATUS_SEQUENCE.index(status) - STATUS_SEQUENCE.index(item.status)
    is_outdated = is_superseded or (step_count < 0 and extraction.status is not OrderStatus.DELAYED)
    replacements = {
        "order_number": extraction.order_number,
        "tracking_number": extraction.tracking_number,
        "carrier": extraction.carrier,
        "delivery_estimate": extraction.delivery_estimate,
    }
    defaults = {
        "vendor": extraction.vendor,
        "order_date": sent_on if extraction.status is OrderStatus.ORDERED else None,
    }
    values: dict[str, object] = {"status": status} if step_count > 0 else {}
    for field, value in (replacements | defaults).items():
        may_replace = field in replacements and not is_outdated
        if value is not None and (may_replace or not getattr(item, field)):
            values[field] = value
    return _keep_differences(item, values)


def build_cancellation_update(item: Item) -> ItemValues:
    """Return the values that put `item` back on the list to order."""
    if has_arrived(item):
        return {}
    return _keep_differences(item, {"status": ItemStatus.TO_ORDER, **dict.fromkeys(ORDER_FIELDS)})


def build_undo_update(
    item: Item, previous_values: ItemValues, new_values: ItemValues
) -> ItemValues:
    """Return the previous value of each field that nobody has changed since."""
    return {
        field: previous_values[field]
        for field, value in new_values.items()
        if read_item_value(item, field) == value
    }


def _keep_differences(item: Item, values: dict[str, object]) -> ItemValues:
    texts = {field: _to_text(value) for field, value in values.items()}
    return {field: text for field, text in texts.items() if text != read_item_value(item, field)}


def _to_text(value: object) -> str | None:
    return None if value is None else str(value)
