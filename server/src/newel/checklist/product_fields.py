"""The description of a product, which a Records entry copies from a checklist item."""

from enum import StrEnum

from sqlmodel import Field, SQLModel

from newel.fields import CalendarDate, LabelList, OptionalLabel, build_enum_type


class RecallStatus(StrEnum):
    NONE = "none"
    POSSIBLE = "possible"
    CONFIRMED = "confirmed"


class ProductFields(SQLModel):
    vendor: OptionalLabel = None
    warranty_until: CalendarDate | None = None

    paint_color: OptionalLabel = None
    paint_brand: OptionalLabel = None
    paint_code: OptionalLabel = None
    paint_sheen: OptionalLabel = None
    paint_surface: OptionalLabel = None
    paint_swatch: str | None = Field(default=None, max_length=7, pattern=r"^#[0-9A-Fa-f]{6}$")

    is_appliance: bool = False
    brand: OptionalLabel = None
    model_number: OptionalLabel = None
    serial_number: OptionalLabel = None
    recall_status: RecallStatus = Field(
        default=RecallStatus.NONE, sa_type=build_enum_type(RecallStatus)
    )
    dismissed_recall_numbers: LabelList = []


class ProductServerFields(SQLModel):
    recall_numbers: LabelList = []
    # The brand and model number that `recall_numbers` was last computed for.
    recall_checked_brand: OptionalLabel = None
    recall_checked_model: OptionalLabel = None
