import pytest

from dev.disk_storage import DiskStorage
from newel.files.retention import RETENTION_PERIOD, purge_unused_uploads
from tests.files.client import add_file, count_objects, create_pin, encode_image, post_file
from tests.support.changes import build_deletion, build_update


@pytest.fixture
def purge_after(context, clock):
    async def purge(day_count: int) -> None:
        clock.advance(days=day_count)
        await purge_unused_uploads(context)

    return purge


@pytest.mark.parametrize(
    ("day_count", "expected_count"), [(RETENTION_PERIOD.days - 1, 2), (RETENTION_PERIOD.days, 0)]
)
async def test_deleted_photo_and_its_thumbnail_are_kept_for_the_retention_period(
    owner, storage, purge_after, day_count, expected_count
):
    row_id, _ = await add_file(owner, encode_image())
    await owner.push(build_deletion("fileDoc", row_id))

    await purge_after(day_count)

    assert count_objects(storage) == expected_count


async def test_content_in_use_is_kept(owner, storage, purge_after):
    await add_file(owner)
    await post_file(owner, await create_pin(owner), encode_image(), "inspirationPin")

    await purge_after(365)

    assert count_objects(storage) == 3


async def test_files_of_a_deleted_project_are_removed(owner, storage, purge_after):
    project_id = await owner.create_row("project")
    await add_file(owner, projectId=project_id)
    await owner.push(build_deletion("project", project_id))

    await purge_after(RETENTION_PERIOD.days)

    assert count_objects(storage) == 0


async def test_photos_of_a_deleted_board_are_removed(owner, storage, purge_after):
    pin_id = await create_pin(owner)
    await post_file(owner, pin_id, encode_image(), "inspirationPin")
    board_id = (await owner.get_row("inspirationPin", pin_id))["boardId"]
    await owner.push(build_deletion("board", board_id))

    await purge_after(RETENTION_PERIOD.days)

    assert count_objects(storage) == 0


async def test_files_of_a_deleted_account_are_removed(owner, storage, run_jobs):
    await add_file(owner, encode_image())

    (await owner.client.delete("/me")).raise_for_status()
    await run_jobs()

    assert count_objects(storage) == 0


@pytest.mark.parametrize(
    ("deleted_at", "day_count", "expected_count"),
    [("2026-01-11T12:00:00Z", 1, 1), ("2028-01-11T12:00:00Z", RETENTION_PERIOD.days, 0)],
)
async def test_wrong_device_clock_does_not_change_the_retention_period(
    owner, storage, clock, purge_after, deleted_at, day_count, expected_count
):
    row_id, _ = await add_file(owner)
    clock.advance(days=RETENTION_PERIOD.days)
    await owner.push(build_update("fileDoc", row_id, deletedAt=deleted_at))

    await purge_after(day_count)

    assert count_objects(storage) == expected_count


async def test_upload_that_ends_after_its_home_was_purged_leaves_no_object(
    owner, storage, run_jobs, monkeypatch
):
    put_object = DiskStorage.put_object

    async def purge_then_put(*arguments):
        await owner.client.delete(f"/homes/{owner.home_id}")
        await run_jobs()
        await put_object(*arguments)

    monkeypatch.setattr(DiskStorage, "put_object", purge_then_put)

    await post_file(owner, await owner.create_row("fileDoc"))

    assert count_objects(storage) == 0
