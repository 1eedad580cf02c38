from newel.notes.models import Note, NoteFields
from newel.sync.entity import Entity

NOTE = Entity(Note, NoteFields)
