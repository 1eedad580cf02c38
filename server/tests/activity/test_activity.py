from uuid import UUID

import pytest

from newel.activity.service import PAGE_ENTRY_COUNT
from newel.checklist.entities import ITEM
from newel.members.models import Role
from newel.sync.changes import Actor, ActorSource, update_row
from newel.sync.merge import write_changes
from newel.transaction import open_transaction
from tests.support.changes import build_create, build_deletion, build_update
from tests.support.members import decide_proposal


@pytest.fixture
async def project_id(owner):
    return await owner.create_row("project")


@pytest.fixture
async def item_id(owner, project_id):
    return await owner.create_row("item", projectId=project_id)


async def get_page(device, project_id, **parameters):
    url = f"/homes/{device.home_id}/projects/{project_id}/activity"
    return (await device.client.get(url, params=parameters)).raise_for_status().json()


async def list_entries(device, project_id):
    return (await get_page(device, project_id))["entries"]


async def list_kinds(device, project_id):
    return [entry["kind"] for entry in await list_entries(device, project_id)]


async def test_entry_names_the_member_and_both_values(owner, accounts, project_id):
    cohomeowner = await accounts.add_member(owner, Role.COHOMEOWNER)

    await cohomeowner.update_row("project", project_id, startDate="2027-02-08")

    [entry] = await list_entries(owner, project_id)
    assert entry["actorId"] == str(cohomeowner.user_id)
    assert (entry["oldValue"], entry["newValue"]) == ("2027-02-01", "2027-02-08")


async def test_mailbox_change_names_the_mailbox(owner, context, project_id, item_id):
    async with open_transaction(context) as transaction:
        changes = [update_row(ITEM, UUID(item_id), status="shipped")]
        actor = Actor(ActorSource.MAILBOX, owner.user_id)
        await write_changes(transaction, owner.home_id, changes, actor)

    [entry] = await list_entries(owner, project_id)
    assert (entry["source"], entry["newValue"]) == ("mailbox", "shipped")


async def test_expense_is_logged_when_added_changed_and_removed(owner, project_id):
    expense_id = await owner.create_row("expense", projectId=project_id)
    await owner.update_row("expense", expense_id, amount=2000)
    await owner.push(build_deletion("expense", expense_id))

    kinds = await list_kinds(owner, project_id)

    assert kinds == ["expense_removed", "expense_amount", "expense_added"]


async def test_proposal_and_its_decision_are_logged(owner, accounts, project_id):
    phase_id = await owner.create_row("phase", projectId=project_id)
    contractor = await accounts.add_member(owner, Role.CONTRACTOR, project_id)
    proposal_id = await contractor.create_row(
        "dateProposal", projectId=project_id, phaseId=phase_id
    )

    await decide_proposal(owner, proposal_id, "reject")

    assert (await list_kinds(owner, project_id))[:2] == ["proposal_rejected", "proposal_pending"]


async def test_rename_is_not_logged(owner, project_id, item_id):
    await owner.update_row("item", item_id, name="Shaker cabinets")

    assert await list_entries(owner, project_id) == []


async def test_edit_that_loses_the_merge_is_not_logged(owner, project_id, item_id):
    await owner.update_row("item", item_id, status="delivered")

    await owner.push(build_update("item", item_id, 1, status="ordered"))

    assert [entry["newValue"] for entry in await list_entries(owner, project_id)] == ["delivered"]


async def test_phases_of_a_new_project_are_not_logged(owner):
    project = build_create("project")

    await owner.push(project, build_create("phase", projectId=project["id"]))

    assert await list_entries(owner, project["id"]) == []


async def test_reordering_is_one_entry(owner, project_id):
    first_id = await owner.create_row("phase", projectId=project_id, order=0)
    second_id = await owner.create_row("phase", projectId=project_id, order=1)

    await owner.push(
        build_update("phase", first_id, order=1), build_update("phase", second_id, order=0)
    )

    assert (await list_kinds(owner, project_id)).count("phase_order") == 1


async def test_next_page_continues_with_older_entries(owner, project_id, item_id):
    prices = range(1, PAGE_ENTRY_COUNT + 3)
    await owner.push(*(build_update("item", item_id, actualCost=price) for price in prices))

    cursor = (await get_page(owner, project_id))["nextCursor"]
    page = await get_page(owner, project_id, before=cursor)

    assert [entry["newValue"] for entry in page["entries"]] == [2, 1]
    assert page["nextCursor"] is None


async def test_project_of_another_home_has_no_entries(owner, free_owner, project_id):
    await owner.update_row("project", project_id, budgetTotal=1000)

    assert await list_entries(free_owner, project_id) == []


async def test_entry_outlives_the_account_of_its_author(owner, accounts, project_id, run_jobs):
    cohomeowner = await accounts.add_member(owner, Role.COHOMEOWNER)
    await cohomeowner.update_row("project", project_id, budgetTotal=1000)

    await cohomeowner.client.delete("/me")
    await run_jobs()

    assert [entry["actorId"] for entry in await list_entries(owner, project_id)] == [None]
