import asyncio
import random
from uuid import UUID

import pytest

from newel.mailbox import processing
from newel.mailbox.intake import store_message
from newel.mailbox.jobs import requeue_stalled_messages
from newel.transaction import open_transaction
from tests.mailbox.client import build_shipping_notice
from tests.mailbox.messages import build_forward, load_corpus, mutate_message


@pytest.fixture
async def pending_id(mailbox):
    """The id of a stored shipping notice whose item exists, before any job has run."""
    await mailbox.create_ordered_item()
    await mailbox.send(build_forward(build_shipping_notice(), sender=mailbox.user.email))
    [message] = await mailbox.list_messages()
    return UUID(message["id"])


async def recover_stalled_messages(mailbox, context):
    await context.redis.delete(context.job_queue_name)
    mailbox.clock.advance(seconds=processing.ATTEMPT_TIMEOUT.total_seconds())
    await requeue_stalled_messages({"app": context})
    await mailbox.run_jobs()


async def interrupt_attempt(context, message_id):
    """Stops an attempt after it has written the item, and before it commits."""
    apply_message = processing.apply_message

    async def apply_and_stop(*arguments):
        await apply_message(*arguments)
        raise asyncio.CancelledError

    with pytest.MonkeyPatch.context() as patch:
        patch.setattr(processing, "apply_message", apply_and_stop)
        with pytest.raises(asyncio.CancelledError):
            await processing.process_message(context, message_id)


async def list_outcomes(mailbox):
    return [message["outcome"] for message in await mailbox.list_messages()]


async def test_message_survives_an_emptied_queue(mailbox, context, pending_id):
    await recover_stalled_messages(mailbox, context)

    assert await list_outcomes(mailbox) == ["updated"]


async def test_message_survives_a_worker_that_stops_mid_job(mailbox, context, pending_id):
    await interrupt_attempt(context, pending_id)

    await recover_stalled_messages(mailbox, context)

    assert await list_outcomes(mailbox) == ["updated"]


async def test_message_that_always_stops_the_worker_is_failed(mailbox, context, pending_id):
    for _ in range(processing.MAX_ATTEMPT_COUNT):
        await interrupt_attempt(context, pending_id)
        mailbox.clock.advance(minutes=1)

    await recover_stalled_messages(mailbox, context)

    assert await list_outcomes(mailbox) == ["unreadable"]


async def test_concurrent_jobs_apply_a_message_once(mailbox, context, pending_id):
    await asyncio.gather(*(processing.process_message(context, pending_id) for _ in range(3)))

    assert await list_outcomes(mailbox) == ["updated"]


async def test_concurrent_copies_of_a_message_apply_once(mailbox, pending_id):
    await mailbox.forward(build_shipping_notice())

    assert sorted(await list_outcomes(mailbox)) == ["duplicate", "updated"]


async def test_mutated_messages_never_crash_the_job(mailbox, context):
    await mailbox.create_ordered_item()
    generator = random.Random(11)
    async with open_transaction(context) as transaction:
        for entry in generator.sample(load_corpus(), 30):
            content = mutate_message(bytes(build_forward(entry.message)), generator)
            await store_message(transaction, mailbox.user.user_id, mailbox.user.email, content)

    await mailbox.run_jobs()

    outcomes = await list_outcomes(mailbox)
    assert len(outcomes) == 30
    assert "pending" not in outcomes
