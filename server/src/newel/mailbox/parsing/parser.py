"""The parser's entry point."""

from dataclasses import replace
from datetime import datetime
from typing import TypeVar

from newel.mailbox.parsing.carrier_detection import find_carrier
from newel.mailbox.parsing.estimate import find_delivery_estimate
from newel.mailbox.parsing.forwards import MAX_FORWARD_DEPTH, unwrap_forwards
from newel.mailbox.parsing.layout import simplify_layout
from newel.mailbox.parsing.mime import (
    find_attached_message,
    read_documents,
    read_message,
    read_sender,
    read_sent_at,
)
from newel.mailbox.parsing.order_number import find_order_number
from newel.mailbox.parsing.relevance import is_about_own_order, is_other_kind_of_mail, is_refund
from newel.mailbox.parsing.schema_org import extract_from_markup
from newel.mailbox.parsing.status import find_hinted_status, find_stated_status
from newel.mailbox.parsing.tracking_number import find_tracking_number
from newel.mailbox.parsing.types import (
    Document,
    Extraction,
    OrderStatus,
    ParsedMail,
    UnreadableMailError,
)
from newel.mailbox.parsing.vendor import find_vendor

T = TypeVar("T")


def parse_mail(raw: bytes, received_at: datetime) -> ParsedMail:
    """Parses the message in `raw`. `received_at` dates a message that carries no date.

    Raises UnreadableMailError if it has no text or its MIME structure exceeds the limits.
    """
    message = read_message(raw)
    _, from_address = read_sender(message)
    sent_at = received_at
    for _ in range(MAX_FORWARD_DEPTH):
        attached = find_attached_message(message)
        if attached is None:
            break
        sent_at = read_sent_at(message) or sent_at
        message = attached

    documents = [unwrap_forwards(document) for document in read_documents(message, sent_at)]
    extraction = _extract_fields([replace(d, text=simplify_layout(d.text)) for d in documents])
    if not documents[0].text and extraction.status is None:
        raise UnreadableMailError("Message has no text or HTML body")
    return ParsedMail(from_address, documents[0], extraction)


def _extract_fields(documents: list[Document]) -> Extraction:
    """Takes each field from the markup, or else from the first rendering that has it."""
    primary = documents[0]
    if is_other_kind_of_mail(primary):
        return Extraction()

    markup = extract_from_markup(primary.markup)
    order_number = _get_first(markup.order_number, *map(find_order_number, documents))
    tracking_number = _get_first(
        markup.tracking_number, *(find_tracking_number(d, order_number) for d in documents)
    )
    if not (order_number or tracking_number or is_about_own_order(primary)):
        return Extraction()

    status = _find_status(documents, markup.status, has_tracking_number=bool(tracking_number))
    if is_refund(primary) and status is not OrderStatus.CANCELLED:
        status = None
    estimate = None
    if status not in (OrderStatus.DELIVERED, OrderStatus.CANCELLED) and not is_refund(primary):
        estimates = (find_delivery_estimate(d, status or OrderStatus.ORDERED) for d in documents)
        estimate = _get_first(markup.delivery_estimate, *estimates)
    if status is None and order_number and estimate:
        status = OrderStatus.ORDERED
    if status is None and order_number is None:
        return Extraction()

    return Extraction(
        vendor=_get_first(markup.vendor, *map(find_vendor, documents)),
        order_number=order_number,
        status=status,
        tracking_number=tracking_number,
        carrier=_get_first(markup.carrier, *(find_carrier(d, tracking_number) for d in documents)),
        delivery_estimate=estimate,
    )


def _find_status(
    documents: list[Document], markup_status: OrderStatus | None, *, has_tracking_number: bool
) -> OrderStatus | None:
    # Markup has no member for "delayed", and stores leave it stale, so the wording comes first.
    status = _get_first(
        *map(find_stated_status, documents), markup_status, *map(find_hinted_status, documents)
    )
    if has_tracking_number and status in (None, OrderStatus.ORDERED):
        return OrderStatus.SHIPPED
    return status


def _get_first(*values: T | None) -> T | None:
    return next((value for value in values if value is not None), None)
