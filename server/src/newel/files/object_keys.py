"""Maps an upload to its keys in object storage."""

from newel.files.models import Upload
from newel.files.schemas import Variant
from newel.homes.deletion import get_storage_prefix


def get_upload_prefix(upload: Upload) -> str:
    return f"{get_storage_prefix(upload.home_id)}{upload.storage_key}/"


def get_object_key(upload: Upload, variant: Variant) -> str:
    return f"{get_upload_prefix(upload)}{variant}"
