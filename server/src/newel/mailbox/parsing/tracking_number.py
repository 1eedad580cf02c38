"""Finds a tracking number by its label, its link, or a shape that identifies it."""

import re
from collections.abc import Iterator
from itertools import chain
from urllib.parse import unquote

from newel.mailbox.parsing.carrier_detection import find_link_carrier, find_sender_carrier
from newel.mailbox.parsing.carriers import CARRIERS, find_named_carrier
from newel.mailbox.parsing.tracking_formats import (
    find_distinctive_format,
    find_valid_format,
    is_carrier_number,
    list_carrier_formats,
)
from newel.mailbox.parsing.types import Document

MIN_LENGTH = 7
MAX_LENGTH = 40
MIN_DIGIT_COUNT = 4
MAX_LINK_LENGTH = 2_000
# How far from a bare number the carrier's name may be.
CARRIER_DISTANCE = 60
MAX_BARE_NUMBER_COUNT = 200

CARRIER_NAME = "|".join(carrier.name_pattern.pattern for carrier in CARRIERS)
NUMBER_WORD = r"(?:numbers?|no\b\.?|nbr|id|code|ref(?:erence)?|pin|#)(?:\(s\))?"
# Carriers print long numbers in groups, as in "9400 1112 0108 0805 4830 16".
NUMBER = r"(?-i:[0-9A-Z]+(?:(?: - |[ -])(?:[0-9A-Z]{0,3}\d[0-9A-Z]*|[0-9A-Z]{1,3})\b){0,34})"
LABELS = (
    rf"(?:tracking|\bpro\b|(?:air ?)?waybill|\bawb\b|consignment)(?: ?/ ?\w+)?"
    rf"(?: {NUMBER_WORD}| ?#| info\w*| details)?",
    r"\btrack(?: [a-z]+){0,3}(?=:)|"
    rf"(?:parcel|package|shipment|freight bill|bill of lading|\bbol\b|barcode) ?{NUMBER_WORD}",
)
LABELLED_NUMBERS = tuple(
    re.compile(
        rf"(?:{label})(?: for [\w ]{{1,25}}?)?(?: is| are)?[\s:#(-]{{0,5}}"
        rf"(?:(?:{CARRIER_NAME})(?: [a-z]+){{0,2}}[\s:#)-]{{1,4}})?(?P<number>{NUMBER})(?![a-z])",
        re.IGNORECASE,
    )
    for label in LABELS
)
LINK_PARAMETER = re.compile(
    r"[?&#](?:track(?:ing)?[_-]?(?:num(?:ber)?s?|id|no|code)|trknbr|tlabels|pro(?:number)?)"
    r"=([0-9A-Z]+)",
    re.IGNORECASE,
)
BARE_NUMBER = re.compile(r"(?<![\w-])(?:\d{4}(?: \d{4}){2,7}(?: \d{2})?|[0-9A-Z]{10,34})(?![\w-])")
OTHER_LABEL = re.compile(
    r"\b(?:order|reference|invoice|account|phone|tel|call|sku|model|upc"
    r"|po)\b[^\d\n]{0,12}\s?$",
    re.IGNORECASE,
)
PHONE_OR_DATE = re.compile(r"(?:1-)?8\d\d-\d{3}-\d{4}|20\d\d-\d\d-\d\d|\d\d-\d\d-20\d\d")


def find_tracking_number(document: Document, order_number: str | None) -> str | None:
    """Returns the first tracking number, without spaces."""
    candidates = chain(
        _find_labelled_numbers(LABELLED_NUMBERS[0], document.full_text),
        _find_bare_numbers(document),
        _find_linked_numbers(document.links),
        _find_labelled_numbers(LABELLED_NUMBERS[1], document.full_text),
    )
    excluded = _remove_separators(order_number or "")
    numbers = (number for number in candidates if _remove_separators(number) != excluded)
    return next(filter(_is_plausible, numbers), None)


def _find_labelled_numbers(pattern: re.Pattern[str], text: str) -> Iterator[str]:
    """Yields labelled numbers without checking their check digit: the label is the evidence."""
    for match in pattern.finditer(text):
        groups = match["number"].split(" ")
        if PHONE_OR_DATE.fullmatch(groups[0]):
            continue
        joined = "".join(groups)
        # After a first group that is long enough to be the number, the rest is another value.
        is_one_number = len(groups[0]) <= MIN_LENGTH or find_valid_format(joined)
        yield joined if is_one_number else groups[0]


def _find_bare_numbers(document: Document) -> Iterator[str]:
    text = document.full_text
    sender = find_sender_carrier(document)
    sender_formats = list_carrier_formats(sender.name) if sender else []
    for match in list(BARE_NUMBER.finditer(text))[:MAX_BARE_NUMBER_COUNT]:
        number = _remove_separators(match[0])
        text_before = text[max(0, match.start() - CARRIER_DISTANCE) : match.start()]
        if find_distinctive_format(number):
            yield number
        elif not OTHER_LABEL.search(text_before):
            nearby_text = text_before + text[match.start() : match.end() + CARRIER_DISTANCE]
            carrier = find_named_carrier(nearby_text)
            is_named = carrier is not None and is_carrier_number(number, carrier.name)
            if is_named or any(entry.has_shape(number) for entry in sender_formats):
                yield number


def _find_linked_numbers(links: tuple[str, ...]) -> Iterator[str]:
    for link in links:
        # Click trackers carry the destination as an encoded parameter.
        url = unquote(link[:MAX_LINK_LENGTH])
        yield from (
            value.upper() for value in LINK_PARAMETER.findall(url) if _is_linked(value, url)
        )
        if carrier := find_link_carrier(url):
            tokens = BARE_NUMBER.findall(url)
            yield from (token for token in tokens if is_carrier_number(token, carrier.name))


def _is_linked(value: str, url: str) -> bool:
    """Marketing links have "trackingId" parameters too, so the value or the host must fit."""
    return bool(find_link_carrier(url) or find_valid_format(value.upper()))


def _remove_separators(value: str) -> str:
    return re.sub(r"[ -]", "", value).upper()


def _is_plausible(number: str) -> bool:
    digit_count = sum(character.isdigit() for character in number)
    return MIN_LENGTH <= len(number) <= MAX_LENGTH and digit_count >= MIN_DIGIT_COUNT
