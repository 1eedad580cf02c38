"""Fixtures on a real PostgreSQL and Redis.

Each test process has one throwaway database, in which every test creates its own users and homes.
Each test has its own Redis namespace, clock and stand-ins.
"""

from dataclasses import replace
from uuid import uuid4

import pytest
from httpx import ASGITransport, AsyncClient

from dev.disk_storage import DiskStorage
from dev.logs import configure_dev_logging
from dev.purchase_verifier import FakePurchaseVerifier
from dev.push_sender import FakePushSender
from dev.settings import DevSettings
from newel.app import create_unbound_app
from newel.bootstrap import create_context
from newel.database import create_engine
from newel.metadata import METADATA
from newel.ports import Ports
from newel.settings import DatabaseSettings
from newel.worker import create_worker
from tests.support.accounts import Accounts
from tests.support.fakes import FakeClock, RecordingMailSender
from tests.support.servers import open_empty_database

BASE_URL = "http://testserver"

configure_dev_logging()


@pytest.fixture(scope="session")
async def database_url():
    async with open_empty_database() as url:
        yield url


@pytest.fixture(scope="session")
async def engine(database_url):
    engine = create_engine(DatabaseSettings(database_url=database_url))
    async with engine.begin() as connection:
        await connection.run_sync(METADATA.create_all)
    yield engine
    await engine.dispose()


@pytest.fixture(scope="session")
def unbound_app():
    return create_unbound_app()


@pytest.fixture
def settings(database_url):
    return DevSettings(database_url=database_url, redis_namespace=f"newel_test_{uuid4().hex}")


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def mail_sender():
    return RecordingMailSender()


@pytest.fixture
def push_sender():
    return FakePushSender()


@pytest.fixture
def storage(tmp_path, clock):
    return DiskStorage(tmp_path / "storage", BASE_URL, clock)


@pytest.fixture
def ports(clock, mail_sender, storage, push_sender):
    return Ports(clock, mail_sender, storage, FakePurchaseVerifier(), push_sender)


@pytest.fixture
async def context(settings, ports, engine):
    context = replace(create_context(settings, ports), engine=engine)
    yield context
    await context.notice_publisher.drain()
    async for key in context.redis.scan_iter(f"{settings.redis_namespace}:*", count=10_000):
        await context.redis.delete(key)
    await context.redis.aclose(close_connection_pool=True)


@pytest.fixture
def app(unbound_app, context):
    unbound_app.state.context = context
    return unbound_app


@pytest.fixture
def create_client(app):
    return lambda: AsyncClient(transport=ASGITransport(app), base_url=BASE_URL)


@pytest.fixture
def client(create_client):
    """A client that is not signed in."""
    return create_client()


@pytest.fixture
def accounts(context, create_client):
    return Accounts(context, create_client)


@pytest.fixture
async def owner(accounts):
    """The owner of an empty home, on the paid plan."""
    return await accounts.create_owner()


@pytest.fixture
async def free_owner(accounts):
    return await accounts.create_owner("free")


@pytest.fixture
def run_jobs(context):
    """A function that runs the enqueued jobs until none is left, and fails if one does."""

    async def run() -> None:
        worker = create_worker(context, is_burst=True)
        await worker.main()
        assert worker.jobs_failed == 0

    return run
