"""Assignment of model numbers to one of the brands that share a notice."""

import re

from newel.recalls.cpsc import Notice
from newel.recalls.extraction.codes import Code
from newel.recalls.extraction.labels import Context
from newel.recalls.extraction.names import find_names
from newel.recalls.extraction.tokens import split_sentences

_BRAND_COLUMN = re.compile(r"\b(?:Brand|BRAND)(?:s|S)?\b(?=.{0,40}\b(?:Model|MODEL))")
_TRAILING_BRAND_COLUMN = re.compile(r"\bModel(?: Numbers?| No\.| #)? Brand\b(?!.{0,30}Model)")
_NAME = r"[A-Z][\w'&.+-]*[®™]?(?: (?:& )?[A-Z][\w'&.+-]*[®™]?){0,3}"
_NAME_LIST = rf"{_NAME}(?:(?:,? and |,? or |, |/){_NAME})*"
_BRAND_DECLARATION = re.compile(
    rf"(?P<before>{_NAME_LIST})(?:[- ]brand|(?<=®) model)"
    r"|\b(?:brands?(?: names?)?|sold under the names?)(?: include| including| are| of|[:,])* "
    r"(?P<after>(?!Brand|Model)[A-Z][^\d:]*)"
)
_FREE_TEXT_COLUMN = re.compile(r"\b(?:Description|Product|Location|Type)\b")
_RETAILER = re.compile(r"\([Ss]old (?:at|by) [^)]*\)")
# The first letters of the codes of two tables that are printed side by side: "QCQCQ".
_ALTERNATING_INITIALS = re.compile(r"([A-Z])(?!\1)([A-Z])\1\2\1")


def assign_brands(codes: list[Code], sentence: str, notice: Notice) -> list[list[str]]:
    """Return the brands of each of the `codes` of `sentence`; an empty list means any brand.

    A wrong assignment hides a recall from its brand, so prose must declare a name to be a
    brand. A brand applies to the codes after it, up to the next brand.
    """
    if not codes or _has_parallel_tables(codes):
        return [[] for _ in codes]
    ends = [0, *(code.end for code in codes)]
    starts = [*(code.start for code in codes), len(sentence)]
    gaps = [_RETAILER.sub("", sentence[end:start]) for end, start in zip(ends, starts, strict=True)]
    mentions = _find_mentions(gaps, notice, is_table=codes[0].context is Context.TABLE)
    if _TRAILING_BRAND_COLUMN.search(gaps[0]) or (mentions[-1] and not mentions[0]):
        # The brands follow their models, and a list of several cannot be split reliably.
        return [brands if len(brands) == 1 else [] for brands in mentions[1:]]
    assignments: list[list[str]] = []
    for brands in mentions[:-1]:
        assignments.append(brands or (assignments[-1] if assignments else []))
    return assignments


def _has_parallel_tables(codes: list[Code]) -> bool:
    initials = "".join(" " if code.is_after_word else code.text[0] for code in codes)
    return _ALTERNATING_INITIALS.search(initials) is not None


def _find_mentions(gaps: list[str], notice: Notice, *, is_table: bool) -> list[list[str]]:
    """Return the brands that each of the `gaps` between codes names."""
    candidates = _list_declared_brands(notice)
    if is_table and len(candidates) < 2:
        candidates = _list_opening_names(notice)
    column = _BRAND_COLUMN.search(gaps[0])
    cells = [gaps[0][column.end() :], *gaps[1:]] if column else gaps
    mentions = [[brand for brand in candidates if _has_name(cell, brand)] for cell in cells]
    has_several_brands = len({tuple(brands) for brands in mentions if brands}) > 1
    if not column or has_several_brands or _FREE_TEXT_COLUMN.search(cells[0]):
        return mentions
    return [find_names(_remove_common_words(cell, notice), notice) for cell in cells]


def _list_declared_brands(notice: Notice) -> list[str]:
    """Return the names that `notice` calls brands, as opposed to product lines."""
    brands: list[str] = []
    for sentence in split_sentences(notice.description):
        for match in _BRAND_DECLARATION.finditer(sentence.replace('"', "")):
            brands += find_names(match["before"] or match["after"], notice, has_codes=False)
    return list(dict.fromkeys(brands))


def _list_opening_names(notice: Notice) -> list[str]:
    """Return the names of an opening such as "Zenko 8-gallon and Vesta 12-gallon vacuums".

    A name in the title is left out, because the others may be its product lines.
    """
    names = dict.fromkeys(find_names(split_sentences(notice.description)[0], notice))
    return [name for name in names if name.split()[0].lower() not in notice.title.lower()]


def _has_name(text: str, name: str) -> bool:
    letters = r"[\s-]?".join(map(re.escape, re.sub(r"[\s-]", "", name)))
    return re.search(rf"\b(?=[A-Z])(?i:{letters})\b", text) is not None


def _remove_common_words(cell: str, notice: Notice) -> str:
    """Drop the words that `notice` also has in lower case: a table capitalizes every cell."""
    common_words = set(re.findall(r"(?<![\w./])[a-z]+\b(?!\.\w)", notice.description))
    return re.sub(r"\w+", lambda word: "," if word[0].lower() in common_words else word[0], cell)
