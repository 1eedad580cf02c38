from dataclasses import replace
from uuid import UUID, uuid4

import pytest
from pydantic import ValidationError

from newel.rooms.entities import ROOM
from newel.sync.changes import Actor, ActorSource, create_row, update_row
from newel.sync.merge import write_changes
from newel.transaction import open_transaction

SERVER = Actor(ActorSource.SERVER)


async def test_server_write_replaces_the_stored_value(owner, context):
    room_id = await owner.create_row("room")
    await owner.update_row("room", room_id, name="From the app")

    async with open_transaction(context) as transaction:
        change = update_row(ROOM, UUID(room_id), name="From a job")
        await write_changes(transaction, owner.home_id, [change], SERVER)

    assert (await owner.get_row("room", room_id))["name"] == "From a job"


async def test_two_writes_in_one_transaction_get_consecutive_revisions(owner, context):
    async with open_transaction(context) as transaction:
        results = [
            await write_changes(
                transaction, owner.home_id, [create_row(ROOM, uuid4(), name="Hall")], SERVER
            )
            for _ in range(2)
        ]

    assert [result.revision for result in results] == [2, 3]


def test_server_values_are_validated():
    with pytest.raises(ValidationError, match="at most 200 characters"):
        update_row(ROOM, uuid4(), name="a" * 201)


async def test_observer_sees_the_actor_and_both_values(owner, app, context):
    room_id = await owner.create_row("room", name="Before")
    results = []

    async def record_result(transaction, result):
        results.append(result)

    app.state.context = replace(context, observers=[record_result])
    await owner.update_row("room", room_id, name="After")

    [write] = results[0].writes
    assert results[0].actor.user_id == owner.user_id
    assert (write.old["name"], write.new["name"]) == ("Before", "After")
