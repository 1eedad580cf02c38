"""Signs download URLs. A member may download what a row that they can read refers to."""

from datetime import timedelta
from uuid import UUID

from newel.access.reads import can_read_row
from newel.access.service import load_home_access
from newel.errors import HomeNotFoundError, NotFoundError
from newel.files.disposition import build_content_disposition
from newel.files.entities import FILE_DOC
from newel.files.images import THUMBNAIL_MIME
from newel.files.models import Upload
from newel.files.object_keys import get_object_key
from newel.files.schemas import SignedUrl, Variant
from newel.inspiration.entities import INSPIRATION_PIN
from newel.transaction import Transaction

SIGNED_URL_LIFETIME = timedelta(minutes=5)
UNTITLED_PIN_NAME = "Photo"


async def create_download_url(
    transaction: Transaction, user_id: UUID, storage_key: str, variant: Variant
) -> SignedUrl:
    upload = await transaction.session.get(Upload, storage_key)
    name = await _find_readable_name(transaction, user_id, upload) if upload else None
    # A missing key and another user's key get the same answer.
    if upload is None or name is None:
        raise NotFoundError("file_not_found", f"file {storage_key} was not found")
    if variant == Variant.THUMBNAIL and not upload.has_thumbnail:
        raise NotFoundError("no_thumbnail", f"file {storage_key} is not an image")

    mime = THUMBNAIL_MIME if variant == Variant.THUMBNAIL else upload.mime
    url = await transaction.context.ports.storage.create_signed_url(
        get_object_key(upload, variant),
        content_type=mime,
        content_disposition=build_content_disposition(name, mime),
        lifetime=SIGNED_URL_LIFETIME,
    )
    return SignedUrl(url=url, expires_at=transaction.now + SIGNED_URL_LIFETIME)


async def _find_readable_name(
    transaction: Transaction, user_id: UUID, upload: Upload
) -> str | None:
    """Return the name of a row that refers to `upload` and that `user_id` may read."""
    try:
        access = await load_home_access(transaction, user_id, upload.home_id)
    except HomeNotFoundError:
        return None
    for entity, name_field in ((INSPIRATION_PIN, "title"), (FILE_DOC, "name")):
        columns = entity.table.c
        statement = entity.select_rows.where(
            columns.storage_key == upload.storage_key, columns.deleted_at.is_(None)
        )
        for row in await transaction.fetch_rows(statement):
            if can_read_row(access, entity, row):
                return row[name_field] or UNTITLED_PIN_NAME
    return None
