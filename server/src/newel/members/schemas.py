from datetime import datetime
from typing import Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from newel.fields import EmailAddress
from newel.members.models import MembershipStatus, Role
from newel.schemas import ApiModel


class MemberListing(ApiModel):
    id: UUID
    user_id: UUID | None = Field(description="Null until the invitation is accepted.")
    email: str
    display_name: str
    role: Role
    project_id: UUID | None
    status: MembershipStatus
    expires_at: datetime | None = Field(description="When the pending invitation expires.")


class InvitationCreate(ApiModel):
    email: EmailAddress
    role: Literal[Role.COHOMEOWNER, Role.CONTRACTOR]
    project_id: UUID | None = None

    @model_validator(mode="after")
    def check_project_id(self) -> Self:
        if (self.role == Role.CONTRACTOR) != (self.project_id is not None):
            raise ValueError("projectId is required for role contractor, and for no other role")
        return self


class ReceivedInvitation(ApiModel):
    id: UUID
    home_id: UUID
    home_name: str
    role: Role
    project_name: str | None
    inviter_name: str = Field(description="Empty when the inviter has no display name.")
    expires_at: datetime | None


class OwnershipTransfer(ApiModel):
    member_id: UUID = Field(description="The membership of an active co-homeowner.")
