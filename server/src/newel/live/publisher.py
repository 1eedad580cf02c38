"""Publishes the notices of this process to Redis, several to a message while it is busy."""

import asyncio

import structlog
from redis import RedisError
from redis.asyncio import Redis

from newel.live.notices import HomeNotice, Notice

logger = structlog.get_logger()

# Each message wakes every API process, so a batch follows the previous one no sooner than this.
BATCH_INTERVAL_SECONDS = 0.02


class NoticePublisher:
    """A message holds one JSON notice a line, in the order of the calls of `publish`."""

    def __init__(self, redis: Redis, channel: str) -> None:
        self._redis = redis
        self._channel = channel
        self._pending_notices: list[Notice] = []
        self._batch_task: asyncio.Task[None] | None = None

    async def publish(self, notice: Notice) -> None:
        """Queue a `HomeNotice`. Send any other before returning, since it may revoke access."""
        self._pending_notices.append(notice)
        if not isinstance(notice, HomeNotice):
            await self._send_pending()
        elif self._batch_task is None or self._batch_task.done():
            self._batch_task = asyncio.create_task(self._send_batches())

    async def drain(self) -> None:
        """Wait until every queued notice is sent."""
        if self._batch_task is not None:
            await self._batch_task

    async def _send_batches(self) -> None:
        while self._pending_notices:
            await self._send_pending()
            await asyncio.sleep(BATCH_INTERVAL_SECONDS)

    async def _send_pending(self) -> None:
        notices, self._pending_notices = self._pending_notices, []
        message = "\n".join(notice.model_dump_json() for notice in notices)
        try:
            await self._redis.publish(self._channel, message)
        except (RedisError, OSError):
            logger.exception("notices_lost", notice_count=len(notices))
