"""Canonical forms of brand names and model numbers, shared by extraction and matching."""

import re
import unicodedata

_IGNORED_BRAND_WORDS = frozenset(
    {"and", "brand", "by", "co", "company", "corp", "corporation", "inc", "llc", "ltd", "the"}
)
_GE_PRODUCT_LINES = frozenset({"adora", "cafe", "monogram", "profile"})


def _convert_to_ascii(text: str) -> str:
    # NFKD would expand the trademark sign to the letters "TM".
    decomposed = unicodedata.normalize("NFKD", re.sub("[®™]", " ", text))
    return decomposed.encode("ascii", "ignore").decode()


def normalize_model(model_number: str) -> str:
    """Keep only the letters and digits of `model_number`, in upper case."""
    return re.sub(r"[^A-Z0-9]", "", _convert_to_ascii(model_number).upper())


def split_brand(brand: str) -> list[str]:
    """Return the lower-case words of `brand`, without punctuation and legal suffixes.

    A camel-case name is several words, so "Skil" is part of "SkilSaw".
    """
    text = re.sub(r"(?<=[a-z]{3})(?=[A-Z])", " ", _convert_to_ascii(brand))
    text = text.lower().replace("'", "")
    text = re.sub(r"general electric|\bg\.e\b", "ge", text)
    words = [word for word in re.findall(r"[a-z0-9]+", text) if word not in _IGNORED_BRAND_WORDS]
    return ["ge", *words] if words and words[0] in _GE_PRODUCT_LINES else words
