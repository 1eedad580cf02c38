import pytest

from newel.files.retention import RETENTION_PERIOD, purge_unused_uploads
from tests.files.client import add_file, count_objects, create_pin, encode_image, post_file
from tests.support.changes import build_deletion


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
