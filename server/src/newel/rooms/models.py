from typing import Annotated

from sqlmodel import Field, SQLModel

from newel.fields import Name, Quantity
from newel.sync.models import SyncedRow

MAX_DIMENSION_FT = 200

OptionalDimension = Annotated[float | None, Field(gt=0, le=MAX_DIMENSION_FT)]


class RoomFields(SQLModel):
    name: Name
    length_ft: OptionalDimension = None
    width_ft: OptionalDimension = None
    height_ft: OptionalDimension = None
    openings_sq_ft: Quantity = 0


class Room(RoomFields, SyncedRow, table=True):
    pass
