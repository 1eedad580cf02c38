from uuid import UUID, uuid4

import pytest

from newel.checklist.entities import ITEM
from newel.members.models import Role
from newel.sync.changes import Actor, ActorSource, update_row
from newel.sync.merge import write_changes
from newel.transaction import open_transaction


async def register_token(device, token=None, muted_categories=()):
    token = token or uuid4().hex
    body = {"token": token, "mutedCategories": list(muted_categories)}
    (await device.client.put("/push-token", json=body)).raise_for_status()
    return token


@pytest.fixture
async def project_id(owner):
    return await owner.create_row("project")


@pytest.fixture
async def cohomeowner(accounts, owner):
    return await accounts.add_member(owner, Role.COHOMEOWNER)


@pytest.fixture
def raise_alert(owner, project_id, run_jobs, push_sender):
    """A function that creates a budget alert as the owner, and returns the notified tokens."""

    async def run():
        await owner.create_row("budgetAlert", projectId=project_id)
        await run_jobs()
        return [token for token, _ in push_sender.deliveries]

    return run


async def test_alert_reaches_the_other_homeowner_only(owner, cohomeowner, raise_alert):
    await register_token(owner)
    token = await register_token(cohomeowner)

    assert await raise_alert() == [token]


async def test_alert_carries_its_id_and_link(
    owner, cohomeowner, project_id, raise_alert, push_sender
):
    await register_token(cohomeowner)

    await raise_alert()

    [alert] = await owner.list_rows("budgetAlert")
    assert push_sender.deliveries[0][1].data == {
        "id": alert["id"],
        "link": f"newel://projects/{project_id}/budget?homeId={owner.home_id}",
    }


async def test_contractor_gets_no_alert(accounts, owner, project_id, raise_alert):
    await register_token(await accounts.add_member(owner, Role.CONTRACTOR, project_id))

    assert await raise_alert() == []


async def test_muted_category_is_not_sent(cohomeowner, raise_alert):
    await register_token(cohomeowner, muted_categories=["budget"])

    assert await raise_alert() == []


async def test_new_token_replaces_the_old_one(cohomeowner, raise_alert):
    await register_token(cohomeowner)
    token = await register_token(cohomeowner)

    assert await raise_alert() == [token]


async def test_sign_out_removes_the_token(cohomeowner, raise_alert):
    await register_token(cohomeowner)
    await cohomeowner.client.post("/auth/sign-out")

    assert await raise_alert() == []


async def test_token_moves_to_the_next_user_of_the_device(accounts, cohomeowner, raise_alert):
    token = await register_token(cohomeowner)
    await register_token(await accounts.sign_in(), token)

    assert await raise_alert() == []


async def test_mailbox_shipment_is_pushed(context, owner, project_id, run_jobs, push_sender):
    await register_token(owner)
    item_id = await owner.create_row("item", projectId=project_id)

    async with open_transaction(context) as transaction:
        change = update_row(ITEM, UUID(item_id), status="shipped")
        await write_changes(transaction, owner.home_id, [change], Actor(ActorSource.MAILBOX))
    await run_jobs()

    assert [message.title for _, message in push_sender.deliveries] == ["Shipped: Cabinets"]


async def test_own_status_edit_is_not_pushed(owner, project_id, run_jobs, push_sender):
    await register_token(owner)
    item_id = await owner.create_row("item", projectId=project_id)

    await owner.update_row("item", item_id, status="shipped")
    await run_jobs()

    assert push_sender.deliveries == []
