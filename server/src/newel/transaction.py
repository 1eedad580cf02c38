"""The unit of work of a request or a job: one connection, one commit, then its side effects."""

from collections.abc import AsyncIterator, Awaitable, Callable, Mapping, Sequence
from contextlib import asynccontextmanager
from typing import Any

import structlog
from sqlalchemy import CursorResult, Executable
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlmodel.ext.asyncio.session import AsyncSession

from newel.context import AppContext
from newel.live.notices import Notice

logger = structlog.get_logger()

Parameters = Mapping[str, Any] | Sequence[Mapping[str, Any]] | None


class Transaction:
    def __init__(self, context: AppContext, connection: AsyncConnection) -> None:
        self.context = context
        self.now = context.ports.clock.get_time()
        self.now_ms = int(self.now.timestamp() * 1000)
        self._connection = connection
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

    async def fetch_rows(
        self, statement: Executable, parameters: Parameters = None
    ) -> list[dict[str, Any]]:
        result = await self.execute(statement, parameters)
        # SQLAlchemy's column names are a subclass of `str`, which orjson refuses as keys.
        names = [str(name) for name in result.keys()]  # noqa: SIM118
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
        redis, channel = self.context.redis, self.context.notice_channel
        self.run_after_commit(lambda: redis.publish(channel, notice.model_dump_json()))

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
    async with context.engine.begin() as connection:
        transaction = Transaction(context, connection)
        try:
            yield transaction
            await transaction.flush()
        finally:
            await transaction._close_session()
    await transaction._run_side_effects()


@asynccontextmanager
async def open_reader(context: AppContext) -> AsyncIterator[Transaction]:
    """Read without BEGIN and COMMIT, which saves two round trips. Not for writes."""
    async with context.autocommit_engine.connect() as connection:
        reader = Transaction(context, connection)
        try:
            yield reader
        finally:
            await reader._close_session()
