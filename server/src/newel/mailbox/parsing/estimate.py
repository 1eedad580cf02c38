"""Chooses, among the dates in a message, the one on which the order is expected."""

import re
from collections.abc import Iterator
from datetime import date
from enum import IntEnum

from newel.mailbox.parsing.dates import DateMention, find_dates
from newel.mailbox.parsing.plain_text import split_sentences
from newel.mailbox.parsing.types import Document, OrderStatus

MAX_LABEL_LENGTH = 60
MAX_CONTEXT_LENGTH = 160

DAY_FIRST_SENDER = re.compile(r"\.(?:uk|ie|au|nz|za|in|eu|de|fr|es|it|nl|be|pl)$|royalmail|evri")
DAY_FIRST_TEXT = re.compile(r"[£€]|\bVAT\b|\b(?:dis|des)patched\b|\bpostcode\b", re.IGNORECASE)

# The last topic before a date says what the date is for.
TOPIC = re.compile(
    r"""\b(?:
      (?P<other>
        ship(?:s|ped)?\b(?!\s(?:to|via)\b)|shipping\s(?:date|on|by|in|within)|shipment\sdate
      | d[ei]spatch\w*|leaves?\b|depart\w*|order(?:ed|\sdate)|placed|purchased|date\sordered
      | arrived\b|(?:arrive|arrives|arriving)\s(?:at|in|into)\sour|in\sstock|restock\w*|production
      | picked\sup|(?:attempt(?:ed)?|tried|missed)\b(?:\s(?:to\s)?deliver\w*)?
      |return\w*|refund\w*|expire\w*|valid|offer|sale
      | ends|pay\w*|charged?|balance|invoice|warranty|call\w*|contact\w*|open|hours|respond|reply
      | cancel\w*|h[eo]ld|report|inspect\w*|claims?|notify|(?:pick\s(?:it\s|them\s)?up|collect)
        [^.]{0,25}\b(?:by|before|within|until)|measure\w*|template|as\sof|sent\b|allow
      | available\s(?:starting|from)
      )
    | (?P<arrival>
        deliver\w*|redeliver\w*|arriv\w*|eta\b|edd\b|get\s(?:it|them|your)|receive\s(?:it|them|your)
      | (?:be\s)?with\syou|reach\syou|(?:be\s|get\s)there|at\syour\s(?:door|home)|coming|in-home
      | ready\s(?:for\s(?:pick|collect)\w*|by|on)|pick-?up\s(?:date|ready)|appointment|see\syou
      | (?:estimated|expected|scheduled|revised|updated|new|promised?)\sdate|lead\stime|bring
      | look\sfor\s(?:it|them)|(?:should|will|now)\shave\s(?:it|them)|(?:new|revised)\sestimate
      | drop\s(?:it\s|them\s)?off|(?:try|attempt)\sagain|(?:next|another)\sattempt
      )
    )""",
    re.IGNORECASE | re.VERBOSE,
)
# These imply an arrival when the sentence names no topic.
EXPECTATION = re.compile(
    r"\b(?:expect\w*|est|estimated?|due|(?:re)?scheduled|rebooked|pushed|moved|delayed|postponed)\b",
    re.IGNORECASE,
)
REVISION = re.compile(
    r"""\b(?:
      (?P<superseded>previous\w*|original\w*|was(?!\s(?:re|moved|pushed|delayed|changed|updated))
        |were|old|prior|initial\w*|earlier|former\w*|instead\sof|rather\sthan|no\slonger|not|won't
        |can't|cannot|couldn't|unable|had\s(?:been|planned|expected))
    | (?P<revised>new|now|updated|revised|rescheduled|rebooked|changed
        |moved|pushed|postponed|latest)
    )\b""",
    re.IGNORECASE | re.VERBOSE,
)
# In an advertisement or a policy, a date is about orders in general.
GENERALIZATION = re.compile(
    r"\b(?:order (?:by|within|now|before|today)|free (?:\w+ )?delivery|most (?:orders|items)"
    r"|orders (?:placed|over|typically|usually)|if (?:you|your|it)|as soon as today|orders are"
    r"|monday(?: through | ?- ?| to )(?:fri|sat)\w+)\b",
    re.IGNORECASE,
)
DURATION_LEAD = re.compile(r"(?:\b(?:in|within|is|takes?|about|approximately|of)|[:(]|^) ?$", re.I)
TRAILING_ARRIVAL = re.compile(r" (?:is (?:your|the) (?:new )?delivery|for delivery)", re.IGNORECASE)
OUT_FOR_DELIVERY = re.compile(
    r"(?<!when it is )(?<!when it's )(?<!once it is )(?<!once it's )(?<!be )"
    r"\b(?:out for delivery|on (?:the |a )?(?:\w+ )?(?:vehicle|truck) for delivery"
    r"|with (?:your|the|our) [\w ]{0,25}(?:courier|driver) for delivery)",
    re.IGNORECASE,
)
CONDITION = re.compile(r"\b(?:when|once|if|until|as soon as)\b", re.IGNORECASE)


class Confidence(IntEnum):
    PAST_DATE = 1
    DURATION = 2
    STATED = 3
    REVISED = 4


def find_delivery_estimate(document: Document, status: OrderStatus) -> date | None:
    """Returns the first date of the highest confidence."""
    sent_on = document.sent_at.date()
    sentences = [document.subject, *split_sentences(document.text)]
    candidates = [
        (confidence, mention)
        for confidence, mention in _find_candidates(sentences, sent_on, _is_day_first(document))
        # A delay notice mentions past dates only as the ones that were missed.
        if confidence > Confidence.PAST_DATE or status is not OrderStatus.DELAYED
    ]
    if not document.is_dated:
        candidates = [entry for entry in candidates if not entry[1].is_relative] or candidates
    best = max(candidates, key=lambda candidate: candidate[0])[1].value if candidates else None

    if status is OrderStatus.SHIPPED and any(map(_is_out_for_delivery, sentences)):
        # The message may still show the estimate from before the parcel was loaded.
        is_current = best is not None and (not document.is_dated or (best - sent_on).days == 1)
        return best if is_current else sent_on
    return best


def _is_day_first(document: Document) -> bool:
    return bool(
        DAY_FIRST_SENDER.search(document.sender_domain) or DAY_FIRST_TEXT.search(document.text)
    )


def _is_out_for_delivery(sentence: str) -> bool:
    match = OUT_FOR_DELIVERY.search(sentence)
    return match is not None and not CONDITION.search(sentence[: match.start()])


def _find_candidates(
    sentences: list[str], sent_on: date, is_day_first: bool
) -> Iterator[tuple[Confidence, DateMention]]:
    label = ""
    for sentence in sentences:
        mentions = find_dates(sentence, sent_on, is_day_first=is_day_first)
        context_start = 0
        for mention in mentions:
            context = sentence[context_start : mention.start][-MAX_CONTEXT_LENGTH:]
            # A date without a topic of its own continues the sentence, or the label above it.
            wider_context = f"{label} {sentence[: mention.start]}"[-MAX_CONTEXT_LENGTH:]
            is_arrival = _is_about_arrival(context, wider_context) or bool(
                TRAILING_ARRIVAL.match(sentence, mention.end)
            )
            revision_context = context if context_start or TOPIC.search(context) else wider_context
            confidence = _rate_mention(mention, revision_context, sent_on)
            is_general = GENERALIZATION.search(
                wider_context + sentence[mention.start : mention.end]
            )
            if is_arrival and confidence and not is_general:
                yield confidence, mention
            context_start = mention.end
        label = _get_next_label(label, sentence, has_date=bool(mentions))


def _get_next_label(label: str, sentence: str, *, has_date: bool) -> str:
    """Returns the text that labels the next sentence. A label may span two short lines."""
    if sentence.endswith(":"):
        return sentence
    if has_date or len(sentence) > MAX_LABEL_LENGTH or sentence.endswith((".", "!", "?")):
        return ""
    if re.fullmatch(r"(?:date|day|when|on|by|between|(?:by )?end of day)\W*", sentence, re.I):
        return f"{label} {sentence}"
    return sentence


def _is_about_arrival(context: str, wider_context: str) -> bool:
    topics = list(TOPIC.finditer(context))
    if not topics and EXPECTATION.search(context) and not TOPIC.search(wider_context):
        return True
    topics = topics or list(TOPIC.finditer(wider_context))
    if not topics:
        return bool(EXPECTATION.search(wider_context))
    is_expected_later = EXPECTATION.search(wider_context.rpartition(topics[-1][0])[2])
    is_after_shipment = topics[-1][0].lower() in ("shipped", "dispatched") and is_expected_later
    return bool(topics[-1]["arrival"] or is_after_shipment)


def _rate_mention(mention: DateMention, context: str, sent_on: date) -> Confidence | None:
    revisions = list(REVISION.finditer(context))
    if revisions and revisions[-1]["superseded"]:
        return None
    if mention.is_duration:
        return Confidence.DURATION if DURATION_LEAD.search(context) else None
    if mention.value < sent_on:
        return Confidence.PAST_DATE
    return Confidence.REVISED if revisions else Confidence.STATED
