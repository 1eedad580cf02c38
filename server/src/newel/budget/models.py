from enum import StrEnum
from uuid import UUID

from sqlmodel import Field, SQLModel

from newel.fields import (
    CalendarDate,
    IdList,
    Label,
    Money,
    Name,
    OptionalLabel,
    SignedMoney,
    build_enum_type,
    declare_optional_reference,
    declare_reference,
)
from newel.sync.models import SyncedRow


class ExpenseKind(StrEnum):
    MATERIAL = "material"
    LABOR = "labor"
    CONTRACTOR = "contractor"
    OTHER = "other"


class BudgetAlertKind(StrEnum):
    TOTAL = "total"
    CONTINGENCY = "contingency"


class ProfessionalFields(SQLModel):
    name: Name
    trade: Label = ""
    phone: OptionalLabel = None
    project_ids: IdList = []


class Professional(ProfessionalFields, SyncedRow, table=True):
    pass


class LaborEntryFields(SQLModel):
    project_id: UUID = declare_reference("project")
    name: Name
    estimate: Money = 0
    professional_id: UUID | None = declare_optional_reference("professional")


class LaborEntry(LaborEntryFields, SyncedRow, table=True):
    pass


class LaborPaymentFields(SQLModel):
    project_id: UUID = declare_reference("project")
    labor_entry_id: UUID = declare_reference("labor_entry")
    name: Name
    amount: Money
    due_date: CalendarDate | None = None
    due_phase_id: UUID | None = declare_optional_reference("phase")


class LaborPayment(LaborPaymentFields, SyncedRow, table=True):
    pass


class ExpenseFields(SQLModel):
    project_id: UUID = declare_reference("project")
    kind: ExpenseKind = Field(sa_type=build_enum_type(ExpenseKind))
    category: Label = "other"
    description: Label = ""
    # A negative amount is a refund.
    amount: SignedMoney
    date: CalendarDate
    item_id: UUID | None = declare_optional_reference("item")
    professional_id: UUID | None = declare_optional_reference("professional")
    labor_entry_id: UUID | None = declare_optional_reference("labor_entry")
    labor_payment_id: UUID | None = declare_optional_reference("labor_payment")
    receipt_file_id: UUID | None = declare_optional_reference("file_doc")


class Expense(ExpenseFields, SyncedRow, table=True):
    pass


class BudgetAlertFields(SQLModel):
    project_id: UUID = declare_reference("project")
    kind: BudgetAlertKind = Field(sa_type=build_enum_type(BudgetAlertKind))
    threshold_amount: Money
    is_dismissed: bool = False


class BudgetAlert(BudgetAlertFields, SyncedRow, table=True):
    pass
