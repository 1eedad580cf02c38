"""Removes the content of deleted files and pins from object storage."""

from datetime import datetime, timedelta

from sqlalchemy import BigInteger, ColumnElement, cast
from sqlmodel import col, delete, or_, select

from newel.context import AppContext
from newel.files.models import FileDoc, Upload
from newel.files.object_keys import get_upload_prefix
from newel.inspiration.models import Board, InspirationPin
from newel.projects.models import Project
from newel.sync.models import SyncedRow
from newel.transaction import open_transaction

# An Undo made offline can arrive days after the deletion that it reverts.
RETENTION_PERIOD = timedelta(days=7)


async def purge_unused_uploads(context: AppContext) -> None:
    async with open_transaction(context) as transaction:
        statement = select(Upload).where(*_build_unused_filters(transaction.now - RETENTION_PERIOD))
        uploads = (await transaction.session.exec(statement)).all()
    for upload in uploads:
        # Objects go first: if this fails, the row is still there for the next run.
        await context.ports.storage.delete_objects(get_upload_prefix(upload))
        async with open_transaction(context) as transaction:
            await transaction.execute(
                delete(Upload).where(col(Upload.storage_key) == upload.storage_key)
            )


def _build_unused_filters(cutoff: datetime) -> list[ColumnElement[bool]]:
    def is_retained(model: type[SyncedRow]) -> ColumnElement[bool]:
        # `deleted_at` is the device's own clock, whereas its timestamp is corrected and clamped.
        deletion_ms = cast(col(model.timestamps)["deletedAt"].astext, BigInteger)
        return or_(col(model.deleted_at).is_(None), deletion_ms > int(cutoff.timestamp() * 1000))

    files = (
        select(FileDoc.id)
        .outerjoin(Project, col(Project.id) == FileDoc.project_id)
        .where(FileDoc.storage_key == Upload.storage_key)
        .where(is_retained(FileDoc), is_retained(Project))
    )
    pins = (
        select(InspirationPin.id)
        .join(Board, col(Board.id) == InspirationPin.board_id)
        .where(InspirationPin.storage_key == Upload.storage_key)
        .where(is_retained(InspirationPin), is_retained(Board))
    )
    return [col(Upload.created_at) <= cutoff, ~files.exists(), ~pins.exists()]
