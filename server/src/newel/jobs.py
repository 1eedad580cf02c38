"""The types of background jobs. A job is enqueued by its function's name."""

from collections.abc import Callable, Coroutine
from typing import Any

from arq.cron import CronJob
from arq.worker import Function

from newel.context import AppContext

__all__ = ["CronJob", "Job", "JobContext", "get_app_context"]

JobContext = dict[Any, Any]
Job = Callable[..., Coroutine[Any, Any, object]] | Function


def get_app_context(job_context: JobContext) -> AppContext:
    context: AppContext = job_context["app"]
    return context
