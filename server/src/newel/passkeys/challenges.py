"""Single-use WebAuthn challenges. They live in Redis: losing one only means asking again."""

from datetime import timedelta
from uuid import UUID, uuid4

from newel.context import AppContext
from newel.errors import BadRequestError

CHALLENGE_LIFETIME = timedelta(minutes=5)


async def store_challenge(context: AppContext, challenge: bytes, user_id: UUID | None) -> UUID:
    """Store a challenge for a registration by `user_id` or, with None, for a sign-in."""
    challenge_id = uuid4()
    key = _build_key(context, challenge_id, user_id)
    await context.redis.set(key, challenge, ex=CHALLENGE_LIFETIME)
    return challenge_id


async def consume_challenge(context: AppContext, challenge_id: UUID, user_id: UUID | None) -> bytes:
    challenge: bytes | None = await context.redis.getdel(_build_key(context, challenge_id, user_id))
    if challenge is None:
        raise BadRequestError("invalid_passkey", f"challenge {challenge_id} is used or expired")
    return challenge


def _build_key(context: AppContext, challenge_id: UUID, user_id: UUID | None) -> str:
    return f"{context.settings.redis_namespace}:challenge:{user_id or 'sign-in'}:{challenge_id}"
