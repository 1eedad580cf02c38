from sqlmodel import col, delete

from newel.auth.codes import RATE_LIMIT_WINDOW
from newel.auth.models import AuthSession, SignInCode
from newel.jobs import CronJob, Job, JobContext, create_cron_job, get_app_context
from newel.transaction import open_transaction


async def delete_expired_credentials(job_context: JobContext) -> None:
    async with open_transaction(get_app_context(job_context)) as transaction:
        now = transaction.now
        await transaction.execute(delete(AuthSession).where(col(AuthSession.expires_at) < now))
        await transaction.execute(
            delete(SignInCode).where(col(SignInCode.created_at) < now - RATE_LIMIT_WINDOW)
        )


JOBS: list[Job] = []
CRON_JOBS: list[CronJob] = [create_cron_job(delete_expired_credentials, minute=10)]
