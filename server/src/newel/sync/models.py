"""The columns that every synced table has, and the log that makes mutations idempotent."""

from datetime import datetime
from typing import Annotated
from uuid import UUID

from sqlalchemy import BigInteger
from sqlalchemy.dialects.postgresql import JSON
from sqlmodel import Field

from newel.fields import Instant
from newel.tables import TableModel


class SyncedRow(TableModel):
    id: UUID = Field(primary_key=True)
    home_id: UUID = Field(foreign_key="home.id", ondelete="CASCADE")
    revision: int = Field(sa_type=BigInteger)
    deleted_at: Instant | None = None
    # Milliseconds since the epoch of each field's latest write, by the field's wire name.
    # Stored as text instead of JSONB, so that a pull forwards it without any conversion.
    timestamps: Annotated[dict[str, int], Field(sa_type=JSON)]


class AppliedMutation(TableModel, table=True):
    home_id: UUID = Field(primary_key=True, foreign_key="home.id", ondelete="CASCADE")
    id: UUID = Field(primary_key=True)
    applied_at: datetime
