import asyncio

import pytest
from typer.testing import CliRunner

from newel.cli import app


@pytest.fixture
def run_set_plan(settings):
    environment = {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "REDIS_NAMESPACE": settings.redis_namespace,
    }

    # The command starts its own event loop, so it needs its own thread.
    return lambda *arguments: asyncio.to_thread(
        CliRunner().invoke, app, ["set-plan", *arguments], env=environment
    )


async def get_profile(device):
    return (await device.client.get("/me")).json()


async def test_sets_the_paid_plan(run_set_plan, free_owner):
    await run_set_plan(free_owner.email.upper(), "paid")

    assert (await get_profile(free_owner))["plan"] == "paid"


async def test_until_sets_the_end_of_the_plan(run_set_plan, free_owner):
    await run_set_plan(free_owner.email, "paid", "--until", "2027-06-01")

    assert (await get_profile(free_owner))["planExpiresAt"] == "2027-06-01T00:00:00Z"


async def test_sets_the_free_plan(run_set_plan, owner):
    await run_set_plan(owner.email, "free")

    assert (await get_profile(owner))["plan"] == "free"


async def test_unknown_address_is_an_error(run_set_plan):
    result = await run_set_plan("nobody@example.com", "paid")

    assert (result.exit_code, "nobody@example.com" in result.output) == (2, True)
