from datetime import datetime
from uuid import UUID

from pydantic import Field

from newel.access.capabilities import Capabilities
from newel.homes.models import HomeFields, UnitSystem
from newel.members.models import Role
from newel.schemas import ApiModel


class HomeCreate(HomeFields):
    id: UUID


class HomeListing(ApiModel):
    id: UUID
    name: str
    units: UnitSystem
    currency: str
    role: Role
    access_version: int = Field(description="When it changes, the app deletes its replica.")
    capabilities: Capabilities
    closes_at: datetime | None = Field(
        description="Set after the owner deleted their account: the home is read-only until then."
    )
