"""The codes of a sentence, each with the context that its labels give it."""

import re
from dataclasses import dataclass

from newel.recalls.extraction.labels import Context, read_labels
from newel.recalls.extraction.tokens import YEAR, Token, TokenKind

_MAX_ADJACENT_WORD_COUNT = 2


@dataclass
class Code:
    parts: list[str]
    """The code as written, split at spaces: `["MS", "192", "T"]`."""
    start: int
    end: int
    context: Context
    is_prefix: bool
    is_next_to_label: bool
    is_model_column_first: bool
    list_index: int
    """Shared by the codes of one comma-separated list."""
    is_after_word: bool
    is_first_after_label: bool = False
    is_range_bound: bool = False

    @property
    def text(self) -> str:
        return " ".join(self.parts)


def collect_codes(tokens: list[Token]) -> list[Code]:
    codes: list[Code] = []
    gap: list[Token] = []
    for index, token in enumerate(tokens):
        if token.kind is not TokenKind.CODE:
            gap.append(token)
            continue
        following = tokens[index + 1 : index + 3]
        if codes and not gap and _is_continuation(codes[-1].parts, token.text, following):
            codes[-1].parts.append(token.text)
            codes[-1].end = token.end
            continue
        code = _create_code(token, gap, codes[-1] if codes else None)
        if codes and _is_range(codes[-1], gap):
            codes[-1].is_range_bound = code.is_range_bound = True
        if following and following[0].kind is TokenKind.MODEL_LABEL and _is_unlabeled(code):
            code.context = Context.MODEL
        codes.append(code)
        gap = []
    return codes


def _is_unlabeled(code: Code) -> bool:
    return code.context is Context.UNLABELED and bool(re.search(r"\d", code.text))


def _is_range(previous: Code, gap: list[Token]) -> bool:
    is_year_before_dash = YEAR.fullmatch(previous.text) and [token.text for token in gap] == ["-"]
    has_digit = re.search(r"\d", previous.text) is not None
    is_range_word = [token.kind for token in gap] == [TokenKind.RANGE]
    return is_range_word and has_digit and not is_year_before_dash


def _is_continuation(parts: list[str], text: str, following: list[Token]) -> bool:
    """Return whether `text` continues a code that is written with spaces, such as "MS 192 T"."""
    if len(parts) == 1 and re.fullmatch(r"[A-Z]{1,5}", parts[0]):
        return text[0].isdigit()
    written = "".join(parts)
    following_text = " ".join(token.text for token in following)
    if not re.search(r"\d", written) or len(parts) > 3:
        return False
    if re.fullmatch(r"[A-Z]{1,3}", text):
        starts_next_code = re.match(r"\d", following_text)
        starts_letter_list = re.fullmatch(r", [A-Z]{2}", following_text)
        return not starts_next_code and not starts_letter_list
    is_short_number = re.fullmatch(r"\d{1,3}|\d{1,2}-\d\d[A-Z]?", text)
    return bool(is_short_number and re.search(r"[A-Z]", written))


def _create_code(code_token: Token, gap: list[Token], previous: Code | None) -> Code:
    """Derive a code's context from the tokens in `gap`, which separate it from `previous`."""
    labels = read_labels(gap, is_sentence_start=previous is None)
    kinds = {token.kind for token in gap}
    is_same_list = bool(kinds) and kinds <= {TokenKind.SEPARATOR, TokenKind.RANGE}
    list_index = previous.list_index + (not is_same_list) if previous else 0
    if labels:
        word_count = sum(token.kind is TokenKind.WORD for token in labels.remainder)
        return Code(
            parts=[code_token.text],
            start=code_token.start,
            end=code_token.end,
            context=labels.context,
            is_prefix=labels.is_prefix,
            is_next_to_label=word_count <= _MAX_ADJACENT_WORD_COUNT,
            is_model_column_first=labels.is_model_first,
            list_index=list_index,
            is_after_word=word_count > 0,
            is_first_after_label=True,
        )
    return Code(
        parts=[code_token.text],
        start=code_token.start,
        end=code_token.end,
        context=previous.context if previous else Context.UNLABELED,
        is_prefix=bool(previous and previous.is_prefix),
        is_next_to_label=bool(previous and previous.is_next_to_label and is_same_list),
        is_model_column_first=previous.is_model_column_first if previous else True,
        list_index=list_index,
        is_after_word=TokenKind.WORD in kinds,
    )
