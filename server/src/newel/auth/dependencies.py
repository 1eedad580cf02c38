from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPBearer

from newel.auth.sessions import load_session_user
from newel.auth.tokens import TokenClaims, decode_token
from newel.dependencies import RequestTransaction, get_context
from newel.errors import UnauthorizedError
from newel.users.models import User


class BearerToken(HTTPBearer):
    """Declares the security scheme and decodes the token in a single dependency."""

    async def __call__(self, request: Request) -> TokenClaims:  # type: ignore[override]
        credentials = await super().__call__(request)
        if credentials is None:
            raise UnauthorizedError("invalid_token", "the request has no bearer token")
        return decode_token(get_context(request), credentials.credentials)


# Signed and unexpired, but possibly revoked. Prefer `CurrentUser`, which checks that too.
Token = Annotated[TokenClaims, Depends(BearerToken(auto_error=False))]


async def _provide_user(token: Token, transaction: RequestTransaction) -> User:
    return await load_session_user(transaction, token)


CurrentUser = Annotated[User, Depends(_provide_user)]
