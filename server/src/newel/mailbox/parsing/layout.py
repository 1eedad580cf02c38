"""Rewrites a message's layout so that each value follows its label, and drops boilerplate."""

import re

COLUMN_LABEL = re.compile(
    r"(?:[a-z.' ]{0,25}\b)?(?:number|no\.?|#|id|date|delivery|arrival|eta|total|status|carrier"
    r"|qty|quantity|item|items|description|product|price|sku|method|service|weight|pieces|order"
    r"|tracking|pro|shipper|via|placed|window|estimate|to|on|by)s? ?#?:?",
    re.IGNORECASE,
)
PROGRESS_STEP = (
    r"(?:order )?(?:ordered|placed|received|confirmed|process(?:ing|ed)"
    r"|preparing(?: to ship)?|packed|in production|label created|picked up|shipped|dispatched"
    r"|in transit|on (?:its|the) way|out for delivery|ready for pickup|scheduled|delivered)"
)
STEP_DATE = r"(?:\W{1,3}(?:[a-z]{3},? )?(?:[a-z]{3,9}\.? \d{1,2}|\d{1,2}/\d{1,2}))?"
# Three or more consecutive steps are a progress bar, which lists every status whatever is true.
PROGRESS_BAR = re.compile(
    rf"^[^a-z\n]{{0,4}}(?:{PROGRESS_STEP}\b{STEP_DATE}[^a-z\n]{{0,8}}\n?[^a-z\n]{{0,4}}){{3,12}}$",
    re.IGNORECASE | re.MULTILINE,
)
# A numbered step describes the process, not this order.
NUMBERED_STEP = re.compile(
    r"^(?:step )?\d[.):] .*\b(?:shipped|delivered|on its way)\b.*$", re.IGNORECASE | re.MULTILINE
)
# What follows one of these headings is about other products or orders in general.
TRAILER_HEADING = re.compile(
    r"^(?:recommended (?:for you|products|items)|recommendations|you (?:may|might) also"
    r"|customers (?:who|also)|(?:frequently|often) bought|related (?:items|products)"
    r"|(?:top )?picks for you|complete (?:the look|your (?:project|room|look))|more to "
    r"(?:love|explore)"
    r"|(?:keep|continue) shopping for|buy it again|deals (?:related to|for you)"
    r"|don't forget (?:the|these)"
    r"|inspired by your|frequently asked questions|terms (?:and|&) conditions apply)",
    re.IGNORECASE | re.MULTILINE,
)
MIN_CONTENT_LENGTH = 80


def remove_trailer(text: str) -> str:
    """Returns `text` up to its recommendations or general terms."""
    trailer = TRAILER_HEADING.search(text, MIN_CONTENT_LENGTH)
    return text[: trailer.start()] if trailer else text


def simplify_layout(text: str) -> str:
    content = PROGRESS_BAR.sub(_keep_delivery_date, NUMBERED_STEP.sub("", remove_trailer(text)))
    return "\n".join(_pair_columns([line.split("\t") for line in content.splitlines() if line]))


def _keep_delivery_date(progress_bar: re.Match[str]) -> str:
    """The date under a progress bar's last step is the estimate, and no proof of delivery."""
    last_step = re.search(r"delivered\W+(\w[^\n]*)", progress_bar[0], re.IGNORECASE)
    return f"Delivery: {last_step[1]}" if last_step else ""


def _pair_columns(rows: list[list[str]]) -> list[str]:
    """Turns a row of labels above a row of values into one `label: value` line a column."""
    lines: list[str] = []
    labels: list[str] = []
    for row, next_row in zip(rows, [*rows[1:], []], strict=False):
        if len(row) == len(labels):
            pairs = zip(labels, row, strict=True)
            lines.extend(f"{label.rstrip(':')}: {value}" for label, value in pairs)
        elif _is_header_row(row, next_row):
            labels = row
        else:
            labels = []
            lines.extend(row)
    return lines


def _is_header_row(row: list[str], next_row: list[str]) -> bool:
    return (
        len(row) == len(next_row) > 1
        and all(COLUMN_LABEL.fullmatch(cell) for cell in row)
        and not COLUMN_LABEL.fullmatch(next_row[0])
    )
