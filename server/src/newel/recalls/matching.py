"""Matching of a brand and model number against recalls."""

import re
from collections.abc import Iterable
from fnmatch import fnmatchcase

from newel.recalls.facts import Recall
from newel.recalls.normalization import normalize_model, split_brand

# A notice often names the base model (MAH9700) while the label adds a color code (MAH9700AWW)
# or K for a kit, or names the full model while the label adds a revision (WDF520PADM7).
_COLOR_SUFFIX = re.compile(r"(?P<base>(?=.*[A-Z]).{4,}\d)(?:[A-Z]{2,4}\d{0,2}|K)")
_REVISION_SUFFIX = re.compile(r"(?P<base>.{7,}[A-Z])\d{1,2}")
_LETTER_REVISION_SUFFIX = re.compile(r"(?P<base>.{5,}\d[A-Z]{2,3}?)[A-Z]\d?")
# A size after a hyphen: "ZG127S-54". A letter there can mark a model that is not recalled.
_OPTION_SUFFIX = re.compile(r"\s*(?P<base>(?=.*[A-Za-z].*-)(?=.*\d.*-).{5,})-\d{1,3}\s*")
# A Sears label has a vendor code, a model, then color and revision. Notices omit either end.
_SEARS_MODEL = re.compile(r"\d{9,11}")
_SEARS_VENDOR_LENGTH = 3
_MIN_SEARS_STEM_LENGTH = 8
_SEARS_BRANDS = frozenset({"craftsman", "kenmore", "sears"})
_PRODUCT_LINE = re.compile(r"^\s*[A-Za-z]{4,}\s+(?=\S*\d)")
_MODEL_BEFORE_DESCRIPTION = re.compile(r"\s*((?=\S*\d)\S{4,})\s+[A-Za-z]")
_UPC_OR_YEAR = re.compile(r"\d{12,14}|19[5-9]\d|20[0-4]\d")


def find_recall_numbers(recalls: Iterable[Recall], brand: str, model_number: str) -> list[str]:
    """Return the numbers of the `recalls` that cover `brand` and `model_number`, sorted."""
    variants = _list_model_variants(model_number)
    if not variants:
        return []
    if not _SEARS_BRANDS.isdisjoint(split_brand(brand)):
        variants += _list_sears_variants(variants[0])
    return sorted(recall.number for recall in recalls if _is_covered(recall, brand, variants))


def is_same_brand(entered_brand: str, recalled_brand: str) -> bool:
    """Compare whole words, so "Bosch" is "Robert Bosch Tool" and "GE Profile" is "GE"."""
    entered_words, recalled_words = split_brand(entered_brand), split_brand(recalled_brand)
    return _has_phrase(recalled_words, entered_words) or _has_phrase(entered_words, recalled_words)


def _has_phrase(words: list[str], phrase: list[str]) -> bool:
    joined_phrase = "".join(phrase)
    return len(joined_phrase) > 1 and any(
        "".join(words[start:end]) == joined_phrase
        for start in range(len(words))
        for end in range(start + 1, len(words) + 1)
    )


def _list_model_variants(model_number: str) -> list[str]:
    """Return the normalized model number, then its forms without a suffix or product line."""
    if _UPC_OR_YEAR.fullmatch(normalize_model(model_number)):
        return []
    without_region = normalize_model(re.sub(r"/\s*[A-Za-z]\w{0,2}\s*$", "", model_number))
    variants = [normalize_model(model_number), without_region]
    variants.append(normalize_model(_PRODUCT_LINE.sub("", model_number)))
    if base_model := _MODEL_BEFORE_DESCRIPTION.match(model_number):
        variants.append(normalize_model(base_model[1]))
    if match := _OPTION_SUFFIX.fullmatch(model_number):
        variants.append(normalize_model(match["base"]))
    for suffix in (_COLOR_SUFFIX, _REVISION_SUFFIX, _LETTER_REVISION_SUFFIX):
        if match := suffix.fullmatch(without_region):
            variants.append(match["base"])
    return [variant for variant in dict.fromkeys(variants) if variant]


def _list_sears_variants(model: str) -> list[str]:
    if not _SEARS_MODEL.fullmatch(model):
        return []
    stems = [model[:end] for end in range(_MIN_SEARS_STEM_LENGTH, len(model) + 1)]
    return [*stems, *(stem[_SEARS_VENDOR_LENGTH:] for stem in stems)]


def _is_match(variant: str, pattern: str) -> bool:
    # The first comparison rejects almost every pattern without compiling it.
    return pattern[0] in (variant[0], "?", "*") and (
        fnmatchcase(variant, pattern) if "?" in pattern or "*" in pattern else variant == pattern
    )


def _is_covered(recall: Recall, brand: str, variants: list[str]) -> bool:
    patterns = [
        pattern
        for pattern in recall.model_patterns
        if any(_is_match(variant, pattern) for variant in variants)
    ]
    return (
        any(_is_pattern_of_brand(recall, pattern, brand) for pattern in patterns)
        and any(is_same_brand(brand, name) for name in recall.brands)
        and not any(_is_match(variants[0], pattern) for pattern in recall.excluded_patterns)
    )


def _is_pattern_of_brand(recall: Recall, pattern: str, brand: str) -> bool:
    """Return False if `brand` has its own models in the notice and `pattern` is another's."""
    own_patterns = [
        own_pattern
        for name, patterns in recall.patterns_by_brand.items()
        if is_same_brand(brand, name)
        for own_pattern in patterns
    ]
    is_assigned = any(pattern in patterns for patterns in recall.patterns_by_brand.values())
    return pattern in own_patterns or not own_patterns or not is_assigned
