import asyncio
from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.device import get_error


@pytest.fixture
def create_token(clock):
    def create(day_count=30):
        expires_at = clock.get_time() + timedelta(days=day_count)
        return f"fake:{uuid4().hex}:{int(expires_at.timestamp() * 1000)}"

    return create


def submit_purchase(device, token):
    return device.client.post("/purchases", json={"purchaseToken": token})


async def test_verified_purchase_unlocks_the_budget(free_owner, create_token):
    await submit_purchase(free_owner, create_token())

    assert (await free_owner.get_capabilities())["canUseBudget"]


async def test_plan_lapses_when_the_purchase_expires(free_owner, create_token, clock):
    await submit_purchase(free_owner, create_token(30))

    clock.advance(days=30)

    assert not (await free_owner.get_capabilities())["canUseBudget"]


async def test_restore_on_the_same_account_succeeds(free_owner, create_token):
    token = create_token()
    await submit_purchase(free_owner, token)

    assert (await submit_purchase(free_owner, token)).json()["plan"] == "paid"


async def test_renewal_extends_the_plan(free_owner, create_token):
    await submit_purchase(free_owner, create_token(30))

    profile = (await submit_purchase(free_owner, create_token(60))).json()

    assert profile["planExpiresAt"] == "2027-03-12T12:00:00Z"


async def test_purchase_does_not_shorten_a_plan(owner, create_token):
    profile = (await submit_purchase(owner, create_token())).json()

    assert profile["planExpiresAt"] is None


async def test_token_of_another_account_is_refused(accounts, free_owner, create_token):
    token = create_token()
    await submit_purchase(free_owner, token)

    response = await submit_purchase(await accounts.sign_in(), token)

    assert get_error(response) == (409, "purchase_in_use")


async def test_concurrent_claims_of_one_token_upgrade_one_account(accounts, create_token):
    token = create_token()
    devices = [await accounts.sign_in() for _ in range(4)]

    responses = await asyncio.gather(*(submit_purchase(device, token) for device in devices))

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


async def test_token_that_the_store_rejects_is_refused(free_owner):
    assert get_error(await submit_purchase(free_owner, "unknown")) == (422, "purchase_invalid")


async def test_expired_token_is_refused(free_owner, create_token):
    response = await submit_purchase(free_owner, create_token(-1))

    assert get_error(response) == (422, "purchase_expired")


async def test_server_without_a_verifier_grants_nothing(app, context, free_owner, create_token):
    app.state.context = replace(context, ports=replace(context.ports, purchase_verifier=None))

    response = await submit_purchase(free_owner, create_token())

    assert get_error(response) == (503, "purchases_unavailable")


async def test_upgrade_enqueues_the_recall_checks(context, free_owner, create_token):
    await submit_purchase(free_owner, create_token())

    jobs = await context.redis.queued_jobs(queue_name=context.job_queue_name)

    assert "enqueue_recall_checks" in [job.function for job in jobs]
