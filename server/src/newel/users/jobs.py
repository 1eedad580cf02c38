from newel.homes.deletion import purge_closed_homes
from newel.jobs import CronJob, Job, JobContext, create_cron_job, get_app_context
from newel.transaction import open_transaction
from newel.users.deletion import purge_deleted_accounts


async def purge_deleted_data(job_context: JobContext) -> None:
    """Remove closed homes, then deleted accounts. The hourly run covers a job that Redis lost."""
    context = get_app_context(job_context)
    await purge_closed_homes(context)
    async with open_transaction(context) as transaction:
        await purge_deleted_accounts(transaction)


JOBS: list[Job] = [purge_deleted_data]
CRON_JOBS: list[CronJob] = [create_cron_job(purge_deleted_data, minute=20)]
