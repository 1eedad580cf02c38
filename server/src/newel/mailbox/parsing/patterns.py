"""Builds the regular expressions of the phrase lists."""

import re


def compile_alternatives(*alternatives: str) -> re.Pattern[str]:
    """Returns a case-insensitive pattern that matches any of `alternatives`."""
    return re.compile("|".join(f"(?:{pattern})" for pattern in alternatives), re.IGNORECASE)
