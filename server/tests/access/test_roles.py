import pytest

from newel.access.policies import POLICIES
from newel.entities import ENTITIES
from newel.members.models import Role
from tests.support.changes import MINIMAL_FIELDS, build_create, build_deletion, build_update
from tests.support.device import get_error
from tests.support.homes import build_linked_create, fill_home


@pytest.fixture
async def row_ids(owner, context):
    return await fill_home(context, owner.home_id)


@pytest.fixture
async def contractor(owner, accounts, row_ids):
    return await accounts.add_member(owner, Role.CONTRACTOR, row_ids["project"])


async def list_creatable_entities(device, row_ids) -> set[str]:
    return {
        name
        for name in MINIMAL_FIELDS
        if (await device.push(build_linked_create(name, row_ids))).is_success
    }


def test_every_entity_has_a_policy():
    assert POLICIES.keys() == set(ENTITIES)


async def test_cohomeowner_reads_what_the_owner_reads(owner, accounts, row_ids):
    cohomeowner = await accounts.add_member(owner, Role.COHOMEOWNER)

    assert (await cohomeowner.pull()).json()["rows"] == (await owner.pull()).json()["rows"]


async def test_cohomeowner_creates_everything_but_proposals(owner, accounts, row_ids):
    cohomeowner = await accounts.add_member(owner, Role.COHOMEOWNER)

    creatable_entities = await list_creatable_entities(cohomeowner, row_ids)

    assert creatable_entities == MINIMAL_FIELDS.keys() - {"dateProposal"}


async def test_contractor_creates_only_proposals_and_files(contractor, row_ids):
    assert await list_creatable_entities(contractor, row_ids) == {"dateProposal", "fileDoc"}


async def test_contractor_deletes_no_row_of_the_owner(contractor, row_ids):
    responses = [await contractor.push(build_deletion(*row)) for row in row_ids.items()]

    assert {response.status_code for response in responses} == {403, 404}


async def test_contractor_snapshot_has_only_the_schedule_and_tasks(contractor):
    page = (await contractor.pull()).json()

    assert page["isSnapshot"]
    assert page["rows"].keys() == {"home", "project", "phase", "task"}


async def test_contractor_snapshot_hides_the_budget(owner, contractor, row_ids):
    await owner.update_row("project", row_ids["project"], budgetTotal=5_000_000)

    project = await contractor.get_row("project", row_ids["project"])

    assert project["budgetTotal"] == 0
    assert "budgetTotal" not in project["timestamps"]


async def test_contractor_does_not_see_another_project(owner, contractor, row_ids):
    await owner.create_row("project")

    assert [row["id"] for row in await contractor.list_rows("project")] == [row_ids["project"]]


async def test_contractor_sees_a_file_once_it_is_shared(owner, contractor, row_ids):
    await owner.update_row("fileDoc", row_ids["fileDoc"], isSharedWithContractors=True)

    assert [row["id"] for row in await contractor.list_rows("fileDoc")] == [row_ids["fileDoc"]]


async def test_contractor_cannot_read_a_row_by_creating_its_id(contractor, row_ids):
    response = await contractor.push(build_linked_create("fileDoc", row_ids, row_ids["fileDoc"]))

    assert response.json()["rows"] == {}


async def test_contractor_cannot_refer_to_a_phase_of_another_project(owner, contractor, row_ids):
    phase_id = await owner.create_row("phase", projectId=await owner.create_row("project"))

    response = await contractor.push(
        build_create("dateProposal", projectId=row_ids["project"], phaseId=phase_id)
    )

    assert get_error(response) == (422, "invalid_reference")


async def test_contractor_completes_a_task_assigned_to_them(owner, contractor, row_ids):
    await owner.update_row("task", row_ids["task"], assigneeId=str(contractor.user_id))

    await contractor.update_row("task", row_ids["task"], done=True)

    assert (await owner.get_row("task", row_ids["task"]))["done"]


async def test_contractor_cannot_complete_another_task(contractor, row_ids):
    response = await contractor.push(build_update("task", row_ids["task"], done=True))

    assert get_error(response) == (403, "forbidden")


async def test_contractor_loses_the_home_when_their_project_is_deleted(owner, contractor, row_ids):
    await owner.push(build_deletion("project", row_ids["project"]))

    assert await contractor.list_homes() == []


async def test_access_version_changes_when_one_of_two_projects_is_revoked(
    owner, contractor, accounts
):
    project_id = await owner.create_row("project")
    await accounts.add_member(owner, Role.CONTRACTOR, project_id, member=contractor)
    [home_before] = await contractor.list_homes()

    await accounts.revoke_member(contractor, project_id)

    assert (await contractor.list_homes())[0]["accessVersion"] != home_before["accessVersion"]
