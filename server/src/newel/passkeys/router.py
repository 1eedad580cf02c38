from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Path, status

from newel.auth.dependencies import CurrentUser
from newel.auth.schemas import SessionGrant
from newel.auth.sessions import start_session
from newel.dependencies import Context, RequestTransaction
from newel.passkeys import service
from newel.passkeys.relying_party import build_android_asset_links, build_apple_association
from newel.passkeys.schemas import (
    PasskeyAssertion,
    PasskeyChallenge,
    PasskeyListing,
    PasskeyRegistration,
)

router = APIRouter(tags=["passkeys"])


@router.post("/auth/passkey/register/options")
async def start_passkey_registration(
    user: CurrentUser, transaction: RequestTransaction
) -> PasskeyChallenge:
    return await service.start_registration(transaction, user)


@router.post("/auth/passkey/register/verify")
async def finish_passkey_registration(
    user: CurrentUser, transaction: RequestTransaction, body: PasskeyRegistration
) -> PasskeyListing:
    return PasskeyListing.model_validate(await service.finish_registration(transaction, user, body))


@router.post("/auth/passkey/sign-in/options")
async def start_passkey_sign_in(context: Context) -> PasskeyChallenge:
    return await service.start_sign_in(context)


@router.post("/auth/passkey/sign-in/verify")
async def finish_passkey_sign_in(
    transaction: RequestTransaction, body: PasskeyAssertion
) -> SessionGrant:
    return await start_session(transaction, await service.finish_sign_in(transaction, body))


@router.get("/auth/passkeys")
async def list_passkeys(user: CurrentUser, transaction: RequestTransaction) -> list[PasskeyListing]:
    passkeys = await service.list_passkeys(transaction, user)
    return [PasskeyListing.model_validate(passkey) for passkey in passkeys]


@router.delete("/auth/passkeys/{passkeyId}", status_code=status.HTTP_204_NO_CONTENT)
async def delete_passkey(
    user: CurrentUser,
    transaction: RequestTransaction,
    passkey_id: Annotated[UUID, Path(alias="passkeyId")],
) -> None:
    await service.delete_passkey(transaction, user, passkey_id)


@router.get("/.well-known/apple-app-site-association", include_in_schema=False)
async def get_apple_association(context: Context) -> dict[str, Any]:
    return build_apple_association(context.settings)


@router.get("/.well-known/assetlinks.json", include_in_schema=False)
async def get_android_asset_links(context: Context) -> list[dict[str, Any]]:
    return build_android_asset_links(context.settings)
