from fastapi import APIRouter, status

from newel.auth.dependencies import Token
from newel.auth.sessions import load_session_user
from newel.dependencies import RequestTransaction
from newel.push.schemas import PushRegistration
from newel.push.service import register_token

router = APIRouter(tags=["push"])


@router.put("/push-token", status_code=status.HTTP_204_NO_CONTENT)
async def register_push_token(
    token: Token, transaction: RequestTransaction, body: PushRegistration
) -> None:
    """Send this session's push messages to the device token in the body, until sign-out."""
    await load_session_user(transaction, token)
    await register_token(transaction, token.session_id, body)
