"""Session tokens: JWTs that name a user and one of their sessions."""

from dataclasses import dataclass
from datetime import datetime
from functools import cache, lru_cache
from uuid import UUID

import jwt
from pydantic import SecretStr

from newel.context import AppContext
from newel.errors import UnauthorizedError

ALGORITHM = "HS256"


@dataclass(frozen=True, slots=True)
class TokenClaims:
    user_id: UUID
    session_id: UUID


def encode_token(context: AppContext, claims: TokenClaims, expires_at: datetime) -> str:
    payload = {"sub": str(claims.user_id), "sid": str(claims.session_id), "exp": expires_at}
    return jwt.encode(payload, _load_key(context.settings.token_secret), ALGORITHM)


def decode_token(context: AppContext, token: str) -> TokenClaims:
    """Check the signature and expiry of `token`. Only the database knows if it was revoked."""
    claims, expiry_timestamp = _verify_signature(context.settings.token_secret, token)
    if expiry_timestamp <= context.ports.clock.get_time().timestamp():
        raise UnauthorizedError("invalid_token", "the bearer token has expired")
    return claims


# A device sends the same token with every request, and a failure is not cached.
@lru_cache(maxsize=10_000)
def _verify_signature(secret: SecretStr, token: str) -> tuple[TokenClaims, int]:
    try:
        payload = jwt.decode(
            token,
            _load_key(secret),
            [ALGORITHM],
            # PyJWT would compare `exp` with the system clock instead of the clock port.
            options={"require": ["sub", "sid", "exp"], "verify_exp": False},
        )
    except jwt.InvalidTokenError:
        raise UnauthorizedError("invalid_token", "the bearer token is invalid") from None
    return TokenClaims(UUID(payload["sub"]), UUID(payload["sid"])), payload["exp"]


@cache
def _load_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), ALGORITHM)
