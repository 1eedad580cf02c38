import asyncio

from newel.live.notices import Notice

MAX_PENDING_NOTICES = 256


class SubscriptionInterruptedError(Exception):
    """Notices were missed, so the device has to reconnect and pull."""


class Subscriber:
    """The notices that wait to be sent on one socket."""

    def __init__(self) -> None:
        # None marks an interruption.
        self._notices: asyncio.Queue[Notice | None] = asyncio.Queue()
        self._is_interrupted = False

    def deliver(self, notice: Notice) -> None:
        if self._notices.qsize() < MAX_PENDING_NOTICES:
            self._notices.put_nowait(notice)
        else:
            self.interrupt()

    def interrupt(self) -> None:
        if not self._is_interrupted:
            self._is_interrupted = True
            self._notices.put_nowait(None)

    async def receive_notice(self) -> Notice:
        notice = await self._notices.get()
        if notice is None:
            raise SubscriptionInterruptedError
        return notice
