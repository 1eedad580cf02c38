from dataclasses import replace
from uuid import uuid4

import pytest
from pydantic import SecretStr

from newel.auth.jobs import delete_expired_credentials
from tests.support.device import get_error

INVALID_TOKEN = (401, "invalid_token")


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer not-a-token"}])
async def test_request_without_a_valid_token_is_refused(client, headers):
    assert get_error(await client.get("/me", headers=headers)) == INVALID_TOKEN


async def test_token_signed_with_another_secret_is_refused(owner, app, context):
    settings = context.settings.model_copy(update={"token_secret": SecretStr(uuid4().hex)})
    app.state.context = replace(context, settings=settings)

    assert get_error(await owner.client.get("/me")) == INVALID_TOKEN


async def test_token_expires_after_90_days(owner, clock):
    clock.advance(days=90)

    assert get_error(await owner.pull()) == INVALID_TOKEN


async def test_renewed_session_outlives_the_first_token(owner, client, clock, context):
    clock.advance(days=60)
    token = (await owner.client.post("/auth/refresh")).json()["token"]
    clock.advance(days=60)
    await delete_expired_credentials({"app": context})

    response = await client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 200


async def test_signed_out_token_is_refused_everywhere(owner):
    await owner.client.post("/auth/sign-out")

    responses = [
        await owner.client.get("/me"),
        await owner.client.post("/auth/refresh"),
        await owner.pull(),
        await owner.push(),
    ]

    assert {get_error(response) for response in responses} == {INVALID_TOKEN}


async def test_sign_out_leaves_other_sessions_valid(owner, accounts):
    other_device = await accounts.sign_in(owner.email)

    await owner.client.post("/auth/sign-out")

    assert (await other_device.client.get("/me")).status_code == 200
