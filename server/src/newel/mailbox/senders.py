"""Decides whether a message comes from the mailbox's own user."""

import re

from newel.mailbox.models import PendingMessage
from newel.mailbox.parsing.mime import read_headers

_DMARC_FAILURE = re.compile(r"\bdmarc\s*=\s*fail\b", re.IGNORECASE)


def is_sent_by(email: str, pending: PendingMessage, from_address: str) -> bool:
    """Return whether `email` is the sender, unless a mail gateway found the From header forged.

    The source of an Authentication-Results header (RFC 8601) needs no check, because adding one
    can only get a message held.
    """
    if email not in (from_address, pending.envelope_sender):
        return False
    results = read_headers(pending.content).get_all("Authentication-Results", [])
    return not any(_DMARC_FAILURE.search(str(result)) for result in results)
