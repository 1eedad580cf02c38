from uuid import UUID

from newel.jobs import CronJob, Job, JobContext, create_cron_job, get_app_context
from newel.recalls import service
from newel.transaction import open_transaction


async def check_home_recalls(job_context: JobContext, home_id: UUID) -> None:
    async with open_transaction(get_app_context(job_context)) as transaction:
        await service.check_home(transaction, home_id)


async def enqueue_recall_checks(job_context: JobContext) -> None:
    """Catch up on what no edit announces: new data, an upgrade, or a job that Redis lost."""
    context = get_app_context(job_context)
    async with open_transaction(context) as transaction:
        home_ids = await service.list_unchecked_home_ids(transaction)
    for home_id in home_ids:
        # The fixed id keeps a backlog from being enqueued again every minute.
        await context.redis.enqueue_job(
            check_home_recalls.__name__,
            home_id,
            _job_id=f"recalls:{home_id}",
            _queue_name=context.job_queue_name,
        )


JOBS: list[Job] = [check_home_recalls, enqueue_recall_checks]
CRON_JOBS: list[CronJob] = [create_cron_job(enqueue_recall_checks, second=0, run_at_startup=True)]
