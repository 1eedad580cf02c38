import pytest

from tests.mailbox.messages import build_message, extract


def extract_tracking(text):
    extraction = extract(build_message("Your order has shipped", text))
    return extraction.tracking_number, extraction.carrier


@pytest.mark.parametrize(
    ("number", "carrier"),
    [
        ("1Z999AA10123456784", "UPS"),
        ("123456789012", "FedEx"),
        ("041441760228964", "FedEx"),
        ("9400100000000000000006", "USPS"),
        ("3318810025", "DHL"),
        ("TBA301234567890", "Amazon"),
        ("C11031500001879", "OnTrac"),
        ("7035114477138472", "Canada Post"),
        ("RB123456785GB", "Royal Mail"),
        ("07209562763", "Old Dominion"),
    ],
)
def test_labelled_number_identifies_its_carrier(number, carrier):
    assert extract_tracking(f"Tracking number: {number}") == (number, carrier)


def test_labelled_number_needs_no_valid_check_digit():
    assert extract_tracking("Tracking number: 123456789013") == ("123456789013", None)


def test_distinctive_number_needs_no_label():
    assert extract_tracking("Follow 1Z999AA10123456784 online") == ("1Z999AA10123456784", "UPS")


def test_valid_check_digit_alone_is_not_enough():
    assert extract_tracking("Faucet 123456789012") == (None, None)


def test_order_number_beside_a_carrier_is_not_a_tracking_number():
    assert extract_tracking("Order 123456789012 went by FedEx")[0] is None


def test_phone_number_is_not_a_tracking_number():
    assert extract_tracking("Help with tracking: 1-800-555-0142")[0] is None
