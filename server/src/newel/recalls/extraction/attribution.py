"""Assignment of model numbers to one of the brands that share a notice."""

import re

from newel.recalls.cpsc import Notice
from newel.recalls.extraction.codes import Code
from newel.recalls.extraction.names import find_names
from newel.recalls.extraction.tokens import split_sentences

_BRAND_COLUMN = re.compile(r"\b(?:Brand|BRAND)(?i:s?(?: names?)?:? model)")


def find_row_brands(code: Code, sentence: str, notice: Notice) -> list[str]:
    """Return the brands of the list that `code` starts, or none if `sentence` is unclear.

    A wrong assignment hides a recall from its brand, so outside a brand column a name counts only
    if it directly precedes the label and the opening sentence lists it as a brand.
    """
    if _BRAND_COLUMN.search(sentence):
        return find_names(" ".join(code.preceding_words), notice)
    opening_sentence = split_sentences(notice.description)[0]
    if "brand" not in opening_sentence:
        return []
    subject = " ".join(code.label_subject).removesuffix(" brand")
    listed_brands = find_names(opening_sentence, notice)
    if not any(subject.endswith(name) for name in listed_brands):
        return []
    return [name for name in listed_brands if name in subject]
