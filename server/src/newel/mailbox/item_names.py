"""Normalizes and compares the names of items and vendors."""

import re
from functools import lru_cache

from rapidfuzz import fuzz

MIN_VENDOR_SIMILARITY = 88
MIN_VENDOR_LENGTH = 4

STOP_WORDS = frozenset({"a", "an", "and", "for", "in", "new", "of", "or", "the", "to", "with", "x"})
COMPANY_WORDS = frozenset({"co", "com", "company", "inc", "llc", "ltd"})


def tokenize_name(text: str) -> tuple[str, ...]:
    """Returns the lowercase, singular words of `text` that tell one product from another."""
    words = re.findall(r"[^\W_]+", text.lower().replace("'", "").replace("\u2019", ""))
    return tuple(_singularize(word) for word in words if word not in STOP_WORDS)


def is_same_vendor(first: str | None, second: str | None) -> bool:
    """True for spellings of one name: "Lowe's" and "lowes.com", "Harbor" and "Harbor Plumbing"."""
    shorter, longer = sorted((_compact_vendor(first), _compact_vendor(second)), key=len)
    if len(shorter) < MIN_VENDOR_LENGTH:
        return shorter == longer != ""
    return longer.startswith(shorter) or fuzz.ratio(shorter, longer) >= MIN_VENDOR_SIMILARITY


@lru_cache(maxsize=20_000)
def _singularize(word: str) -> str:
    if word.endswith("ies"):
        return f"{word[:-3]}y"
    return re.sub(r"(?<=ch|sh|ox)es$|(?<=\w\w[^s])s$", "", word)


@lru_cache(maxsize=1_000)
def _compact_vendor(name: str | None) -> str:
    return "".join(word for word in tokenize_name(name or "") if word not in COMPANY_WORDS)
