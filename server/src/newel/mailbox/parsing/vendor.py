"""Finds the seller. A carrier's notice names the seller in its text, if at all."""

import re

from newel.mailbox.parsing.carrier_detection import find_sender_carrier
from newel.mailbox.parsing.carriers import find_named_carrier
from newel.mailbox.parsing.types import Document

MAX_NAME_LENGTH = 60

# Mail from these domains says nothing about the seller.
PERSONAL_DOMAIN = re.compile(
    r"(?:^|\.)(?:gmail|googlemail|outlook|hotmail|live|msn|yahoo|ymail|icloud|me|mac|aol|proton"
    r"|protonmail|fastmail|gmx|comcast)\.[a-z.]+$|^example\.[a-z]+$"
)
PLATFORM_DOMAIN = re.compile(r"shopify|narvar|aftership|shipstation|squareup|intuit|sendgrid|route")
FREIGHT_SENDER = re.compile(r"\b(?:freight|logistics|trucking|transport\w*|couriers?)\b", re.I)
DEPARTMENT = (
    r"(?:customer (?:service|care|support|experience)|(?:online )?orders?"
    r"(?: (?:desk|status|updates?"
    r"|confirmations?|tracking))?|shipping|shipments?|deliver(?:y|ies)|sales|support|service|team"
    r"|notifications?|updates?|tracking|receipts?|info|alerts?|dispatch|auto-?confirm|hello"
    r"|(?:do[ _-]?not|no)[ _-]?reply|department|dept\.?)"
)
DEPARTMENT_AFFIX = re.compile(
    rf"^(?:{DEPARTMENT}(?: (?:at|from|@|[|:-]) |$))|(?:[ ,|:-]{{1,3}}{DEPARTMENT}){{1,3}}$", re.I
)
PERSON_PREFIX = re.compile(r"^[A-Z][a-z]+(?: [A-Z][a-z.]+)? (?:at|from|@|\|) ")
LEGAL_SUFFIX = re.compile(
    r",? (?:inc|llc|ltd|limited|corp)\.?$|\.(?:com|ca|co\.uk|de|net)$| via .*| \(.*", re.IGNORECASE
)

WORD = r"[A-Z0-9][\w'&+-]*(?:\.[A-Za-z]{2,3})*"
NAME = rf"(?P<name>(?:the )?(?=\w*[A-Za-z]){WORD}(?: (?:(?:&|and|of) )?{WORD}){{0,5}})"
GOODS = r"(?i:order|parcel|package|shipment|delivery|purchase|item)s?"
NAME_PATTERNS = tuple(
    re.compile(pattern, re.MULTILINE)
    for pattern in (
        rf"^(?i:shipper|sender|seller|merchant|retailer|vendor|sold by)(?i: name)?:?\s{NAME}",
        rf"\b{GOODS}(?: (?:number |no\. )?#?[\w-]*\d[\w-]*)? (?i:(?:for you )?from|with"
        rf"|sent by) {NAME}",
        rf"\b(?i:waybill|tracking) (?i:number |no\. )?\w*\d\w* from {NAME}",
        rf"\b(?i:shopping (?:at|with)|ordering from|choosing|on behalf of) {NAME}",
        rf"\b(?i:your) {NAME} {GOODS}\b",
        rf"^(?i:(?:ship(?:ped)? )?from):?\s{NAME}",
    )
)
COPYRIGHT = re.compile(rf"(?:©|(?i:copyright))[ ©]{{0,3}}(?:[\d-]{{4,9}},? )?{NAME}")
VERB_TAIL = re.compile(r" (?:Is|Has|Was|Will|Are|Have)\b.*")
NOT_A_NAME = re.compile(
    r"(?:us|new|recent|online|special|custom|first|next|freight|scheduled|upcoming|order)\b.{0,6}"
    r"|.*\d{4}.*",
    re.IGNORECASE,
)


def find_vendor(document: Document) -> str | None:
    if find_sender_carrier(document) or FREIGHT_SENDER.search(document.sender_name):
        return _find_name_in_text(document.full_text, NAME_PATTERNS)

    text_patterns = (*NAME_PATTERNS[:-1], COPYRIGHT)
    sender_name = "" if "@" in document.sender_name else _clean_name(document.sender_name)
    if PERSONAL_DOMAIN.search(document.sender_domain):
        return _find_name_in_text(document.full_text, text_patterns) or sender_name or None

    domain_label = _get_domain_label(document.sender_domain)
    if not domain_label or PLATFORM_DOMAIN.fullmatch(domain_label.removesuffix("email")):
        return sender_name or _find_name_in_text(document.full_text, text_patterns)
    if sender_name and _is_name_of_domain(sender_name, domain_label):
        return sender_name
    # The display name is an employee or absent: the domain, as the text spells it, is the seller.
    return (
        _find_domain_spelling(domain_label, document.full_text)
        or sender_name
        or _find_name_in_text(document.full_text, text_patterns)
        or domain_label.replace("-", " ").title()
    )


def _find_name_in_text(text: str, patterns: tuple[re.Pattern[str], ...]) -> str | None:
    for pattern in patterns:
        for match in pattern.finditer(text):
            name = _clean_name(VERB_TAIL.sub("", match["name"]))
            is_city = re.match(r", [A-Z]{2}\b", text[match.end() : match.end() + 5])
            if name and not (is_city or NOT_A_NAME.fullmatch(name) or find_named_carrier(name)):
                return name
    return None


def _clean_name(name: str) -> str:
    name = PERSON_PREFIX.sub("", DEPARTMENT_AFFIX.sub("", name[:MAX_NAME_LENGTH].strip("\"' ")))
    return LEGAL_SUFFIX.sub("", name).strip(" ,-")


def _get_domain_label(domain: str) -> str:
    """Returns the registered name: "wickes" for "mail.wickes.co.uk"."""
    labels = [label for label in domain.split(".")[:-1] if label not in ("co", "com", "org")]
    return labels[-1][:MAX_NAME_LENGTH] if labels else ""


def _is_name_of_domain(name: str, domain_label: str) -> bool:
    words = re.findall(r"[a-z0-9]{3,}", name.lower().replace("'", ""))
    return any(word in domain_label for word in words if word != "the")


def _find_domain_spelling(domain_label: str, text: str) -> str | None:
    """Finds "Floor & Decor" for "flooranddecor", and "Lowe's" for "lowes"."""
    tokens = re.findall(r"and|[a-z0-9]", domain_label)
    letters = r"[ '-]?".join("(?:and|&)" if token == "and" else token for token in tokens)
    pattern = re.compile(rf"(?<![\w@.])(?=[A-Z])(?i:{letters})(?!\w)")
    match = pattern.search(text) if tokens else None
    return match[0] if match else None
