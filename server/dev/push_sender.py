from collections.abc import Sequence

from newel.ports import PushMessage


class FakePushSender:
    """Records each delivery as a device token and a message."""

    def __init__(self) -> None:
        self.deliveries: list[tuple[str, PushMessage]] = []

    async def send_push(self, device_tokens: Sequence[str], message: PushMessage) -> None:
        self.deliveries.extend((device_token, message) for device_token in device_tokens)
