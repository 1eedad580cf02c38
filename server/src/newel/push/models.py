from enum import StrEnum
from uuid import UUID

from sqlalchemy import String
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import Column, Field

from newel.tables import TableModel


class NotificationCategory(StrEnum):
    BUDGET = "budget"
    DIGEST = "digest"
    SCHEDULE = "schedule"
    REMINDERS = "reminders"
    RECALLS = "recalls"


class PushToken(TableModel, table=True):
    """The push address of one signed-in device. It ends with the device's session."""

    token: str = Field(primary_key=True)
    session_id: UUID = Field(foreign_key="auth_session.id", ondelete="CASCADE", index=True)
    muted_categories: list[str] = Field(sa_column=Column(ARRAY(String), nullable=False))
