from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger
from sqlmodel import Field

from newel.tables import TableModel


class AuthSession(TableModel, table=True):
    """One signed-in device. Deleting the row revokes its tokens."""

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="user_account.id", ondelete="CASCADE", index=True)
    created_at: datetime
    expires_at: datetime


class SignInCode(TableModel, table=True):
    """Only the newest code of an address is valid. Older ones remain for the hourly limit."""

    id: int | None = Field(default=None, primary_key=True, sa_type=BigInteger)
    email: str = Field(index=True)
    code_hash: str
    attempt_count: int = 0
    is_used: bool = False
    created_at: datetime
