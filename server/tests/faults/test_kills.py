"""What holds after one run of the kill scenario. Run with `-s` to see the recovery times."""

import pytest

from tests.deployment.stack import open_stack
from tests.faults.client import create_load_client
from tests.faults.scenario import kill_programs_under_load

pytestmark = pytest.mark.xdist_group("faults")

CLIENT_COUNT = 4


@pytest.fixture(scope="module")
async def stack(tmp_path_factory):
    async with open_stack(tmp_path_factory.mktemp("faults")) as stack:
        yield stack


@pytest.fixture(scope="module", autouse=True)
async def clients(stack):
    clients = [await create_load_client(stack) for _ in range(CLIENT_COUNT)]
    await kill_programs_under_load(stack, clients)
    edit_count = sum(len(client.room_ids) for client in clients)
    message_count = sum(len(client.mailed_item_ids) for client in clients)
    print(f"{edit_count} acknowledged edits, {message_count} accepted messages")
    return clients


async def test_every_acknowledged_edit_is_stored(clients):
    for client in clients:
        stored_ids = {room["id"] for room in await client.device.list_rows("room")}

        assert set(client.room_ids) - stored_ids == set()


async def test_every_accepted_message_has_updated_its_item(clients):
    for client in clients:
        items = await client.device.list_rows("item")
        shipped_ids = {item["id"] for item in items if item["status"] == "shipped"}

        assert set(client.mailed_item_ids) - shipped_ids == set()


def test_every_acknowledged_edit_reaches_the_replica_by_notice(clients):
    for client in clients:
        assert set(client.room_ids) - set(client.replica) == set()


def test_outage_is_answered_with_503(clients):
    assert {status for client in clients for status in client.http_statuses} == {200, 503}
