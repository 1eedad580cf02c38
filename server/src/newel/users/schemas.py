from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import ConfigDict, Field

from newel.access.plans import get_current_plan
from newel.fields import Label
from newel.schemas import ApiModel
from newel.users.models import Plan, User


class Profile(ApiModel):
    id: UUID
    email: str
    display_name: str
    plan: Plan = Field(description="The plan in force; `free` after a lapse.")
    plan_expires_at: datetime | None = Field(description="In the past after a lapse.")
    editable_project_id: UUID | None = Field(
        description="The project chosen to stay editable after a lapse; null for the oldest."
    )
    created_at: datetime

    @classmethod
    def from_user(cls, user: User, now: datetime) -> Self:
        plan = get_current_plan(user.plan, user.plan_expires_at, now)
        return cls.model_validate(user).model_copy(update={"plan": plan})


class ProfileUpdate(ApiModel):
    """An omitted or null field stays as it is."""

    model_config = ConfigDict(extra="forbid")

    display_name: Label | None = None
    editable_project_id: UUID | None = None
