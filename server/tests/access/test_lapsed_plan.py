import pytest

from newel.members.models import Role
from tests.support.changes import build_create, build_deletion, build_update
from tests.support.device import get_error
from tests.support.homes import fill_home


@pytest.fixture
async def oldest_project_id(owner, clock):
    project_id = await owner.create_row("project", templateKey="basement")
    clock.advance(days=1)
    return project_id


@pytest.fixture
async def row_ids(owner, context, accounts, oldest_project_id):
    """The rows of a second project, written before the plan of `owner` lapses."""
    row_ids = await fill_home(context, owner.home_id)
    await accounts.set_plan(owner, "lapsed")
    return row_ids


async def test_everything_stays_readable(owner, context, accounts):
    await fill_home(context, owner.home_id)
    page_before = (await owner.pull()).json()

    await accounts.set_plan(owner, "lapsed")

    assert (await owner.pull()).json() == page_before


async def test_oldest_project_stays_editable(owner, oldest_project_id, row_ids):
    response = await owner.push(build_create("item", projectId=oldest_project_id))

    assert response.status_code == 200


async def test_other_project_is_read_only(owner, row_ids):
    response = await owner.push(build_update("item", row_ids["item"], name="Sink"))

    assert get_error(response) == (402, "project_read_only")


async def test_row_cannot_be_moved_out_of_a_read_only_project(owner, oldest_project_id, row_ids):
    response = await owner.push(build_update("item", row_ids["item"], projectId=oldest_project_id))

    assert get_error(response) == (402, "project_read_only")


async def test_owner_chooses_the_editable_project(owner, oldest_project_id, row_ids):
    await owner.client.patch("/me", json={"editableProjectId": row_ids["project"]})

    assert (await owner.get_capabilities())["readOnlyProjectIds"] == [oldest_project_id]


async def test_project_of_another_user_cannot_be_chosen(free_owner, row_ids):
    response = await free_owner.client.patch("/me", json={"editableProjectId": row_ids["project"]})

    assert get_error(response) == (404, "project_not_found")


async def test_read_only_project_can_be_archived(owner, row_ids):
    response = await owner.push(build_update("project", row_ids["project"], status="archived"))

    assert response.status_code == 200


async def test_read_only_project_can_be_completed(owner, row_ids):
    response = await owner.push(
        build_deletion("phase", row_ids["phase"]),
        build_update(
            "project", row_ids["project"], status="completed", completedAt="2027-01-12T12:00:00Z"
        ),
        build_update("fileDoc", row_ids["fileDoc"], archived=True),
    )

    assert response.status_code == 200


@pytest.mark.parametrize("entity", ["project", "item", "expense", "recordEntry"])
async def test_deletion_always_works(owner, row_ids, entity):
    assert (await owner.push(build_deletion(entity, row_ids[entity]))).status_code == 200


async def test_cohomeowner_becomes_read_only(owner, accounts, row_ids):
    cohomeowner = await accounts.add_member(owner, Role.COHOMEOWNER)

    assert get_error(await cohomeowner.push(build_create("room"))) == (402, "collaboration_locked")


async def test_contractor_becomes_read_only(owner, accounts, row_ids):
    contractor = await accounts.add_member(owner, Role.CONTRACTOR, row_ids["project"])

    response = await contractor.push(build_create("fileDoc", projectId=row_ids["project"]))

    assert get_error(response) == (402, "collaboration_locked")


async def test_profile_shows_the_free_plan(owner, row_ids):
    assert (await owner.client.get("/me")).json()["plan"] == "free"


async def test_file_can_be_detached_from_a_read_only_project_that_is_deleted(owner, row_ids):
    response = await owner.push(
        build_update("fileDoc", row_ids["fileDoc"], projectId=None),
        build_deletion("project", row_ids["project"]),
    )

    assert response.status_code == 200
