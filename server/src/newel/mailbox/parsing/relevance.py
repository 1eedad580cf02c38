"""Tells order mail from other mail that uses the same words."""

import re

from newel.mailbox.parsing.types import Document

OPENING_LENGTH = 400

OTHER_KIND_SUBJECT = re.compile(
    r"\b(?:donat\w+|(?:your|a) (?:generous |monthly )?(?:gift|contribution|pledge)\b(?! card)"
    r"|subscription|membership|newsletter|daily digest|password|verification|statement"
    r"|your (?:\w+ )?(?:cart|basket|quote|quotation)|(?:quote|estimate) ?#|reservation"
    r"|forwarding confirmation|flight|itinerary|boarding pass|(?:your|hotel) (?:trip|stay|ride)"
    r"|auto-?pay|your (?:\w+ )?bill\b(?! of)|prescription"
    r"|your (?:new|replacement|debit|credit) (?:\w+ )?card\b"
    r"|your return|return (?:label|request|received|confirm\w+|authori\w+|#))",
    re.IGNORECASE,
)
DONATION = re.compile(
    r"\b(?:thank(?:s| you) for (?:your )?(?:\w+ )?(?:donat\w+|contribution|gift)"
    r"|donation (?:receipt|amount)|tax-deductible)",
    re.IGNORECASE,
)
TRANSACTION_SUBJECT = re.compile(r"\b(?:payment|appointment|booking|registration)\b", re.IGNORECASE)
GOODS = re.compile(
    r"deliver|\b(?:order|purchase|ship|invoice|freight|package|parcel|track|pro\b)", re.I
)
REFUND_SUBJECT = re.compile(r"\b(?:refund|credit (?:memo|note)|price adjust|rebate)", re.I)
OWN_ORDER = re.compile(
    r"\b(?:your|the) (?:\S*[^\s.!?] ){0,4}"
    r"(?:order|package|parcel|shipment|delivery|items?|purchase)\b"
    r"|\byour (?:\S+ ){1,4}(?:has|have|is|are|was|were|will) (?:\w+ ){0,2}"
    r"(?:shipped|delivered|delayed|cancell?ed|back-?ordered|running late|on (?:its|the|their) way)"
    r"|^(?:ordered|shipped|delivered|dispatched):|^(?:order|purchase) (?:confirm|cancel)",
    re.IGNORECASE | re.MULTILINE,
)
PROMOTION = re.compile(
    r"\d ?% off|\$\d+ off|\b(?:sale|deals?|savings?|coupon|promo code|new arrivals|shop now"
    r"|next (?:order|purchase)|first order)\b",
    re.IGNORECASE,
)


def is_other_kind_of_mail(document: Document) -> bool:
    """True for a donation, bill, quote, trip or return, even one that has an order number."""
    return bool(
        OTHER_KIND_SUBJECT.search(document.subject)
        or DONATION.search(document.text[:OPENING_LENGTH])
        or (TRANSACTION_SUBJECT.search(document.subject) and not GOODS.search(document.full_text))
    )


def is_refund(document: Document) -> bool:
    """True if the subject is a refund, so that "on its way" and any date refer to the money."""
    return bool(REFUND_SUBJECT.search(document.subject))


def is_about_own_order(document: Document) -> bool:
    """Whether a message that has no order or tracking number is still about the user's order."""
    if PROMOTION.search(document.subject):
        return False
    if OWN_ORDER.search(document.subject):
        return True
    opening = document.text[:OPENING_LENGTH]
    return bool(OWN_ORDER.search(opening)) and not PROMOTION.search(opening)
