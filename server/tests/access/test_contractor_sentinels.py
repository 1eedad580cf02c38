"""Everything private holds a sentinel, and nothing that a contractor receives may contain one."""

import asyncio
import json
from dataclasses import dataclass
from uuid import UUID, uuid4

import pytest
from pydantic import ValidationError
from websockets.asyncio.client import connect

from newel.app import create_app
from newel.entities import ENTITIES_BY_NAME
from newel.members.models import Role
from newel.sync.changes import Actor, ActorSource, update_row
from newel.sync.entity import Entity, Row
from newel.sync.merge import write_changes
from newel.transaction import open_transaction
from tests.support.changes import MINIMAL_FIELDS, build_deletion, build_update
from tests.support.device import Device
from tests.support.homes import RowIds, build_linked_create, fill_home
from tests.support.members import (
    approve_proposal,
    decide_proposal,
    get_head_revision,
    invite,
    join_home,
    list_invitations,
)
from tests.support.servers import serve_app

TEXT_SENTINEL = "sentinel"
NUMBER_SENTINEL = 987_654_321
FIELD_SENTINELS = (TEXT_SENTINEL, f"https://example.com/{TEXT_SENTINEL}", NUMBER_SENTINEL)
TIMEOUT_SECONDS = 10

# A new entity is private here until it is listed, whatever its policy says.
VISIBLE_ENTITIES = {"home", "project", "phase", "task"}


@dataclass
class SentinelHome:
    owner: Device
    row_ids: RowIds
    receipt_key: str
    other_project_id: str


def find_sentinels(text: str) -> list[str]:
    return [sentinel for sentinel in (TEXT_SENTINEL, str(NUMBER_SENTINEL)) if sentinel in text]


def can_store(entity: Entity, field_name: str, value: object) -> bool:
    try:
        return entity.validate_values({field_name: value})[field_name] == value
    except ValidationError:
        return False


def build_sentinel_values(entity: Entity) -> Row:
    return {
        name: sentinel
        for name in entity.client_fields.keys() - {"storage_key"}
        for sentinel in FIELD_SENTINELS
        if can_store(entity, name, sentinel)
    }


async def upload_file(device: Device, row_id: str, content: bytes):
    parameters = {"homeId": str(device.home_id), "entity": "fileDoc", "rowId": row_id}
    return await device.client.post("/files", params=parameters, files={"file": content})


async def create_proposal(contractor: Device, row_ids: RowIds) -> str:
    return await contractor.create_row(
        "dateProposal", projectId=row_ids["project"], phaseId=row_ids["phase"]
    )


@pytest.fixture
async def home(context, accounts):
    owner = await accounts.sign_in(f"{TEXT_SENTINEL}-{uuid4().hex}@example.com", "paid")
    await owner.create_home()
    row_ids = await fill_home(context, owner.home_id)
    receipt = await upload_file(owner, row_ids["fileDoc"], f"%PDF-1.7 {TEXT_SENTINEL}".encode())
    changes = [
        update_row(entity, UUID(row_ids[name]), **build_sentinel_values(entity))
        for name, entity in ENTITIES_BY_NAME.items()
        if name not in VISIBLE_ENTITIES
    ]
    async with open_transaction(context) as transaction:
        await write_changes(transaction, owner.home_id, changes, Actor(ActorSource.SERVER))
    await owner.update_row("project", row_ids["project"], budgetTotal=NUMBER_SENTINEL)

    other_project_id = await owner.create_row("project", name=TEXT_SENTINEL)
    await owner.create_row("phase", projectId=other_project_id, name=TEXT_SENTINEL)
    await owner.create_row("task", projectId=other_project_id, title=TEXT_SENTINEL)
    await owner.create_row(
        "fileDoc", projectId=other_project_id, name=TEXT_SENTINEL, isSharedWithContractors=True
    )
    await invite(owner, f"{TEXT_SENTINEL}@example.com", row_ids["project"])
    return SentinelHome(owner, row_ids, receipt.json()["storageKey"], other_project_id)


@pytest.fixture
async def contractor(home, accounts):
    return await accounts.add_member(home.owner, Role.CONTRACTOR, home.row_ids["project"])


async def test_owner_receives_a_sentinel_in_every_private_entity(home):
    rows = (await home.owner.pull()).json()["rows"]

    marked_entities = {name for name in rows if find_sentinels(json.dumps(rows[name]))}

    # A reminder's completion holds only a date.
    assert ENTITIES_BY_NAME.keys() - marked_entities == {"home", "reminderCompletion"}


async def test_pull_from_any_revision(home, contractor):
    head_revision = await get_head_revision(home.owner)

    pages = [
        (await contractor.pull(since)).raise_for_status() for since in range(head_revision + 2)
    ]

    assert find_sentinels("".join(page.text for page in pages)) == []


async def test_answers_to_writes_of_every_row(home, contractor):
    row_ids = home.row_ids
    changes = [
        *(build_linked_create(name, row_ids, row_ids[name]) for name in MINIMAL_FIELDS),
        *(build_update(name, row_id) for name, row_id in row_ids.items()),
        *(build_deletion(name, row_id) for name, row_id in row_ids.items()),
        build_update("project", home.other_project_id),
        build_update("project", row_ids["project"], budgetTotal="invalid"),
    ]

    responses = [await contractor.push(change) for change in changes]

    assert {response.status_code for response in responses} == {200, 403, 404, 422}
    assert find_sentinels("".join(response.text for response in responses)) == []


async def test_answers_to_online_requests(home, contractor):
    prefix = f"/homes/{contractor.home_id}"
    responses = [
        await contractor.client.get("/homes"),
        await contractor.client.get(f"{prefix}/members"),
        await contractor.client.get(f"{prefix}/projects/{home.row_ids['project']}/activity"),
        await invite(contractor, "helper@example.com", home.other_project_id),
        await decide_proposal(contractor, home.row_ids["dateProposal"], "withdraw"),
        await decide_proposal(
            contractor, await create_proposal(contractor, home.row_ids), "withdraw"
        ),
    ]

    assert [response.status_code for response in responses] == [200, 200, 403, 403, 404, 200]
    assert find_sentinels("".join(response.text for response in responses)) == []


async def test_receipt_is_not_served(home, contractor):
    responses = [
        await contractor.client.get(f"/files/{home.receipt_key}"),
        await upload_file(contractor, home.row_ids["fileDoc"], b"%PDF-1.7"),
    ]

    assert [response.status_code for response in responses] == [404, 404]
    assert find_sentinels("".join(response.text for response in responses)) == []


async def test_receipt_is_not_served_through_a_row_of_the_contractor(home, contractor):
    change = build_linked_create("fileDoc", home.row_ids)
    change["fields"]["storageKey"] = home.receipt_key

    await contractor.push(change)

    assert (await contractor.client.get(f"/files/{home.receipt_key}")).status_code == 404


async def test_socket_notice_of_a_private_edit(home, contractor, settings, ports):
    async with (
        serve_app(create_app(settings, ports)) as address,
        connect(f"ws://{address}/live", proxy=None) as socket,
        asyncio.timeout(TIMEOUT_SECONDS),
    ):
        await socket.send(json.dumps({"token": contractor.token}))
        await socket.recv()
        await home.owner.create_row("item", projectId=home.row_ids["project"], name=TEXT_SENTINEL)
        notice = await socket.recv()

    assert json.loads(notice).keys() == {"type", "homeId", "revision"}
    assert find_sentinels(notice) == []


async def test_invitation_listing(home, accounts):
    invitee = await accounts.sign_in()
    await invite(home.owner, invitee.email, home.row_ids["project"])

    [invitation] = await list_invitations(invitee)

    assert find_sentinels(json.dumps(invitation)) == []


async def test_mail_and_push_messages(home, accounts, run_jobs, mail_sender, push_sender):
    contractor = await accounts.sign_in()
    await join_home(home.owner, contractor, home.row_ids["project"])
    registration = {"token": contractor.email, "mutedCategories": []}
    await contractor.client.put("/push-token", json=registration)
    await approve_proposal(home.owner, await create_proposal(contractor, home.row_ids))
    await decide_proposal(home.owner, await create_proposal(contractor, home.row_ids), "reject")
    await home.owner.create_row("budgetAlert", projectId=home.row_ids["project"])

    await run_jobs()

    messages = [message for message in mail_sender.messages if message["To"] == contractor.email]
    texts = [
        *(str(message.items()) for message in messages),
        *(part.get_content() for message in messages for part in message.iter_parts()),
        *(repr(push) for _, push in push_sender.deliveries),
    ]
    assert (len(messages), len(push_sender.deliveries)) == (3, 2)
    assert find_sentinels("".join(texts)) == []
