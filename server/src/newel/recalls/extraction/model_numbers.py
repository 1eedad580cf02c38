"""Extraction of the included and excluded model patterns of a notice."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, field

from newel.recalls.cpsc import Notice
from newel.recalls.extraction.attribution import assign_brands
from newel.recalls.extraction.codes import Code, collect_codes
from newel.recalls.extraction.labels import LABEL_KINDS
from newel.recalls.extraction.names import find_firm_acronyms
from newel.recalls.extraction.patterns import apply_ranges, build_patterns, narrow_prefixes
from newel.recalls.extraction.selection import select_model_codes
from newel.recalls.extraction.tokens import Token, TokenKind, split_sentences, tokenize_sentence
from newel.recalls.extraction.vocabulary import GENERIC_WORDS

_NEGATION = re.compile(
    r"\b(?:is|are) not (?:\w+ )?(?:included|affected|part of|involved|recalled|subject)", re.I
)
_EXCLUDED_ENDING = re.compile(r'[Mm]odel\w*(?: numbers?)? end\w* (?:with|in) (?:an? )?"?([A-Z]+)\b')
_SUFFIX_NOTE = re.compile(
    r"model (?:number|no)[^.]{0,40}(?:followed by|prefix)|base model|model[^.]{0,80}suffix", re.I
)
_NAMED_MODEL = re.compile(r"\b([A-Z][a-z]{3,})[®™]? ((?!19|20)\d{2,4})(?=,| and | [a-z]+s\b|$)")
_MAX_EXCLUSION_LENGTH = 250
_MIN_TABLE_CODE_COUNT = 4


@dataclass
class ModelPatterns:
    included: set[str] = field(default_factory=set)
    excluded: set[str] = field(default_factory=set)
    by_brand: dict[str, set[str]] = field(default_factory=dict)


def extract_model_patterns(notice: Notice) -> ModelPatterns:
    sentences = list(_read_sentences(notice))
    has_suffixes = any(
        _SUFFIX_NOTE.search(text) and not _is_exclusion(text) for text, _ in sentences
    )
    result = ModelPatterns(included=_find_named_models(notice))
    for text, codes in sentences:
        if _is_exclusion(text):
            result.excluded.update(f"*{ending}" for ending in _EXCLUDED_ENDING.findall(text))
            for code in codes:
                result.excluded.update(build_patterns(code, is_prefix=code.is_prefix))
            continue
        for code, brands in zip(codes, assign_brands(codes, text, notice), strict=True):
            is_base_model = has_suffixes and not (code.text.isdigit() or code.text.isalpha())
            patterns = build_patterns(code, is_prefix=code.is_prefix or is_base_model)
            result.included.update(patterns)
            for brand in brands:
                result.by_brand.setdefault(brand, set()).update(patterns)
    result.included = apply_ranges(narrow_prefixes(result.included), notice.description)
    result.by_brand = {
        brand: apply_ranges(patterns, notice.description) & result.included
        for brand, patterns in result.by_brand.items()
    }
    # "AB100 saws with a blue dot are not included" narrows a recalled model; it does not clear it.
    result.excluded -= result.included | {pattern.rstrip("*") for pattern in result.included}
    return result


def _is_exclusion(sentence: str) -> bool:
    return len(sentence) < _MAX_EXCLUSION_LENGTH and _NEGATION.search(sentence) is not None


def _read_sentences(notice: Notice) -> Iterator[tuple[str, list[Code]]]:
    """Yield each sentence with its model codes. A footnote may separate a table from its header."""
    texts = [notice.description, *(product.name for product in notice.products)]
    texts += [f"Models {product.model}" for product in notice.products if product.model]
    firm_acronyms = find_firm_acronyms(notice)
    for text in texts:
        header: list[Token] = []
        for sentence in split_sentences(text):
            tokens = tokenize_sentence(sentence, firm_acronyms)
            codes = collect_codes(header + tokens if _is_table_body(tokens) else tokens)
            if codes:
                header = []
            elif any(token.kind is TokenKind.PREFIX_CUE for token in tokens):
                header = tokens
            yield sentence, select_model_codes(codes)


def _is_table_body(tokens: list[Token]) -> bool:
    code_count = sum(token.kind is TokenKind.CODE for token in tokens)
    return code_count >= _MIN_TABLE_CODE_COUNT and not any(
        token.kind in LABEL_KINDS for token in tokens
    )


def _find_named_models(notice: Notice) -> set[str]:
    """Find models that the opening sentence gives as a name and a number, such as "Ultra 80"."""
    return {
        f"{name.upper()}{number}"
        for name, number in _NAMED_MODEL.findall(split_sentences(notice.description)[0])
        if name.lower() not in GENERIC_WORDS
    }
