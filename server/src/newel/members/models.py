from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from newel.fields import build_enum_type
from newel.tables import TableModel, add_check_constraints


class Role(StrEnum):
    OWNER = "owner"
    COHOMEOWNER = "cohomeowner"
    CONTRACTOR = "contractor"


class MembershipStatus(StrEnum):
    INVITED = "invited"
    ACTIVE = "active"
    REVOKED = "revoked"


class Membership(TableModel, table=True):
    """A role in a home. Only an active one grants access; a contractor has one per project."""

    __table_args__ = (
        CheckConstraint(
            "(role = 'contractor') = (project_id IS NOT NULL)", name="membership_project_id_check"
        ),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    home_id: UUID = Field(foreign_key="home.id", ondelete="CASCADE", index=True)
    user_id: UUID | None = Field(
        default=None, foreign_key="user_account.id", ondelete="CASCADE", index=True
    )
    invite_email: str = Field(index=True)
    role: Role = Field(sa_type=build_enum_type(Role))
    project_id: UUID | None = Field(
        default=None, foreign_key="project.id", ondelete="CASCADE", index=True
    )
    status: MembershipStatus = Field(sa_type=build_enum_type(MembershipStatus))
    created_at: datetime
    # These two describe the latest invitation e-mail. A home's creator has neither.
    inviter_id: UUID | None = Field(
        default=None, foreign_key="user_account.id", ondelete="SET NULL", index=True
    )
    expires_at: datetime | None = None


add_check_constraints(Membership)


class MemberMail(TableModel, table=True):
    """An e-mail that one member's action causes. It is kept for a day, to retry and to count."""

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # The inviter for an invitation, and otherwise the recipient.
    user_id: UUID = Field(foreign_key="user_account.id", ondelete="CASCADE", index=True)
    recipient: str
    template_name: str
    template_values: dict[str, str] = Field(sa_type=JSONB)
    is_sent: bool = False
    created_at: datetime = Field(index=True)
