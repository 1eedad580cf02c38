import asyncio
from dataclasses import replace

import pytest

from tests.support.changes import MINIMAL_FIELDS, build_create, build_deletion, build_update
from tests.support.device import get_error
from tests.support.homes import build_linked_create, fill_home


async def test_second_open_project_is_refused(free_owner):
    await free_owner.create_row("project")

    assert get_error(await free_owner.push(build_create("project"))) == (402, "project_limit")


async def test_two_projects_in_one_request_are_refused(free_owner):
    response = await free_owner.push(build_create("project"), build_create("project"))

    assert get_error(response) == (402, "project_limit")


async def test_one_of_eight_concurrent_projects_in_different_homes_is_created(free_owner):
    devices = [replace(free_owner) for _ in range(8)]
    await asyncio.gather(*(device.create_home() for device in devices))

    responses = await asyncio.gather(*(device.push(build_create("project")) for device in devices))

    assert sorted(response.status_code for response in responses) == [200] + [402] * 7


async def test_archiving_frees_the_limit_within_the_same_request(free_owner):
    project_id = await free_owner.create_row("project")

    response = await free_owner.push(
        build_update("project", project_id, status="archived"), build_create("project")
    )

    assert response.status_code == 200


async def test_reopening_a_project_checks_the_limit(free_owner):
    archived_id = await free_owner.create_row("project", status="archived")
    await free_owner.create_row("project")

    response = await free_owner.push(build_update("project", archived_id, status="active"))

    assert get_error(response) == (402, "project_limit")


async def test_undeleting_a_project_checks_the_limit(free_owner):
    deleted_id = await free_owner.create_row("project")
    await free_owner.push(build_deletion("project", deleted_id), build_create("project"))

    response = await free_owner.push(build_update("project", deleted_id, deletedAt=None))

    assert get_error(response) == (402, "project_limit")


async def test_project_of_a_deleted_home_does_not_count(free_owner):
    await free_owner.create_row("project")
    await free_owner.client.delete(f"/homes/{free_owner.home_id}")
    await free_owner.create_home()

    assert (await free_owner.push(build_create("project"))).status_code == 200


async def test_capabilities_count_the_open_project_of_another_home(free_owner):
    await free_owner.create_row("project")
    await free_owner.create_home()

    homes = await free_owner.list_homes()

    assert sorted(home["capabilities"]["maxOpenProjects"] for home in homes) == [0, 1]


@pytest.mark.parametrize("template_key", ["basement", "multiroom"])
async def test_paid_template_is_refused(free_owner, template_key):
    response = await free_owner.push(build_create("project", templateKey=template_key))

    assert get_error(response) == (402, "template_locked")


@pytest.mark.parametrize("fields", [{"budgetTotal": 1000}, {"contingencyPct": 20}])
async def test_budget_of_a_project_is_refused(free_owner, fields):
    project_id = await free_owner.create_row("project")

    response = await free_owner.push(build_update("project", project_id, **fields))

    assert get_error(response) == (402, "budget_locked")


async def test_photo_pin_is_refused(free_owner):
    board_id = await free_owner.create_row("board")

    response = await free_owner.push(build_create("inspirationPin", boardId=board_id, kind="photo"))

    assert get_error(response) == (402, "photos_locked")


async def test_only_budget_and_records_entities_need_a_paid_plan(free_owner, context):
    row_ids = await fill_home(context, free_owner.home_id)

    errors = {
        name: get_error(await free_owner.push(build_linked_create(name, row_ids)))
        for name in MINIMAL_FIELDS.keys() - {"project"}
    }

    assert {name: code for name, (status, code) in errors.items() if status == 402} == {
        "laborEntry": "budget_locked",
        "laborPayment": "budget_locked",
        "expense": "budget_locked",
        "budgetAlert": "budget_locked",
        "recordEntry": "records_locked",
    }


async def test_user_cannot_change_their_own_plan(free_owner):
    response = await free_owner.client.patch("/me", json={"plan": "paid"})

    assert get_error(response) == (422, "invalid_request")
