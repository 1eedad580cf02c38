"""Interpretation of the labels, in a phrase or a table header, that precede a code."""

from dataclasses import dataclass
from enum import Enum, auto

from newel.recalls.extraction.tokens import Token, TokenKind

LABEL_KINDS = (TokenKind.MODEL_LABEL, TokenKind.OTHER_LABEL)


class Context(Enum):
    UNLABELED = auto()
    MODEL = auto()
    OTHER = auto()
    TABLE = auto()
    """After a header that names both models and other codes, whose columns are interleaved."""


@dataclass(frozen=True)
class Labels:
    context: Context
    is_prefix: bool
    is_model_first: bool
    remainder: list[Token]
    """The tokens between the last label and the code."""


def read_labels(gap: list[Token], *, is_sentence_start: bool) -> Labels | None:
    """Interpret the tokens between two codes. Return None if `gap` holds no label."""
    indexes = [index for index, token in enumerate(gap) if token.kind in LABEL_KINDS]
    if not indexes:
        return None
    header = gap[_find_header_start(gap, indexes, is_sentence_start) :]
    kinds = [token.kind for token in header if token.kind in LABEL_KINDS]
    is_model_first = kinds[0] is TokenKind.MODEL_LABEL
    single_context = Context.MODEL if is_model_first else Context.OTHER
    has_own_cue = any(token.kind is TokenKind.PREFIX_CUE for token in header)
    return Labels(
        context=Context.TABLE if len(set(kinds)) > 1 else single_context,
        is_prefix=_has_model_prefix_cue(header if has_own_cue else gap),
        is_model_first=is_model_first,
        remainder=gap[indexes[-1] + 1 :],
    )


def _find_header_start(gap: list[Token], indexes: list[int], is_sentence_start: bool) -> int:
    """Return the index of the first label that applies to the next code.

    A table header starts at a capitalized label. In prose only the last label applies, or the
    last two if no word separates them ("model and serial numbers").
    """
    capitalized = [index for index in indexes if gap[index].text[0].isupper()]
    if is_sentence_start and capitalized[:1] == [0]:
        is_prose = len(capitalized) == 1 or gap[1].kind is TokenKind.SEPARATOR
        capitalized = capitalized[1:] if is_prose else capitalized
    if capitalized:
        return capitalized[0]
    first, last = indexes[-2:][0], indexes[-1]
    return first if all(token.kind is not TokenKind.WORD for token in gap[first:last]) else last


def _has_model_prefix_cue(tokens: list[Token]) -> bool:
    """Return whether a cue such as "beginning with" follows a model label, not a serial label."""
    label = None
    for token in tokens:
        if token.kind in LABEL_KINDS:
            label = token.kind
        elif token.kind is TokenKind.PREFIX_CUE and label is not TokenKind.OTHER_LABEL:
            return True
    return False
