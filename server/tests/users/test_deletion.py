import asyncio

import pytest
from sqlalchemy import Table, Text, cast, func, literal_column, select

from newel.mailbox.intake import store_message
from newel.members.models import Role
from newel.metadata import METADATA
from newel.transaction import open_reader, open_transaction
from newel.users.jobs import purge_deleted_data
from tests.files.client import add_file
from tests.support.changes import build_create
from tests.support.device import get_error
from tests.support.homes import fill_home
from tests.support.members import (
    decide_proposal,
    get_head_revision,
    invite,
    join_home,
    transfer_home,
)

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


@pytest.fixture
async def project_id(owner):
    return await owner.create_row("project")


@pytest.fixture
async def contractor(owner, accounts, project_id):
    contractor = await accounts.sign_in()
    await join_home(owner, contractor, project_id)
    return contractor


@pytest.fixture
async def proposal_id(owner, contractor, project_id):
    phase_id = await owner.create_row("phase", projectId=project_id)
    return await contractor.create_row("dateProposal", projectId=project_id, phaseId=phase_id)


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


async def test_purge_leaves_no_trace_of_a_member_in_the_home_of_another_user(
    owner, contractor, project_id, proposal_id, context, run_jobs
):
    await add_file(contractor, projectId=project_id)
    await owner.create_row("task", projectId=project_id, assigneeId=str(contractor.user_id))
    await invite(owner, contractor.email)
    await decide_proposal(owner, proposal_id, "reject")
    await contractor.client.put("/push-token", json={"token": "device", "mutedCategories": []})
    identifiers = (contractor.user_id, contractor.email)
    expected_tables = {"activity_entry", "member_mail", "membership", "task", "upload"}
    assert expected_tables <= await list_tables_containing(context, *identifiers)

    await contractor.client.delete("/me")
    await run_jobs()

    assert await list_tables_containing(context, *identifiers) == set()


async def test_devices_pull_the_rows_that_lost_a_deleted_member(owner, cohomeowner, project_id):
    await owner.create_row("task", projectId=project_id, assigneeId=str(cohomeowner.user_id))
    revision = await get_head_revision(owner)

    await cohomeowner.client.delete("/me")

    [task] = (await owner.pull(revision)).json()["rows"]["task"]
    assert task["assigneeId"] is None


async def test_offline_todo_for_a_deleted_member_is_kept_unassigned(
    owner, cohomeowner, project_id, run_jobs
):
    await cohomeowner.client.delete("/me")
    await run_jobs()

    assignee_id = str(cohomeowner.user_id)
    task_id = await owner.create_row("task", projectId=project_id, assigneeId=assignee_id)

    assert (await owner.get_row("task", task_id))["assigneeId"] is None


async def test_pending_proposal_is_withdrawn(owner, contractor, proposal_id):
    await contractor.client.delete("/me")

    assert (await owner.get_row("dateProposal", proposal_id))["status"] == "withdrawn"


async def test_decision_is_not_logged_again(owner, contractor, project_id, proposal_id):
    await decide_proposal(owner, proposal_id, "reject")

    await contractor.client.delete("/me")

    page = await owner.client.get(f"/homes/{owner.home_id}/projects/{project_id}/activity")
    assert [entry["kind"] for entry in page.json()["entries"]].count("proposal_rejected") == 1


@pytest.mark.usefixtures("cohomeowner")
async def test_messages_do_not_wait_for_a_shared_home_to_close(owner, context):
    async with open_transaction(context) as transaction:
        await store_message(transaction, owner.user_id, owner.email, b"Subject: Hello\r\n\r\nHi")

    await owner.client.delete("/me")

    assert await list_tables_containing(context, owner.email) == set()


@pytest.mark.usefixtures("cohomeowner")
async def test_subscription_can_be_restored_to_a_new_account_at_once(owner, accounts, clock):
    claim = {"purchaseToken": f"fake:{owner.user_id}:{clock.get_time_ms() + 60_000}"}
    (await owner.client.post("/purchases", json=claim)).raise_for_status()
    await owner.client.delete("/me")

    response = await (await accounts.sign_in(owner.email)).client.post("/purchases", json=claim)

    assert response.json()["plan"] == "paid"


async def test_home_closes_only_if_a_concurrent_transfer_fails(owner, accounts):
    new_owner = await accounts.sign_in()
    member_id = await join_home(owner, new_owner)

    transfer, _ = await asyncio.gather(transfer_home(owner, member_id), owner.client.delete("/me"))

    [home] = await new_owner.list_homes()
    assert (home["closesAt"] is None) == transfer.is_success
