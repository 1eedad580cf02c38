import pytest
from sqlalchemy import Table, Text, cast, func, literal_column, select

from newel.members.models import Role
from newel.metadata import METADATA
from newel.transaction import open_reader
from newel.users.jobs import purge_deleted_data
from tests.support.changes import build_create
from tests.support.device import get_error
from tests.support.homes import fill_home

# A table belongs here only if it holds no personal data or is emptied in another way.
TABLES_WITHOUT_CASCADE = {
    "sign_in_code": "Deleted by address in `delete_account`.",
}


def is_removed_with_user(table: Table, visited: frozenset[Table] = frozenset()) -> bool:
    parents = {key.column.table for key in table.foreign_keys if key.ondelete == "CASCADE"}
    return table.name == "user_account" or any(
        is_removed_with_user(parent, visited | {table}) for parent in parents - visited
    )


async def list_tables_containing(context, *values: object) -> set[str]:
    table_names = set()
    async with open_reader(context) as reader:
        for table in METADATA.tables.values():
            row_text = cast(literal_column(f'"{table.name}".*'), Text)
            is_match = row_text.regexp_match("|".join(map(str, values)))
            if (
                await reader.execute(select(func.count()).select_from(table).where(is_match))
            ).scalar():
                table_names.add(table.name)
    return table_names


@pytest.fixture
async def cohomeowner(owner, accounts):
    return await accounts.add_member(owner, Role.COHOMEOWNER)


def test_every_table_is_reached_by_the_purge():
    unreached = {name for name, table in METADATA.tables.items() if not is_removed_with_user(table)}

    assert unreached == TABLES_WITHOUT_CASCADE.keys()


def test_no_foreign_key_can_block_the_purge():
    keys = [key for table in METADATA.tables.values() for key in table.foreign_keys]

    assert [key for key in keys if key.ondelete not in {"CASCADE", "SET NULL"}] == []


async def test_purge_leaves_no_trace_in_any_table(owner, client, context, run_jobs):
    await fill_home(context, owner.home_id)
    await owner.create_row("room")
    await client.post("/auth/code", json={"email": owner.email})
    identifiers = (owner.user_id, owner.email, owner.home_id)
    assert {"item", "sign_in_code"} <= await list_tables_containing(context, *identifiers)

    await owner.client.delete("/me")
    await run_jobs()

    assert await list_tables_containing(context, *identifiers) == set()


async def test_access_ends_on_every_device_at_once(owner, accounts):
    other_device = await accounts.sign_in(owner.email)

    await owner.client.delete("/me")

    assert get_error(await other_device.client.get("/homes")) == (401, "invalid_token")


async def test_address_starts_a_new_account_at_once(owner, accounts):
    await owner.client.delete("/me")

    assert await (await accounts.sign_in(owner.email)).list_homes() == []


async def test_shared_home_stays_readable_for_14_days(owner, cohomeowner, clock, context):
    await owner.client.delete("/me")
    clock.advance(days=13, hours=23)
    await purge_deleted_data({"app": context})

    assert (await cohomeowner.pull()).status_code == 200


async def test_shared_home_becomes_read_only(owner, cohomeowner):
    await owner.client.delete("/me")

    assert get_error(await cohomeowner.push(build_create("room"))) == (403, "home_closing")


async def test_shared_home_is_purged_after_14_days(owner, cohomeowner, clock, context):
    await owner.client.delete("/me")
    clock.advance(days=14)

    await purge_deleted_data({"app": context})

    assert await list_tables_containing(context, owner.user_id, owner.home_id) == set()


async def test_what_a_member_added_stays_without_their_name(owner, cohomeowner, run_jobs):
    file_id = await cohomeowner.create_row("fileDoc")

    await cohomeowner.client.delete("/me")
    await run_jobs()

    assert (await owner.get_row("fileDoc", file_id))["uploaderId"] is None
