from enum import StrEnum
from uuid import UUID

from sqlmodel import Field, SQLModel

from newel.fields import (
    IdList,
    Instant,
    Name,
    OptionalLabel,
    OptionalUrl,
    build_enum_type,
    declare_reference,
)
from newel.sync.models import SyncedRow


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
    storage_key: OptionalLabel = None
    url: OptionalUrl = None
    image_url: OptionalUrl = None
    title: OptionalLabel = None
    room_ids: IdList = []
    item_ids: IdList = []
    created_at: Instant


class InspirationPin(InspirationPinFields, SyncedRow, table=True):
    pass
