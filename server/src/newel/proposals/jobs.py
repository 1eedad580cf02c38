from newel.jobs import CronJob, Job

JOBS: list[Job] = []
CRON_JOBS: list[CronJob] = []
