"""Builds the context of a process."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from arq import ArqRedis
from redis.asyncio import ConnectionPool

import newel.metadata  # noqa: F401  Foreign keys resolve only once every table is defined.
from newel.activity import observers as activity
from newel.context import AppContext
from newel.database import create_engine
from newel.homes import observers as homes
from newel.ports import Ports
from newel.proposals import observers as proposals
from newel.push import observers as push
from newel.recalls import observers as recalls
from newel.settings import Settings

REDIS_TIMEOUT_SECONDS = 2

OBSERVERS = [
    *homes.OBSERVERS,
    *activity.OBSERVERS,
    *proposals.OBSERVERS,
    *push.OBSERVERS,
    *recalls.OBSERVERS,
]


def create_context(settings: Settings, ports: Ports) -> AppContext:
    """Create a context, which connects to PostgreSQL and Redis on first use."""
    redis_pool = ConnectionPool.from_url(
        settings.redis_url,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
    )
    return AppContext(settings, ports, create_engine(settings), ArqRedis(redis_pool), OBSERVERS)


@asynccontextmanager
async def open_context(settings: Settings, ports: Ports) -> AsyncIterator[AppContext]:
    context = create_context(settings, ports)
    try:
        yield context
    finally:
        await context.close()
