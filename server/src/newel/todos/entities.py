from newel.sync.entity import Entity
from newel.todos.models import Task, TaskFields

TASK = Entity(Task, TaskFields)
