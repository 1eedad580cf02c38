"""Merge rules that keep a note's text when last-write-wins would discard it."""

from hashlib import sha256
from uuid import uuid4

from newel.notes.models import Note
from newel.sync.batch import Batch
from newel.sync.changes import RowWrite, create_row, update_row


def hash_body(body: str) -> str:
    """Return the `baseHash` of `body`: the SHA-256 of its UTF-8 bytes, in lowercase hex."""
    return sha256(body.encode()).hexdigest()


async def keep_conflicting_body(batch: Batch, write: RowWrite) -> None:
    """Store the losing body in a conflict copy when an edit did not start from the stored body."""
    values = write.change.values
    if write.old is None or "body" not in values:
        return
    stored_body, edited_body = write.old["body"], values["body"]
    if edited_body == stored_body:
        return
    if values.get("base_hash") == hash_body(stored_body):
        # The edit derives from the stored body, so it applies even with an older timestamp.
        write.new["body"] = edited_body
        return
    losing_body = stored_body if write.new["body"] == edited_body else edited_body
    if losing_body.strip():
        await _store_conflict_copy(batch, write, losing_body)


async def restore_edited_note(_batch: Batch, write: RowWrite) -> None:
    """Undelete a note whose body is edited, because the deletion was made without that text."""
    values = write.change.values
    if write.old and write.old["deleted_at"] and "body" in values and not values.get("deleted_at"):
        write.new["deleted_at"] = None


async def _store_conflict_copy(batch: Batch, write: RowWrite, body: str) -> None:
    copies = await batch.list_rows(Note, "conflict_of_note_id", write.id)
    if any(copy["body"] == body for copy in copies):
        return
    values = {"body": body, "updated_at": batch.transaction.now}

    # The edit supersedes a copy of the text that it started from. Reusing that copy limits a
    # series of autosaves from one device to one copy, whichever of them win.
    for copy in copies:
        if hash_body(copy["body"]) == write.change.values.get("base_hash"):
            change = update_row(write.entity, copy["id"], **values)
            batch.stage_write(batch.prepare_write(change, copy))
            return

    references = {"project_id": write.new["project_id"], "conflict_of_note_id": write.id}
    batch.add_row(create_row(write.entity, uuid4(), **references, **values))
