from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field, SQLModel

from newel.fields import (
    IdList,
    Instant,
    Label,
    Name,
    OptionalLabel,
    OptionalUrl,
    build_enum_type,
    declare_reference,
)
from newel.sync.models import SyncedRow

MAX_ASPECT_RATIO = 100_000


class PinKind(StrEnum):
    PHOTO = "photo"
    URL = "url"


class BoardFields(SQLModel):
    name: Name


class Board(BoardFields, SyncedRow, table=True):
    pass


class InspirationPinFields(SQLModel):
    board_id: UUID = declare_reference("board")
    kind: PinKind = Field(sa_type=build_enum_type(PinKind))
    # Null for a product page, and for a photo until it is uploaded.
    storage_key: OptionalLabel = None
    mime: Label = "image/jpeg"
    # Width divided by height, so that a board can be laid out before its images load.
    aspect_ratio: float = Field(default=1, gt=0, le=MAX_ASPECT_RATIO)
    url: OptionalUrl = None
    image_url: OptionalUrl = None
    title: OptionalLabel = None
    room_ids: IdList = []
    item_ids: IdList = []
    created_at: Instant


class InspirationPin(InspirationPinFields, SyncedRow, table=True):
    __table_args__ = (Index(None, "storage_key"),)
