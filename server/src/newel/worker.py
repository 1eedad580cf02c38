"""The arq worker."""

import asyncio
from datetime import UTC

import structlog
from arq.worker import Worker
from redis import RedisError

from newel.auth import jobs as auth
from newel.context import AppContext
from newel.files import jobs as files
from newel.mailbox import jobs as mailbox
from newel.members import jobs as members
from newel.push import jobs as push
from newel.recalls import jobs as recalls
from newel.users import jobs as users

logger = structlog.get_logger()

POLL_INTERVAL_SECONDS = 0.2
RECONNECT_DELAY_SECONDS = 1

_JOB_MODULES = (auth, files, mailbox, members, push, recalls, users)


def create_worker(context: AppContext, *, is_burst: bool = False) -> Worker:
    """Create a worker. With `is_burst` it runs no cron job, and stops once the queue is empty."""
    cron_jobs = [cron_job for module in _JOB_MODULES for cron_job in module.CRON_JOBS]
    return Worker(
        functions=[job for module in _JOB_MODULES for job in module.JOBS],
        cron_jobs=None if is_burst else cron_jobs,
        redis_pool=context.redis,
        queue_name=context.job_queue_name,
        ctx={"app": context},
        burst=is_burst,
        poll_delay=0 if is_burst else POLL_INTERVAL_SECONDS,
        keep_result=0,
        handle_signals=False,
        timezone=UTC,
    )


async def run_worker(context: AppContext) -> None:
    """Run jobs until cancelled, and start again whenever the connection to Redis is lost."""
    while True:
        worker = create_worker(context)
        try:
            await worker.async_run()
        except (RedisError, OSError):
            logger.warning("worker_connection_lost")
        finally:
            await _cancel_jobs(worker)
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def _cancel_jobs(worker: Worker) -> None:
    """Cancel the running jobs, which stay in the queue.

    `Worker.close` would raise the CancelledError of a job that is waiting for Redis, which ends
    the process as if it had been asked to stop.
    """
    for task in worker.tasks.values():
        task.cancel()
    await asyncio.gather(*worker.tasks.values(), return_exceptions=True)
