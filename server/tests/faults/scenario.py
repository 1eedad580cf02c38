"""Kills each process in turn while clients keep working."""

import asyncio
import time

from tests.deployment.programs import wait_until
from tests.deployment.stack import Stack
from tests.faults.client import LoadClient

# The first three leave messages that are retried after 20 seconds, which pass during the others.
PROGRAM_NAMES = ("postgres", "redis", "worker", "smtp", "api")
# Longer than the interval between messages, so that some arrive during every outage.
OUTAGE_SECONDS = 1


async def kill_programs_under_load(stack: Stack, clients: list[LoadClient]) -> None:
    """Restart only the killed process, and fail unless the others and the clients recover."""
    async with asyncio.TaskGroup() as tasks:
        listeners = [tasks.create_task(client.follow_notices()) for client in clients]
        writers = [tasks.create_task(client.send_edits()) for client in clients]
        writers += [tasks.create_task(client.forward_mail()) for client in clients]

        await _wait_for_new_work(clients, "the start")
        for name in PROGRAM_NAMES:
            program = getattr(stack, name)
            await program.kill()
            await asyncio.sleep(OUTAGE_SECONDS)
            restarted_at = time.monotonic()
            await program.start()
            await _wait_for_new_work(clients, f"the restart of {name}")
            print(f"{name}: recovered {time.monotonic() - restarted_at:.1f} s after its restart")

        for task in writers:
            task.cancel()
        await _wait_for_all_work(clients)
        for task in listeners:
            task.cancel()


async def _wait_for_new_work(clients: list[LoadClient], event_name: str) -> None:
    """Wait until a later edit and the effect of a later message reach each client's replica."""
    counts = [(client, len(client.room_ids), len(client.mailed_item_ids)) for client in clients]

    async def has_new_work() -> bool:
        return all(
            any(room_id in client.replica for room_id in client.room_ids[room_count:])
            and any(map(client.is_shipped, client.mailed_item_ids[message_count:]))
            for client, room_count, message_count in counts
        )

    await wait_until(has_new_work, f"edits, mail and sockets work after {event_name}")


async def _wait_for_all_work(clients: list[LoadClient]) -> None:
    async def has_all_work() -> bool:
        return all(
            client.room_ids[-1] in client.replica
            and all(map(client.is_shipped, client.mailed_item_ids))
            for client in clients
        )

    await wait_until(has_all_work, "the worker has processed every accepted message")
