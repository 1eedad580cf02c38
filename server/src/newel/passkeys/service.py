from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from uuid import UUID

import webauthn
from sqlmodel import col, delete, select
from webauthn.helpers import options_to_json_dict, parse_authentication_credential_json
from webauthn.helpers.exceptions import WebAuthnException
from webauthn.helpers.structs import (
    AuthenticatorSelectionCriteria,
    PublicKeyCredentialDescriptor,
    ResidentKeyRequirement,
    UserVerificationRequirement,
)

from newel.context import AppContext
from newel.errors import BadRequestError, ConflictError, NotFoundError
from newel.passkeys.challenges import consume_challenge, store_challenge
from newel.passkeys.models import Passkey
from newel.passkeys.relying_party import list_allowed_origins
from newel.passkeys.schemas import PasskeyAssertion, PasskeyChallenge, PasskeyRegistration
from newel.transaction import Transaction
from newel.users.models import User


async def list_passkeys(transaction: Transaction, user: User) -> Sequence[Passkey]:
    statement = select(Passkey).where(Passkey.user_id == user.id).order_by(col(Passkey.created_at))
    return (await transaction.session.exec(statement)).all()


async def delete_passkey(transaction: Transaction, user: User, passkey_id: UUID) -> None:
    statement = delete(Passkey).where(
        col(Passkey.id) == passkey_id, col(Passkey.user_id) == user.id
    )
    if not (await transaction.execute(statement)).rowcount:
        raise NotFoundError("passkey_not_found", f"passkey {passkey_id} was not found")


async def start_registration(transaction: Transaction, user: User) -> PasskeyChallenge:
    options = webauthn.generate_registration_options(
        rp_id=transaction.context.settings.passkey_rp_id,
        rp_name="Newel",
        user_id=user.id.bytes,
        user_name=user.email,
        user_display_name=user.display_name or user.email,
        # A discoverable credential signs in without an address being typed.
        authenticator_selection=AuthenticatorSelectionCriteria(
            resident_key=ResidentKeyRequirement.REQUIRED,
            user_verification=UserVerificationRequirement.REQUIRED,
        ),
        exclude_credentials=[
            PublicKeyCredentialDescriptor(id=passkey.credential_id)
            for passkey in await list_passkeys(transaction, user)
        ],
    )
    challenge_id = await store_challenge(transaction.context, options.challenge, user.id)
    return PasskeyChallenge(challenge_id=challenge_id, options=options_to_json_dict(options))


async def finish_registration(
    transaction: Transaction, user: User, registration: PasskeyRegistration
) -> Passkey:
    settings = transaction.context.settings
    challenge = await consume_challenge(transaction.context, registration.challenge_id, user.id)
    with _refuse_invalid_credential():
        verified = webauthn.verify_registration_response(
            credential=registration.credential,
            expected_challenge=challenge,
            expected_rp_id=settings.passkey_rp_id,
            expected_origin=list_allowed_origins(settings),
            require_user_verification=True,
        )
    if await _lock_passkey(transaction, verified.credential_id):
        raise ConflictError("passkey_exists", "this credential is already registered")
    passkey = Passkey(
        user_id=user.id,
        name=registration.name,
        credential_id=verified.credential_id,
        public_key=verified.credential_public_key,
        sign_count=verified.sign_count,
        created_at=transaction.now,
    )
    transaction.session.add(passkey)
    return passkey


async def start_sign_in(context: AppContext) -> PasskeyChallenge:
    options = webauthn.generate_authentication_options(
        rp_id=context.settings.passkey_rp_id, user_verification=UserVerificationRequirement.REQUIRED
    )
    challenge_id = await store_challenge(context, options.challenge, None)
    return PasskeyChallenge(challenge_id=challenge_id, options=options_to_json_dict(options))


async def finish_sign_in(transaction: Transaction, assertion: PasskeyAssertion) -> User:
    settings = transaction.context.settings
    challenge = await consume_challenge(transaction.context, assertion.challenge_id, None)
    with _refuse_invalid_credential():
        credential = parse_authentication_credential_json(assertion.credential)
    passkey = await _lock_passkey(transaction, credential.raw_id)
    if passkey is None:
        raise BadRequestError("invalid_passkey", "the credential is not registered")
    with _refuse_invalid_credential():
        verified = webauthn.verify_authentication_response(
            credential=credential,
            expected_challenge=challenge,
            expected_rp_id=settings.passkey_rp_id,
            expected_origin=list_allowed_origins(settings),
            credential_public_key=passkey.public_key,
            credential_current_sign_count=passkey.sign_count,
            require_user_verification=True,
        )
    passkey.sign_count = verified.new_sign_count
    passkey.last_used_at = transaction.now
    return await transaction.session.get_one(User, passkey.user_id)


async def _lock_passkey(transaction: Transaction, credential_id: bytes) -> Passkey | None:
    statement = select(Passkey).where(Passkey.credential_id == credential_id).with_for_update()
    return (await transaction.session.exec(statement)).first()


@contextmanager
def _refuse_invalid_credential() -> Iterator[None]:
    try:
        yield
    # For malformed base64, JSON or CBOR, py_webauthn lets built-in exceptions through.
    except (WebAuthnException, ValueError, TypeError, LookupError) as error:
        message = f"the credential failed verification: {type(error).__name__}"
        raise BadRequestError("invalid_passkey", message) from None
