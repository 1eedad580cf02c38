"""To-dos and their subtasks."""
