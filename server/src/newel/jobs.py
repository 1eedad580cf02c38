"""The types of background jobs. A job is enqueued by its function's name."""

from collections.abc import Awaitable, Callable, Coroutine
from typing import Any, cast

from arq.cron import CronJob, cron
from arq.typing import WorkerCoroutine
from arq.worker import Function

from newel.context import AppContext

__all__ = ["CronJob", "Job", "JobContext", "create_cron_job", "get_app_context"]

JobContext = dict[Any, Any]
Job = Callable[..., Coroutine[Any, Any, object]] | Function


def get_app_context(job_context: JobContext) -> AppContext:
    context: AppContext = job_context["app"]
    return context


def create_cron_job(job: Callable[[JobContext], Awaitable[object]], **schedule: Any) -> CronJob:  # noqa: ANN401
    """Call arq's `cron`, whose type requires `job` to accept arguments that it never passes."""
    return cron(cast(WorkerCoroutine, job), **schedule)
