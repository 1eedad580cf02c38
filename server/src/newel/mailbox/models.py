from datetime import date, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from newel.fields import build_enum_type
from newel.mailbox.parsing.types import Extraction, OrderStatus
from newel.tables import TableModel, add_check_constraints


class ParseStatus(StrEnum):
    PENDING = "pending"
    MATCHED = "matched"
    UNMATCHED = "unmatched"
    FAILED = "failed"


class MailOutcome(StrEnum):
    """What became of a message. Each outcome belongs to one `ParseStatus`."""

    PENDING = "pending"
    UPDATED = "updated"
    UNCHANGED = "unchanged"
    CANCELLATION_REQUESTED = "cancellation_requested"
    NO_MATCH = "no_match"
    OTHER_SENDER = "other_sender"
    DUPLICATE = "duplicate"
    NOT_AN_ORDER = "not_an_order"
    UNDONE = "undone"
    UNREADABLE = "unreadable"


PARSE_STATUS_BY_OUTCOME = {
    MailOutcome.PENDING: ParseStatus.PENDING,
    MailOutcome.UPDATED: ParseStatus.MATCHED,
    MailOutcome.UNCHANGED: ParseStatus.MATCHED,
    MailOutcome.CANCELLATION_REQUESTED: ParseStatus.MATCHED,
    MailOutcome.NO_MATCH: ParseStatus.UNMATCHED,
    MailOutcome.OTHER_SENDER: ParseStatus.UNMATCHED,
    MailOutcome.DUPLICATE: ParseStatus.UNMATCHED,
    MailOutcome.NOT_AN_ORDER: ParseStatus.UNMATCHED,
    MailOutcome.UNDONE: ParseStatus.UNMATCHED,
    MailOutcome.UNREADABLE: ParseStatus.FAILED,
}
OUTCOMES_NEEDING_ATTENTION = (
    MailOutcome.CANCELLATION_REQUESTED,
    MailOutcome.NO_MATCH,
    MailOutcome.OTHER_SENDER,
)


class Mailbox(TableModel, table=True):
    user_id: UUID = Field(primary_key=True, foreign_key="user_account.id", ondelete="CASCADE")
    # The part of the address before the "@".
    local_part: str = Field(unique=True)


class InboundMessage(TableModel, table=True):
    __table_args__ = (Index(None, "user_id", "received_at"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="user_account.id", ondelete="CASCADE")
    received_at: datetime
    # Whoever sent it to the mailbox: for a forward, not the store.
    sender_address: str
    subject: str
    outcome: MailOutcome = Field(default=MailOutcome.PENDING, sa_type=build_enum_type(MailOutcome))
    needs_attention: bool = False

    # The rest describes the message inside any forward, and is set when it has been parsed.
    text: str = ""
    sent_at: datetime | None = None
    # The date of `sent_at` in the sender's time zone.
    sent_on: date | None = None
    # Equal for two forwards of one message.
    fingerprint: str | None = Field(default=None, index=True)
    vendor: str | None = None
    order_number: str | None = None
    status: OrderStatus | None = Field(default=None, sa_type=build_enum_type(OrderStatus))
    tracking_number: str | None = None
    carrier: str | None = None
    delivery_estimate: date | None = None

    @property
    def parse_status(self) -> ParseStatus:
        return PARSE_STATUS_BY_OUTCOME[self.outcome]

    @property
    def full_text(self) -> str:
        return f"{self.subject}\n{self.text}"

    @property
    def extracted(self) -> Extraction:
        return Extraction(
            vendor=self.vendor,
            order_number=self.order_number,
            status=self.status,
            tracking_number=self.tracking_number,
            carrier=self.carrier,
            delivery_estimate=self.delivery_estimate,
        )

    def set_outcome(self, outcome: MailOutcome) -> None:
        self.outcome = outcome
        self.needs_attention = outcome in OUTCOMES_NEEDING_ATTENTION


class PendingMessage(TableModel, table=True):
    """The bytes of a message that waits for the worker. It is deleted with the job's commit."""

    id: UUID = Field(primary_key=True, foreign_key="inbound_message.id", ondelete="CASCADE")
    envelope_sender: str
    content: bytes
    attempt_count: int = 0
    # When the message was received, or when the latest attempt began.
    updated_at: datetime


class MessageMatch(TableModel, table=True):
    """An item that a message is about, with what the message changed in it."""

    message_id: UUID = Field(primary_key=True, foreign_key="inbound_message.id", ondelete="CASCADE")
    item_id: UUID = Field(primary_key=True, foreign_key="item.id", ondelete="CASCADE", index=True)
    # By item field, as text. Both have the same keys.
    previous_values: dict[str, str | None] = Field(default_factory=dict, sa_type=JSONB)
    new_values: dict[str, str | None] = Field(default_factory=dict, sa_type=JSONB)


add_check_constraints(InboundMessage)
