from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import Field

from newel.fields import Name
from newel.schemas import ApiModel


class PasskeyChallenge(ApiModel):
    challenge_id: UUID
    options: dict[str, Any] = Field(description="WebAuthn options, in their JSON form.")


class PasskeyAssertion(ApiModel):
    challenge_id: UUID
    credential: dict[str, Any] = Field(description="A WebAuthn credential, in its JSON form.")


class PasskeyRegistration(PasskeyAssertion):
    name: Name = "Passkey"


class PasskeyListing(ApiModel):
    id: UUID
    name: str
    created_at: datetime
    last_used_at: datetime | None
