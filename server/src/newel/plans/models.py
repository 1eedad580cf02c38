from uuid import UUID

from sqlmodel import Field

from newel.tables import TableModel


class Subscription(TableModel, table=True):
    """Binds a store subscription to the first account that presents it."""

    id: str = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="user_account.id", ondelete="CASCADE", index=True)
