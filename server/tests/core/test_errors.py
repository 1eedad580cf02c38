import socket
from dataclasses import replace

import pytest
from arq import ArqRedis
from redis.asyncio import ConnectionPool

from newel.app import DEFAULT_MAX_BODY_BYTES
from newel.database import create_engine
from newel.settings import DatabaseSettings
from tests.support.changes import build_create
from tests.support.device import get_error


@pytest.fixture
def closed_port():
    """A loopback port that this test holds without listening on it."""
    with socket.socket() as reserved:
        reserved.bind(("127.0.0.1", 0))
        yield reserved.getsockname()[1]


@pytest.fixture
def disconnect_redis(app, context, closed_port):
    redis = ArqRedis(ConnectionPool(host="127.0.0.1", port=closed_port))
    return lambda: setattr(app.state, "context", replace(context, redis=redis))


async def test_unknown_route_uses_the_error_format(client):
    response = await client.get("/unknown")

    assert response.json() == {"code": "not_found", "message": "Not Found", "mutationId": None}


async def test_malformed_json_is_an_invalid_request(client):
    response = await client.post(
        "/auth/code", content="{", headers={"Content-Type": "application/json"}
    )

    assert get_error(response) == (422, "invalid_request")


async def test_streamed_body_over_the_default_limit_is_refused(client):
    async def generate_body():
        yield b" " * (DEFAULT_MAX_BODY_BYTES + 1)

    response = await client.post("/auth/code", content=generate_body())

    assert get_error(response) == (413, "too_large")


async def test_unexpected_exception_reveals_nothing(owner, app, context):
    async def fail(transaction, result):
        raise RuntimeError("internal detail")

    app.state.context = replace(context, observers=[fail])
    response = await owner.push(build_create("room"))

    assert get_error(response) == (500, "internal_error")
    assert "internal detail" not in response.text


async def test_unreachable_database_is_a_503(owner, app, context, closed_port):
    settings = DatabaseSettings(database_url=f"postgresql://127.0.0.1:{closed_port}/newel")
    app.state.context = replace(context, engine=create_engine(settings))

    assert get_error(await owner.pull()) == (503, "unavailable")


async def test_edit_is_stored_while_redis_is_unreachable(owner, disconnect_redis):
    disconnect_redis()

    room_id = await owner.create_row("room")

    assert [room["id"] for room in await owner.list_rows("room")] == [room_id]


async def test_server_is_ready_with_both_services(client):
    assert (await client.get("/health/ready")).status_code == 200


async def test_server_is_not_ready_without_redis(client, disconnect_redis):
    disconnect_redis()

    assert get_error(await client.get("/health/ready")) == (503, "unavailable")
