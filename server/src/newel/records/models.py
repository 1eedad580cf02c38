from enum import StrEnum
from uuid import UUID

from sqlmodel import Field

from newel.checklist.models import ItemCategory
from newel.checklist.product_fields import ProductFields, ProductServerFields
from newel.fields import (
    CalendarDate,
    Name,
    OptionalLabel,
    OptionalMoney,
    OptionalNoteText,
    OptionalQuantity,
    build_enum_type,
    declare_optional_reference,
)
from newel.sync.models import SyncedRow


class RecordKind(StrEnum):
    PURCHASE = "purchase"
    PAINT = "paint"
    PROFESSIONAL = "professional"


class RecordEntryFields(ProductFields):
    kind: RecordKind = Field(sa_type=build_enum_type(RecordKind))
    name: Name
    room_id: UUID | None = declare_optional_reference("room")
    project_id: UUID | None = declare_optional_reference("project")
    # The item or professional that this entry was copied from.
    source_id: UUID | None = None
    template_item_id: OptionalLabel = None
    category: ItemCategory = Field(
        default=ItemCategory.OTHER, sa_type=build_enum_type(ItemCategory)
    )
    date: CalendarDate | None = None
    price: OptionalMoney = None
    quantity: OptionalQuantity = None
    unit: OptionalLabel = None
    receipt_file_id: UUID | None = declare_optional_reference("file_doc")
    trade: OptionalLabel = None
    phone: OptionalLabel = None
    notes: OptionalNoteText = None


class RecordEntry(ProductServerFields, RecordEntryFields, SyncedRow, table=True):
    pass
