import asyncio
from uuid import uuid4

import pytest

from newel.live.notices import HomeNotice, HomesNotice

TIMEOUT_SECONDS = 10


def build_home_notices(notice_count: int) -> list[HomeNotice]:
    return [HomeNotice(home_id=uuid4(), revision=revision) for revision in range(notice_count)]


def encode_notices(notices) -> list[str]:
    return [notice.model_dump_json() for notice in notices]


@pytest.fixture
async def receive_lines(context):
    """Returns the lines of the next message on the notice channel."""
    async with context.redis.pubsub() as subscription:
        await subscription.subscribe(context.notice_channel)
        await subscription.get_message(timeout=TIMEOUT_SECONDS)

        async def receive() -> list[str]:
            message = await subscription.get_message(timeout=TIMEOUT_SECONDS)
            return message["data"].decode().splitlines()

        yield receive


async def test_queued_home_notices_share_one_message(context, receive_lines):
    notices = build_home_notices(3)

    for notice in notices:
        await context.notice_publisher.publish(notice)

    assert await receive_lines() == encode_notices(notices)


async def test_notice_queued_during_a_send_follows_it(context, receive_lines):
    first_notice, second_notice = build_home_notices(2)
    await context.notice_publisher.publish(first_notice)
    await asyncio.sleep(0)

    await context.notice_publisher.publish(second_notice)

    messages = [await receive_lines(), await receive_lines()]
    assert messages == [encode_notices([first_notice]), encode_notices([second_notice])]


async def test_other_notice_takes_the_queued_ones_along(context, receive_lines):
    notices = [*build_home_notices(1), HomesNotice(user_id=uuid4())]

    for notice in notices:
        await context.notice_publisher.publish(notice)

    assert await receive_lines() == encode_notices(notices)
