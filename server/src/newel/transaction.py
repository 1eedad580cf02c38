"""The unit of work of a request or a job: one connection, one commit, then its side effects."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable, Mapping, Sequence
from contextlib import asynccontextmanager
from typing import Any, cast

import structlog
from asyncpg import Connection, Record
from sqlalchemy import CursorResult, Executable
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlmodel.ext.asyncio.session import AsyncSession

from newel.compiled_query import CompiledQuery
from newel.context import AppContext
from newel.live.notices import Notice

logger = structlog.get_logger()

Parameters = Mapping[str, Any] | Sequence[Mapping[str, Any]] | None


class Transaction:
    def __init__(
        self, context: AppContext, connection: AsyncConnection, driver: Connection
    ) -> None:
        self.context = context
        self.now = context.ports.clock.get_time()
        self.now_ms = int(self.now.timestamp() * 1000)
        self._connection = connection
        # The asyncpg connection that `connection` wraps.
        self._driver = driver
        self._session: AsyncSession | None = None
        self._side_effects: list[Callable[[], Awaitable[object]]] = []

    @property
    def session(self) -> AsyncSession:
        """The ORM session. Never write a synced row with it: use `write_changes`."""
        if self._session is None:
            self._session = AsyncSession(self._connection, expire_on_commit=False)
        return self._session

    async def execute(
        self, statement: Executable, parameters: Parameters = None
    ) -> CursorResult[Any]:
        """Run a Core statement, after any pending changes of `session`."""
        await self.flush()
        return await self._connection.execute(statement, parameters)

    async def run_query(self, query: CompiledQuery, parameters: Mapping[str, Any]) -> list[Record]:
        """Run a compiled statement, after any pending changes of `session`."""
        await self.flush()
        return await self._driver.fetch(query.sql, *query.build_arguments(parameters))

    async def fetch_rows(
        self, statement: Executable | CompiledQuery, parameters: Mapping[str, Any] | None = None
    ) -> list[dict[str, Any]]:
        if isinstance(statement, CompiledQuery):
            return [dict(row.items()) for row in await self.run_query(statement, parameters or {})]
        result = await self.execute(statement, parameters)
        names = list(result.keys())
        return [dict(zip(names, row, strict=True)) for row in result.all()]

    async def flush(self) -> None:
        if self._session is not None:
            await self._session.flush()

    def run_after_commit(self, side_effect: Callable[[], Awaitable[object]]) -> None:
        """Run `side_effect` if the transaction commits. Its failure is logged, not raised."""
        self._side_effects.append(side_effect)

    def enqueue_job(self, job_name: str, *arguments: object) -> None:
        """Enqueue a job after the commit. Redis may lose it, so store the work here too."""
        redis, queue_name = self.context.redis, self.context.job_queue_name
        self.run_after_commit(
            lambda: redis.enqueue_job(job_name, *arguments, _queue_name=queue_name)
        )

    def publish(self, notice: Notice) -> None:
        """Send `notice` to the connected devices that it concerns, after the commit."""
        self.run_after_commit(lambda: self.context.notice_publisher.publish(notice))

    async def _close_session(self) -> None:
        if self._session is not None:
            await self._session.close()

    async def _run_side_effects(self) -> None:
        for side_effect in self._side_effects:
            try:
                await side_effect()
            except Exception:
                logger.exception("side_effect_failed")


@asynccontextmanager
async def open_transaction(context: AppContext) -> AsyncIterator[Transaction]:
    """Commit when the block ends, or roll back if it raises."""
    async with open_reader(context) as transaction, transaction._driver.transaction():
        yield transaction
        await transaction.flush()
    await transaction._run_side_effects()


@asynccontextmanager
async def open_reader(context: AppContext) -> AsyncIterator[Transaction]:
    """Read without BEGIN and COMMIT, which saves two round trips. Not for writes."""
    async with context.engine.connect() as connection:
        driver = cast(Connection, (await connection.get_raw_connection()).driver_connection)
        reader = Transaction(context, connection, driver)
        try:
            yield reader
        except asyncio.CancelledError:
            # An interrupted BEGIN or ROLLBACK could leave a transaction open for the next user.
            driver.terminate()
            raise
        finally:
            await reader._close_session()
