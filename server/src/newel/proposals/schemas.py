from pydantic import Field

from newel.fields import CalendarDate, DayCount
from newel.proposals.rules import MAX_DURATION_DAYS
from newel.schemas import ApiModel
from newel.sync.schemas import MAX_SAFE_INTEGER, EntityRows


class ProposalApproval(ApiModel):
    """The schedule inputs that give the phase its proposed dates. A null one stays as it is."""

    base_revision: int = Field(
        ge=0, le=MAX_SAFE_INTEGER, description="The home revision that they were computed from."
    )
    project_start_date: CalendarDate | None = None
    lag_days: DayCount | None = None
    duration_days: int | None = Field(default=None, ge=1, le=MAX_DURATION_DAYS)


class ProposalOutcome(ApiModel):
    rows: EntityRows
