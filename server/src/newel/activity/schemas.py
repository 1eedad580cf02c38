from datetime import datetime
from uuid import UUID

from pydantic import Field

from newel.activity.models import ActivityKind, ActivityValue
from newel.schemas import ApiModel
from newel.sync.changes import ActorSource


class ActivityListing(ApiModel):
    id: int
    actor_id: UUID | None
    source: ActorSource
    kind: ActivityKind
    subject_id: UUID
    subject_name: str
    old_value: ActivityValue = Field(description="For a proposal, its start date.")
    new_value: ActivityValue = Field(description="For a proposal, its end date.")
    created_at: datetime


class ActivityPage(ApiModel):
    entries: list[ActivityListing] = Field(description="Newest first.")
    next_cursor: int | None = Field(description="The `before` of the next page, if there is one.")
