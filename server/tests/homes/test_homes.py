from io import BytesIO

from newel.homes.deletion import get_storage_prefix
from newel.members.models import Role
from tests.support.device import get_error


def build_home_body(home_id):
    return {"id": str(home_id), "name": "Other", "units": "metric", "currency": "EUR"}


async def test_creator_is_the_owner(owner):
    homes = await owner.list_homes()

    assert [(home["id"], home["role"]) for home in homes] == [(str(owner.home_id), "owner")]


async def test_repeated_creation_changes_nothing(owner):
    homes_before = await owner.list_homes()

    response = await owner.client.post("/homes", json=build_home_body(owner.home_id))

    assert [response.json()] == homes_before == await owner.list_homes()


async def test_id_of_another_home_is_refused(owner, free_owner):
    response = await free_owner.client.post("/homes", json=build_home_body(owner.home_id))

    assert get_error(response) == (409, "id_conflict")


async def test_deleted_home_is_inaccessible_at_once(owner):
    await owner.client.delete(f"/homes/{owner.home_id}")

    assert get_error(await owner.pull()) == (404, "home_not_found")


async def test_cohomeowner_cannot_delete_the_home(owner, accounts):
    cohomeowner = await accounts.add_member(owner, Role.COHOMEOWNER)

    response = await cohomeowner.client.delete(f"/homes/{owner.home_id}")

    assert get_error(response) == (403, "forbidden")


async def test_purge_removes_the_files_of_the_deleted_home_only(
    owner, free_owner, storage, run_jobs
):
    keys = [f"{get_storage_prefix(device.home_id)}receipt" for device in (owner, free_owner)]
    for key in keys:
        await storage.put_object(key, BytesIO(b"receipt"), "application/pdf")

    await owner.client.delete(f"/homes/{owner.home_id}")
    await run_jobs()

    assert [storage.get_path(key).exists() for key in keys] == [False, True]
