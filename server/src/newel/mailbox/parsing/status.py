"""Decides which order status a message reports."""

import re
from collections.abc import Iterator, Mapping
from datetime import date

from newel.mailbox.parsing.dates import find_dates
from newel.mailbox.parsing.forwards import REPLY_PREFIX
from newel.mailbox.parsing.plain_text import split_sentences
from newel.mailbox.parsing.status_phrases import HINTS, STATEMENTS
from newel.mailbox.parsing.status_qualifiers import (
    AFTER_DELIVERY,
    AWAITING_HANDOVER,
    CONDITION,
    EARLIER_DATE,
    HANDOVER,
    INTERMEDIATE_LOCATION,
    NEGATION_OR_MODAL,
    OTHER_SUBJECT,
)
from newel.mailbox.parsing.types import Document, OrderStatus

MAX_SENTENCE_COUNT = 150
MAX_SENTENCE_LENGTH = 400
OPENING_LENGTH = 700

CLAUSE_BREAK = re.compile(r"[;!]|,? (?:but|so|however|because)\b| - ", re.IGNORECASE)
SUBCLAUSE_BREAK = re.compile(r",| and | it(?= $)", re.IGNORECASE)
STATUS_LABEL_BREAK = re.compile(r"(?<=status):?\n", re.IGNORECASE)
# The month of May, and "no." for "number".
NOT_A_MODAL = re.compile(r"\bMay(?= \d)|(?<=\d )May\b|\bno\.(?= ?\w*\d)", re.IGNORECASE)
APPOINTMENT = re.compile(r"\b(?:appointment|delivery (?:date|window|slot))\b", re.IGNORECASE)


def find_stated_status(document: Document) -> OrderStatus | None:
    """Returns the status that the subject states, or else the one that the body states."""
    status = _find_subject_status(document) or _find_body_status(document)
    if status is OrderStatus.SHIPPED and _is_running_late(document):
        return OrderStatus.DELAYED
    if status is OrderStatus.DELIVERED and not _is_handed_over(document):
        return OrderStatus.SHIPPED
    return status


def _is_running_late(document: Document) -> bool:
    """Whether a subject such as "Now arriving tomorrow" announces a delay that the body states."""
    has_revised_date = bool(HINTS[OrderStatus.DELAYED].search(document.subject))
    return has_revised_date and _find_body_status(document) is OrderStatus.DELAYED


def _is_handed_over(document: Document) -> bool:
    """Whether the user has the goods. "Has arrived" alone may mean at the store."""
    text = document.full_text
    if awaiting := AWAITING_HANDOVER.search(text, 0, OPENING_LENGTH):
        return bool(HANDOVER.search(text, 0, awaiting.start()))
    return bool(HANDOVER.search(text) or AFTER_DELIVERY.search(text, 0, OPENING_LENGTH))


def _find_subject_status(document: Document) -> OrderStatus | None:
    # A reply keeps the subject of the message that it answers.
    if REPLY_PREFIX.match(document.subject):
        return None
    sentences = split_sentences(document.subject)
    return _choose_status(list(_find_statuses(sentences, STATEMENTS, document.sent_at.date())))


def _find_body_status(document: Document) -> OrderStatus | None:
    sentences = _list_sentences(document)
    statuses = list(_find_statuses(sentences, STATEMENTS, document.sent_at.date()))
    is_only_ordered = all(status is OrderStatus.ORDERED for status in statuses)
    if is_only_ordered and find_hinted_status(document) is OrderStatus.DELAYED:
        return OrderStatus.DELAYED
    return _choose_status(statuses)


def _choose_status(statuses: list[OrderStatus]) -> OrderStatus | None:
    # Any notice may recall that the order was placed, and a delay notice that it was shipped.
    later_statuses = [status for status in statuses if status is not OrderStatus.ORDERED]
    if later_statuses[:1] == [OrderStatus.SHIPPED] and OrderStatus.DELAYED in later_statuses:
        return OrderStatus.DELAYED
    return next(iter(later_statuses or statuses), None)


def find_hinted_status(document: Document) -> OrderStatus | None:
    """Returns the status that weaker wording suggests, such as a lone "Delivered" heading."""
    sentences = [document.subject, *_list_sentences(document)]
    statuses = set(_find_statuses(sentences, HINTS, document.sent_at.date()))
    if {OrderStatus.DELIVERED, OrderStatus.SHIPPED} <= statuses:
        statuses.remove(OrderStatus.DELIVERED)
    if EARLIER_DATE.search(document.full_text):
        statuses.discard(OrderStatus.DELAYED)
    return next((status for status in HINTS if status in statuses), None)


def _list_sentences(document: Document) -> list[str]:
    sentences = split_sentences(STATUS_LABEL_BREAK.sub(": ", document.text))
    return sentences[:MAX_SENTENCE_COUNT]


def _find_statuses(
    sentences: list[str], patterns: Mapping[OrderStatus, re.Pattern[str]], sent_on: date
) -> Iterator[OrderStatus]:
    """Yields the status of each sentence that asserts one."""
    for full_sentence in sentences:
        sentence = full_sentence[:MAX_SENTENCE_LENGTH]
        for status, pattern in patterns.items():
            match = next((m for m in pattern.finditer(sentence) if _is_asserted(m)), None)
            if match:
                yield _refine_status(status, match, sent_on)
                break


def _is_asserted(match: re.Match[str]) -> bool:
    sentence = match.string
    clause_start = CLAUSE_BREAK.split(sentence[: match.start()])[-1]
    # "Has your order been delivered?" asks; "It shipped! Want to track it?" is two sentences.
    is_question = sentence.endswith("?") and not CLAUSE_BREAK.search(sentence, match.end())
    return not (
        is_question
        or CONDITION.search(clause_start)
        or NEGATION_OR_MODAL.search(SUBCLAUSE_BREAK.split(NOT_A_MODAL.sub("", clause_start))[-1])
        or OTHER_SUBJECT.search(clause_start + match[0] + sentence[match.end() :][:4])
    )


def _refine_status(status: OrderStatus, match: re.Match[str], sent_on: date) -> OrderStatus:
    sentence = match.string
    if status is OrderStatus.CANCELLED and APPOINTMENT.search(sentence[: match.end()]):
        # A cancelled delivery appointment leaves the order standing.
        return OrderStatus.DELAYED
    if status is OrderStatus.DELIVERED:
        dates = find_dates(sentence[match.start() :], sent_on, is_day_first=False)
        is_in_future = bool(dates) and dates[0].value > sent_on and not dates[0].is_duration
        if is_in_future or INTERMEDIATE_LOCATION.search(sentence, match.start()):
            return OrderStatus.SHIPPED
    return status
