from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from newel.fields import build_enum_type
from newel.sync.changes import ActorSource
from newel.tables import TableModel, add_check_constraints

# A calendar date, an item status, a day count, a percentage or milliunits, according to the kind.
ActivityValue = str | int | float | None


class ActivityKind(StrEnum):
    PROJECT_START = "project_start"
    PHASE_ADDED = "phase_added"
    PHASE_REMOVED = "phase_removed"
    PHASE_ORDER = "phase_order"
    PHASE_DURATION = "phase_duration"
    PHASE_LAG = "phase_lag"
    PROPOSAL_PENDING = "proposal_pending"
    PROPOSAL_APPROVED = "proposal_approved"
    PROPOSAL_REJECTED = "proposal_rejected"
    PROPOSAL_WITHDRAWN = "proposal_withdrawn"
    ITEM_STATUS = "item_status"
    ITEM_DELIVERY = "item_delivery"
    ITEM_LEAD_TIME = "item_lead_time"
    ITEM_ESTIMATE = "item_estimate"
    ITEM_PRICE = "item_price"
    BUDGET_TOTAL = "budget_total"
    BUDGET_CONTINGENCY = "budget_contingency"
    EXPENSE_ADDED = "expense_added"
    EXPENSE_REMOVED = "expense_removed"
    EXPENSE_AMOUNT = "expense_amount"
    LABOR_ADDED = "labor_added"
    LABOR_REMOVED = "labor_removed"
    LABOR_AMOUNT = "labor_amount"


class ActivityEntry(TableModel, table=True):
    __table_args__ = (Index(None, "project_id", "id"),)

    id: int | None = Field(default=None, primary_key=True, sa_type=BigInteger)
    project_id: UUID = Field(foreign_key="project.id", ondelete="CASCADE")
    actor_id: UUID | None = Field(foreign_key="user_account.id", ondelete="SET NULL", index=True)
    source: ActorSource = Field(sa_type=build_enum_type(ActorSource))
    kind: ActivityKind = Field(sa_type=build_enum_type(ActivityKind))
    # The changed row or, for a proposal, its phase.
    subject_id: UUID
    subject_name: str
    # For a proposal, these are its start and end dates.
    old_value: ActivityValue = Field(sa_type=JSONB, nullable=True)
    new_value: ActivityValue = Field(sa_type=JSONB, nullable=True)
    created_at: datetime


add_check_constraints(ActivityEntry)
