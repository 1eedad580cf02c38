"""Uses a mailbox as its owner does: by SMTP and through the API."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta

import aiosmtplib

from tests.mailbox.messages import SENT_AT, build_forward, build_message
from tests.support.device import Device
from tests.support.fakes import FakeClock

ORDER_NUMBER = "HP-30412"
TRACKING_NUMBER = "1Z999AA10123456784"


def build_notice(headline, details="", *, days_ago=0):
    """Builds a store's notice about ORDER_NUMBER, such as "has shipped"."""
    sent_at = SENT_AT - timedelta(days=days_ago)
    return build_message(f"Your order {ORDER_NUMBER} {headline}", details or "Hi", sent_at=sent_at)


def build_shipping_notice(**options):
    details = f"Kitchen faucet\nTracking number: {TRACKING_NUMBER}\nArrives January 14"
    return build_notice("has shipped", details, **options)


@dataclass
class MailboxClient:
    user: Device
    address: str
    project_id: str
    smtp_port: int
    run_jobs: Callable[[], Awaitable[None]]
    clock: FakeClock

    async def create_item(self, name="Kitchen faucet", **fields):
        fields = {"projectId": self.project_id, "name": name} | fields
        return await self.user.create_row("item", **fields)

    async def create_ordered_item(self, name="Kitchen faucet", **fields):
        fields = {"status": "ordered", "orderNumber": ORDER_NUMBER} | fields
        return await self.create_item(name, **fields)

    async def get_item(self, item_id):
        return await self.user.get_row("item", item_id)

    async def send(self, content, *, sender=None, recipient=None):
        """Delivers `content` by SMTP, without running the worker."""
        self.clock.advance(seconds=1)
        await aiosmtplib.send(
            bytes(content),
            sender=sender or self.user.email,
            recipients=[recipient or self.address],
            hostname="127.0.0.1",
            port=self.smtp_port,
            local_hostname="localhost",
        )

    async def forward(self, original, *, sender=None):
        """Forwards `original`, runs the worker, and returns the stored message."""
        sender = sender or self.user.email
        await self.send(build_forward(original, sender=sender), sender=sender)
        await self.run_jobs()
        return max(await self.list_messages(), key=lambda message: message["receivedAt"])

    async def list_messages(self):
        response = await self.user.client.get("/mailbox/messages")
        return response.raise_for_status().json()["messages"]

    async def decide(self, message, action, item_ids=None):
        body = {"itemIds": item_ids} if item_ids else None
        return await self.user.client.post(f"/mailbox/messages/{message['id']}/{action}", json=body)
