"""What one process tells all API processes. A notice names what changed and carries no data."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from newel.schemas import ApiModel


class HomeNotice(ApiModel):
    """Rows of a home changed. Goes to its members."""

    type: Literal["home"] = "home"
    home_id: UUID
    revision: int


class HomesNotice(ApiModel):
    """A user's homes, roles or capabilities changed. Publish it after any membership change."""

    type: Literal["homes"] = "homes"
    user_id: UUID


class MailboxNotice(ApiModel):
    type: Literal["mailbox"] = "mailbox"
    user_id: UUID


class SessionNotice(ApiModel):
    """A session of a user was revoked. It closes that session's sockets and reaches no device."""

    type: Literal["session"] = "session"
    user_id: UUID


Notice = Annotated[
    HomeNotice | HomesNotice | MailboxNotice | SessionNotice, Field(discriminator="type")
]
