from uuid import uuid4

import pytest

from tests.support.changes import build_create, build_deletion, build_mutation, build_update
from tests.support.device import get_error


async def test_omitted_fields_take_their_defaults(owner):
    project_id = await owner.create_row("project")

    response = await owner.push(build_create("item", projectId=project_id))

    [item] = response.json()["rows"]["item"]
    assert (item["status"], item["overagePct"], item["leadTimeDays"]) == ("to_order", 10, None)


async def test_pushed_row_equals_pulled_row(owner):
    change = build_create("project", completedAt="2027-01-05T10:00:00+02:00")

    response = await owner.push(change)

    assert response.json()["rows"]["project"] == [await owner.get_row("project", change["id"])]


async def test_update_leaves_other_fields_unchanged(owner):
    room_id = await owner.create_row("room", lengthFt=12)

    await owner.update_row("room", room_id, widthFt=10)

    room = await owner.get_row("room", room_id)
    assert (room["lengthFt"], room["widthFt"]) == (12, 10)


async def test_rows_of_one_request_keep_their_own_changed_fields(owner):
    first_id = await owner.create_row("room", widthFt=1)
    second_id = await owner.create_row("room", lengthFt=2)

    await owner.push(
        build_update("room", first_id, lengthFt=3), build_update("room", second_id, widthFt=4)
    )

    sizes = {
        room["id"]: (room["lengthFt"], room["widthFt"]) for room in await owner.list_rows("room")
    }
    assert sizes == {first_id: (3, 1), second_id: (2, 4)}


async def test_home_is_updated_like_any_row(owner):
    await owner.update_row("home", owner.home_id, currency="EUR")

    assert (await owner.list_homes())[0]["currency"] == "EUR"


async def test_home_cannot_be_deleted_by_a_change(owner):
    response = await owner.push(build_deletion("home", owner.home_id))

    assert get_error(response) == (422, "invalid_request")


async def test_creating_an_existing_id_changes_nothing(owner):
    room_id = await owner.create_row("room", name="First")

    response = await owner.push(build_create("room", room_id, name="Second"))

    assert response.json()["rows"]["room"][0]["name"] == "First"


async def test_repeated_mutation_is_not_applied_again(owner):
    room_id = await owner.create_row("room")
    mutation = build_mutation(build_update("room", room_id, name="First"))
    await owner.push_mutations([mutation])
    await owner.update_row("room", room_id, name="Second")

    response = await owner.push_mutations([mutation])

    assert response.json()["rows"]["room"][0]["name"] == "Second"


async def test_mutation_repeated_within_a_request_is_applied_once(owner):
    room_id = await owner.create_row("room")
    first = build_mutation(build_update("room", room_id, name="First"))
    second = build_mutation(build_update("room", room_id, name="Second"))

    response = await owner.push_mutations([first, second, first])

    assert response.json()["rows"]["room"][0]["name"] == "Second"


async def test_deletion_is_undone_by_an_ordinary_edit(owner):
    room_id = await owner.create_row("room")
    await owner.push(build_deletion("room", room_id))

    await owner.update_row("room", room_id, deletedAt=None)

    assert (await owner.get_row("room", room_id))["deletedAt"] is None


async def test_rows_of_one_mutation_refer_to_each_other_in_any_order(owner):
    project = build_create("project")

    response = await owner.push(build_create("phase", projectId=project["id"]), project)

    assert response.status_code == 200


async def test_update_of_a_missing_row_is_refused(owner):
    response = await owner.push(build_update("room", uuid4(), name="Hall"))

    assert get_error(response) == (404, "row_not_found")


async def test_server_sets_the_creation_time_of_a_project(owner):
    project_id = await owner.create_row("project")

    assert (await owner.get_row("project", project_id))["createdAt"] == "2027-01-11T12:00:00Z"


@pytest.mark.parametrize(("phase_status", "expected_status"), [("in_progress", 409), ("done", 200)])
async def test_project_completes_only_when_every_phase_is_done(
    owner, phase_status, expected_status
):
    project_id = await owner.create_row("project")
    phase_id = await owner.create_row("phase", projectId=project_id)

    response = await owner.push(
        build_update("phase", phase_id, status=phase_status),
        build_update("project", project_id, status="completed"),
    )

    assert response.status_code == expected_status
