from enum import StrEnum
from uuid import UUID

from sqlmodel import Field, SQLModel

from newel.fields import (
    CalendarDate,
    Comment,
    build_enum_type,
    declare_optional_reference,
    declare_reference,
)
from newel.sync.models import SyncedRow


class ProposalStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    WITHDRAWN = "withdrawn"


class DateProposalFields(SQLModel):
    project_id: UUID = declare_reference("project")
    phase_id: UUID = declare_reference("phase")
    new_start: CalendarDate
    new_end: CalendarDate
    reason: Comment = ""


class DateProposalServerFields(SQLModel):
    proposer_id: UUID | None = declare_optional_reference("user_account")
    status: ProposalStatus = Field(
        default=ProposalStatus.PENDING, sa_type=build_enum_type(ProposalStatus)
    )


class DateProposal(DateProposalServerFields, DateProposalFields, SyncedRow, table=True):
    pass
