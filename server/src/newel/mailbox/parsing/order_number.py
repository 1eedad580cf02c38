"""Finds the order number that a message labels."""

import re

from newel.mailbox.parsing.carrier_detection import find_sender_carrier
from newel.mailbox.parsing.types import Document

NUMBER = r"(?P<number>(?=[A-Z0-9./-]{0,20}\d)[A-Z0-9][A-Z0-9]*(?:[-/][A-Z0-9]+){0,5})"
NUMBER_WORD = r"(?:number|num\b\.?|no\b\.?|nr\b\.?|id\b|ref(?:erence)?\b\.?|#)"
# After "number", "#" or a colon the value may be on the next line; a bare "order" is also a verb.
SEPARATOR = (
    rf"(?:(?:\(s\))? ?\(?{NUMBER_WORD}(?:\(s\)|s\b)?(?: is)?[ :#.-]{{0,4}}\n?[#( ]{{0,2}}"
    r"| ?[:-] ?\n?#? ?|\n# ?| \(?#? ?|(?<=^order)\n)"
)
# In order of preference.
LABELS = (
    r"(?<!purchase )order(?: confirmation| acknowledge?ment| confirmed| received| update)?",
    r"confirmation|\bS\.?O\.?(?= ?(?:#|n))|purchase",
    r"receipt|invoice|purchase order|\bP\.?O\.?(?= ?(?:#|n|:|\d))",
)
PATTERNS = tuple(
    re.compile(rf"\b(?:{label}){SEPARATOR}{NUMBER}(?![\w%@]|[.,:]\d)", re.IGNORECASE | re.MULTILINE)
    for label in LABELS
)
REFERENCE_NUMBER = re.compile(rf"\b(?:reference|ref\b\.?){SEPARATOR}{NUMBER}", re.IGNORECASE)
SUBJECT_NUMBER = re.compile(rf"\b(?:order|purchase)\b.{{0,60}}[#(] ?{NUMBER}", re.IGNORECASE)
SALES_ORDER_NUMBER = re.compile(r"\b(?P<number>(?:SO|ORD)-?\d{4,12})\b")
PURCHASE = re.compile(r"\b(?:order|purchase)\b", re.IGNORECASE)
NOT_A_NUMBER = re.compile(
    r"\d{1,2}[-/]\d{1,2}(?:[-/]\d{2,4})?|20\d\d-\d\d-\d\d|(?:1-)?8\d\d-\d{3}-\d{4}"
    r"|\d+(?:st|nd|rd|th|am|pm|-[a-z]{2,})",
    re.IGNORECASE,
)
MIN_DIGIT_COUNT = 2
MIN_LENGTH = 3
MAX_LENGTH = 40


def find_order_number(document: Document) -> str | None:
    searches = [
        (PATTERNS[0], document.subject),
        (PATTERNS[0], document.text),
        (SUBJECT_NUMBER, document.subject),
        (SALES_ORDER_NUMBER, document.full_text),
        *((pattern, document.full_text) for pattern in PATTERNS[1:]),
    ]
    # A carrier's reference is the shipper's own code, which the user has never seen.
    if not find_sender_carrier(document) and PURCHASE.search(document.full_text):
        searches.append((REFERENCE_NUMBER, document.full_text))
    for pattern, text in searches:
        for match in pattern.finditer(text):
            if _is_order_number(match["number"]):
                return match["number"]
    return None


def _is_order_number(value: str) -> bool:
    digit_count = sum(character.isdigit() for character in value)
    return (
        MIN_LENGTH <= len(value) <= MAX_LENGTH
        and (digit_count >= MIN_DIGIT_COUNT or value.isupper())
        and not NOT_A_NUMBER.fullmatch(value)
    )
