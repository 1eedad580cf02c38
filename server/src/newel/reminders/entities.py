from newel.reminders.models import (
    Reminder,
    ReminderCompletion,
    ReminderCompletionFields,
    ReminderFields,
)
from newel.sync.entity import Entity

REMINDER = Entity(Reminder, ReminderFields)
REMINDER_COMPLETION = Entity(ReminderCompletion, ReminderCompletionFields)
