"""The registry of synced entities. Each also needs a policy in `newel.access.policies`."""

from newel.budget.entities import BUDGET_ALERT, EXPENSE, LABOR_ENTRY, LABOR_PAYMENT, PROFESSIONAL
from newel.checklist.entities import ITEM
from newel.files.entities import FILE_DOC
from newel.homes.entities import HOME
from newel.inspiration.entities import BOARD, INSPIRATION_PIN
from newel.notes.entities import NOTE
from newel.projects.entities import PHASE, PROJECT
from newel.proposals.entities import DATE_PROPOSAL
from newel.records.entities import RECORD_ENTRY
from newel.reminders.entities import REMINDER, REMINDER_COMPLETION
from newel.rooms.entities import ROOM
from newel.todos.entities import TASK

ENTITIES = (
    HOME,
    ROOM,
    PROJECT,
    PHASE,
    ITEM,
    PROFESSIONAL,
    LABOR_ENTRY,
    LABOR_PAYMENT,
    EXPENSE,
    BUDGET_ALERT,
    TASK,
    NOTE,
    FILE_DOC,
    BOARD,
    INSPIRATION_PIN,
    DATE_PROPOSAL,
    RECORD_ENTRY,
    REMINDER,
    REMINDER_COMPLETION,
)

ENTITIES_BY_NAME = {entity.name: entity for entity in ENTITIES}
ENTITIES_BY_TABLE_NAME = {entity.table.name: entity for entity in ENTITIES}
