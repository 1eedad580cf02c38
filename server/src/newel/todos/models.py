from uuid import UUID

from sqlmodel import SQLModel

from newel.fields import (
    CalendarDate,
    Name,
    SortOrder,
    declare_optional_reference,
    declare_reference,
)
from newel.sync.models import SyncedRow


class TaskFields(SQLModel):
    project_id: UUID = declare_reference("project")
    parent_id: UUID | None = declare_optional_reference("task")
    title: Name
    done: bool = False
    due_date: CalendarDate | None = None
    assignee_id: UUID | None = declare_optional_reference("user_account")
    order: SortOrder = 0


class Task(TaskFields, SyncedRow, table=True):
    pass
