from fastapi import APIRouter, status

from newel.auth.codes import redeem_code, send_code
from newel.auth.dependencies import Token
from newel.auth.schemas import CodeRequest, CodeVerification, SessionGrant
from newel.auth.sessions import renew_session, revoke_session, start_session
from newel.dependencies import Context, RequestTransaction
from newel.errors import BadRequestError
from newel.transaction import open_transaction
from newel.users.service import find_or_create_user

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code", status_code=status.HTTP_204_NO_CONTENT)
async def request_code(context: Context, body: CodeRequest) -> None:
    """E-mail a six-digit code. The answer is the same whether or not the account exists."""
    await send_code(context, body.email)


@router.post("/verify")
async def verify_code(context: Context, body: CodeVerification) -> SessionGrant:
    """Exchange a code for a session token, creating the account on first use."""
    async with open_transaction(context) as transaction:
        if await redeem_code(transaction, body.email, body.code):
            user, is_new_user = await find_or_create_user(transaction, body.email)
            return await start_session(transaction, user, is_new_user=is_new_user)
    # Raised after the commit, so that the failed attempt is counted.
    raise BadRequestError("invalid_code", "the code is invalid or expired")


@router.post("/refresh")
async def refresh_token(token: Token, transaction: RequestTransaction) -> SessionGrant:
    """Exchange a valid token for one with a full lifetime."""
    return await renew_session(transaction, token)


@router.post("/sign-out", status_code=status.HTTP_204_NO_CONTENT)
async def sign_out(token: Token, transaction: RequestTransaction) -> None:
    """Revoke every token of this session."""
    await revoke_session(transaction, token)
