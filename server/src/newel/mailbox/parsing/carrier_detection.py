"""Decides which carrier has a shipment."""

import re

from newel.mailbox.parsing.carriers import Carrier, find_domain_carrier, find_named_carrier
from newel.mailbox.parsing.tracking_formats import find_distinctive_format, find_valid_format
from newel.mailbox.parsing.types import Document

URL_HOST = re.compile(r"https?://([\w.-]{1,200})")
CARRIER_LABEL = re.compile(
    r"\b(?:carrier|courier|(?:ship\w*|sent|deliver\w+|d[ei]spatched|way|track) "
    r"(?:via|with|by|through)"
    r"|(?:shipping|delivery) (?:method|partner|company|service)|via|picked up by|handed \w+ to)\b"
    r"[\s:]{1,3}(?P<value>.{2,50})|(?P<prefix>.{2,30})\b(?:tracking|pro) ?(?:number|no|#|id|:)",
    re.IGNORECASE,
)
PROPER_NAME = r"[A-Z][A-Za-z.&'+-]{0,30}(?: [A-Z&][A-Za-z.&'+-]{0,30}){0,4}"
UNLISTED_CARRIER = re.compile(
    r"^(?i:(?:freight |shipping )?carrier(?: name)?|courier|shipped via):?\s"
    rf"(?P<labelled>{PROPER_NAME})$"
    r"|^(?!Your|The|Package|Parcel|Shipment|Order|Carrier|Other|Freight|Delivery|Shipping|New"
    r"|View)"
    rf"(?P<prefixed>{PROPER_NAME}) tracking number:",
    re.MULTILINE,
)
MAX_LABEL_COUNT = 20


def find_carrier(document: Document, tracking_number: str | None) -> str | None:
    """Returns the carrier's name from the strongest evidence that the message has."""
    if carrier := find_sender_carrier(document) or _find_labelled_carrier(document.full_text):
        return carrier.name
    if tracking_number is None:
        return None
    if distinctive_format := find_distinctive_format(tracking_number):
        return distinctive_format.carrier_name
    if unlisted := UNLISTED_CARRIER.search(document.text):
        return unlisted["labelled"] or unlisted["prefixed"]
    tracking_links = " ".join(link for link in document.links if tracking_number in link)
    if carrier := find_link_carrier(tracking_links) or find_named_carrier(document.full_text):
        return carrier.name
    # One number in ten passes any check digit, and freight numbers have no common format.
    is_freight = re.search(r"\b(?:PRO|[Ff]reight|LTL)\b", document.text)
    valid_format = None if is_freight else find_valid_format(tracking_number)
    return valid_format.carrier_name if valid_format else None


def find_sender_carrier(document: Document) -> Carrier | None:
    return find_named_carrier(document.sender_name) or find_domain_carrier(document.sender_domain)


def find_link_carrier(url: str) -> Carrier | None:
    carriers = (find_domain_carrier(host.lower()) for host in URL_HOST.findall(url))
    return next((carrier for carrier in carriers if carrier), None)


def _find_labelled_carrier(text: str) -> Carrier | None:
    values = [match["value"] or match["prefix"] for match in CARRIER_LABEL.finditer(text)]
    return find_named_carrier("\n".join(values[:MAX_LABEL_COUNT]))
