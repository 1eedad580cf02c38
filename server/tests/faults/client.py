"""A user who edits, forwards mail and listens on a socket, and retries as the app does."""

import asyncio
import json
from collections import Counter
from contextlib import suppress
from dataclasses import dataclass, field

import aiosmtplib
import httpx
import websockets

from newel.mailbox.intake import MAX_MESSAGES_PER_HOUR
from tests.deployment.programs import HOST
from tests.deployment.stack import Stack
from tests.mailbox.messages import build_forward, build_message
from tests.support.changes import Json, build_create, build_mutation
from tests.support.device import Device

EDIT_INTERVAL_SECONDS = 0.1
MAIL_INTERVAL_SECONDS = 0.7
RETRY_DELAY_SECONDS = 0.2
MAX_EDIT_COUNT = 3_000
# Leaves room under the hourly limit for the copies that a retry delivers.
MAX_MESSAGE_COUNT = MAX_MESSAGES_PER_HOUR - 10
MIN_PERMANENT_SMTP_CODE = 500


@dataclass
class LoadClient:
    stack: Stack
    device: Device
    project_id: str
    mailbox_address: str
    # What the server acknowledged, oldest first. Each message ships one item.
    room_ids: list[str] = field(default_factory=list)
    mailed_item_ids: list[str] = field(default_factory=list)
    # Changes only after a notice on the socket.
    replica: dict[str, Json] = field(default_factory=dict)
    http_statuses: Counter[int] = field(default_factory=Counter)
    _revision: int = 0

    def is_shipped(self, item_id: str) -> bool:
        return self.replica.get(item_id, {}).get("status") == "shipped"

    async def send_edits(self) -> None:
        for _ in range(MAX_EDIT_COUNT):
            self.room_ids.append(await self._create_row("room"))
            await asyncio.sleep(EDIT_INTERVAL_SECONDS)

    async def forward_mail(self) -> None:
        for index in range(MAX_MESSAGE_COUNT):
            order_number = f"HP-{30_000 + index}"
            item_id = await self._create_row(
                "item", projectId=self.project_id, status="ordered", orderNumber=order_number
            )
            await self._forward_notice(order_number)
            self.mailed_item_ids.append(item_id)
            await asyncio.sleep(MAIL_INTERVAL_SECONDS)

    async def follow_notices(self) -> None:
        url = f"ws://{HOST}:{self.stack.api.port}/live"
        while True:
            with suppress(OSError, websockets.WebSocketException):
                async with websockets.connect(url, proxy=None) as socket:
                    await socket.send(json.dumps({"token": self.device.token}))
                    async for text in socket:
                        notice = json.loads(text)
                        if notice["type"] == "ready" or notice.get("revision", 0) > self._revision:
                            await self._pull_rows()
            await asyncio.sleep(RETRY_DELAY_SECONDS)

    async def _create_row(self, entity: str, **fields: object) -> str:
        change = build_create(entity, **fields)
        mutation = build_mutation(change)
        await self._retry_request(lambda: self.device.push_mutations([mutation]))
        return change["id"]

    async def _pull_rows(self) -> None:
        has_more = True
        while has_more:
            page = await self._retry_request(lambda: self.device.pull(self._revision))
            self.replica |= {row["id"]: row for rows in page["rows"].values() for row in rows}
            self._revision, has_more = page["revision"], page["hasMore"]

    async def _retry_request(self, send_request) -> Json:
        """Repeat after a network error or a 5xx. A 4xx raises, since the app would not retry."""
        while True:
            with suppress(httpx.TransportError):
                response = await send_request()
                self.http_statuses[response.status_code] += 1
                if not response.is_server_error:
                    return response.raise_for_status().json()
            await asyncio.sleep(RETRY_DELAY_SECONDS)

    async def _forward_notice(self, order_number: str) -> None:
        """Repeat until accepted. A 5xx raises, since a mail server would bounce the message."""
        notice = build_message(f"Your order {order_number} has shipped", "Hi")
        message = build_forward(notice, sender=self.device.email)
        while True:
            try:
                return await self.stack.send_mail(message, self.mailbox_address)
            except (OSError, aiosmtplib.SMTPException) as error:
                if _is_permanent(error):
                    raise
            await asyncio.sleep(RETRY_DELAY_SECONDS)


def _is_permanent(error: Exception) -> bool:
    refusals = getattr(error, "recipients", [error])
    return any(getattr(refusal, "code", 0) >= MIN_PERMANENT_SMTP_CODE for refusal in refusals)


async def create_load_client(stack: Stack) -> LoadClient:
    device = await stack.create_owner()
    mailbox = (await device.client.get("/mailbox")).raise_for_status().json()
    return LoadClient(stack, device, await device.create_row("project"), mailbox["address"])
