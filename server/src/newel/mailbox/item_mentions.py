"""Finds the checklist items that a message names."""

import re
from itertools import groupby

from newel.mailbox.item_names import tokenize_name
from newel.mailbox.parsing.layout import remove_trailer

MIN_MENU_LENGTH = 3
# The number of words after a name that are checked: "faucet supply line" is no faucet.
MAX_ACCESSORY_DISTANCE = 2

DEPARTMENT = re.compile(
    r"(?:shop )?(?:appliances|bath(?:room)?s?|cabinets|decor|doors|fans|faucets|flooring|furniture"
    r"|hardware|kitchens?|lighting|lumber|outdoor|paint|plumbing|rugs|showers|sinks|stone|tiles?"
    r"|toilets|tools|vanities|windows|wood|deals|sale|savings|clearance)",
    re.IGNORECASE,
)
ACCESSORY_WORDS = frozenset(
    tokenize_name(
        "adhesive bracket brush bulb cartridge cleaner connector cord cover cutter filter hinge "
        "hose installation knob line liner mortar protection roller sample saw screw sealer "
        "spacer strainer swatch tape tray warranty"
    )
)


class MessageWords:
    """The words of a message, without its recommendations and navigation menus."""

    def __init__(self, text: str) -> None:
        lines = _remove_menus(remove_trailer(text).splitlines())
        self._lines = [tokenize_name(line) for line in lines]
        self._words = {word for line in self._lines for word in line}

    def has_name(self, name: str) -> bool:
        """True if one line has the words of `name` in order, and not as part of an accessory."""
        words = tokenize_name(name)
        if not words or not self._words.issuperset(words):
            return False
        return any(_is_named_in_line(words, line) for line in self._lines)

    def measure_overlap(self, name: str) -> float:
        """Returns the share of `name` in the message. Its last word, the noun, counts double."""
        words = tokenize_name(name)
        weighted_words = [*words, *words[-1:]]
        found_count = sum(word in self._words for word in weighted_words)
        return found_count / len(weighted_words) if words else 0


def _remove_menus(lines: list[str]) -> list[str]:
    """Drops each run of `MIN_MENU_LENGTH` department names, on one line or on several."""
    kept_lines: list[str] = []
    for has_departments, group in groupby(lines, key=lambda line: _count_departments(line) > 0):
        run = list(group)
        if not has_departments or sum(map(_count_departments, run)) < MIN_MENU_LENGTH:
            kept_lines += run
    return kept_lines


def _count_departments(line: str) -> int:
    return sum(DEPARTMENT.fullmatch(cell.strip()) is not None for cell in re.split(r"[\t|]", line))


def _is_named_in_line(words: tuple[str, ...], line: tuple[str, ...]) -> bool:
    end = 0
    for word in words:
        if word not in line[end:]:
            return False
        end = line.index(word, end) + 1
    return ACCESSORY_WORDS.isdisjoint(line[end : end + MAX_ACCESSORY_DISTANCE])
