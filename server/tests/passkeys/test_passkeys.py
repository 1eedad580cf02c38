import pytest

from tests.support.authenticator import USER_PRESENT, Authenticator
from tests.support.device import get_error

INVALID_PASSKEY = (400, "invalid_passkey")
REGISTER_PATH = "/auth/passkey/register/verify"
SIGN_IN_PATH = "/auth/passkey/sign-in/verify"


async def build_registration(device, authenticator):
    challenge = (await device.client.post("/auth/passkey/register/options")).json()
    credential = authenticator.create_credential(challenge["options"])
    return {"challengeId": challenge["challengeId"], "credential": credential, "name": "Phone"}


async def build_assertion(client, authenticator):
    challenge = (await client.post("/auth/passkey/sign-in/options")).json()
    credential = authenticator.get_assertion(challenge["options"])
    return {"challengeId": challenge["challengeId"], "credential": credential}


async def sign_in(client, authenticator):
    return await client.post(SIGN_IN_PATH, json=await build_assertion(client, authenticator))


@pytest.fixture
def authenticator():
    return Authenticator()


@pytest.fixture
async def passkey_id(owner, authenticator):
    response = await owner.client.post(
        REGISTER_PATH, json=await build_registration(owner, authenticator)
    )
    return response.raise_for_status().json()["id"]


async def test_passkey_signs_in_its_user(client, owner, authenticator, passkey_id):
    assert (await sign_in(client, authenticator)).json()["user"]["email"] == owner.email


async def test_passkey_is_listed(owner, passkey_id):
    passkeys = (await owner.client.get("/auth/passkeys")).json()

    assert [(passkey["id"], passkey["name"]) for passkey in passkeys] == [(passkey_id, "Phone")]


async def test_challenge_is_single_use(client, authenticator, passkey_id):
    assertion = await build_assertion(client, authenticator)
    await client.post(SIGN_IN_PATH, json=assertion)

    assert get_error(await client.post(SIGN_IN_PATH, json=assertion)) == INVALID_PASSKEY


async def test_challenge_of_another_user_is_refused(owner, free_owner, authenticator):
    registration = await build_registration(owner, authenticator)

    assert (
        get_error(await free_owner.client.post(REGISTER_PATH, json=registration)) == INVALID_PASSKEY
    )


async def test_registered_credential_cannot_be_registered_again(
    free_owner, authenticator, passkey_id
):
    registration = await build_registration(free_owner, authenticator)

    response = await free_owner.client.post(REGISTER_PATH, json=registration)

    assert get_error(response) == (409, "passkey_exists")


@pytest.mark.parametrize(
    ("attribute", "value"),
    [
        ("origin", "https://other.example"),
        ("flags", USER_PRESENT),
        ("private_key", Authenticator().private_key),
    ],
)
async def test_assertion_with_a_wrong_property_is_refused(
    client, authenticator, passkey_id, attribute, value
):
    setattr(authenticator, attribute, value)

    assert get_error(await sign_in(client, authenticator)) == INVALID_PASSKEY


@pytest.mark.parametrize("field_name", ["clientDataJSON", "attestationObject"])
@pytest.mark.parametrize("value", ["", "A", "é", "AAAA", "W10", "oWNmbXQB", 5])
async def test_malformed_credential_is_refused(owner, authenticator, field_name, value):
    registration = await build_registration(owner, authenticator)
    registration["credential"]["response"][field_name] = value

    assert get_error(await owner.client.post(REGISTER_PATH, json=registration)) == INVALID_PASSKEY


async def test_android_certificate_is_an_allowed_origin(
    client, settings, authenticator, passkey_id
):
    settings.android_certificate_fingerprints = [":".join(["FF"] * 32)]
    authenticator.origin = f"android:apk-key-hash:{'_' * 42}8"

    assert (await sign_in(client, authenticator)).status_code == 200


async def test_removed_passkey_no_longer_signs_in(client, owner, authenticator, passkey_id):
    await owner.client.delete(f"/auth/passkeys/{passkey_id}")

    assert get_error(await sign_in(client, authenticator)) == INVALID_PASSKEY


async def test_passkey_of_a_deleted_account_no_longer_signs_in(
    client, owner, authenticator, passkey_id
):
    await owner.client.delete("/me")

    assert get_error(await sign_in(client, authenticator)) == INVALID_PASSKEY


async def test_passkey_of_another_user_cannot_be_removed(free_owner, passkey_id):
    response = await free_owner.client.delete(f"/auth/passkeys/{passkey_id}")

    assert get_error(response) == (404, "passkey_not_found")


async def test_apple_association_lists_the_configured_apps(client, settings):
    settings.apple_app_ids = ["TEAM.app.newel.mobile"]

    response = await client.get("/.well-known/apple-app-site-association")

    assert response.json()["webcredentials"] == {"apps": ["TEAM.app.newel.mobile"]}


async def test_asset_links_list_the_configured_certificates(client, settings):
    settings.android_certificate_fingerprints = ["AB:CD"]

    [statement] = (await client.get("/.well-known/assetlinks.json")).json()

    assert statement["target"]["sha256_cert_fingerprints"] == ["AB:CD"]
