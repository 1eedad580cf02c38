"""The sockets are on a second API instance, so every notice crosses Redis."""

import asyncio
import json
from contextlib import AsyncExitStack

import pytest
from websockets.asyncio.client import connect
from websockets.exceptions import ConnectionClosed

from newel.app import create_app
from newel.live.notices import HomeNotice, MailboxNotice
from newel.members.models import Role
from newel.transaction import open_transaction
from tests.support.servers import serve_app

TIMEOUT_SECONDS = 10


async def receive_json(socket):
    return json.loads(await asyncio.wait_for(socket.recv(), TIMEOUT_SECONDS))


async def receive_close_code(socket) -> int:
    with pytest.raises(ConnectionClosed) as closed:
        await receive_json(socket)
    return closed.value.rcvd.code


@pytest.fixture
async def open_socket(settings, ports):
    separator = "&" if "?" in settings.redis_url else "?"
    redis_url = f"{settings.redis_url}{separator}client_name={settings.redis_namespace}"
    app = create_app(settings.model_copy(update={"redis_url": redis_url}), ports)
    async with serve_app(app) as address, AsyncExitStack() as stack:

        async def open_and_send(first_message: str):
            socket = await stack.enter_async_context(connect(f"ws://{address}/live", proxy=None))
            await socket.send(first_message)
            return socket

        yield open_and_send


@pytest.fixture
def connect_device(open_socket):
    async def connect_and_wait(device):
        socket = await open_socket(json.dumps({"token": device.token}))
        assert await receive_json(socket) == {"type": "ready"}
        return socket

    return connect_and_wait


@pytest.fixture
def publish_mailbox_notice(context):
    async def publish(device) -> None:
        async with open_transaction(context) as transaction:
            transaction.publish(MailboxNotice(user_id=device.user_id))

    return publish


async def test_edit_is_announced_without_its_data(owner, connect_device):
    socket = await connect_device(owner)

    await owner.create_row("room")

    assert await receive_json(socket) == {
        "type": "home",
        "homeId": str(owner.home_id),
        "revision": 2,
    }


async def test_every_notice_of_a_batch_is_delivered(owner, context, connect_device):
    socket = await connect_device(owner)

    for revision in (2, 3):
        await context.notice_publisher.publish(HomeNotice(home_id=owner.home_id, revision=revision))

    assert [(await receive_json(socket))["revision"] for _ in range(2)] == [2, 3]


async def test_edit_in_another_home_is_not_announced(
    owner, free_owner, connect_device, publish_mailbox_notice
):
    socket = await connect_device(owner)

    await free_owner.create_row("room")
    await publish_mailbox_notice(owner)

    assert await receive_json(socket) == {"type": "mailbox"}


async def test_home_created_after_connecting_is_followed(owner, connect_device):
    socket = await connect_device(owner)
    await owner.create_home()
    assert await receive_json(socket) == {"type": "homes"}

    await owner.create_row("room")

    assert (await receive_json(socket))["homeId"] == str(owner.home_id)


async def test_plan_change_is_announced_to_members(owner, accounts, connect_device):
    socket = await connect_device(await accounts.add_member(owner, Role.COHOMEOWNER))

    await accounts.set_plan(owner, "lapsed")

    assert await receive_json(socket) == {"type": "homes"}


async def test_revoked_member_gets_no_more_notices_of_the_home(
    owner, accounts, connect_device, publish_mailbox_notice
):
    member = await accounts.add_member(owner, Role.COHOMEOWNER)
    socket = await connect_device(member)
    await accounts.revoke_member(member)
    assert await receive_json(socket) == {"type": "homes"}

    await owner.create_row("room")
    await publish_mailbox_notice(member)

    assert await receive_json(socket) == {"type": "mailbox"}


async def test_sign_out_closes_the_socket(owner, connect_device):
    socket = await connect_device(owner)

    await owner.client.post("/auth/sign-out")

    assert await receive_close_code(socket) == 4401


@pytest.mark.parametrize("first_message", ['{"token": "not-a-token"}', "not JSON"])
async def test_invalid_handshake_closes_the_socket(open_socket, first_message):
    assert await receive_close_code(await open_socket(first_message)) == 4401


async def test_sockets_share_one_subscription(owner, free_owner, context, connect_device):
    await connect_device(owner)
    await connect_device(free_owner)

    [(_, subscription_count)] = await context.redis.pubsub_numsub(context.notice_channel)

    assert subscription_count == 1


async def test_lost_subscription_asks_devices_to_reconnect(owner, context, connect_device):
    socket = await connect_device(owner)
    clients = await context.redis.client_list("pubsub")
    [client_id] = [c["id"] for c in clients if c["name"] == context.settings.redis_namespace]

    await context.redis.client_kill_filter(_id=client_id)

    assert await receive_close_code(socket) == 1013
