from uuid import UUID

from newel.jobs import CronJob, Job, JobContext, get_app_context
from newel.ports import PushMessage
from newel.push.models import NotificationCategory
from newel.push.service import list_device_tokens
from newel.transaction import open_reader


async def send_push(
    job_context: JobContext,
    user_ids: list[UUID],
    category: NotificationCategory,
    message: PushMessage,
) -> None:
    """Deliver at most once. A device that misses the message still gets the rows at next sync."""
    context = get_app_context(job_context)
    async with open_reader(context) as reader:
        device_tokens = await list_device_tokens(reader, user_ids, category)
    if device_tokens and context.ports.push_sender is not None:
        await context.ports.push_sender.send_push(device_tokens, message)


JOBS: list[Job] = [send_push]
CRON_JOBS: list[CronJob] = []
