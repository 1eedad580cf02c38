"""Every synced entity and operation, for every kind of caller, on every plan.

The rows belong to the owner: none is shared with, assigned to or made by the contractor.
"""

from dataclasses import dataclass

import pytest

from newel.entities import ENTITIES_BY_NAME
from tests.access.matrix import CELLS, OK, Expected, create_matrix_home, get_status
from tests.support.changes import MINIMAL_FIELDS, Json, build_deletion, build_update
from tests.support.homes import build_linked_create


@dataclass(frozen=True)
class EntityExpectations:
    read: Expected
    # None for a home, which `POST /homes` creates.
    create: Expected | None
    update: Expected
    delete: Expected


READ_BY_ALL = Expected((OK, OK, OK))
READ_BY_HOMEOWNERS = Expected((OK, OK, 404))
# Without a paid plan, every member but the owner is read-only.
HOMEOWNERS = Expected((OK, OK, 403), unpaid=(OK, 402, 403))
PAID_HOMEOWNERS = Expected((OK, OK, 403), unpaid=(402, 402, 403))
HOMEOWNERS_ON_HIDDEN_ROW = Expected((OK, OK, 404), unpaid=(OK, 402, 404))
NOBODY_ON_HIDDEN_ROW = Expected((403, 403, 404))

PRIVATE = EntityExpectations(READ_BY_HOMEOWNERS, HOMEOWNERS, HOMEOWNERS, HOMEOWNERS)
PRIVATE_PAID = EntityExpectations(READ_BY_HOMEOWNERS, PAID_HOMEOWNERS, PAID_HOMEOWNERS, HOMEOWNERS)
VISIBLE = EntityExpectations(READ_BY_ALL, HOMEOWNERS, HOMEOWNERS, HOMEOWNERS)

EXPECTATIONS = {
    "home": EntityExpectations(
        READ_BY_ALL, None, HOMEOWNERS, delete=Expected((422, 422, 403), unpaid=(422, 402, 403))
    ),
    "room": PRIVATE,
    # The home already has the one open project of the free plan.
    "project": EntityExpectations(READ_BY_ALL, PAID_HOMEOWNERS, HOMEOWNERS, HOMEOWNERS),
    "phase": VISIBLE,
    "item": PRIVATE,
    "professional": PRIVATE,
    "laborEntry": PRIVATE_PAID,
    "laborPayment": PRIVATE_PAID,
    "expense": PRIVATE_PAID,
    "budgetAlert": PRIVATE_PAID,
    "task": VISIBLE,
    "note": PRIVATE,
    "fileDoc": EntityExpectations(
        READ_BY_HOMEOWNERS,
        create=Expected((OK, OK, OK), unpaid=(OK, 402, 402)),
        update=HOMEOWNERS_ON_HIDDEN_ROW,
        delete=HOMEOWNERS_ON_HIDDEN_ROW,
    ),
    "board": PRIVATE,
    "inspirationPin": PRIVATE,
    "dateProposal": EntityExpectations(
        READ_BY_HOMEOWNERS,
        create=Expected((403, 403, OK), unpaid=(403, 403, 402)),
        update=NOBODY_ON_HIDDEN_ROW,
        delete=NOBODY_ON_HIDDEN_ROW,
    ),
    "recordEntry": PRIVATE_PAID,
    "reminder": PRIVATE,
    "reminderCompletion": PRIVATE,
}

# An edit for each entity that has no `name` to change.
EDITS: dict[str, Json] = {
    "expense": {"amount": 2000},
    "budgetAlert": {"isDismissed": True},
    "task": {"title": "Edited"},
    "note": {"body": "Edited"},
    "inspirationPin": {"title": "Edited"},
    "dateProposal": {"reason": "Edited"},
    "reminder": {"title": "Edited"},
    "reminderCompletion": {"date": "2027-02-02"},
}

pytestmark = pytest.mark.parametrize(("caller", "plan"), CELLS)


@pytest.fixture
async def home(context, accounts, caller, plan):
    home = await create_matrix_home(context, accounts, caller)
    await accounts.set_plan(home.owner, plan)
    return home


def get_expected_statuses(operation: str, caller: str, plan: str) -> dict[str, int]:
    return {
        name: expected.get_status(caller, plan)
        for name in ENTITIES_BY_NAME
        if (expected := getattr(EXPECTATIONS[name], operation))
    }


async def test_read(home, caller, plan):
    rows = (await home.caller.pull()).json().get("rows", {})

    statuses = {name: OK if rows.get(name) else 404 for name in ENTITIES_BY_NAME}

    assert statuses == get_expected_statuses("read", caller, plan)


async def test_create(home, caller, plan):
    statuses = {
        name: get_status(await home.caller.push(build_linked_create(name, home.row_ids)))
        for name in MINIMAL_FIELDS
    }

    assert statuses == get_expected_statuses("create", caller, plan)


async def test_update(home, caller, plan):
    statuses = {}
    for name, row_id in home.row_ids.items():
        change = build_update(name, row_id, **EDITS.get(name, {"name": "Edited"}))
        statuses[name] = get_status(await home.caller.push(change))

    assert statuses == get_expected_statuses("update", caller, plan)


async def test_delete(home, caller, plan):
    statuses = {
        name: get_status(await home.caller.push(build_deletion(name, row_id)))
        for name, row_id in home.row_ids.items()
    }

    assert statuses == get_expected_statuses("delete", caller, plan)
