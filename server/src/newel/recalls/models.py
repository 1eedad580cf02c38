from uuid import UUID

from sqlmodel import Field

from newel.tables import TableModel


class RecallCheck(TableModel, table=True):
    """Marks a home's products as checked. A home without a current marker is due for a check."""

    home_id: UUID = Field(primary_key=True, foreign_key="home.id", ondelete="CASCADE")
    data_version: str
