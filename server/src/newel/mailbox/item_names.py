"""Compares a checklist item's name and vendor with the wording of a message."""

import re
from functools import lru_cache

from rapidfuzz import fuzz

MIN_VENDOR_SIMILARITY = 88
MIN_VENDOR_LENGTH = 4

STOP_WORDS = frozenset({"a", "an", "and", "for", "in", "new", "of", "or", "the", "to", "with", "x"})
COMPANY_WORDS = frozenset({"co", "com", "company", "inc", "llc", "ltd", "shop", "store"})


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


class MessageWords:
    def __init__(self, text: str) -> None:
        self._lines = [tokenize_name(line) for line in text.splitlines()]
        self._words = {word for line in self._lines for word in line}

    def has_name(self, name: str) -> bool:
        """True if one line has the words of `name` in order, perhaps with others between."""
        words = tokenize_name(name)
        if not words or not self._words.issuperset(words):
            return False
        return any(_is_subsequence(words, line) for line in self._lines)

    def measure_overlap(self, name: str) -> float:
        """Returns the share of `name` in the message. Its last word, the noun, counts double."""
        words = tokenize_name(name)
        weighted_words = [*words, *words[-1:]]
        found_count = sum(word in self._words for word in weighted_words)
        return found_count / len(weighted_words) if words else 0


def _is_subsequence(words: tuple[str, ...], line: tuple[str, ...]) -> bool:
    remaining_words = iter(line)
    return all(word in remaining_words for word in words)


@lru_cache(maxsize=20_000)
def _singularize(word: str) -> str:
    if word.endswith("ies"):
        return f"{word[:-3]}y"
    return re.sub(r"(?<=ch|sh|ox)es$|(?<=\w\w[^s])s$", "", word)


@lru_cache(maxsize=1_000)
def _compact_vendor(name: str | None) -> str:
    return "".join(word for word in tokenize_name(name or "") if word not in COMPANY_WORDS)
