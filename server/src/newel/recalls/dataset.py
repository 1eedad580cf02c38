"""Reading, merging and writing the data set file."""

import hashlib
from functools import cache
from pathlib import Path

from newel.recalls.facts import Recall, RecallDataSet

BUNDLED_PATH = Path(__file__).with_name("recalls.json")


def read_data_set(path: Path) -> RecallDataSet:
    return RecallDataSet.model_validate_json(path.read_bytes())


@cache
def load_bundled_data_set() -> RecallDataSet:
    return read_data_set(BUNDLED_PATH)


@cache
def get_bundled_version() -> str:
    """Return a digest that changes whenever the bundled data does."""
    return hashlib.sha256(BUNDLED_PATH.read_bytes()).hexdigest()[:16]


def merge_recalls(existing: list[Recall], imported: list[Recall]) -> list[Recall]:
    """Replace recalls by number and keep the others, since a response may be partial."""
    recalls_by_number = {recall.number: recall for recall in [*existing, *imported]}
    return sorted(recalls_by_number.values(), key=lambda recall: (recall.date, recall.number))


def write_data_set(path: Path, data_set: RecallDataSet) -> None:
    """Replace `path` atomically, with one recall per line so that a refresh has a short diff."""
    lines = ",\n".join(recall.model_dump_json(exclude_defaults=True) for recall in data_set.recalls)
    temporary_path = path.with_suffix(".tmp")
    temporary_path.write_text(f'{{"recalls":[\n{lines}\n]}}\n', encoding="utf-8")
    temporary_path.replace(path)
