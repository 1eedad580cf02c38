import pytest

from newel.checklist.models import Item
from newel.mailbox.matching import match_items, suggest_items
from newel.mailbox.parsing.types import Extraction, OrderStatus

VENDOR = "Harbor Plumbing"
SHIPMENT = Extraction(VENDOR, "HP-30412", OrderStatus.SHIPPED, "1Z999AA10123456784")
WHOLE_ORDER = [Item(name=name, order_number="HP-30412") for name in ("Faucet", "Sink")]


def match_names(items, text="", extraction=SHIPMENT):
    return [item.name for item in match_items(extraction, text, items)]


def test_tracking_number_outranks_order_number():
    tracked_item = Item(name="Valve", tracking_number="1z 999 aa1 0123456784")

    assert match_names([*WHOLE_ORDER, tracked_item]) == ["Valve"]


def test_order_number_covers_every_item_of_the_order():
    assert match_names(WHOLE_ORDER, "Shipped: Faucet and 1 more item") == ["Faucet", "Sink"]


def test_partial_shipment_covers_only_the_items_that_it_names():
    assert match_names(WHOLE_ORDER, "Part of your order has shipped\nSink") == ["Sink"]


def test_partial_shipment_that_names_no_item_is_unmatched():
    assert match_names(WHOLE_ORDER, "Part of your order has shipped") == []


def test_short_order_number_of_another_vendor_does_not_match():
    item = Item(name="Tile", order_number="#1042", vendor="Kiln & Clay")

    assert match_names([item], extraction=Extraction(VENDOR, "1042")) == []


def test_name_and_vendor_match_despite_spelling():
    item = Item(name="Shower valves", vendor="harborplumbing.com")

    assert match_names([item], "1 x Shower mixing valve, brass") == ["Shower valves"]


def test_name_without_vendor_does_not_match():
    assert match_names([Item(name="Faucet")], "Faucet") == []


def test_name_scattered_over_lines_does_not_match():
    assert match_names([Item(name="Wall tile", vendor=VENDOR)], "Wall hook\nFloor tile") == []


def test_name_in_another_word_order_does_not_match():
    assert match_names([Item(name="Brass pulls", vendor=VENDOR)], "Pull-down faucet, brass") == []


def test_name_that_fits_two_items_is_unmatched():
    items = [Item(name=name, vendor=VENDOR) for name in ("Faucet", "Kitchen faucet")]

    assert match_names(items, "Kitchen faucet") == []


def test_name_does_not_match_an_item_of_another_order():
    assert match_names([Item(name="Faucet", vendor=VENDOR, order_number="HP-1")], "Faucet") == []


def test_item_of_another_order_is_not_suggested():
    assert suggest_items(SHIPMENT, "Faucet", [Item(name="Faucet", order_number="NF-1")]) == []


def test_suggestions_rank_the_closest_name_first():
    items = [Item(name=name) for name in ("Bath faucet", "Kitchen faucet", "Wall paint")]

    suggestions = suggest_items(SHIPMENT, "Pull-down kitchen faucet", items)

    assert [item.name for item in suggestions] == ["Kitchen faucet", "Bath faucet"]


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("Shower valve\n" * 8 + "You might also like\nFaucet", id="recommendation"),
        pytest.param("Sinks | Faucets | Toilets\nShower valve", id="menu-row"),
        pytest.param("Sinks\nFaucets\nToilets\nShower valve", id="menu-column"),
        pytest.param("2 x Faucet supply line", id="accessory"),
    ],
)
def test_name_that_is_not_the_ordered_product_does_not_match(text):
    assert match_names([Item(name="Faucet", vendor=VENDOR)], text) == []


def test_vendor_that_shares_only_a_trade_word_does_not_match():
    item = Item(name="Grout", vendor="The Tile Shop")

    assert match_names([item], "Grout", Extraction("Tile Loft")) == []


def test_delivery_of_another_parcel_of_the_order_does_not_match():
    item = Item(name="Sink", order_number="HP-30412", tracking_number="774912345670")
    delivery = Extraction(VENDOR, "HP-30412", OrderStatus.DELIVERED, "1Z999AA10123456784")

    assert match_names([item], extraction=delivery) == []


def test_partial_delivery_that_does_not_name_the_only_item_is_unmatched():
    delivery = Extraction(VENDOR, "HP-30412", OrderStatus.DELIVERED)

    assert match_names(WHOLE_ORDER[:1], "Part of your order was delivered\nDrain", delivery) == []
