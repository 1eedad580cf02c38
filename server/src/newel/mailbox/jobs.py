from uuid import UUID

from newel.jobs import CronJob, Job, JobContext, create_cron_job, get_app_context
from newel.mailbox.processing import list_stalled_ids, process_message
from newel.transaction import open_transaction

REQUEUE_INTERVAL_SECONDS = 10


async def process_inbound_message(job_context: JobContext, message_id: UUID) -> None:
    await process_message(get_app_context(job_context), message_id)


async def requeue_stalled_messages(job_context: JobContext) -> None:
    async with open_transaction(get_app_context(job_context)) as transaction:
        for message_id in await list_stalled_ids(transaction):
            transaction.enqueue_job("process_inbound_message", message_id)


JOBS: list[Job] = [process_inbound_message, requeue_stalled_messages]
CRON_JOBS: list[CronJob] = [
    create_cron_job(requeue_stalled_messages, second=set(range(0, 60, REQUEUE_INTERVAL_SECONDS)))
]
