import pytest

from newel.members.models import Role
from tests.mailbox.client import (
    ORDER_NUMBER,
    TRACKING_NUMBER,
    build_notice,
    build_shipping_notice,
)
from tests.mailbox.messages import build_forward, build_message, load_corpus


async def test_shipping_notice_updates_the_item_with_its_tracking_number(mailbox):
    item_id = await mailbox.create_item(status="ordered", trackingNumber=TRACKING_NUMBER)

    await mailbox.forward(build_shipping_notice())

    item = await mailbox.get_item(item_id)
    assert (item["status"], item["carrier"]) == ("shipped", "UPS")
    assert item["deliveryEstimate"] == "2027-01-14"


async def test_confirmation_orders_the_item_with_its_name_and_vendor(mailbox):
    item_id = await mailbox.create_item(vendor="Harbor Plumbing")

    await mailbox.forward(build_notice("is confirmed", "Kitchen faucet $420.00", days_ago=2))

    item = await mailbox.get_item(item_id)
    assert (item["status"], item["orderNumber"]) == ("ordered", ORDER_NUMBER)
    assert item["orderDate"] == "2027-01-09"


async def test_message_lists_what_it_changed(mailbox):
    await mailbox.create_ordered_item(vendor="Harbor", deliveryEstimate="2027-01-14")

    message = await mailbox.forward(build_notice("is delayed", "Now arriving January 20"))

    assert message["items"][0]["changes"] == [
        {"field": "deliveryEstimate", "previousValue": "2027-01-14", "newValue": "2027-01-20"}
    ]


async def test_mail_changes_no_cost(mailbox):
    item_id = await mailbox.create_ordered_item(estCost=5000)

    await mailbox.forward(build_notice("has shipped", "Total: $420.00"))

    item = await mailbox.get_item(item_id)
    assert (item["estCost"], item["actualCost"]) == (5000, None)


async def test_delay_notice_does_not_move_the_status_back(mailbox):
    item_id = await mailbox.create_ordered_item(status="shipped", deliveryEstimate="2027-01-14")

    await mailbox.forward(build_notice("is delayed", "Now arriving January 20"))

    item = await mailbox.get_item(item_id)
    assert (item["status"], item["deliveryEstimate"]) == ("shipped", "2027-01-20")


async def test_estimate_can_move_earlier(mailbox):
    item_id = await mailbox.create_ordered_item(deliveryEstimate="2027-02-01")

    await mailbox.forward(build_shipping_notice())

    assert (await mailbox.get_item(item_id))["deliveryEstimate"] == "2027-01-14"


async def test_older_message_does_not_overwrite_a_newer_one(mailbox):
    item_id = await mailbox.create_ordered_item()
    await mailbox.forward(build_notice("is delayed", "Now arriving January 20"))

    await mailbox.forward(build_shipping_notice(days_ago=3))

    assert (await mailbox.get_item(item_id))["deliveryEstimate"] == "2027-01-20"


async def test_shipping_notice_after_delivery_changes_nothing(mailbox):
    item_id = await mailbox.create_ordered_item()
    await mailbox.forward(build_notice("was delivered"))
    before = await mailbox.get_item(item_id)

    message = await mailbox.forward(build_shipping_notice())

    assert message["outcome"] == "unchanged"
    assert await mailbox.get_item(item_id) == before


async def test_duplicate_changes_nothing(mailbox):
    item_id = await mailbox.create_ordered_item()
    await mailbox.forward(build_shipping_notice())
    await mailbox.user.update_row("item", item_id, deliveryEstimate="2027-01-30")
    before = await mailbox.get_item(item_id)

    message = await mailbox.forward(build_shipping_notice())

    assert message["outcome"] == "duplicate"
    assert await mailbox.get_item(item_id) == before


async def test_mail_from_another_sender_changes_nothing(mailbox):
    item_id = await mailbox.create_ordered_item()
    before = await mailbox.get_item(item_id)

    message = await mailbox.forward(build_shipping_notice(), sender="pat@example.com")

    assert (message["parseStatus"], message["outcome"]) == ("unmatched", "other_sender")
    assert await mailbox.get_item(item_id) == before


@pytest.mark.parametrize(
    ("dmarc_result", "expected_outcome"), [("pass", "updated"), ("fail", "other_sender")]
)
async def test_dmarc_result_of_a_gateway_is_honored(
    mailbox, run_jobs, dmarc_result, expected_outcome
):
    await mailbox.create_ordered_item()
    forward = build_forward(build_shipping_notice(), sender=mailbox.user.email)
    forward["Authentication-Results"] = f"mx.newel.example; spf=pass; dmarc={dmarc_result}"

    await mailbox.send(forward)
    await run_jobs()

    assert [message["outcome"] for message in await mailbox.list_messages()] == [expected_outcome]


async def test_held_copy_does_not_make_the_users_own_a_duplicate(mailbox):
    await mailbox.create_ordered_item()
    await mailbox.forward(build_shipping_notice(), sender="pat@example.com")

    assert (await mailbox.forward(build_shipping_notice()))["outcome"] == "updated"


@pytest.mark.parametrize("name", ["other_mail-newsletter", "other_mail-donation_receipt"])
async def test_other_mail_changes_nothing(mailbox, name):
    item_id = await mailbox.create_item("Vanity", vendor="Roomfair", orderNumber="88213")
    before = await mailbox.get_item(item_id)

    message = await mailbox.forward(next(e.message for e in load_corpus() if e.name == name))

    assert message["outcome"] == "not_an_order"
    assert await mailbox.get_item(item_id) == before


async def test_message_without_text_is_stored_as_failed(mailbox, run_jobs):
    await mailbox.send(build_message("Scan 0412"))
    await run_jobs()

    [message] = await mailbox.list_messages()
    assert (message["parseStatus"], message["subject"]) == ("failed", "Scan 0412")


async def test_items_of_an_archived_project_do_not_match(mailbox):
    await mailbox.create_ordered_item()
    await mailbox.user.update_row("project", mailbox.project_id, status="archived")

    assert (await mailbox.forward(build_shipping_notice()))["outcome"] == "no_match"


@pytest.mark.parametrize(
    ("role", "outcome"), [(Role.COHOMEOWNER, "updated"), (Role.CONTRACTOR, "no_match")]
)
async def test_members_mail_matches_only_what_they_may_edit(mailbox, accounts, role, outcome):
    await mailbox.create_ordered_item()
    project_id = mailbox.project_id if role is Role.CONTRACTOR else None
    mailbox.user = await accounts.add_member(mailbox.user, role, project_id)
    mailbox.address = (await mailbox.user.client.get("/mailbox")).json()["address"]

    assert (await mailbox.forward(build_shipping_notice()))["outcome"] == outcome
