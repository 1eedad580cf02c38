from uuid import UUID

from sqlmodel import Field, SQLModel

from newel.fields import MAX_DAY_COUNT, CalendarDate, Name, OptionalLabel, declare_reference
from newel.sync.models import SyncedRow


class ReminderFields(SQLModel):
    title: Name
    interval_days: int = Field(ge=1, le=MAX_DAY_COUNT)
    next_due: CalendarDate
    snoozed_until: CalendarDate | None = None
    suggestion_id: OptionalLabel = None


class Reminder(ReminderFields, SyncedRow, table=True):
    pass


class ReminderCompletionFields(SQLModel):
    reminder_id: UUID = declare_reference("reminder")
    date: CalendarDate


class ReminderCompletion(ReminderCompletionFields, SyncedRow, table=True):
    pass
