import pytest

from newel.mailbox.smtp import start_smtp_server
from tests.mailbox.client import MailboxClient


@pytest.fixture
async def smtp_port(context):
    server = await start_smtp_server(context, "127.0.0.1", 0)
    yield server.sockets[0].getsockname()[1]
    server.close()


@pytest.fixture
async def mailbox(owner, smtp_port, run_jobs, clock):
    """The mailbox of `owner`, who has one open project."""
    summary = (await owner.client.get("/mailbox")).json()
    project_id = await owner.create_row("project")
    return MailboxClient(owner, summary["address"], project_id, smtp_port, run_jobs, clock)
