from newel.notes.models import Note, NoteFields
from newel.notes.rules import keep_conflicting_body, restore_edited_note
from newel.sync.entity import Entity

NOTE = Entity(Note, NoteFields, rules=[keep_conflicting_body, restore_edited_note])
