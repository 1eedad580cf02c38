from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Field

from newel.fields import Label, build_enum_type
from newel.tables import TableModel, add_check_constraints


class Plan(StrEnum):
    FREE = "free"
    PAID = "paid"


class User(TableModel, table=True):
    __tablename__ = "user_account"  # "user" is a reserved word in PostgreSQL.

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str = Field(unique=True)
    display_name: Label = ""
    # The plan that was last set. `newel.access.plans.get_current_plan` accounts for its expiry.
    plan: Plan = Field(default=Plan.FREE, sa_type=build_enum_type(Plan))
    plan_expires_at: datetime | None = None
    # The project that stays editable after a lapse. Ignored unless it is open and theirs.
    editable_project_id: UUID | None = None
    created_at: datetime
    deleted_at: datetime | None = Field(default=None, index=True)


add_check_constraints(User)
