import asyncio
from contextlib import suppress

import redis
from arq.worker import Worker

from newel import worker
from tests.deployment.programs import wait_until


async def test_worker_restarts_when_redis_fails_while_a_job_is_starting(context, monkeypatch):
    start_count = 0

    async def fail_with_a_starting_job(arq_worker):
        nonlocal start_count
        start_count += 1
        # arq catches a cancellation only inside the job's function, not in its own Redis calls.
        arq_worker.tasks["starting"] = asyncio.create_task(asyncio.Event().wait())
        raise redis.ConnectionError

    async def has_restarted_or_ended():
        return start_count > 1 or task.done()

    monkeypatch.setattr(Worker, "main", fail_with_a_starting_job)
    monkeypatch.setattr(worker, "RECONNECT_DELAY_SECONDS", 0.01)
    task = asyncio.create_task(worker.run_worker(context))
    await wait_until(has_restarted_or_ended, "the worker restarts or ends")
    task.cancel()
    with suppress(asyncio.CancelledError):
        await task

    assert start_count > 1
