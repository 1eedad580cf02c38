from enum import StrEnum
from uuid import UUID

from sqlmodel import Field

from newel.checklist.product_fields import ProductFields, ProductServerFields
from newel.fields import (
    MAX_QUANTITY,
    CalendarDate,
    Instant,
    Label,
    Money,
    Name,
    OptionalDayCount,
    OptionalLabel,
    OptionalMoney,
    OptionalQuantity,
    OptionalUrl,
    Quantity,
    build_enum_type,
    declare_optional_reference,
    declare_reference,
)
from newel.sync.models import SyncedRow


class ItemCategory(StrEnum):
    CABINETRY = "cabinetry"
    COUNTERTOP = "countertop"
    TILE = "tile"
    FLOORING = "flooring"
    PAINT = "paint"
    PLUMBING = "plumbing"
    ELECTRICAL = "electrical"
    APPLIANCE = "appliance"
    FIXTURE = "fixture"
    LUMBER = "lumber"
    OTHER = "other"


class ItemStatus(StrEnum):
    TO_ORDER = "to_order"
    ORDERED = "ordered"
    SHIPPED = "shipped"
    DELIVERED = "delivered"
    INSTALLED = "installed"


class CalcKind(StrEnum):
    NONE = "none"
    FLOOR_AREA = "floor_area"
    TILE = "tile"
    FLOORING = "flooring"
    PAINT = "paint"


class CalcSurface(StrEnum):
    FLOOR = "floor"
    WALLS = "walls"
    CEILING = "ceiling"
    CUSTOM = "custom"


class ItemFields(ProductFields):
    project_id: UUID = declare_reference("project")
    phase_id: UUID | None = declare_optional_reference("phase")
    room_id: UUID | None = declare_optional_reference("room")
    template_item_id: OptionalLabel = None
    name: Name
    category: ItemCategory = Field(
        default=ItemCategory.OTHER, sa_type=build_enum_type(ItemCategory)
    )
    quantity: Quantity = 1
    unit: Label = ""

    calc_kind: CalcKind = Field(default=CalcKind.NONE, sa_type=build_enum_type(CalcKind))
    calc_surface: CalcSurface = Field(
        default=CalcSurface.FLOOR, sa_type=build_enum_type(CalcSurface)
    )
    custom_area_sq_ft: OptionalQuantity = None
    overage_pct: float = Field(default=10, ge=0, le=100)
    is_diagonal: bool = False
    box_coverage_sq_ft: float | None = Field(default=None, gt=0, le=MAX_QUANTITY)
    coat_count: int = Field(default=2, ge=1, le=100)
    paint_coverage_sq_ft: float = Field(default=350, gt=0, le=MAX_QUANTITY)
    is_quantity_manual: bool = False

    # Null selects the default lead time of the category.
    lead_time_days: OptionalDayCount = None
    est_cost: Money = 0
    actual_cost: OptionalMoney = None
    product_url: OptionalUrl = None
    status: ItemStatus = Field(default=ItemStatus.TO_ORDER, sa_type=build_enum_type(ItemStatus))
    order_number: OptionalLabel = None
    order_date: CalendarDate | None = None
    tracking_number: OptionalLabel = None
    carrier: OptionalLabel = None
    delivery_estimate: CalendarDate | None = None
    is_blocking: bool = True

    received_quantity: OptionalQuantity = None
    missing_quantity: OptionalQuantity = None
    damaged_quantity: OptionalQuantity = None
    return_deadline: CalendarDate | None = None
    replaces_item_id: UUID | None = declare_optional_reference("item")


class ItemServerFields(ProductServerFields):
    mail_updated_at: Instant | None = None


class Item(ItemServerFields, ItemFields, SyncedRow, table=True):
    pass
