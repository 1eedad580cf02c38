"""Reads schema.org Order and ParcelDelivery markup, as JSON-LD or microdata."""

import json
from collections.abc import Iterable
from datetime import date

from selectolax.lexbor import LexborHTMLParser, LexborNode

from newel.mailbox.parsing.carriers import find_named_carrier
from newel.mailbox.parsing.types import Extraction, OrderStatus

MAX_PROPERTY_COUNT = 200
MAX_VALUE_LENGTH = 100

STATUS_BY_ENUMERATION_MEMBER = {
    "Processing": OrderStatus.ORDERED,
    "PaymentDue": OrderStatus.ORDERED,
    "InTransit": OrderStatus.SHIPPED,
    "PickupAvailable": OrderStatus.SHIPPED,
    "Delivered": OrderStatus.DELIVERED,
    "Problem": OrderStatus.DELAYED,
    "Cancelled": OrderStatus.CANCELLED,
}


def read_markup(tree: LexborHTMLParser) -> tuple[object, ...]:
    """Returns each valid JSON-LD block, then each microdata property as a one-key object."""
    markup: list[object] = []
    for script in tree.css('script[type="application/ld+json"]'):
        try:
            markup.append(json.loads(script.text(), strict=False))
        except (ValueError, RecursionError):
            continue
    for node in tree.css("[itemprop]")[:MAX_PROPERTY_COUNT]:
        markup.append({node.attributes.get("itemprop"): _read_microdata_value(node)})
    return tuple(markup)


def extract_from_markup(markup: Iterable[object]) -> Extraction:
    properties = _collect_properties(markup)
    carrier_name = properties.get("carrier") or properties.get("provider")
    carrier = find_named_carrier(carrier_name or "")
    status_member = properties.get("orderStatus", "").rpartition("/")[2]
    arrival = properties.get("expectedArrivalUntil") or properties.get("expectedArrivalFrom")
    return Extraction(
        vendor=properties.get("merchant") or properties.get("seller"),
        order_number=properties.get("orderNumber", "").lstrip("#") or None,
        status=STATUS_BY_ENUMERATION_MEMBER.get(
            status_member.removeprefix("OrderStatus").removeprefix("Order")
        ),
        tracking_number=properties.get("trackingNumber", "").replace(" ", "") or None,
        carrier=carrier.name if carrier else carrier_name,
        delivery_estimate=_parse_iso_date(arrival or ""),
    )


def _read_microdata_value(node: LexborNode) -> str:
    if "itemscope" in node.attributes:
        node = node.css_first('[itemprop="name"]') or node
    attributes = node.attributes
    value = attributes.get("content") or attributes.get("datetime")
    if node.tag == "link":
        value = attributes.get("href")
    return (value or node.text(deep=False))[:MAX_VALUE_LENGTH]


def _collect_properties(markup: Iterable[object]) -> dict[str, str]:
    """Maps each property name to its first value at any depth; an object stands for its name."""
    properties: dict[str, str] = {}
    stack = list(markup)[::-1]
    while stack:
        entry = stack.pop()
        if isinstance(entry, list):
            stack.extend(reversed(entry))
        elif isinstance(entry, dict):
            stack.extend(reversed(entry.values()))
            for name, value in entry.items():
                scalar = value.get("name") if isinstance(value, dict) else value
                text = str(scalar).strip() if isinstance(scalar, str | int) else ""
                if text and text.isprintable():
                    properties.setdefault(name, text[:MAX_VALUE_LENGTH])
    return properties


def _parse_iso_date(value: str) -> date | None:
    try:
        return date.fromisoformat(value[:10])
    except ValueError:
        return None
