"""The context of an operator command, which needs PostgreSQL and Redis and no other secret."""

from contextlib import AbstractAsyncContextManager
from typing import NoReturn, cast

from newel.adapters.system_clock import SystemClock
from newel.bootstrap import open_context
from newel.context import AppContext
from newel.logs import configure_logging
from newel.ports import MailSender, ObjectStorage, Ports
from newel.settings import LocalConnectionSettings, Settings, load_settings


class UnconfiguredPort:
    def __getattr__(self, name: str) -> NoReturn:
        raise AttributeError(f"{name} needs the production settings: enqueue a job instead")


def open_operator_context() -> AbstractAsyncContextManager[AppContext]:
    """Open a context in which using mail, storage or any other setting raises AttributeError."""
    configure_logging()
    settings = Settings.model_construct(**dict(load_settings(LocalConnectionSettings)))
    ports = Ports(
        clock=SystemClock(),
        mail_sender=cast(MailSender, UnconfiguredPort()),
        storage=cast(ObjectStorage, UnconfiguredPort()),
    )
    return open_context(settings, ports)
