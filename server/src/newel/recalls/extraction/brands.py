"""Extraction of the brands and firms that a notice names."""

import re

from newel.recalls.cpsc import Notice
from newel.recalls.extraction.names import find_names
from newel.recalls.extraction.tokens import clean_text, split_sentences
from newel.recalls.normalization import split_brand

_FIRM_SUFFIX = re.compile(
    r"(?:,| of | \(|\s(?:Inc|LLC|L\.L\.C|Ltd|Co|Corp|Corporation|Company|GmbH|LP)\b).*", re.I
)
_TRADE_NAME = re.compile(r",?\s\(?(?:d/?b/?a|d\.b\.a\.|doing business as|a division of)\s", re.I)
_TITLE_FIRM = re.compile(
    r"^(?:CPSC(?:,| and) )?(.{2,60}?) (?:Recalls?|(?:Re)?[Aa]nnounces?|Expands?)\b"
)
_TITLE_REASON = re.compile(r"\b(?:Due to|Because|After|Following|Posing|for)\b[^;]*|\bSold\b.*")
_BRAND_SENTENCE = re.compile(r"\bbrand|\bsold under|\blogo\b|[®™]", re.I)
_QUOTED_NAME = re.compile(r'"([A-Z][^"\d]{1,30})"')
_BRAND_LIST = re.compile(
    r"\bbrands?(?: names?)?(?: include| are|:)+ ((?:[^,:]{2,25}, ){3,}.{2,25})"
)


def extract_brands(notice: Notice, table_brands: list[str]) -> list[str]:
    """Return the names under which an owner may know the product."""
    product_names = [product.name for product in notice.products]
    body = " ".join([notice.description, *product_names, *notice.list_firm_names()]).lower()
    # A title capitalizes every word, so a name counts only if it is first or the body has it.
    title_names = find_names(_TITLE_REASON.sub("", notice.title), notice)
    names = [name for name in title_names if name.lower() in body or notice.title.startswith(name)]
    phrases = list(product_names)
    for index, sentence in enumerate(split_sentences(notice.description)):
        if index == 0 or _BRAND_SENTENCE.search(sentence) or re.search(r"\b[Mm]odel", sentence):
            phrases.append(sentence)
        phrases += _QUOTED_NAME.findall(sentence)
    for phrase in phrases:
        has_codes = re.search(r"model|serial|code", phrase, re.I) is not None
        names += find_names(clean_text(phrase), notice, has_codes=has_codes)
    return _remove_duplicates([*names, *table_brands, *_list_brands(notice), *_list_firms(notice)])


def _list_brands(notice: Notice) -> list[str]:
    """Read "brand names: A, B, C", whose entries may consist of generic words."""
    entries = (
        entry.strip(" .®™")
        for brand_list in _BRAND_LIST.findall(notice.description)
        for entry in re.split(r", (?:and )?| and |\. ", brand_list)
    )
    return [entry for entry in entries if entry[:1].isupper() and len(entry.split()) <= 3]


def _list_firms(notice: Notice) -> list[str]:
    firms = notice.list_firm_names() + _TITLE_FIRM.findall(notice.title)
    names = (_FIRM_SUFFIX.sub("", name) for firm in firms for name in _TRADE_NAME.split(firm))
    return [name.strip(" &") for name in names if len(name.split()) <= 5 and name != "CPSC"]


def _remove_duplicates(names: list[str]) -> list[str]:
    names_by_key: dict[str, str] = {}
    for name in names:
        names_by_key.setdefault("".join(split_brand(name)), name)
    return [name for key, name in names_by_key.items() if len(key) > 1]
