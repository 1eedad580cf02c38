"""Builders of sync changes in their wire form."""

from typing import Any
from uuid import uuid4

from newel.sync.schemas import MAX_SAFE_INTEGER

Json = dict[str, Any]

_DATE = "2027-02-01"
_INSTANT = "2027-01-11T12:00:00Z"

# The required fields of each entity, other than its references.
MINIMAL_FIELDS: dict[str, Json] = {
    "room": {"name": "Kitchen"},
    "project": {"name": "Kitchen remodel", "templateKey": "kitchen", "startDate": _DATE},
    "phase": {"name": "Demolition", "order": 0, "durationDays": 3},
    "item": {"name": "Cabinets"},
    "professional": {"name": "Plumber"},
    "laborEntry": {"name": "Plumbing"},
    "laborPayment": {"name": "Deposit", "amount": 1000},
    "expense": {"kind": "material", "amount": 1000, "date": _DATE},
    "budgetAlert": {"kind": "total", "thresholdAmount": 1000},
    "task": {"title": "Measure the wall"},
    "note": {"updatedAt": _INSTANT},
    "fileDoc": {"name": "Permit", "mime": "application/pdf", "createdAt": _INSTANT},
    "board": {"name": "Ideas"},
    "inspirationPin": {"kind": "url", "createdAt": _INSTANT},
    "dateProposal": {"newStart": "2027-03-01", "newEnd": "2027-03-03"},
    "recordEntry": {"kind": "purchase", "name": "Dishwasher"},
    "reminder": {"title": "Change the filter", "intervalDays": 90, "nextDue": _DATE},
    "reminderCompletion": {"date": _DATE},
}


def build_create(entity: str, row_id: object = None, /, **fields: object) -> Json:
    return {
        "entity": entity,
        "operation": "create",
        "id": str(row_id or uuid4()),
        "fields": MINIMAL_FIELDS[entity] | fields,
    }


def build_update(
    entity: str, row_id: object, timestamp: int = MAX_SAFE_INTEGER, /, **fields: object
) -> Json:
    """Build an update. The default `timestamp` is clamped to the server's time, so it wins."""
    return {
        "entity": entity,
        "operation": "update",
        "id": str(row_id),
        "fields": fields,
        "timestamps": dict.fromkeys(fields, timestamp),
    }


def build_deletion(entity: str, row_id: object) -> Json:
    return build_update(entity, row_id, deletedAt=_INSTANT)


def build_mutation(*changes: Json) -> Json:
    return {"id": str(uuid4()), "changes": list(changes)}
