"""Follows the restore procedure of docs/operations.md."""

import signal
from dataclasses import dataclass

import pytest

from dev.databases import create_database
from tests.deployment.postgres import find_postgres_program
from tests.deployment.programs import run_command
from tests.support.changes import Json
from tests.support.device import Device

pytestmark = pytest.mark.xdist_group("wheel")


@dataclass
class Restore:
    owner: Device
    page_before_restore: Json
    exit_codes: list[int]


@pytest.fixture(scope="module")
async def restore(stack):
    dump_path, restored_url = stack.directory / "newel.dump", stack.postgres.get_url("restored")
    pg_dump, pg_restore = find_postgres_program("pg_dump"), find_postgres_program("pg_restore")
    owner = await stack.create_owner()
    await owner.create_row("room", name="Before the backup")
    await run_command(pg_dump, "--format=custom", f"--file={dump_path}", stack.postgres.get_url())
    await owner.create_row("room", name="After the backup")
    page = (await owner.pull()).json()

    exit_codes = [await program.stop() for program in (stack.api, stack.worker, stack.smtp)]
    await create_database(restored_url)
    flags = ["--no-owner", "--single-transaction", f"--dbname={restored_url}"]
    await run_command(pg_restore, *flags, dump_path)
    stack.environment.update(DATABASE_URL=restored_url, REPLICA_GENERATION="1")
    await stack.run_newel("migrate", variable_names=("DATABASE_URL",))
    await stack.api.start()
    # The head reaches the device's cursor again, so the cursor alone cannot reveal the restore.
    await owner.create_row("room", name="After the restore")
    return Restore(owner, page, exit_codes)


def test_sigterm_stops_each_process_cleanly(restore):
    # After its shutdown, uvicorn raises the signal again.
    assert restore.exit_codes == [-signal.SIGTERM, 0, 0]


async def test_home_continues_from_the_backup(restore):
    names = {room["name"] for room in await restore.owner.list_rows("room")}

    assert names == {"Before the backup", "After the restore"}


async def test_pull_tells_the_device_to_download_again(restore):
    page = (await restore.owner.pull(restore.page_before_restore["revision"])).json()

    assert page["accessVersion"] != restore.page_before_restore["accessVersion"]


async def test_home_list_has_the_access_version_of_a_pull(restore):
    [home] = await restore.owner.list_homes()

    assert home["accessVersion"] == (await restore.owner.pull()).json()["accessVersion"]
