"""Structured logs: one JSON object a line, without personal data."""

import logging
import sys
import traceback

import structlog
from structlog.typing import EventDict, Processor, WrappedLogger


def describe_exception(logger: WrappedLogger, method_name: str, event: EventDict) -> EventDict:
    """Replace `exc_info` with the type and stack, since an exception's text may quote user data."""
    exception_info = event.pop("exc_info", None)
    error = exception_info[1] if isinstance(exception_info, tuple) else sys.exception()
    if exception_info and error is not None:
        if record := event.get("_record"):
            # A library formats the exception's text into its message, so keep the template.
            event["event"] = str(record.msg)
        event["error_type"] = type(error).__qualname__
        event["stack"] = [
            f"{frame.filename}:{frame.lineno} {frame.name}"
            for frame in traceback.extract_tb(error.__traceback__)
        ]
    return event


def configure_logging(level: int = logging.INFO) -> None:
    processors: list[Processor] = [
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        describe_exception,
    ]
    renderer = structlog.processors.JSONRenderer()
    structlog.configure(
        processors=[*processors, renderer],
        wrapper_class=structlog.make_filtering_bound_logger(level),
        logger_factory=structlog.WriteLoggerFactory(),
        cache_logger_on_first_use=True,
    )

    # Below WARNING, libraries log addresses and job arguments.
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(processor=renderer, foreign_pre_chain=processors)
    )
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
    # At WARNING, aiosmtpd logs the peer's address and the text of an unrecognized command.
    logging.getLogger("mail.log").setLevel(logging.ERROR)
