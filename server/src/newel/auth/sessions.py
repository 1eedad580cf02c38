"""Starts, renews and revokes sessions."""

from datetime import timedelta

from sqlmodel import col, delete, select, update

from newel.auth.models import AuthSession
from newel.auth.schemas import SessionGrant
from newel.auth.tokens import TokenClaims, encode_token
from newel.errors import UnauthorizedError
from newel.live.notices import SessionNotice
from newel.transaction import Transaction
from newel.users.models import User
from newel.users.schemas import Profile

SESSION_LIFETIME = timedelta(days=90)


async def start_session(
    transaction: Transaction, user: User, *, is_new_user: bool = False
) -> SessionGrant:
    now = transaction.now
    session = AuthSession(user_id=user.id, created_at=now, expires_at=now + SESSION_LIFETIME)
    transaction.session.add(session)
    return _build_grant(transaction, user, TokenClaims(user.id, session.id), is_new_user)


async def renew_session(transaction: Transaction, token: TokenClaims) -> SessionGrant:
    """Issue a later token for the same session. The old one stays valid until it expires."""
    user = await load_session_user(transaction, token)
    await transaction.execute(
        update(AuthSession)
        .where(col(AuthSession.id) == token.session_id)
        .values(expires_at=transaction.now + SESSION_LIFETIME)
    )
    return _build_grant(transaction, user, token, is_new_user=False)


async def revoke_session(transaction: Transaction, token: TokenClaims) -> None:
    await transaction.execute(delete(AuthSession).where(col(AuthSession.id) == token.session_id))
    transaction.publish(SessionNotice(user_id=token.user_id))


async def revoke_all_sessions(transaction: Transaction, user: User) -> None:
    await transaction.execute(delete(AuthSession).where(col(AuthSession.user_id) == user.id))
    transaction.publish(SessionNotice(user_id=user.id))


async def load_session_user(transaction: Transaction, token: TokenClaims) -> User:
    statement = (
        select(User)
        .join(AuthSession)
        .where(AuthSession.id == token.session_id, col(User.deleted_at).is_(None))
    )
    user = (await transaction.session.exec(statement)).first()
    if user is None:
        raise UnauthorizedError("invalid_token", "the bearer token was revoked")
    return user


def _build_grant(
    transaction: Transaction, user: User, claims: TokenClaims, is_new_user: bool
) -> SessionGrant:
    expires_at = transaction.now + SESSION_LIFETIME
    return SessionGrant(
        token=encode_token(transaction.context, claims, expires_at),
        expires_at=expires_at,
        user=Profile.from_user(user, transaction.now),
        is_new_user=is_new_user,
    )
