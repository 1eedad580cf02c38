from newel.errors import InvalidRequestError
from newel.files.models import Upload
from newel.sync.batch import Batch
from newel.sync.changes import RowWrite


async def check_storage_key(batch: Batch, write: RowWrite) -> None:
    """Refuse a key that the writer did not upload to this home, since a row grants access to it."""
    storage_key = write.new["storage_key"]
    if storage_key is None or "storage_key" not in write.changed_fields:
        return
    upload = await batch.transaction.session.get(Upload, storage_key)
    if not upload or (upload.home_id, upload.uploader_id) != (batch.home_id, batch.actor.user_id):
        raise InvalidRequestError(
            "invalid_storage_key",
            f"{write.entity.name}.storageKey was not uploaded by the caller to this home",
        )
