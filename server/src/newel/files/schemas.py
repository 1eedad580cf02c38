from datetime import datetime
from enum import StrEnum
from typing import Literal
from uuid import UUID

from pydantic import Field

from newel.schemas import ApiModel


class Variant(StrEnum):
    ORIGINAL = "original"
    THUMBNAIL = "thumbnail"


class UploadTarget(ApiModel):
    """The synced row that an upload is the content of."""

    home_id: UUID
    entity: Literal["fileDoc", "inspirationPin"]
    row_id: UUID


class UploadResult(ApiModel):
    storage_key: str
    revision: int = Field(description="A revision of the home at which the row has `storageKey`.")


class SignedUrl(ApiModel):
    url: str
    expires_at: datetime
