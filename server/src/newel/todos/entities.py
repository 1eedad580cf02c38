from newel.sync.entity import Entity
from newel.todos.models import Task, TaskFields
from newel.todos.rules import clear_deleted_assignee

TASK = Entity(Task, TaskFields, rules=[clear_deleted_assignee])
