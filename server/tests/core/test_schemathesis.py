"""Fuzzes every operation of `openapi.json`, signed in, with valid and invalid data."""

import asyncio
from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error

from newel.mailbox.intake import store_message
from newel.transaction import open_transaction
from tests.files.client import add_file
from tests.mailbox.client import build_shipping_notice
from tests.support.changes import Json
from tests.support.homes import fill_home
from tests.support.members import invite, join_home
from tests.support.servers import serve_app

SCHEMA = schemathesis.openapi.from_path(Path(__file__).parents[2] / "openapi.json")
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
DEFAULT_EXAMPLE_COUNT = 25
EXAMPLE_COUNTS = {"PATCH /sync": 150}


def replace_known_ids(value, known_ids: Json):
    """Point generated ids at real rows, without which every request would end in a 404."""
    if isinstance(value, list):
        return [replace_known_ids(element, known_ids) for element in value]
    if isinstance(value, dict):
        return {
            key: known_ids.get(key) or replace_known_ids(element, known_ids)
            for key, element in value.items()
        }
    return value


def fuzz_operation(operation, base_url: str, token: str, known_ids: Json) -> None:
    @settings(
        max_examples=EXAMPLE_COUNTS.get(operation.label, DEFAULT_EXAMPLE_COUNT),
        derandomize=True,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(case=st.one_of(operation.as_strategy(generation_mode=mode) for mode in GenerationMode))
    def check_case(case):
        for location in ("body", "query", "path_parameters"):
            setattr(case, location, replace_known_ids(getattr(case, location), known_ids))
        headers = {"Authorization": f"Bearer {token}"}
        case.call_and_validate(base_url, headers=headers, checks=[not_a_server_error])

    check_case()


@pytest.fixture
async def known_ids(context, owner, accounts, run_jobs):
    """An id that `owner` can use, for each parameter or field name that takes one."""
    row_ids = await fill_home(context, owner.home_id)
    _, storage_key = await add_file(owner)
    invitation = await invite(await accounts.create_owner(), owner.email)
    async with open_transaction(context) as transaction:
        notice = bytes(build_shipping_notice())
        message = await store_message(transaction, owner.user_id, owner.email, notice)
    await run_jobs()
    return {f"{entity_name}Id": row_id for entity_name, row_id in row_ids.items()} | {
        "invitationId": invitation.json()["id"],
        "itemIds": [row_ids["item"]],
        "key": storage_key,
        "memberId": await join_home(owner, await accounts.sign_in()),
        "message_id": str(message.id),
        "proposalId": row_ids["dateProposal"],
        "rowId": row_ids["fileDoc"],
    }


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
async def test_operation_answers_no_server_error(app, owner, known_ids, operation):
    async with serve_app(app) as address:
        await asyncio.to_thread(
            fuzz_operation, operation, f"http://{address}", owner.token, known_ids
        )
