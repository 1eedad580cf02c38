import aiosmtplib
import pytest
from sqlmodel import func, select

from newel.mailbox import intake, smtp
from newel.mailbox.models import InboundMessage, Mailbox
from newel.transaction import open_transaction
from tests.mailbox.client import build_shipping_notice


async def get_refusal_code(mailbox, content=b"Subject: Hi\r\n\r\nHi", **options):
    with pytest.raises(aiosmtplib.SMTPException) as caught:
        await mailbox.send(content, **options)
    return getattr(caught.value, "recipients", [caught.value])[0].code


async def test_message_is_stored_before_the_worker_runs(mailbox):
    await mailbox.send(build_shipping_notice())

    [message] = await mailbox.list_messages()
    assert message["parseStatus"] == "pending"


async def test_address_is_case_insensitive(mailbox):
    await mailbox.send(build_shipping_notice(), recipient=mailbox.address.upper())

    assert len(await mailbox.list_messages()) == 1


async def test_refuses_an_unknown_recipient(mailbox, settings):
    assert await get_refusal_code(mailbox, recipient=f"abc@{settings.mailbox_domain}") == 550


async def test_does_not_relay(mailbox):
    local_part = mailbox.address.split("@")[0]

    assert await get_refusal_code(mailbox, recipient=f"{local_part}@example.com") == 550


async def test_refuses_an_oversize_message(mailbox):
    assert await get_refusal_code(mailbox, b"a" * (smtp.MAX_MESSAGE_BYTES + 1)) == 552


async def test_refuses_a_message_with_too_many_lines(mailbox, monkeypatch):
    monkeypatch.setattr(smtp, "MAX_LINE_COUNT", 100)

    assert await get_refusal_code(mailbox, b"a\r\n" * 200) == 552


async def test_accepts_a_long_line(mailbox):
    await mailbox.send(b"Subject: Hi\r\n\r\n" + b"a" * 100_000)

    assert len(await mailbox.list_messages()) == 1


async def test_defers_mail_over_the_hourly_limit(mailbox, monkeypatch):
    monkeypatch.setattr(intake, "MAX_MESSAGES_PER_HOUR", 1)
    await mailbox.send(build_shipping_notice())

    assert await get_refusal_code(mailbox) == 450


async def test_hourly_limit_ends_after_an_hour(mailbox, monkeypatch, clock):
    monkeypatch.setattr(intake, "MAX_MESSAGES_PER_HOUR", 1)
    await mailbox.send(build_shipping_notice())
    clock.advance(hours=1)

    await mailbox.send(build_shipping_notice())

    assert len(await mailbox.list_messages()) == 2


async def test_sender_is_told_to_retry_when_storing_fails(mailbox, monkeypatch):
    async def fail_to_store(*_):
        raise ConnectionError("the database is unavailable")

    monkeypatch.setattr(smtp, "store_message", fail_to_store)

    assert await get_refusal_code(mailbox) == 451


async def test_replaced_address_is_refused(mailbox):
    await mailbox.user.client.post("/mailbox/replace-address")

    assert await get_refusal_code(mailbox) == 550


async def test_replacement_address_receives_mail(mailbox):
    summary = (await mailbox.user.client.post("/mailbox/replace-address")).json()

    await mailbox.send(build_shipping_notice(), recipient=summary["address"])

    assert len(await mailbox.list_messages()) == 1


async def test_address_of_a_deleted_account_is_refused_at_once(mailbox):
    await mailbox.user.client.delete("/me")

    assert await get_refusal_code(mailbox) == 550


@pytest.mark.parametrize("model", [Mailbox, InboundMessage])
async def test_account_deletion_removes_the_rows(mailbox, context, run_jobs, model):
    await mailbox.create_ordered_item()
    await mailbox.forward(build_shipping_notice())

    await mailbox.user.client.delete("/me")
    await run_jobs()

    async with open_transaction(context) as transaction:
        statement = select(func.count()).where(model.user_id == mailbox.user.user_id)
        assert (await transaction.session.exec(statement)).one() == 0
