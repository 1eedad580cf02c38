from enum import StrEnum
from uuid import UUID

from sqlmodel import Field, SQLModel

from newel.fields import (
    CalendarDate,
    DayCount,
    IdList,
    Instant,
    Money,
    Name,
    SortOrder,
    build_enum_type,
    declare_reference,
)
from newel.sync.models import SyncedRow


class TemplateKey(StrEnum):
    KITCHEN = "kitchen"
    BATHROOM = "bathroom"
    BASEMENT = "basement"
    MULTIROOM = "multiroom"


class ProjectStatus(StrEnum):
    PLANNING = "planning"
    ACTIVE = "active"
    COMPLETED = "completed"
    ARCHIVED = "archived"


OPEN_PROJECT_STATUSES = (ProjectStatus.PLANNING, ProjectStatus.ACTIVE)


class PhaseStatus(StrEnum):
    PENDING = "pending"
    IN_PROGRESS = "in_progress"
    DONE = "done"


class ProjectFields(SQLModel):
    name: Name
    template_key: TemplateKey = Field(sa_type=build_enum_type(TemplateKey))
    room_ids: IdList = []
    start_date: CalendarDate
    status: ProjectStatus = Field(
        default=ProjectStatus.PLANNING, sa_type=build_enum_type(ProjectStatus)
    )
    budget_total: Money = 0
    contingency_pct: float = Field(default=10, ge=0, le=30)
    planned_duration_days: DayCount = 0
    completed_at: Instant | None = None


class ProjectServerFields(SQLModel):
    created_at: Instant | None = None


class Project(ProjectServerFields, ProjectFields, SyncedRow, table=True):
    pass


class PhaseFields(SQLModel):
    project_id: UUID = declare_reference("project")
    name: Name
    order: SortOrder
    duration_days: int = Field(ge=1, le=365)
    lag_days: DayCount = 0
    # The part of `lag_days` that a forecast added to wait for a delivery.
    delivery_lag_days: DayCount = 0
    status: PhaseStatus = Field(default=PhaseStatus.PENDING, sa_type=build_enum_type(PhaseStatus))


class Phase(PhaseFields, SyncedRow, table=True):
    pass
