from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from newel.fields import MAX_LIST_LENGTH
from newel.mailbox.models import MailOutcome, ParseStatus
from newel.mailbox.parsing.types import OrderStatus
from newel.schemas import ApiModel


class MailboxSummary(ApiModel):
    address: str
    verified_sender: str = Field(description="Mail from any other address is held.")
    attention_count: int


class ExtractedOrder(ApiModel):
    vendor: str | None
    order_number: str | None
    status: OrderStatus | None
    tracking_number: str | None
    carrier: str | None
    delivery_estimate: date | None


class OrderField(StrEnum):
    """The item fields that mail can change, in display order. A name is the model's field."""

    STATUS = "status"
    DELIVERY_ESTIMATE = "deliveryEstimate"
    TRACKING_NUMBER = "trackingNumber"
    CARRIER = "carrier"
    ORDER_NUMBER = "orderNumber"
    ORDER_DATE = "orderDate"
    VENDOR = "vendor"


class OrderFieldChange(ApiModel):
    field: OrderField
    previous_value: str | None
    new_value: str | None


class MatchedItem(ApiModel):
    id: UUID
    name: str
    project_name: str
    changes: list[OrderFieldChange]


class SuggestedItem(ApiModel):
    id: UUID
    name: str
    project_name: str
    vendor: str | None


class MessageSummary(ApiModel):
    id: UUID
    received_at: datetime
    sent_at: datetime | None
    sender_address: str
    subject: str
    parse_status: ParseStatus
    outcome: MailOutcome
    needs_attention: bool
    extracted: ExtractedOrder
    items: list[MatchedItem] = Field(default_factory=list)
    suggestions: list[SuggestedItem] = Field(default_factory=list)


class MessageDetail(MessageSummary):
    text: str


class MessagePage(ApiModel):
    messages: list[MessageSummary]
    next_offset: int | None


class ItemSelection(ApiModel):
    item_ids: list[UUID] = Field(min_length=1, max_length=MAX_LIST_LENGTH)
