import asyncio

import pytest
from sqlmodel import select

from newel.auth.models import SignInCode
from newel.transaction import open_transaction
from tests.support.accounts import create_email
from tests.support.device import get_error

INVALID_CODE = (400, "invalid_code")


@pytest.fixture
def email():
    return create_email()


@pytest.fixture
def request_code(client, mail_sender, email):
    async def request() -> str:
        (await client.post("/auth/code", json={"email": email})).raise_for_status()
        return mail_sender.messages[-1]["Subject"][:6]

    return request


@pytest.fixture
def verify_code(client, email):
    return lambda code: client.post("/auth/verify", json={"email": email, "code": code})


def get_wrong_code(code: str) -> str:
    return f"{(int(code) + 1) % 1_000_000:06d}"


async def test_code_is_exchanged_for_a_working_token(client, email, request_code, verify_code):
    token = (await verify_code(await request_code())).json()["token"]

    response = await client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["email"] == email


async def test_only_the_first_sign_in_creates_a_user(request_code, verify_code):
    grants = [(await verify_code(await request_code())).json() for _ in range(2)]

    assert [grant["isNewUser"] for grant in grants] == [True, False]


async def test_address_is_case_insensitive(client, email, request_code):
    body = {"email": email.upper(), "code": await request_code()}

    assert (await client.post("/auth/verify", json=body)).json()["user"]["email"] == email


async def test_code_is_used_once_under_concurrency(request_code, verify_code):
    code = await request_code()

    responses = await asyncio.gather(*(verify_code(code) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 400)])
async def test_code_expires_after_ten_minutes(
    clock, request_code, verify_code, age_seconds, expected_status
):
    code = await request_code()
    clock.advance(seconds=age_seconds)

    assert (await verify_code(code)).status_code == expected_status


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 400)])
async def test_code_allows_five_attempts(
    request_code, verify_code, wrong_attempt_count, expected_status
):
    code = await request_code()
    for _ in range(wrong_attempt_count):
        await verify_code(get_wrong_code(code))

    assert (await verify_code(code)).status_code == expected_status


async def test_new_code_replaces_the_previous_one(request_code, verify_code):
    first_code = await request_code()
    while await request_code() == first_code:
        pass

    assert get_error(await verify_code(first_code)) == INVALID_CODE


async def test_code_of_another_address_is_refused(client, request_code):
    body = {"email": create_email(), "code": await request_code()}

    assert get_error(await client.post("/auth/verify", json=body)) == INVALID_CODE


async def test_address_gets_five_codes_under_concurrency(client, email):
    requests = (client.post("/auth/code", json={"email": email}) for _ in range(8))

    responses = await asyncio.gather(*requests)

    assert sorted(response.status_code for response in responses) == [204] * 5 + [429] * 3


async def test_limit_ends_after_an_hour(client, clock, email, request_code):
    for _ in range(5):
        await request_code()
    clock.advance(hours=1)

    assert (await client.post("/auth/code", json={"email": email})).status_code == 204


async def test_code_is_not_stored(context, email, request_code):
    code = await request_code()

    async with open_transaction(context) as transaction:
        statement = select(SignInCode.code_hash).where(SignInCode.email == email)
        assert code not in (await transaction.session.exec(statement)).one()


async def test_mail_failure_is_reported(client, mail_sender, email):
    mail_sender.is_available = False

    response = await client.post("/auth/code", json={"email": email})

    assert get_error(response) == (503, "mail_unavailable")


async def test_mail_failure_leaves_the_previous_code_valid(
    client, mail_sender, email, request_code, verify_code
):
    code = await request_code()
    mail_sender.is_available = False
    await client.post("/auth/code", json={"email": email})

    assert (await verify_code(code)).status_code == 200
