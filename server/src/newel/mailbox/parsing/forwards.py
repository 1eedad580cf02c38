"""Finds the original message inside an inline forward."""

import re
from contextlib import suppress
from dataclasses import dataclass, replace
from datetime import datetime, time, timedelta

from dateutil import parser as date_parser

from newel.mailbox.parsing.mime import PLAUSIBLE_YEARS
from newel.mailbox.parsing.types import Document

MAX_FORWARD_DEPTH = 10

FORWARD_PREFIX = re.compile(r"^(?:(?:\[ext\w*\] ?)?(?:fwd?|wg|tr|rv) ?: ?)+", re.IGNORECASE)
REPLY_PREFIX = re.compile(r"re ?:", re.IGNORECASE)
FORWARD_MARKER = re.compile(r"forwarded message\W*$", re.IGNORECASE)
HEADER_NAME = r"(?:From|Sent|Date|To|Cc|CC|Subject|Reply-To|Importance)"
# Yahoo's plain text puts the marker and every header on one line.
SINGLE_LINE_HEADERS = re.compile(r"^.{0,40}From: .{1,900}Subject: .*$", re.MULTILINE)
HEADER_START = re.compile(rf"(?<!Reply-)(?={HEADER_NAME}: )")
# A header may have its value on the next line, or wrap onto one that has an address.
HEADER = rf"({HEADER_NAME}) ?:[ \t\n]?(.*(?:\n(?!{HEADER_NAME} ?:)\S{{1,80}}@\S{{1,80}}>.*)?)"
HEADER_BLOCK = re.compile(rf"^(?:{HEADER}(?:\n|\Z)){{2,9}}", re.MULTILINE)
ATTRIBUTION = re.compile(
    r"^On (?P<date>.{6,50}?\d:\d\d(?::\d\d)?(?: ?[AP]M)?),? (?P<sender>.{1,150}?)\s?wrote:$",
    re.MULTILINE,
)
ADDRESS = re.compile(r"[\w.+=-]{1,64}@[\w.-]{1,200}\w")
TIME_ZONE = re.compile(r"(?<=[\dM]) ?(?:\(?(?![AP]M)[A-Z]{3,5}\)?|[+-]\d{4})(?:[+-][\d:]+)?.*$")
UTC_OFFSET = re.compile(r" ([+-][01]\d[0-5]\d)\b")


@dataclass(frozen=True)
class QuotedHeaders:
    start: int
    end: int
    values: dict[str, str]


def unwrap_forwards(document: Document) -> Document:
    """Returns the innermost forwarded message, without the history that a reply quotes."""
    for _ in range(MAX_FORWARD_DEPTH):
        text = SINGLE_LINE_HEADERS.sub(lambda line: HEADER_START.sub("\n", line[0]), document.text)
        headers = _find_quoted_headers(text)
        if headers is None:
            break
        preamble = text[: headers.start].strip()
        if REPLY_PREFIX.match(document.subject) and not FORWARD_MARKER.search(preamble[-60:]):
            return replace(document, text=preamble or text)
        document = _build_original(document, headers.values, text[headers.end :].strip())
    return replace(document, subject=FORWARD_PREFIX.sub("", document.subject))


def _find_quoted_headers(text: str) -> QuotedHeaders | None:
    candidates: list[QuotedHeaders] = []
    for block in HEADER_BLOCK.finditer(text):
        pairs = re.findall(HEADER, block[0])
        values = {name.lower(): value.strip() for name, value in reversed(pairs)}
        # A carrier's From and To rows name places, and have neither a subject nor an address.
        if "from" in values and ("subject" in values or ADDRESS.search(values["from"])):
            candidates.append(QuotedHeaders(block.start(), block.end(), values))
            break
    if attribution := ATTRIBUTION.search(text):
        values = {"from": attribution["sender"], "date": attribution["date"]}
        candidates.append(QuotedHeaders(attribution.start(), attribution.end(), values))
    return min(candidates, key=lambda headers: headers.start, default=None)


def _build_original(forward: Document, headers: dict[str, str], text: str) -> Document:
    address = ADDRESS.search(headers["from"])
    sent_at = _parse_quoted_date(headers.get("date") or headers.get("sent", ""), forward.sent_at)
    return replace(
        forward,
        subject=headers.get("subject") or FORWARD_PREFIX.sub("", forward.subject),
        sender_name=re.split(r"[<\[]", headers["from"])[0].strip("\"' \n"),
        sender_address=address[0].lower() if address else "",
        sent_at=sent_at or forward.sent_at,
        is_dated=sent_at is not None,
        text=text,
    )


def _parse_quoted_date(value: str, forwarded_at: datetime) -> datetime | None:
    """Parses a date as a mail client displays it: in the forwarder's zone unless it has an offset.

    Of the two readings of `02/10/2027`, the latest that precedes `forwarded_at` is returned.
    """
    offset = UTC_OFFSET.search(value)
    zone = datetime.strptime(offset[1], "%z").tzinfo if offset else forwarded_at.tzinfo
    text = TIME_ZONE.sub("", value[:100])
    midnight = datetime.combine(forwarded_at.date(), time.min)
    readings: list[datetime] = []
    for is_day_first in (False,) if re.match(r"\d{4}", text) else (False, True):
        with suppress(ValueError, ArithmeticError):
            reading = date_parser.parse(
                text, default=midnight, dayfirst=is_day_first, fuzzy=True, ignoretz=True
            )
            if reading.year in PLAUSIBLE_YEARS:
                readings.append(reading.replace(tzinfo=zone))
    earlier = [reading for reading in readings if reading <= forwarded_at + timedelta(days=1)]
    return max(earlier) if earlier else next(iter(readings), None)
