"""Splitting of a description into sentences, and of a sentence into typed tokens."""

import re
from dataclasses import dataclass
from enum import Enum, auto

from newel.recalls.extraction.vocabulary import ACRONYMS, GENERIC_WORDS


class TokenKind(Enum):
    MODEL_LABEL = auto()
    OTHER_LABEL = auto()
    PREFIX_CUE = auto()
    RANGE = auto()
    QUANTITY = auto()
    SEPARATOR = auto()
    CODE = auto()
    WORD = auto()


@dataclass(frozen=True)
class Token:
    kind: TokenKind
    text: str
    start: int
    """The offset of `text` in its sentence."""

    @property
    def end(self) -> int:
        return self.start + len(self.text)


YEAR = re.compile(r"(?:19[5-9]\d|20[0-4]\d)(?:[-/](?:\d\d){1,2})?")

_MONTH = r"(?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)(?:[a-z]{0,6}|\.)"
_UNIT = (
    r"(?:inch(?:es)?|in\.|f(?:oo|ee)?t|volts?|watts?|amps?|btus?|psi|gallons?|gal|pints?|pounds?"
    r"|lbs?|tons?|hp|horsepower|cc|kw|mm|cm|oz|ounces?|quarts?|liters?|cubic|cu|degrees?|digits?"
    r"|pack|piece|speed|light|cycle|rpm|gpm|mph|ml|btuh|cfm|lumens?|hz|vac|mah|gauge|years?|units)"
)
_NUMBER_WORD = r"(?:\s*(?:(?:numbers?|nos?|codes?|names?|ids?)\b\.?|\#s?))"
_CODE_PART = r"(?:[\w*]|\#{2,}|\([A-Z0-9]{1,3}\))+"
_TOKEN_PATTERNS = {
    TokenKind.OTHER_LABEL: rf"""(?i:\b(?:
        model\s+years?|serials?|s/n|upcs?|ean|bar\s?codes?|lots?|batch(?:es)?|vins?|index
        |(?:date|production|manufactur\w+|week|year)\s+codes?|(?:purchase|work|product)\s+orders?
        |(?:order|specification)(?=\s+numbers?)|date(?=:)
        |(?:manufactur\w+|production)\s+dates?|dates?\s+of\s+manufacture|identification\s+numbers?
        )\b{_NUMBER_WORD}?)""",
    TokenKind.MODEL_LABEL: rf"""(?i:\b(?:
        (?:models?|skus?)\b{_NUMBER_WORD}?
        |(?:item|catalog|cat\.|part|product|style|stock|article){_NUMBER_WORD}))""",
    TokenKind.PREFIX_CUE: r"(?i:\b(?:(?:begin|start)\w*\s+with|begins|prefix(?:es)?)\b)",
    TokenKind.RANGE: r"(?i:\b(?:through(?:\ and\ including)?|thru|to)\b)|~|(?<=[\s\d])-(?=\s)",
    TokenKind.QUANTITY: rf"""(?:
        (?:https?://|www\.)\S+|\$[\d,.]+|\d{{1,3}}(?:,\d{{3}})+\b(?!,\d)
        |\d{{1,2}}/(?:\d{{1,2}}/\d{{2,4}}|(?:19|20)\d\d)\b|\d+(?:st|nd|rd|th)\b
        |\b{_MONTH}\s+(?:\d{{1,2}},?\s+)?\d{{4}}\b|(?:1-)?\(?8\d\d\)?[-\s]\d{{3}}-\d{{4}}\b
        |\d[\d./]{{0,5}}(?:\sto\s\d+)?[-\s]?(?i:{_UNIT})(?!\w|\*\*)
        |(?:\d{{3}}/)?\d{{1,3}}(?:\.\d)?V(?![\w-]))""",
    TokenKind.SEPARATOR: r"[,;&]|\b(?:and|or)\b",
    TokenKind.CODE: rf"(?!\(){_CODE_PART}(?:[-./]{_CODE_PART})*",
}
_TOKEN = re.compile(
    "|".join(f"(?P<{kind.name}>{pattern})" for kind, pattern in _TOKEN_PATTERNS.items()), re.VERBOSE
)
_SENTENCE_END = re.compile(
    r"(?<!\bNo)(?<!\bNos)(?<!\bno)(?<!\bCat)(?<!\bInc)(?<!\bCo)(?<!\bCorp)(?<!\b[A-Z])"
    r"(?:\.\"?\s+|\.(?=The\b))(?=[\"*(]?\s?[A-Z])|\s(?=\*+\s?[A-Z][a-z])"
)
_REPLACEMENTS = (
    (r"[\u2010-\u2015]", "-"),
    (r"[\u201c\u201d]", '"'),
    (r"[\u2018\u2019]", "'"),
    (r"\s+", " "),
    (r"(?<=_) (?=_)", ""),
    (r"(?<=[A-Z])_(?=[A-Z\d])", "-"),
    (r"\((?:e\.g\.|(?:[Ff]or )?[Ee]xample)[^)]*\)", ""),
    (r"\b([Bb]etween [\w-]*\d[\w-]*) and (?=[\w-]*\d)", r"\1 through "),
    # Flattening a table can remove the space between two cells: "NumberIndex", "ModelsAB12".
    (r"\b(Numbers?|Models?|Codes?|Range|Brand|No\.)(?=[A-Z0-9])", r"\1 "),
    (r"\b(([A-Z]{3}\w{2})\w{2,})(?=\2)", r"\1 "),
    (r"(?<=[a-z]{3})(?=Model|Serial|[A-Z]{2,}-?\d)", " "),
)


def clean_text(text: str) -> str:
    for pattern, replacement in _REPLACEMENTS:
        text = re.sub(pattern, replacement, text)
    return text.strip()


def split_sentences(text: str) -> list[str]:
    """Split `text` at sentence ends. A flattened table has none, so it stays in one piece."""
    return _SENTENCE_END.split(clean_text(text))


def tokenize_sentence(sentence: str, firm_acronyms: frozenset[str]) -> list[Token]:
    """Tokenize `sentence`. `firm_acronyms`, such as "GE", are words unless a number follows."""
    tokens = []
    for match in _TOKEN.finditer(sentence):
        kind = TokenKind[str(match.lastgroup)]
        is_firm = match[0] in firm_acronyms and not re.match(r" \d", sentence[match.end() :])
        if kind is TokenKind.CODE and (is_firm or not _is_code(match[0])):
            kind = TokenKind.WORD
        tokens.append(Token(kind, match[0], match.start()))
    return tokens


def _is_code(text: str) -> bool:
    if re.search(r"\d", text):
        return not re.search(r"(?!x)[a-z]{4}", text)
    if text in ACRONYMS or (len(text) > 2 and text.lower().removesuffix("s") in GENERIC_WORDS):
        return False
    return re.fullmatch(r"[A-Z][A-Zx*_/()-]*", text) is not None
