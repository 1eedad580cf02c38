"""The values that the parsing modules exchange."""

from dataclasses import dataclass
from datetime import date, datetime
from enum import StrEnum


class UnreadableMailError(ValueError):
    """The message has no text, or its MIME structure exceeds the parser's limits."""


class OrderStatus(StrEnum):
    ORDERED = "ordered"
    SHIPPED = "shipped"
    DELIVERED = "delivered"
    DELAYED = "delayed"
    CANCELLED = "cancelled"


@dataclass(frozen=True)
class Extraction:
    """What a message says about an order. A field that it does not state is None."""

    vendor: str | None = None
    order_number: str | None = None
    status: OrderStatus | None = None
    tracking_number: str | None = None
    carrier: str | None = None
    delivery_estimate: date | None = None

    @property
    def is_about_order(self) -> bool:
        return self.status is not None or self.order_number is not None


@dataclass(frozen=True)
class Document:
    """One rendering (HTML or plain text) of a message, reduced to lines of text."""

    subject: str
    sender_name: str
    sender_address: str
    sent_at: datetime
    # False if the message has no date of its own, and `sent_at` is when it was received.
    is_dated: bool
    text: str
    links: tuple[str, ...] = ()
    # schema.org objects from JSON-LD and microdata.
    markup: tuple[object, ...] = ()

    @property
    def sender_domain(self) -> str:
        return self.sender_address.rpartition("@")[2]

    @property
    def full_text(self) -> str:
        return f"{self.subject}\n{self.text}"


@dataclass(frozen=True)
class ParsedMail:
    # The outermost From address: for a forward, the person who forwarded it.
    from_address: str
    # The message inside any forwards.
    original: Document
    extraction: Extraction
