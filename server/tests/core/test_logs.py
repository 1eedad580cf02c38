import subprocess
import sys

import pytest
import structlog
from structlog.testing import capture_logs

from dev.logs import configure_dev_logging

LOG_EXCEPTION_SCRIPT = """
import logging, structlog
from newel.logs import configure_logging

configure_logging()
try:
    raise ValueError("owner@" + "example.com")
except ValueError as error:
    {statement}
"""


@pytest.fixture
def log_entries():
    structlog.reset_defaults()
    with capture_logs() as entries:
        yield entries
    configure_dev_logging()


async def test_request_is_logged_by_its_route_template(owner, log_entries):
    await owner.client.delete(f"/homes/{owner.home_id}?email={owner.email}")

    [entry] = log_entries
    assert entry.keys() == {"event", "log_level", "method", "route", "status", "duration_ms"}
    assert (entry["route"], entry["status"]) == ("/homes/{homeId}", 204)


@pytest.mark.parametrize(
    "statement",
    [
        "structlog.get_logger().exception('request_failed')",
        "logging.getLogger('arq.worker').exception('%s failed: %s', 'job', error)",
    ],
)
def test_exception_is_logged_without_its_message(statement):
    script = LOG_EXCEPTION_SCRIPT.format(statement=statement)

    output = subprocess.check_output([sys.executable, "-c", script], text=True)

    assert '"error_type": "ValueError"' in output
    assert "owner@example.com" not in output
