"""Conversion of a model number as a notice writes it into glob patterns."""

import re
from fnmatch import fnmatchcase

from newel.recalls.extraction.codes import Code
from newel.recalls.extraction.tokens import YEAR
from newel.recalls.normalization import normalize_model

_MIN_OPEN_ENDED_LENGTH = 5
_MIN_SERIAL_LENGTH = 8
_MAX_RANGE_LENGTH = 100
_RANGE = re.compile(r"\b(\w[\w-]*) (?:through|thru|to) (\w[\w-]*)\b")
# Two bounds, joined by a space, that differ in one number: "AB4S AB9S".
_BOUNDS = re.compile(r"(?P<head>\w*?)(?P<low>\d+)(?P<tail>[A-Z]*) (?P=head)(?P<high>\d+)(?P=tail)")
_LETTER_ALTERNATIVES = re.compile(r"(?P<stem>[\w-]{3,})(?P<letters>[A-Z](?:/[A-Z]){2,})")


def build_patterns(code: Code, *, is_prefix: bool) -> list[str]:
    patterns = (_convert_to_glob(spelling, is_prefix) for spelling in _list_spellings(code.parts))
    return [
        pattern
        for pattern in patterns
        if len(re.sub(r"[?*]", "", pattern)) >= 2 and not YEAR.fullmatch(pattern.rstrip("*"))
    ]


def narrow_prefixes(patterns: set[str]) -> set[str]:
    """Drop a family prefix where the notice goes on to list the family's recalled models.

    A family is letters ("VGR", then "VGR530") or a three-digit vendor code ("911", then "4771").
    """
    result = set(patterns)
    for pattern in patterns:
        stem = pattern.removesuffix("*")
        if re.fullmatch(r"[A-Z]{2,4}\*", pattern):
            members = {other for other in patterns if re.match(rf"{stem}[A-Z]?\d", other)}
        elif re.fullmatch(r"\d{3}\*", pattern):
            members = {stem + other for other in patterns if re.fullmatch(r"\d{4,}\*", other)}
        else:
            continue
        if members:
            result = (result - {pattern}) | members
    return result


def apply_ranges(patterns: set[str], description: str) -> set[str]:
    """Fill in ranges of models, and close prefixes that would cover a serial range."""
    result = set(patterns)
    for bounds in _RANGE.findall(description):
        first, last = map(normalize_model, bounds)
        if first in patterns and last in patterns:
            result.update(_expand_range(first, last))
        elif first not in patterns and len(first) >= _MIN_SERIAL_LENGTH:
            covering = {item for item in result if item.endswith("*") and fnmatchcase(first, item)}
            result = (result - covering) | {pattern.rstrip("*") for pattern in covering}
    return result


def _expand_range(first: str, last: str) -> list[str]:
    bounds = _BOUNDS.fullmatch(f"{first} {last}")
    if not bounds or int(bounds["high"]) - int(bounds["low"]) > _MAX_RANGE_LENGTH:
        return []
    return [
        bounds["head"] + str(number).zfill(len(bounds["low"])) + bounds["tail"]
        for number in range(int(bounds["low"]), int(bounds["high"]))
    ]


def _list_spellings(parts: list[str]) -> list[str]:
    """Expand optional parts and alternatives: "NR83(Y)", "NE58/AA", "AB100/AB200", "MS 192 T"."""
    # A trailing part may belong to the next table cell, so each leading run is a spelling too.
    leading_runs = ("".join(parts[:count]) for count in range(1, len(parts)))
    spellings = ["".join(parts), *(run for run in leading_runs if re.search(r"\d", run))]
    if len(parts) > 1 and parts[0].isalpha() and len(parts[1]) > 3:
        # The letters may be a brand or another cell: "GE 12345".
        spellings.append(parts[1])
    for spelling in list(spellings):
        spellings.append(re.sub(r"\(\w+\)", "", spelling))
        spellings.append(re.sub(r"(?<=\w{5})/[A-Z]\w{0,2}$", "", spelling))
        alternatives = spelling.split("/")
        if all(len(part) > 3 and re.search(r"\d", part) for part in alternatives):
            spellings += alternatives
        if match := _LETTER_ALTERNATIVES.fullmatch(spelling):
            spellings += [match["stem"] + letter for letter in match["letters"].split("/")]
    return list(dict.fromkeys(spellings))


def _convert_to_glob(spelling: str, is_prefix: bool) -> str:
    # A single capital X is usually literal (G0640X); a run of them, or a small x, is a wildcard.
    pattern = re.sub(r"X{2,}|[x_#]|\*(?=.*\w)", lambda match: "?" * len(match[0]), spelling)
    pattern = re.sub(r"[^A-Z0-9?*]", "", pattern.upper())
    stem = pattern.rstrip("?*")
    is_open_ended = pattern != stem and len(stem.replace("?", "")) >= _MIN_OPEN_ENDED_LENGTH
    return f"{stem}*" if is_prefix or is_open_ended or pattern.endswith("*") else pattern
