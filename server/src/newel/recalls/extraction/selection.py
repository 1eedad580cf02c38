"""The decision whether a code is a model number, from its context and its shape."""

import re
from itertools import zip_longest

from newel.recalls.extraction.codes import Code
from newel.recalls.extraction.labels import Context
from newel.recalls.extraction.tokens import YEAR

_UPC = re.compile(r"\d{12,14}|\d-\d{5}-\d{5}-\d")
_SERIAL_RUN = re.compile(r"\d{6}|[\dXx*]{7}|[Xx]{4}")
_SERIAL_ENDING = re.compile(r"\w{5,}\d{5}")
# A serial number or date code has a run of at least four digits.
_SHORT_CODE = re.compile(r"(?!.*[\dXx#*]{4})[A-Z]{3,}.*\d.*")
_DOTTED_MODEL = re.compile(r"\d{3}\.\d{3,}.*")


def select_model_codes(codes: list[Code]) -> list[Code]:
    """Return the `codes` of one sentence that are model numbers."""
    model_cells, serial_cells = _split_two_column_rows(codes)
    other_shapes = {
        _get_shape(code)
        for code in codes
        if (code.is_range_bound and not _is_model_bound(code))
        or (code.context is Context.OTHER and code.is_first_after_label)
    }
    model_shapes: set[str] = set()
    selected = []
    for code, next_code in zip_longest(codes, codes[1:]):
        if code in serial_cells:
            continue
        is_row_head = _is_before_serial_range(code, next_code) and _get_shape(code) in model_shapes
        if code in model_cells or (
            _is_plausible(code) and (is_row_head or _is_model(code, model_shapes, other_shapes))
        ):
            selected.append(code)
            model_shapes.add(_get_shape(code))
    return selected


def _get_shape(code: Code) -> str:
    """Reduce a code to its character classes: "AB-123" and "XYZ-456" are both "A-999"."""
    return re.sub(r"[A-Za-z]+", "A", re.sub(r"\d", "9", code.text))


def _is_before_serial_range(code: Code, next_code: Code | None) -> bool:
    is_table_cell = code.context is Context.TABLE and code.is_model_column_first
    return (
        is_table_cell and not code.is_range_bound and bool(next_code and next_code.is_range_bound)
    )


def _is_model_bound(code: Code) -> bool:
    """Return whether `code`, a bound of a range, is too short for a serial: "AB-4 to AB-9"."""
    is_in_model_list = code.context in (Context.MODEL, Context.TABLE)
    return is_in_model_list and _SHORT_CODE.fullmatch(code.text) is not None


def _is_plausible(code: Code) -> bool:
    text = code.text
    is_labeled = code.context is Context.MODEL and code.is_next_to_label
    if code.is_range_bound and not (is_labeled and len(text) < 9) and not _is_model_bound(code):
        return False
    if _UPC.fullmatch(text) or YEAR.fullmatch(text):
        return False
    if re.fullmatch(r"\d{1,2}([./-]\d{1,2})+|\d+x\d+", text):
        return False
    character_count = len(re.sub(r"[\W_]", "", text))
    is_numeric_prefix = code.is_prefix and text.isdigit()
    return character_count >= (2 if is_labeled and not is_numeric_prefix else 3)


def _is_model(code: Code, model_shapes: set[str], other_shapes: set[str]) -> bool:
    text, shape = code.text, _get_shape(code)
    has_digit = "9" in shape
    base_shape = shape.removesuffix("-9")
    is_like_model = bool({shape, base_shape} & model_shapes) and shape not in other_shapes
    match code.context:
        case Context.MODEL:
            if shape in other_shapes and not code.is_next_to_label and _SERIAL_RUN.search(text):
                return False
            is_distinctive = has_digit or "-" in text or len(text) > 3
            return is_distinctive or code.is_next_to_label or code.is_prefix
        case Context.UNLABELED:
            return _is_alphanumeric(text) and len(text) > 3 and shape not in other_shapes
        case Context.OTHER:
            return has_digit and is_like_model
        case Context.TABLE:
            if not has_digit:
                return bool(re.search(r"[-*x]", text)) or (code.is_prefix and len(text) > 2)
            is_first_cell = code.is_model_column_first and not model_shapes
            return is_first_cell or is_like_model or _is_unlike_serials(code, other_shapes)


def _is_unlike_serials(code: Code, other_shapes: set[str]) -> bool:
    text = code.text
    if _get_shape(code) in other_shapes or _SERIAL_ENDING.fullmatch(text):
        return False
    if text.isdigit():
        has_numeric_serials = any("A" not in shape for shape in other_shapes)
        return 4 <= len(text) <= 6 and bool(other_shapes) and not has_numeric_serials
    is_long_enough = len(text) > 3 or text[0].isalpha()
    return bool(_DOTTED_MODEL.fullmatch(text)) or (_is_alphanumeric(text) and is_long_enough)


def _is_alphanumeric(text: str) -> bool:
    """Return whether `text` mixes letters and digits without a serial number's long run."""
    return bool(re.search(r"\d", text) and re.search(r"[A-WYZ]", text)) and not _SERIAL_RUN.search(
        text
    )


def _split_two_column_rows(codes: list[Code]) -> tuple[list[Code], list[Code]]:
    """Return the model and serial cells of table rows that list short serial prefixes.

    Such codes ("VL1, ZL1" or "AA, AC") look like model prefixes, and only their column tells.
    """
    rows: list[dict[int, list[Code]]] = []
    for code in codes:
        if code.context is Context.TABLE and not code.is_range_bound:
            if code.is_after_word or not rows:
                rows.append({})
            rows[-1].setdefault(code.list_index, []).append(code)
    model_codes, serial_codes = [], []
    for row in (row for row in rows if len(row) == 2):
        first_cell, second_cell = row.values()
        is_model_first = first_cell[0].is_model_column_first
        serial_cell = second_cell if is_model_first else first_cell
        if len(serial_cell) > 2 and all(len(code.text) <= 4 for code in serial_cell):
            model_codes += first_cell if is_model_first else second_cell
            serial_codes += serial_cell
    return model_codes, serial_codes
