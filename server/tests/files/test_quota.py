import asyncio

import pytest

from tests.files.client import PDF, add_file, count_objects, post_file
from tests.support.changes import build_create, build_deletion, build_update
from tests.support.device import get_error


@pytest.fixture(autouse=True)
def small_quota(monkeypatch):
    """Leaves room for two copies of `PDF`."""
    monkeypatch.setattr("newel.files.quota.FREE_STORAGE_BYTES", 2 * len(PDF))


async def test_free_plan_refuses_a_file_over_the_quota(free_owner, storage):
    await add_file(free_owner)
    await add_file(free_owner)

    response = await post_file(free_owner, await free_owner.create_row("fileDoc"))

    assert get_error(response) == (402, "storage_limit")
    assert count_objects(storage) == 2


async def test_quota_holds_for_concurrent_uploads(free_owner):
    row_ids = [await free_owner.create_row("fileDoc") for _ in range(4)]

    responses = await asyncio.gather(*(post_file(free_owner, row_id) for row_id in row_ids))

    assert sorted(response.status_code for response in responses) == [200, 200, 402, 402]


async def test_quota_spans_the_homes_of_the_owner(free_owner):
    await add_file(free_owner, PDF * 2)
    await free_owner.create_home()

    response = await post_file(free_owner, await free_owner.create_row("fileDoc"))

    assert get_error(response) == (402, "storage_limit")


async def test_deletion_frees_quota(free_owner):
    row_id, _ = await add_file(free_owner, PDF * 2)
    await free_owner.push(build_deletion("fileDoc", row_id))

    response = await post_file(free_owner, await free_owner.create_row("fileDoc"))

    assert response.status_code == 200


async def test_paid_plan_has_no_quota(owner):
    response = await post_file(owner, await owner.create_row("fileDoc"), PDF * 3)

    assert response.status_code == 200


async def add_deleted_file(device, content):
    row_id, _ = await add_file(device, content)
    (await device.push(build_deletion("fileDoc", row_id))).raise_for_status()
    return row_id


async def test_undo_within_the_quota_is_accepted(free_owner):
    row_id = await add_deleted_file(free_owner, PDF * 2)

    response = await free_owner.push(build_update("fileDoc", row_id, deletedAt=None))

    assert response.status_code == 200


async def test_undo_is_refused_after_its_space_was_reused(free_owner):
    row_id = await add_deleted_file(free_owner, PDF * 2)
    await add_file(free_owner)

    response = await free_owner.push(build_update("fileDoc", row_id, deletedAt=None))

    assert get_error(response) == (402, "storage_limit")


async def test_restorations_in_one_request_count_together(free_owner):
    row_ids = [await add_deleted_file(free_owner, PDF * 2) for _ in range(2)]

    response = await free_owner.push(
        *(build_update("fileDoc", row_id, deletedAt=None) for row_id in row_ids)
    )

    assert get_error(response) == (402, "storage_limit")


async def test_restored_project_counts_its_files(free_owner):
    project_id = await free_owner.create_row("project")
    await add_file(free_owner, PDF * 2, projectId=project_id)
    await free_owner.push(build_deletion("project", project_id))
    await add_file(free_owner)

    response = await free_owner.push(build_update("project", project_id, deletedAt=None))

    assert get_error(response) == (402, "storage_limit")


async def test_new_row_for_deleted_content_counts(free_owner):
    row_id = await add_deleted_file(free_owner, PDF * 2)
    storage_key = (await free_owner.get_row("fileDoc", row_id))["storageKey"]
    await add_file(free_owner)

    response = await free_owner.push(build_create("fileDoc", storageKey=storage_key))

    assert get_error(response) == (402, "storage_limit")


async def test_lapsed_owner_over_the_quota_can_undo_a_deletion(owner, accounts):
    row_id = await add_deleted_file(owner, PDF * 3)
    await accounts.set_plan(owner, "lapsed")

    response = await owner.push(build_update("fileDoc", row_id, deletedAt=None))

    assert response.status_code == 200
