"""Stores an upload and points its row at it.

No transaction is open while the content moves. The `Upload` row is written first, so that
`newel.files.retention` finds the objects of a request that fails halfway.
"""

from typing import IO
from uuid import uuid5

from newel.access.home_access import HomeAccess
from newel.access.reads import can_read_row
from newel.access.service import load_session_access
from newel.access.writes import authorize_change, authorize_write
from newel.auth.tokens import TokenClaims
from newel.context import AppContext
from newel.entities import ENTITIES_BY_NAME
from newel.errors import InvalidRequestError, NotFoundError, TooLargeError
from newel.files.content import Content, measure_size, prepare_content
from newel.files.entities import FILE_DOC
from newel.files.images import THUMBNAIL_MIME
from newel.files.models import MAX_UPLOAD_BYTES, Upload
from newel.files.object_keys import get_object_key, get_upload_prefix
from newel.files.quota import check_quota
from newel.files.schemas import UploadResult, UploadTarget, Variant
from newel.homes.models import Home
from newel.ports import ObjectStorage
from newel.sync.batch import Batch
from newel.sync.changes import Actor, Change, update_row
from newel.sync.entity import Row
from newel.sync.merge import write_changes
from newel.transaction import Transaction, open_reader, open_transaction


async def store_upload(
    context: AppContext, token: TokenClaims, target: UploadTarget, source: IO[bytes]
) -> UploadResult:
    _check_size(measure_size(source))
    content = await prepare_content(source)
    # An image that was encoded again may have grown.
    _check_size(content.size_bytes)
    change = _build_change(target, content)

    async with open_transaction(context) as transaction:
        access = await load_session_access(transaction, token, target.home_id, should_lock=True)
        row = await _load_authorized_row(transaction, access, change)
        if row["storage_key"] is not None:
            return UploadResult(storage_key=row["storage_key"], revision=access.head.revision)
        await check_quota(transaction, access, content.size_bytes)
        upload = await _save_upload(transaction, access, change.values["storage_key"], content)

    await _put_objects(context.ports.storage, upload, content)
    await _delete_objects_if_home_closed(context, upload)

    async with open_transaction(context) as transaction:
        access = await load_session_access(transaction, token, target.home_id, should_lock=True)
        result = await write_changes(
            transaction, target.home_id, [change], Actor.from_access(access)
        )
        # Concurrent uploads each passed the first check without the others' bytes.
        await check_quota(transaction, access, 0)
    return UploadResult(storage_key=upload.storage_key, revision=result.revision)


def _check_size(size_bytes: int) -> None:
    if size_bytes > MAX_UPLOAD_BYTES:
        raise TooLargeError("too_large", f"the file exceeds {MAX_UPLOAD_BYTES} bytes")


def _build_change(target: UploadTarget, content: Content) -> Change:
    entity = ENTITIES_BY_NAME[target.entity]
    # The key derives from the row, so that a retry replaces the objects of an earlier attempt.
    values = {"storage_key": str(uuid5(target.row_id, entity.name)), "mime": content.mime}
    if entity is FILE_DOC:
        return update_row(entity, target.row_id, **values, size_bytes=content.size_bytes)
    if content.thumbnail is None:
        raise InvalidRequestError("invalid_image", f"a pin needs an image, got {content.mime}")
    return update_row(entity, target.row_id, **values)


async def _load_authorized_row(transaction: Transaction, access: HomeAccess, change: Change) -> Row:
    """Return the row that `change` names, or raise what the merge of `change` would raise."""
    batch = Batch(transaction, access.home_id, Actor.from_access(access), access.head.revision)
    await batch.load_rows(change.entity, [change.id])
    row = batch.get_row(change.entity, change.id)
    if row is None or row["deleted_at"] or not can_read_row(access, change.entity, row):
        raise NotFoundError("row_not_found", f"{change.entity.name} {change.id} was not found")
    authorize_change(access, change, row)
    await authorize_write(access, batch, batch.prepare_write(change, row))
    return row


async def _save_upload(
    transaction: Transaction, access: HomeAccess, storage_key: str, content: Content
) -> Upload:
    upload = Upload(
        storage_key=storage_key,
        home_id=access.home_id,
        uploader_id=access.user_id,
        mime=content.mime,
        size_bytes=content.size_bytes,
        has_thumbnail=content.thumbnail is not None,
        was_plan_paid=access.is_paid,
        created_at=transaction.now,
    )
    return await transaction.session.merge(upload)


async def _put_objects(storage: ObjectStorage, upload: Upload, content: Content) -> None:
    await storage.put_object(
        get_object_key(upload, Variant.ORIGINAL), content.original, content.mime
    )
    if content.thumbnail is not None:
        await storage.put_object(
            get_object_key(upload, Variant.THUMBNAIL), content.thumbnail, THUMBNAIL_MIME
        )


async def _delete_objects_if_home_closed(context: AppContext, upload: Upload) -> None:
    """A purge that ran while the objects were being stored did not see them."""
    async with open_reader(context) as reader:
        home = await reader.session.get(Home, upload.home_id)
    if home is None or (home.closes_at is not None and home.closes_at <= reader.now):
        await context.ports.storage.delete_objects(get_upload_prefix(upload))
