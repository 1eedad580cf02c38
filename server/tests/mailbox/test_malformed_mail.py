import base64
import random
import time
import tracemalloc
from contextlib import suppress

import pytest

from newel.mailbox.parsing.parser import parse_mail
from newel.mailbox.parsing.types import UnreadableMailError
from tests.mailbox.messages import (
    SENT_AT,
    build_forward,
    build_message,
    load_corpus,
    mutate_message,
)

SIZE = 25_000_000
HEADERS = b"From: orders@store.example\r\nSubject: Order 30412 has shipped\r\n"
HTML_HEADERS = HEADERS + b"Content-Type: text/html\r\n\r\n"
# Several times the measured figures: these catch unbounded growth, not slowness.
MAX_CPU_SECONDS = 15
MAX_ALLOCATED_BYTES = 4 * SIZE


def build_nested_multipart(depth):
    levels = (
        b'Content-Type: multipart/mixed; boundary="b%d"\r\n\r\n--b%d\r\n' % (level, level)
        for level in range(depth)
    )
    return HEADERS + b"".join(levels)


OVERSIZED_MESSAGES = {
    "blank_lines": lambda: HEADERS + b"\r\n" * (SIZE // 2),
    "one_line": lambda: HEADERS + b"\r\n" + b"1" * SIZE,
    "spaces": lambda: HEADERS + b"\r\na" + b" " * SIZE + b"a",
    "dates": lambda: HEADERS + b"\r\n" + (b"arrives 1/2 " * 150 + b"\r\n") * 10_000,
    "headers": lambda: b"X-Padding: a\r\n" * (SIZE // 14),
    "parameters": lambda: HEADERS + b'Content-Type: text/plain; a="' + b";" * SIZE,
    "nested_mime": lambda: build_nested_multipart(100_000),
    "nested_html": lambda: HTML_HEADERS + b"<div>" * (SIZE // 5),
    "unclosed_formatting": lambda: (
        HTML_HEADERS
        + b"<p>"
        + b"".join(b"<b id=%d>" % index for index in range(6_000))
        + b"<p>x" * 6_000
    ),
    "nested_json": lambda: HTML_HEADERS + b'<script type="application/ld+json">' + b"[" * SIZE,
    "nested_forwards": lambda: HEADERS + b"\r\n" + b"From: a@b.example\nSubject: a\nx\n" * 800_000,
}


def parse_or_refuse(raw):
    with suppress(UnreadableMailError):
        parse_mail(raw, SENT_AT)


@pytest.mark.parametrize("name", OVERSIZED_MESSAGES)
def test_oversized_message_takes_bounded_time(name):
    raw = OVERSIZED_MESSAGES[name]()
    started_at = time.process_time()

    parse_or_refuse(raw)

    assert time.process_time() - started_at < MAX_CPU_SECONDS


@pytest.mark.parametrize("name", ["blank_lines", "one_line", "nested_mime", "nested_html"])
def test_oversized_message_takes_bounded_memory(name):
    raw = OVERSIZED_MESSAGES[name]()
    tracemalloc.start()

    parse_or_refuse(raw)

    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()
    assert peak_bytes < MAX_ALLOCATED_BYTES


def test_reads_the_text_before_a_large_attachment():
    message = build_message("Your order has shipped", "Order #HP-30412")
    message.add_attachment(bytes(18_000_000), "application", "pdf", filename="manual.pdf")

    assert parse_mail(bytes(message), SENT_AT).extraction.order_number == "HP-30412"


def test_refuses_deep_nesting():
    with pytest.raises(UnreadableMailError, match="exceeds 20 levels"):
        parse_mail(build_nested_multipart(50), SENT_AT)


def test_refuses_a_message_without_text():
    raw = b"Subject: Scan 0412\r\nContent-Type: image/png\r\n\r\n" + base64.b64encode(bytes(30))

    with pytest.raises(UnreadableMailError, match="no text"):
        parse_mail(raw, SENT_AT)


@pytest.mark.parametrize(
    "content",
    [
        b"Content-Type: text/plain; charset=unknown-8bit\r\n\r\nTracking: 1Z999AA10123456784 \xff",
        b"\r\n<html><p class=3D'a'>Tracking: 1Z999AA1=\r\n0123456784</p></html>",
        b"Content-Type: multipart/mixed; boundary=a\r\n\r\nTracking: 1Z999AA10123456784",
        b"Content-Type: multipart/mixed; boundary=a\r\n\r\n<td>1Z999AA10123456784</td>\r\n"
        b"--a\r\nContent-Type: image/png\r\n\r\nAAAA\r\n--a--",
        b'Content-Type: text/html\r\n\r\n<script type="application/ld+json">{"a":1,}</script>'
        b"<p>1Z999AA10123456784</p>",
    ],
    ids=["unknown_charset", "undeclared_html", "no_boundary", "preamble", "invalid_json_ld"],
)
def test_reads_broken_mime(content):
    extraction = parse_mail(HEADERS + content, SENT_AT).extraction

    assert extraction.tracking_number == "1Z999AA10123456784"


def test_mutated_messages_give_storable_text_or_are_refused():
    generator = random.Random(6)
    originals = [bytes(build_forward(entry.message)) for entry in load_corpus()]

    for _ in range(600):
        with suppress(UnreadableMailError):
            parsed = parse_mail(mutate_message(generator.choice(originals), generator), SENT_AT)
            values = [parsed.from_address, parsed.original.full_text, parsed.extraction.vendor]
            assert b"\x00" not in "".join(filter(None, values)).encode()
