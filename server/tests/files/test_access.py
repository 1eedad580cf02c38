from uuid import uuid4

import pytest

from newel.members.models import Role
from tests.files.client import add_file, create_pin, encode_image, post_file, request_url
from tests.support.changes import build_create, build_deletion
from tests.support.device import get_error

NOT_FOUND = (404, "file_not_found")


@pytest.fixture
async def project_id(owner):
    return await owner.create_row("project")


@pytest.fixture
async def contractor(accounts, owner, project_id):
    return await accounts.add_member(owner, Role.CONTRACTOR, project_id)


async def test_key_of_another_user_looks_like_a_missing_one(owner, free_owner):
    _, storage_key = await add_file(owner)

    assert get_error(await request_url(free_owner, storage_key)) == NOT_FOUND
    assert get_error(await request_url(free_owner, str(uuid4()))) == NOT_FOUND


async def test_download_needs_a_session(owner, client):
    _, storage_key = await add_file(owner)

    assert (await client.get(f"/files/{storage_key}")).status_code == 401


async def test_upload_to_a_row_of_another_home_is_refused(owner, free_owner):
    row_id = await owner.create_row("fileDoc")

    assert get_error(await post_file(free_owner, row_id)) == (404, "row_not_found")


async def test_row_cannot_point_at_the_key_of_another_home(owner):
    _, storage_key = await add_file(owner)
    await owner.create_home()

    response = await owner.push(build_create("fileDoc", storageKey=storage_key))

    assert get_error(response) == (422, "invalid_storage_key")


async def test_pin_cannot_point_at_the_key_of_another_user(owner, free_owner):
    _, storage_key = await add_file(free_owner)
    fields = {"boardId": await owner.create_row("board"), "storageKey": storage_key}

    response = await owner.push(build_create("inspirationPin", **fields))

    assert get_error(response) == (422, "invalid_storage_key")


async def test_contractor_cannot_point_a_row_at_a_private_key(owner, contractor, project_id):
    _, storage_key = await add_file(owner, projectId=project_id)

    response = await contractor.push(
        build_create("fileDoc", projectId=project_id, storageKey=storage_key)
    )

    assert get_error(response) == (422, "invalid_storage_key")


@pytest.mark.parametrize(("is_shared", "expected_status"), [(True, 200), (False, 404)])
async def test_contractor_downloads_only_shared_files(
    owner, contractor, project_id, is_shared, expected_status
):
    _, storage_key = await add_file(owner, projectId=project_id, isSharedWithContractors=is_shared)

    assert (await request_url(contractor, storage_key)).status_code == expected_status


async def test_contractor_cannot_download_from_another_project(owner, contractor):
    other_id = await owner.create_row("project")
    _, storage_key = await add_file(owner, projectId=other_id, isSharedWithContractors=True)

    assert get_error(await request_url(contractor, storage_key)) == NOT_FOUND


async def test_contractor_cannot_download_a_pin(owner, contractor):
    response = await post_file(owner, await create_pin(owner), encode_image(), "inspirationPin")

    assert get_error(await request_url(contractor, response.json()["storageKey"])) == NOT_FOUND


async def test_owner_downloads_the_upload_of_a_contractor(owner, contractor, project_id):
    _, storage_key = await add_file(contractor, projectId=project_id)

    assert (await request_url(owner, storage_key)).status_code == 200


async def test_contractor_cannot_upload_to_a_file_of_the_owner(owner, contractor, project_id):
    row_id = await owner.create_row("fileDoc", projectId=project_id, isSharedWithContractors=True)

    assert get_error(await post_file(contractor, row_id)) == (403, "forbidden")


async def test_revoked_contractor_loses_their_own_uploads(accounts, contractor, project_id):
    _, storage_key = await add_file(contractor, projectId=project_id)

    await accounts.revoke_member(contractor)

    assert get_error(await request_url(contractor, storage_key)) == NOT_FOUND


async def test_deleted_file_cannot_be_downloaded(owner):
    row_id, storage_key = await add_file(owner)

    await owner.push(build_deletion("fileDoc", row_id))

    assert get_error(await request_url(owner, storage_key)) == NOT_FOUND


async def test_photo_stays_downloadable_after_a_lapse(owner, accounts):
    response = await post_file(owner, await create_pin(owner), encode_image(), "inspirationPin")

    await accounts.set_plan(owner, "lapsed")

    assert (await request_url(owner, response.json()["storageKey"])).status_code == 200


async def test_pin_refuses_a_javascript_url(owner):
    fields = {"boardId": await owner.create_row("board"), "url": "javascript:alert(1)"}

    response = await owner.push(build_create("inspirationPin", **fields))

    assert get_error(response) == (422, "invalid_request")
