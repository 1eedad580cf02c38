"""Normalizes message text, and splits it into sentences."""

import re
import unicodedata

MAX_TEXT_LENGTH = 50_000
MAX_LINE_LENGTH = 2_000
MAX_LINK_COUNT = 300

URL = re.compile(r"https?://[^\s<>\"')\]]+")
BRACKETED_URL = re.compile(r"[<(\[]? ?https?://[^\s<>\"')\]]+ ?[>)\]]?")
INVISIBLE = re.compile(
    "[\x00-\x08\x0e-\x1f\xad\xae\u034f\u200b-\u200f\u202a-\u202e\u2060\u2122\ufeff]"
)
PUNCTUATION = str.maketrans(
    "\u2018\u2019\u201c\u201d\u2010\u2011\u2012\u2013\u2014\u2212", "''\"\"------"
)
QUOTE_PREFIX = re.compile(r"^[> \t]+")
DECORATION = re.compile(r"\*+|\[(?:image|cid):[^\]]{0,200}\]")
# Spaces between single digits are letter-spacing, not columns.
DOT_LEADER = re.compile(r" ?\.{4,} ?")
COLUMN_GAP = re.compile(r" *\t[ \t]*|(?<! \d) {3,}|(?<= \d) {3,}(?!\d | )")
# A hard-wrapped line continues when it ends with a word that cannot end a sentence.
CONTINUING_END = re.compile(
    r"\b(?:a|an|and|are|as|be|been|between|by|for|from|has|have|if|is|not|of|on|once|the|to"
    r"|until|was|when|will|your)$"
)
TRAILING_WEEKDAY = re.compile(r"\b(?:mon|tues|wednes|thurs|fri|satur|sun)day,?$", re.IGNORECASE)
SENTENCE_END = re.compile(
    r"(?<=[.!?])(?<![Ee]st\.)(?<![Nn]o\.)(?<![ap]\.m\.)(?<!pprox\.)\s+(?=[A-Z\"'])"
)

WRAP_WIDTH = 60


def normalize_text(text: str) -> str:
    """Returns non-empty lines without URLs, quoting or decoration; a tab separates columns."""
    text = BRACKETED_URL.sub(" ", INVISIBLE.sub("", text))
    lines: list[str] = []
    length = 0
    for raw_line in text.splitlines():
        line = unicodedata.normalize("NFKC", raw_line.strip()[:MAX_LINE_LENGTH])
        line = DECORATION.sub("", QUOTE_PREFIX.sub("", line.translate(PUNCTUATION)))
        cells = (" ".join(cell.split()) for cell in COLUMN_GAP.split(DOT_LEADER.sub(": ", line)))
        line = "\t".join(cell for cell in cells if cell)
        if any(character.isalnum() for character in line):
            lines.append(line[:MAX_LINE_LENGTH])
            length += len(line)
        if length > MAX_TEXT_LENGTH:
            break
    return "\n".join(lines)


def find_links(text: str) -> list[str]:
    return URL.findall(text)[:MAX_LINK_COUNT]


def split_sentences(text: str) -> list[str]:
    """Splits `text` at sentence ends and at line breaks that are not hard wraps."""
    paragraphs: list[str] = []
    for line in text.splitlines():
        if paragraphs and _is_continuation(paragraphs[-1], line):
            paragraphs[-1] += f" {line}"
        else:
            paragraphs.append(line)
    return [sentence for paragraph in paragraphs for sentence in SENTENCE_END.split(paragraph)]


def _is_continuation(previous_line: str, line: str) -> bool:
    if len(previous_line) > MAX_LINE_LENGTH or previous_line.endswith((".", "!", "?")):
        return False
    if TRAILING_WEEKDAY.search(previous_line[-12:]) and re.fullmatch(r"[\w ,./-]{0,20}\d\w*", line):
        return True
    is_wrapped_number = len(previous_line) > WRAP_WIDTH and line[0].isdigit()
    return line[0].islower() or is_wrapped_number or bool(CONTINUING_END.search(previous_line))
