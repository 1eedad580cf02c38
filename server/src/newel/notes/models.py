from uuid import UUID

from sqlmodel import SQLModel

from newel.fields import (
    Instant,
    NoteText,
    OptionalLabel,
    declare_optional_reference,
    declare_reference,
)
from newel.sync.models import SyncedRow


class NoteFields(SQLModel):
    project_id: UUID = declare_reference("project")
    body: NoteText = ""
    updated_at: Instant
    # The hash of the body that the latest edit started from.
    base_hash: OptionalLabel = None
    conflict_of_note_id: UUID | None = declare_optional_reference("note")


class Note(NoteFields, SyncedRow, table=True):
    pass
