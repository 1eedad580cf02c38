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
    """A message's words by line, so that a name counts only where its words stand together."""

    def __init__(self, text: str) -> None:
        self._line_numbers: dict[str, set[int]] = {}
        for line_number, line in enumerate(text.splitlines()):
            for word in tokenize_name(line):
                self._line_numbers.setdefault(word, set()).add(line_number)

    def has_name(self, name: str) -> bool:
        line_sets = [self._line_numbers.get(word, set()) for word in tokenize_name(name)]
        return bool(line_sets) and bool(set.intersection(*line_sets))

    def measure_overlap(self, name: str) -> float:
        """Returns the share of `name` in the message. Its last word, the noun, counts double."""
        words = tokenize_name(name)
        weighted_words = [*words, *words[-1:]]
        found_count = sum(word in self._line_numbers for word in weighted_words)
        return found_count / len(weighted_words) if words else 0


@lru_cache(maxsize=20_000)
def _singularize(word: str) -> str:
    if word.endswith("ies"):
        return f"{word[:-3]}y"
    return re.sub(r"(?<=ch|sh|ox)es$|(?<=\w\w[^s])s$", "", word)


@lru_cache(maxsize=1_000)
def _compact_vendor(name: str | None) -> str:
    return "".join(word for word in tokenize_name(name or "") if word not in COMPANY_WORDS)
