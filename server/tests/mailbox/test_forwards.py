from datetime import date, timedelta

import pytest

from newel.mailbox.parsing.parser import parse_mail
from tests.mailbox.messages import SENT_AT, STORE, build_forward, build_message, extract

SUBJECT = "Your order has shipped"
BODY = "Order #HP-30412\nArriving tomorrow"
FORWARDED_AT = SENT_AT + timedelta(days=3)
DAY_AFTER_ORIGINAL = date(2027, 1, 12)

HEADERS_BY_CLIENT = {
    "gmail": "---------- Forwarded message ---------\nFrom: {store}\n"
    "Date: Mon, Jan 11, 2027 at 9:30\u202fAM\nSubject: {subject}\nTo: <sam@example.com>\n",
    "outlook": "________________________________\n*From:* {store}\n"
    "*Sent:* Monday, January 11, 2027 9:30 AM\n*To:* Sam\n*Subject:* {subject}\n",
    "outlook_2013": "From: Harbor Plumbing [mailto:orders@harborplumbing.example]\n"
    "Sent: 11 January 2027 09:30\nTo: sam@example.com\nSubject: {subject}\n",
    "outlook_for_mac": "On 11/01/2027 09:30, {store} wrote:\n",
    "apple_mail": "Sent from my phone\n\nBegin forwarded message:\n\n> From: {store}\n"
    "> Subject: {subject}\n> Date: January 11, 2027 at 9:30:12 AM EST\n> To: sam@example.com\n>",
    "yahoo": '  ----- Forwarded Message ----- From: {store}To: "Sam" <sam@example.com>'
    "Sent: Monday, January 11, 2027, 09:30:50 AM GMT+1Subject: {subject}",
    "thunderbird": "-------- Forwarded Message --------\nSubject: \t{subject}\n"
    "Date: \tMon, 11 Jan 2027 09:30:00 +0100\nFrom: \t{store}\nTo: \tsam@example.com\n",
}


def build_wrapper(text=None, **options):
    return build_message(
        f"Fwd: {SUBJECT}", text, sender="Sam <sam@example.com>", sent_at=FORWARDED_AT, **options
    )


@pytest.mark.parametrize("client", HEADERS_BY_CLIENT)
def test_inline_forward_has_the_original_sender_and_date(client):
    headers = HEADERS_BY_CLIENT[client].format(store=STORE, subject=SUBJECT)

    extraction = extract(build_wrapper(f"{headers}\n{BODY}"))

    assert extraction.vendor == "Harbor Plumbing"
    assert extraction.delivery_estimate == DAY_AFTER_ORIGINAL


def test_reads_forwarded_headers_from_an_html_table():
    rows = {
        "Subject": SUBJECT,
        "Date": "Mon, 11 Jan 2027 09:30:00 +0000",
        "From": "Harbor Plumbing",
    }
    table = "".join(f"<tr><th>{name}: </th><td>{value}</td></tr>" for name, value in rows.items())

    extraction = extract(build_wrapper(html=f"<table>{table}</table><p>Arriving tomorrow</p>"))

    assert extraction.delivery_estimate == DAY_AFTER_ORIGINAL


def test_reads_a_forward_as_attachment():
    wrapper = build_wrapper("See attached.")
    wrapper.add_attachment(build_message(SUBJECT, BODY))

    assert extract(wrapper) == extract(build_message(SUBJECT, BODY))


@pytest.mark.parametrize("content_type", ["application/octet-stream", "message/rfc822"])
def test_reads_an_attachment_encoded_as_base64(content_type):
    wrapper = build_wrapper("See attached.")
    original = bytes(build_message(SUBJECT, BODY))
    wrapper.add_attachment(original, "application", "octet-stream", filename="order.eml")
    raw = bytes(wrapper).replace(b"application/octet-stream", content_type.encode())

    assert parse_mail(raw, FORWARDED_AT).extraction.delivery_estimate == DAY_AFTER_ORIGINAL


def test_reads_a_forward_of_a_forward():
    first = build_forward(build_message(SUBJECT, BODY), sender="pat@example.com")

    extraction = extract(build_forward(first, sent_at=FORWARDED_AT))

    assert extraction == extract(build_message(SUBJECT, BODY))


def test_ignores_the_forwarders_note():
    headers = HEADERS_BY_CLIENT["gmail"].format(store=STORE, subject="Order update")
    text = f"The tile was delivered, by the way.\n{headers}\nYour order #HP-30412 has shipped."

    assert extract(build_wrapper(text)).status == "shipped"


def test_reports_the_forwarder_as_the_from_address():
    forward = build_forward(build_message(SUBJECT, BODY), sender="Sam <Sam@Example.com>")

    assert parse_mail(bytes(forward), FORWARDED_AT).from_address == "sam@example.com"
