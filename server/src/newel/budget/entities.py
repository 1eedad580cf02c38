from newel.budget.models import (
    BudgetAlert,
    BudgetAlertFields,
    Expense,
    ExpenseFields,
    LaborEntry,
    LaborEntryFields,
    LaborPayment,
    LaborPaymentFields,
    Professional,
    ProfessionalFields,
)
from newel.sync.entity import Entity

PROFESSIONAL = Entity(Professional, ProfessionalFields, list_references={"project_ids": "project"})
LABOR_ENTRY = Entity(LaborEntry, LaborEntryFields)
LABOR_PAYMENT = Entity(LaborPayment, LaborPaymentFields)
EXPENSE = Entity(Expense, ExpenseFields)
BUDGET_ALERT = Entity(BudgetAlert, BudgetAlertFields)
