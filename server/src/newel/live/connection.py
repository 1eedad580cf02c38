"""One authenticated socket."""

import asyncio
from dataclasses import dataclass, field
from uuid import UUID

from fastapi import WebSocket, WebSocketDisconnect

from newel.access.service import list_home_access
from newel.auth.sessions import load_session_user
from newel.auth.tokens import decode_token
from newel.context import AppContext
from newel.live.hub import NoticeHub
from newel.live.notices import HomesNotice, SessionNotice
from newel.live.subscriber import Subscriber
from newel.transaction import open_reader

# Bounds how long a socket outlives its token's expiry, or a revocation whose notice was lost.
ACCESS_CHECK_INTERVAL_SECONDS = 300


@dataclass
class LiveConnection:
    context: AppContext
    hub: NoticeHub
    websocket: WebSocket
    token: str = field(repr=False)
    subscriber: Subscriber = field(default_factory=Subscriber)

    async def run(self) -> None:
        """Send notices. Ends only by raising: on disconnect, revocation or interruption."""
        # Subscribing first means that a revocation during the access check is not missed.
        user_id = decode_token(self.context, self.token).user_id
        self.hub.subscribe(self.subscriber, user_id, frozenset())
        try:
            await self._refresh_access()
            await self.websocket.send_json({"type": "ready"})
            async with asyncio.TaskGroup() as tasks:
                tasks.create_task(self._wait_for_disconnect())
                tasks.create_task(self._forward_notices())
                tasks.create_task(self._schedule_access_checks(user_id))
        finally:
            self.hub.unsubscribe(self.subscriber)

    async def _forward_notices(self) -> None:
        while True:
            notice = await self.subscriber.receive_notice()
            if isinstance(notice, HomesNotice | SessionNotice):
                await self._refresh_access()
            if not isinstance(notice, SessionNotice):
                message = notice.model_dump_json(by_alias=True, exclude={"user_id"})
                await self.websocket.send_text(message)

    async def _schedule_access_checks(self, user_id: UUID) -> None:
        while True:
            await asyncio.sleep(ACCESS_CHECK_INTERVAL_SECONDS)
            self.subscriber.deliver(SessionNotice(user_id=user_id))

    async def _refresh_access(self) -> None:
        claims = decode_token(self.context, self.token)
        async with open_reader(self.context) as reader:
            await load_session_user(reader, claims)
            all_access = await list_home_access(reader, claims.user_id)
        self.hub.subscribe(self.subscriber, claims.user_id, {a.home_id for a in all_access})

    async def _wait_for_disconnect(self) -> None:
        while (await self.websocket.receive())["type"] != "websocket.disconnect":
            pass
        raise WebSocketDisconnect
