"""The access policy of every synced entity."""

from uuid import UUID

from newel.access.plans import FREE_TEMPLATE_KEYS
from newel.access.policy import ContractorGrant, PaidFeature, Policy
from newel.budget.entities import BUDGET_ALERT, EXPENSE, LABOR_ENTRY, LABOR_PAYMENT, PROFESSIONAL
from newel.checklist.entities import ITEM
from newel.files.entities import FILE_DOC
from newel.homes.entities import HOME
from newel.inspiration.entities import BOARD, INSPIRATION_PIN
from newel.inspiration.models import PinKind
from newel.notes.entities import NOTE
from newel.projects.entities import PHASE, PROJECT
from newel.proposals.entities import DATE_PROPOSAL
from newel.records.entities import RECORD_ENTRY
from newel.reminders.entities import REMINDER, REMINDER_COMPLETION
from newel.rooms.entities import ROOM
from newel.sync.changes import RowWrite
from newel.sync.entity import Entity, Row
from newel.todos.entities import TASK


def _sets_budget(write: RowWrite) -> bool:
    return not write.changed_fields.isdisjoint({"budget_total", "contingency_pct"})


def _sets_paid_template(write: RowWrite) -> bool:
    is_paid_template = write.new["template_key"] not in FREE_TEMPLATE_KEYS
    return is_paid_template and "template_key" in write.changed_fields


def _stores_photo(write: RowWrite) -> bool:
    return write.new["kind"] == PinKind.PHOTO or write.new["storage_key"] is not None


def _is_uploader(user_id: UUID, file_doc: Row) -> bool:
    return bool(file_doc["uploader_id"] == user_id)


_BUDGET_POLICY = Policy(paid_features=(PaidFeature("budget_locked"),))
_FILE_CONTENT_FIELDS = {"kind", "name", "storage_key", "mime", "size_bytes"}
_PROPOSAL_FIELDS = {"project_id", "phase_id", "new_start", "new_end", "reason"}

POLICIES: dict[Entity, Policy] = {
    HOME: Policy(contractor=ContractorGrant({"name", "units", "currency"})),
    ROOM: Policy(),
    PROJECT: Policy(
        paid_features=(
            PaidFeature("template_locked", _sets_paid_template),
            PaidFeature("budget_locked", _sets_budget),
        ),
        closing_fields={"status", "completed_at"},
        contractor=ContractorGrant(
            {"name", "template_key", "start_date", "status", "completed_at"}
        ),
    ),
    PHASE: Policy(
        contractor=ContractorGrant(
            {"project_id", "name", "order", "duration_days", "lag_days", "status"}
        )
    ),
    ITEM: Policy(),
    PROFESSIONAL: Policy(),
    LABOR_ENTRY: _BUDGET_POLICY,
    LABOR_PAYMENT: _BUDGET_POLICY,
    EXPENSE: _BUDGET_POLICY,
    BUDGET_ALERT: _BUDGET_POLICY,
    TASK: Policy(
        contractor=ContractorGrant(
            {"project_id", "parent_id", "title", "done", "due_date", "assignee_id", "order"},
            updatable_fields={"done"},
            can_update=lambda user_id, task: task["assignee_id"] == user_id,
        )
    ),
    NOTE: Policy(),
    FILE_DOC: Policy(
        # Deleting a project detaches the receipts that Records keeps.
        closing_fields={"archived", "project_id"},
        contractor=ContractorGrant(
            _FILE_CONTENT_FIELDS
            | {"project_id", "created_at", "archived", "is_shared_with_contractors", "uploader_id"},
            can_read=lambda user_id, file_doc: (
                file_doc["is_shared_with_contractors"] or _is_uploader(user_id, file_doc)
            ),
            creatable_fields=_FILE_CONTENT_FIELDS | {"project_id", "created_at"},
            updatable_fields=_FILE_CONTENT_FIELDS | {"deleted_at"},
            can_update=_is_uploader,
        ),
    ),
    BOARD: Policy(),
    INSPIRATION_PIN: Policy(paid_features=(PaidFeature("photos_locked", _stores_photo),)),
    # Homeowners decide a proposal with an online request.
    DATE_PROPOSAL: Policy(
        can_homeowners_write=False,
        contractor=ContractorGrant(
            _PROPOSAL_FIELDS | {"proposer_id", "status"},
            can_read=lambda user_id, proposal: proposal["proposer_id"] == user_id,
            creatable_fields=_PROPOSAL_FIELDS,
        ),
    ),
    RECORD_ENTRY: Policy(paid_features=(PaidFeature("records_locked"),)),
    REMINDER: Policy(),
    REMINDER_COMPLETION: Policy(),
}
