"""The interfaces of everything outside the server, other than PostgreSQL and Redis."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from email.message import EmailMessage
from typing import IO, Protocol


class Clock(Protocol):
    def get_time(self) -> datetime:
        """Return the current time, in UTC."""


class MailDeliveryError(Exception):
    """The mail server was unreachable or refused the message."""


class MailSender(Protocol):
    async def send_message(self, message: EmailMessage) -> None:
        """Hand `message` to the mail server, or raise `MailDeliveryError`."""


class ObjectStorage(Protocol):
    async def put_object(self, key: str, content: IO[bytes], content_type: str) -> None:
        """Store `content` under `key`, replacing any object there."""

    async def create_signed_url(
        self, key: str, *, content_type: str, content_disposition: str, lifetime: timedelta
    ) -> str:
        """Return a URL that serves `key` with the given headers until `lifetime` has passed."""

    async def delete_objects(self, prefix: str) -> None:
        """Delete every object whose key starts with `prefix`."""


@dataclass(frozen=True)
class VerifiedPurchase:
    # Stable across renewals and restores of one subscription.
    subscription_id: str
    expires_at: datetime


class PurchaseVerifier(Protocol):
    async def verify_purchase(self, purchase_token: str) -> VerifiedPurchase | None:
        """Return what the store knows of `purchase_token`, or None if it rejects it."""


@dataclass(frozen=True)
class PushMessage:
    title: str
    body: str
    data: Mapping[str, str] = field(default_factory=dict)


class PushSender(Protocol):
    async def send_push(self, device_tokens: Sequence[str], message: PushMessage) -> None:
        """Deliver `message` to each of `device_tokens`."""


@dataclass(frozen=True)
class Ports:
    clock: Clock
    mail_sender: MailSender
    storage: ObjectStorage
    # None until an implementation for the app stores and push services exists.
    purchase_verifier: PurchaseVerifier | None = None
    push_sender: PushSender | None = None
