import pytest

from newel.mailbox import listing
from tests.mailbox.client import build_notice, build_shipping_notice
from tests.support.device import get_error


async def get_attention_count(mailbox):
    return (await mailbox.user.client.get("/mailbox")).json()["attentionCount"]


async def test_unmatched_message_suggests_an_item(mailbox):
    item_id = await mailbox.create_item()

    message = await mailbox.forward(build_shipping_notice())

    assert [item["id"] for item in message["suggestions"]] == [item_id]


async def test_assigning_applies_a_held_message(mailbox):
    item_id = await mailbox.create_item()
    message = await mailbox.forward(build_shipping_notice(), sender="pat@example.com")

    await mailbox.decide(message, "assign", [item_id])

    assert (await mailbox.get_item(item_id))["status"] == "shipped"


async def test_later_notice_finds_the_assigned_item(mailbox):
    item_id = await mailbox.create_item()
    await mailbox.decide(await mailbox.forward(build_notice("is confirmed")), "assign", [item_id])

    await mailbox.forward(build_notice("was delivered"))

    assert (await mailbox.get_item(item_id))["status"] == "delivered"


async def test_matched_message_cannot_be_assigned(mailbox):
    item_id = await mailbox.create_ordered_item()
    message = await mailbox.forward(build_shipping_notice())

    response = await mailbox.decide(message, "assign", [item_id])

    assert get_error(response) == (409, "message_state_conflict")


async def test_another_users_item_cannot_be_assigned(mailbox, free_owner):
    project_id = await free_owner.create_row("project")
    item_id = await free_owner.create_row("item", projectId=project_id)
    message = await mailbox.forward(build_shipping_notice())

    response = await mailbox.decide(message, "assign", [item_id])

    assert get_error(response) == (404, "item_unavailable")


@pytest.mark.parametrize(
    ("method", "suffix"), [("GET", ""), ("DELETE", ""), ("POST", "/undo"), ("POST", "/dismiss")]
)
async def test_another_users_message_is_not_found(mailbox, free_owner, method, suffix):
    message = await mailbox.forward(build_shipping_notice())

    response = await free_owner.client.request(method, f"/mailbox/messages/{message['id']}{suffix}")

    assert get_error(response) == (404, "message_not_found")


async def test_held_message_can_be_read_as_text(mailbox):
    message = await mailbox.forward(build_notice("", "Code: 4829"), sender="pat@example.com")

    response = await mailbox.user.client.get(f"/mailbox/messages/{message['id']}")

    assert response.json()["text"] == "Code: 4829"


async def test_undo_restores_the_previous_values(mailbox):
    item_id = await mailbox.create_ordered_item(deliveryEstimate="2027-02-01")
    message = await mailbox.forward(build_shipping_notice())

    await mailbox.decide(message, "undo")

    item = await mailbox.get_item(item_id)
    assert (item["status"], item["trackingNumber"]) == ("ordered", None)
    assert item["deliveryEstimate"] == "2027-02-01"


async def test_undo_keeps_a_later_edit(mailbox):
    item_id = await mailbox.create_ordered_item()
    message = await mailbox.forward(build_shipping_notice())
    await mailbox.user.update_row("item", item_id, status="delivered")

    await mailbox.decide(message, "undo")

    assert (await mailbox.get_item(item_id))["status"] == "delivered"


async def test_cancellation_waits_for_the_user(mailbox):
    item_id = await mailbox.create_ordered_item()

    await mailbox.forward(build_notice("was cancelled"))

    assert (await mailbox.get_item(item_id))["status"] == "ordered"
    assert await get_attention_count(mailbox) == 1


async def test_confirmed_cancellation_puts_only_the_chosen_item_back(mailbox):
    item_ids = [await mailbox.create_ordered_item(name) for name in ("Faucet", "Sink")]
    message = await mailbox.forward(build_notice("was cancelled"))

    await mailbox.decide(message, "confirm-cancellation", item_ids[:1])

    statuses = [(await mailbox.get_item(item_id))["status"] for item_id in item_ids]
    assert statuses == ["to_order", "ordered"]


async def test_earlier_confirmation_does_not_revive_a_cancelled_order(mailbox):
    item_id = await mailbox.create_ordered_item(vendor="Harbor Plumbing")
    message = await mailbox.forward(build_notice("was cancelled"))
    await mailbox.decide(message, "confirm-cancellation", [item_id])

    await mailbox.forward(build_notice("is confirmed", "Kitchen faucet", days_ago=5))

    assert (await mailbox.get_item(item_id))["status"] == "to_order"


async def test_dismissed_message_no_longer_needs_attention(mailbox):
    await mailbox.decide(await mailbox.forward(build_shipping_notice()), "dismiss")

    assert await get_attention_count(mailbox) == 0


async def test_deleting_a_message_keeps_its_changes(mailbox):
    item_id = await mailbox.create_ordered_item()
    message = await mailbox.forward(build_shipping_notice())

    await mailbox.user.client.delete(f"/mailbox/messages/{message['id']}")

    assert await mailbox.list_messages() == []
    assert (await mailbox.get_item(item_id))["status"] == "shipped"


async def test_pages_list_the_messages_that_need_attention_first(mailbox, monkeypatch):
    unmatched = await mailbox.forward(build_shipping_notice())
    duplicate = await mailbox.forward(build_shipping_notice())
    monkeypatch.setattr(listing, "PAGE_SIZE", 1)

    pages = [
        (await mailbox.user.client.get("/mailbox/messages", params={"offset": offset})).json()
        for offset in (0, 1)
    ]

    assert [page["messages"][0]["id"] for page in pages] == [unmatched["id"], duplicate["id"]]
    assert [page["nextOffset"] for page in pages] == [1, None]
