"""Decides which checklist items a message is about. A wrong match is worse than none."""

import re
from collections.abc import Sequence
from itertools import combinations

from newel.checklist.models import Item
from newel.mailbox.item_mentions import MessageWords
from newel.mailbox.item_names import is_same_vendor, tokenize_name
from newel.mailbox.parsing.types import Extraction, OrderStatus
from newel.mailbox.update_rules import has_arrived

MAX_SUGGESTION_COUNT = 3
MIN_NAME_OVERLAP = 0.5
# Higher than any score that a name and vendor can reach.
NUMBER_MATCH_SCORE = 10
# Small stores count their orders from 1001, so a shorter number needs the vendor to agree.
MIN_UNIQUE_ORDER_NUMBER_LENGTH = 7

PARTIAL_ORDER = re.compile(
    r"\b(?:part of your order|partial(?:ly)?|(?:some|one) of (?:the|your) items|remaining items?"
    r"|rest of your order|an item (?:in|from|on))\b",
    re.IGNORECASE,
)
ITEM_LIST = re.compile(r"\b(?:in this (?:shipment|package|delivery)|following item)", re.IGNORECASE)


def match_items(extraction: Extraction, text: str, items: Sequence[Item]) -> list[Item]:
    """Matches by tracking number, then order number, then name and vendor."""
    if tracked_items := [item for item in items if _has_tracking_number(item, extraction)]:
        return tracked_items
    matches = _match_untracked_items(extraction, text, items)
    return [item for item in matches if not _is_delivery_of_another_parcel(item, extraction)]


def suggest_items(extraction: Extraction, text: str, items: Sequence[Item]) -> list[Item]:
    """Returns the items that the message is most likely about, best first."""
    words = MessageWords(text)
    scores = [(_score_item(item, extraction, words), item) for item in items]
    ranked = sorted(scores, key=lambda entry: (-entry[0], entry[1].name))
    return [item for score, item in ranked[:MAX_SUGGESTION_COUNT] if score > 0]


def _match_untracked_items(extraction: Extraction, text: str, items: Sequence[Item]) -> list[Item]:
    words = MessageWords(text)
    if ordered_items := [item for item in items if _has_order_number(item, extraction)]:
        return _narrow_order(ordered_items, extraction, text, words)
    named_items = [item for item in items if _has_name_and_vendor(item, extraction, words)]
    return [] if _has_overlapping_names(named_items) else named_items


def _is_delivery_of_another_parcel(item: Item, extraction: Extraction) -> bool:
    return (
        extraction.status is OrderStatus.DELIVERED
        and bool(item.tracking_number and extraction.tracking_number)
        and not _has_tracking_number(item, extraction)
    )


def _normalize_number(number: str | None) -> str:
    return re.sub(r"[\W_]", "", number or "").upper()


def _is_same_number(first: str | None, second: str | None) -> bool:
    return bool(first and second) and _normalize_number(first) == _normalize_number(second)


def _has_tracking_number(item: Item, extraction: Extraction) -> bool:
    return _is_same_number(item.tracking_number, extraction.tracking_number)


def _has_order_number(item: Item, extraction: Extraction) -> bool:
    if not _is_same_number(item.order_number, extraction.order_number):
        return False
    is_unique = len(_normalize_number(item.order_number)) >= MIN_UNIQUE_ORDER_NUMBER_LENGTH
    is_vendor_unknown = not (item.vendor and extraction.vendor)
    return is_unique or is_vendor_unknown or is_same_vendor(item.vendor, extraction.vendor)


def _narrow_order(
    items: list[Item], extraction: Extraction, text: str, words: MessageWords
) -> list[Item]:
    """Returns the items of one order that the message covers."""
    # The order may hold goods that are not on the checklist, which a partial notice may be about.
    is_final = extraction.status in (OrderStatus.DELIVERED, OrderStatus.CANCELLED)
    if len(items) == 1 and not is_final:
        return items
    named_items = [item for item in items if words.has_name(item.name)]
    if PARTIAL_ORDER.search(text):
        return named_items
    is_disruption = extraction.status in (OrderStatus.DELAYED, OrderStatus.CANCELLED)
    return named_items if named_items and (is_disruption or ITEM_LIST.search(text)) else items


def _is_of_another_order(item: Item, extraction: Extraction) -> bool:
    has_both_numbers = bool(item.order_number and extraction.order_number)
    return has_both_numbers and not _has_order_number(item, extraction)


def _has_name_and_vendor(item: Item, extraction: Extraction, words: MessageWords) -> bool:
    return (
        not _is_of_another_order(item, extraction)
        and not has_arrived(item)
        and is_same_vendor(item.vendor, extraction.vendor)
        and words.has_name(item.name)
    )


def _has_overlapping_names(items: list[Item]) -> bool:
    """True if one line of the message could stand for two items, such as "Tile" and "Wall tile"."""
    names = [set(tokenize_name(item.name)) for item in items]
    return any(first <= second or second <= first for first, second in combinations(names, 2))


def _score_item(item: Item, extraction: Extraction, words: MessageWords) -> float:
    overlap = words.measure_overlap(item.name)
    name_score = (overlap + words.has_name(item.name)) if overlap >= MIN_NAME_OVERLAP else 0
    if _has_tracking_number(item, extraction) or _has_order_number(item, extraction):
        return NUMBER_MATCH_SCORE + name_score
    if has_arrived(item) or _is_of_another_order(item, extraction):
        return 0
    if is_same_vendor(item.vendor, extraction.vendor):
        return name_score + 1
    return name_score / 2 if item.vendor and extraction.vendor else name_score
