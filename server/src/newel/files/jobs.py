from newel.files.retention import purge_unused_uploads
from newel.jobs import CronJob, Job, JobContext, create_cron_job, get_app_context


async def purge_deleted_files(job_context: JobContext) -> None:
    await purge_unused_uploads(get_app_context(job_context))


JOBS: list[Job] = []
CRON_JOBS: list[CronJob] = [create_cron_job(purge_deleted_files, hour=4, minute=40)]
