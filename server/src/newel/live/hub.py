"""Distributes the notices of this process's one Redis subscription to its sockets."""

import asyncio
from collections import defaultdict
from collections.abc import AsyncIterator, Set
from contextlib import asynccontextmanager
from uuid import UUID

import structlog
from pydantic import TypeAdapter, ValidationError
from redis import RedisError

from newel.context import AppContext
from newel.live.notices import HomeNotice, Notice
from newel.live.subscriber import Subscriber

logger = structlog.get_logger()

RECONNECT_DELAY_SECONDS = 1
PING_INTERVAL_SECONDS = 15

# ("home", home id) or ("user", user id).
Topic = tuple[str, UUID]

_notice_adapter: TypeAdapter[Notice] = TypeAdapter(Notice)


class NoticeHub:
    def __init__(self, context: AppContext) -> None:
        self._context = context
        self._is_subscribed = asyncio.Event()
        self._subscribers_by_topic: defaultdict[Topic, set[Subscriber]] = defaultdict(set)
        self._topics_by_subscriber: dict[Subscriber, set[Topic]] = {}

    @asynccontextmanager
    async def run_in_background(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._run())
        try:
            yield
        finally:
            task.cancel()
            await asyncio.wait([task])

    async def wait_until_subscribed(self) -> None:
        await self._is_subscribed.wait()

    def subscribe(self, subscriber: Subscriber, user_id: UUID, home_ids: Set[UUID]) -> None:
        """Deliver the notices of `user_id` and `home_ids` to `subscriber`, and no others."""
        self.unsubscribe(subscriber)
        topics = {("user", user_id), *(("home", home_id) for home_id in home_ids)}
        self._topics_by_subscriber[subscriber] = topics
        for topic in topics:
            self._subscribers_by_topic[topic].add(subscriber)

    def unsubscribe(self, subscriber: Subscriber) -> None:
        for topic in self._topics_by_subscriber.pop(subscriber, ()):
            self._subscribers_by_topic[topic].discard(subscriber)
            if not self._subscribers_by_topic[topic]:
                del self._subscribers_by_topic[topic]

    async def _run(self) -> None:
        while True:
            try:
                await self._receive_notices()
            except (RedisError, OSError):
                logger.warning("notice_subscription_lost")
            # Notices may have been missed, so devices must reconnect, which makes them pull.
            self._is_subscribed.clear()
            for subscriber in self._topics_by_subscriber:
                subscriber.interrupt()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _receive_notices(self) -> None:
        async with self._context.redis.pubsub() as subscription:
            await subscription.subscribe(self._context.notice_channel)
            while True:
                message = await subscription.get_message(timeout=PING_INTERVAL_SECONDS)
                if message is None:
                    await subscription.ping()
                elif message["type"] == "subscribe":
                    self._is_subscribed.set()
                elif message["type"] == "message":
                    for payload in message["data"].splitlines():
                        self._dispatch(payload)

    def _dispatch(self, payload: bytes) -> None:
        try:
            notice = _notice_adapter.validate_json(payload)
        except ValidationError:
            # During a deployment, a newer process may publish a type that this one lacks.
            logger.warning("notice_not_understood")
            return
        if isinstance(notice, HomeNotice):
            topic = ("home", notice.home_id)
        else:
            topic = ("user", notice.user_id)
        for subscriber in self._subscribers_by_topic.get(topic, ()):
            subscriber.deliver(notice)
