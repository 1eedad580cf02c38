from uuid import UUID

from newel.jobs import CronJob, Job, JobContext, create_cron_job, get_app_context
from newel.members.mail import requeue_unsent_mail, send_mail
from newel.transaction import open_transaction

RETRY_INTERVAL_MINUTES = 5


async def send_member_mail(job_context: JobContext, mail_id: UUID) -> None:
    await send_mail(get_app_context(job_context), mail_id)


async def retry_member_mail(job_context: JobContext) -> None:
    async with open_transaction(get_app_context(job_context)) as transaction:
        await requeue_unsent_mail(transaction)


JOBS: list[Job] = [send_member_mail, retry_member_mail]
CRON_JOBS: list[CronJob] = [
    create_cron_job(retry_member_mail, minute=set(range(0, 60, RETRY_INTERVAL_MINUTES)))
]
