import logging

import structlog
from structlog.dev import ConsoleRenderer, plain_traceback


def configure_dev_logging() -> None:
    """Print warnings and errors as text, with the exception messages that production omits."""
    structlog.configure(
        processors=[
            structlog.processors.add_log_level,
            ConsoleRenderer(colors=False, exception_formatter=plain_traceback),
        ],
        wrapper_class=structlog.make_filtering_bound_logger(logging.WARNING),
    )
