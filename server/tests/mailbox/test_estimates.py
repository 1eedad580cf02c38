from datetime import UTC, date, datetime, timedelta, timezone

import pytest

from tests.mailbox.messages import SENT_AT, build_message, extract


def extract_estimate(text, sent_at=SENT_AT):
    message = build_message("Order HP-30412 has shipped", text, sent_at=sent_at)
    return extract(message).delivery_estimate


@pytest.mark.parametrize(
    "text",
    [
        "Arrives Jan 20",
        "Arriving January 20th, 2027",
        "Delivery is due: Wednesday, 20 January 2027*",
        "ETA 20-Jan-2027",
        "Estimated delivery 01/20/27",
        "Estimated delivery 20/01/2027",
        "Estimated delivery\n2027-01-20",
        "Expected delivery: Wed 1/20 by 9pm",
        "Arriving Wednesday the 20th",
    ],
)
def test_reads_date_formats(text):
    assert extract_estimate(text) == date(2027, 1, 20)


@pytest.mark.parametrize(
    "text",
    [
        "Arriving Jan 13 \u2013 15",
        "Arriving 13-15 January",
        "Arriving Wed, Jan 13 to Fri, Jan 15",
        "Arriving between 1/13 and 1/15",
        "Arriving Wednesday or Friday",
        "Arriving in 2-4 business days",
    ],
)
def test_range_means_its_last_day(text):
    assert extract_estimate(text) == date(2027, 1, 15)


def test_weekday_is_the_next_one_after_the_message():
    saturday = datetime(2027, 1, 9, 12, tzinfo=UTC)

    assert extract_estimate("Expected delivery on Monday", saturday) == date(2027, 1, 11)


def test_date_without_a_year_crosses_new_year():
    sent_at = datetime(2026, 12, 28, 12, tzinfo=UTC)

    assert extract_estimate("Arrives Jan 4", sent_at) == date(2027, 1, 4)


def test_tomorrow_is_in_the_senders_time_zone():
    evening = datetime(2027, 1, 11, 22, tzinfo=timezone(timedelta(hours=-8)))

    assert extract_estimate("Arriving tomorrow", evening) == date(2027, 1, 12)


def test_undated_message_prefers_a_full_date_to_today():
    text = "Your package is coming today.\nEstimated delivery date: 01/05/2027"

    assert extract_estimate(text, sent_at=None) == date(2027, 1, 5)


@pytest.mark.parametrize(
    "text",
    [
        "Ship date: Jan 20",
        "Previously expected January 20",
        "Return by February 10",
        "Delivery includes 1/2 in. fittings",
        "Estimated delivery: February 30",
    ],
)
def test_other_dates_are_not_estimates(text):
    assert extract_estimate(text) is None
