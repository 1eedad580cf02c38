"""The long-lived resources of one process."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property
from typing import TYPE_CHECKING

from arq import ArqRedis
from sqlalchemy.ext.asyncio import AsyncEngine

from newel.live.publisher import NoticePublisher
from newel.ports import Ports
from newel.settings import Settings

if TYPE_CHECKING:
    from newel.sync.changes import Observer


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    ports: Ports
    engine: AsyncEngine
    redis: ArqRedis
    observers: Sequence["Observer"]

    @property
    def job_queue_name(self) -> str:
        return f"{self.settings.redis_namespace}:jobs"

    @property
    def notice_channel(self) -> str:
        return f"{self.settings.redis_namespace}:notices"

    @cached_property
    def notice_publisher(self) -> NoticePublisher:
        return NoticePublisher(self.redis, self.notice_channel)

    async def close(self) -> None:
        await self.notice_publisher.drain()
        await self.redis.aclose(close_connection_pool=True)
        await self.engine.dispose()
