"""Detection of proper names in a phrase."""

import re

from newel.recalls.cpsc import Notice
from newel.recalls.extraction.vocabulary import ACRONYMS, GENERIC_WORDS, QUALIFIERS

_MAX_NAME_WORD_COUNT = 4
_MAX_ACRONYM_LENGTH = 4


def find_firm_acronyms(notice: Notice) -> frozenset[str]:
    """Return the upper-case words that are names in `notice`, rather than codes."""
    text = " ".join([notice.title, *notice.list_firm_names()])
    marked = re.findall(r"\b([A-Z]{2,})(?:®|™|[- ]brand)", notice.description)
    return frozenset(["GE", *re.findall(r"\b[A-Z]{2,}\b", text), *marked])


def find_names(phrase: str, notice: Notice, *, has_codes: bool = True) -> list[str]:
    """Return the runs of capitalized, non-generic words in `phrase`, a part of `notice`.

    If `has_codes`, a short upper-case word is a name only when it is a firm's acronym.
    """
    description_words = set(re.findall(r"\w+", notice.description))
    firm_acronyms = find_firm_acronyms(notice)
    text = re.sub(r"-[Bb]rand\w*", " ,", phrase).replace("General Electric", "GE")
    runs: list[list[str]] = [[]]
    for word in re.findall(r"\w(?:[\w'+-]|\.(?=\w))*|[^\w\s]", text):
        is_acronym = word.isupper() and (len(word) <= _MAX_ACRONYM_LENGTH or "-" in word)
        is_code = has_codes and is_acronym and word not in firm_acronyms
        if (_is_name_word(word, description_words) and not is_code) or (word == "&" and runs[-1]):
            runs[-1].append(word.removesuffix("'s"))
        else:
            runs.append([])
    names = (" ".join(run[:_MAX_NAME_WORD_COUNT]).strip(" &-'") for run in runs)
    return [name for name in names if len(name) > 1 and name.lower() not in QUALIFIERS]


def _is_name_word(word: str, description_words: set[str]) -> bool:
    if not re.search(r"[A-Z]", word) or re.search(r"\d", word) or word in ACRONYMS:
        return False
    if word.lower() in description_words and word not in description_words:
        return False
    return not all(
        part in GENERIC_WORDS or part.removesuffix("s") in GENERIC_WORDS
        for part in word.lower().split("-")
    )
