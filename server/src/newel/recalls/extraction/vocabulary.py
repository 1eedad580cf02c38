"""Words that are capitalized in notices without being brands or model numbers."""

from pathlib import Path


def _read_words(file_name: str) -> frozenset[str]:
    return frozenset(Path(__file__).with_name(file_name).read_text(encoding="utf-8").split())


ACRONYMS = _read_words("acronyms.txt")
GENERIC_WORDS = _read_words("generic_words.txt")
QUALIFIERS = _read_words("qualifiers.txt")
"""Words that may be part of a brand, but are no brand by themselves."""
