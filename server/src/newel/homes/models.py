from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from newel.fields import Name, build_enum_type
from newel.sync.models import SyncedRow


class UnitSystem(StrEnum):
    IMPERIAL = "imperial"
    METRIC = "metric"


class HomeFields(SQLModel):
    name: Name
    units: UnitSystem = Field(sa_type=build_enum_type(UnitSystem))
    currency: str = Field(max_length=3, pattern=r"^[A-Z]{3}$")


class Home(HomeFields, SyncedRow, table=True):
    """A synced row whose `home_id` is its own `id`. The columns below never leave the server."""

    owner_id: UUID = Field(foreign_key="user_account.id", ondelete="CASCADE", index=True)
    # The latest revision of any row in this home, and of any row of each entity.
    head_revision: int = Field(sa_type=BigInteger)
    entity_revisions: dict[str, int] = Field(sa_type=JSONB)
    created_at: datetime
    # Once set the home is read-only, and from this time on it is inaccessible and due for purging.
    closes_at: datetime | None = Field(default=None, index=True)
