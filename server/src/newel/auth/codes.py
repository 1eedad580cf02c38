"""Single-use sign-in codes, sent by e-mail and stored as keyed hashes."""

import hmac
import secrets
from datetime import timedelta

from sqlmodel import col, delete, func, select

from newel.auth.models import SignInCode
from newel.context import AppContext
from newel.errors import RateLimitError, UnavailableError
from newel.mail.composition import compose_message
from newel.ports import MailDeliveryError
from newel.transaction import Transaction, open_transaction

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPTS_PER_CODE = 5
MAX_CODES_PER_WINDOW = 5
RATE_LIMIT_WINDOW = timedelta(hours=1)


async def send_code(context: AppContext, email: str) -> None:
    code = f"{secrets.randbelow(1_000_000):06d}"
    async with open_transaction(context) as transaction:
        stored_code = await _store_code(transaction, email, code)
    message = compose_message(
        context, "sign_in_code", email, code=code, lifetime_minutes=CODE_LIFETIME_MINUTES
    )
    try:
        await context.ports.mail_sender.send_message(message)
    except MailDeliveryError as error:
        # A code that was not sent must not count toward the limit or replace the previous one.
        async with open_transaction(context) as transaction:
            await transaction.execute(
                delete(SignInCode).where(col(SignInCode.id) == stored_code.id)
            )
        raise UnavailableError("mail_unavailable", f"the code was not sent: {error}") from None


async def redeem_code(transaction: Transaction, email: str, code: str) -> bool:
    """Count one attempt, and return whether `code` was valid. Commit in either case."""
    statement = (
        select(SignInCode)
        .where(SignInCode.email == email)
        .order_by(col(SignInCode.id).desc())
        .limit(1)
        .with_for_update()
    )
    stored_code = (await transaction.session.exec(statement)).first()
    if (
        stored_code is None
        or stored_code.is_used
        or stored_code.attempt_count >= MAX_ATTEMPTS_PER_CODE
        or transaction.now >= stored_code.created_at + timedelta(minutes=CODE_LIFETIME_MINUTES)
    ):
        return False
    stored_code.attempt_count += 1
    code_hash = _hash_code(transaction.context, email, code)
    stored_code.is_used = hmac.compare_digest(stored_code.code_hash, code_hash)
    return stored_code.is_used


async def _store_code(transaction: Transaction, email: str, code: str) -> SignInCode:
    # Without this lock, concurrent requests would all see a count below the limit.
    await transaction.execute(select(func.pg_advisory_xact_lock(func.hashtext(email))))
    count_statement = select(func.count()).where(
        SignInCode.email == email, SignInCode.created_at > transaction.now - RATE_LIMIT_WINDOW
    )
    if (await transaction.session.exec(count_statement)).one() >= MAX_CODES_PER_WINDOW:
        raise RateLimitError(
            "too_many_codes", f"an address gets at most {MAX_CODES_PER_WINDOW} codes an hour"
        )
    code_hash = _hash_code(transaction.context, email, code)
    stored_code = SignInCode(email=email, code_hash=code_hash, created_at=transaction.now)
    transaction.session.add(stored_code)
    return stored_code


def _hash_code(context: AppContext, email: str, code: str) -> str:
    # Keyed, because a plain hash of six digits is reversed by trying them all.
    key = context.settings.token_secret.get_secret_value().encode()
    return hmac.new(key, f"sign-in-code:{email}:{code}".encode(), "sha256").hexdigest()
