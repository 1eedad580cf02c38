from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field, SQLModel

from newel.fields import (
    Instant,
    Label,
    Name,
    OptionalLabel,
    build_enum_type,
    declare_optional_reference,
)
from newel.sync.models import SyncedRow
from newel.tables import TableModel

MAX_UPLOAD_BYTES = 25 * 1024 * 1024


class FileKind(StrEnum):
    RECEIPT = "receipt"
    WARRANTY = "warranty"
    MANUAL = "manual"
    PERMIT = "permit"
    DAMAGE = "damage"
    OTHER = "other"


class FileDocFields(SQLModel):
    project_id: UUID | None = declare_optional_reference("project")
    item_id: UUID | None = declare_optional_reference("item")
    kind: FileKind = Field(default=FileKind.OTHER, sa_type=build_enum_type(FileKind))
    name: Name
    # Null until the content is uploaded.
    storage_key: OptionalLabel = None
    mime: Label
    size_bytes: int = Field(default=0, ge=0, le=MAX_UPLOAD_BYTES)
    archived: bool = False
    is_shared_with_contractors: bool = False
    created_at: Instant


class FileDocServerFields(SQLModel):
    uploader_id: UUID | None = declare_optional_reference("user_account")


class FileDoc(FileDocServerFields, FileDocFields, SyncedRow, table=True):
    __table_args__ = (Index(None, "storage_key"),)


class Upload(TableModel, table=True):
    """Content in object storage. Rows refer to it by `storage_key`."""

    storage_key: str = Field(primary_key=True)
    home_id: UUID = Field(foreign_key="home.id", ondelete="CASCADE", index=True)
    uploader_id: UUID | None = declare_optional_reference("user_account")
    # Detected from the content. Unlike a row's `mime` and `size_bytes`, no client can edit these.
    mime: str
    size_bytes: int
    has_thumbnail: bool
    # Whether the home's owner had a paid plan at the time.
    was_plan_paid: bool
    created_at: datetime
