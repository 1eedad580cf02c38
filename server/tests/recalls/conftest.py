import pytest

from newel.recalls.cpsc import Notice
from newel.recalls.extraction.notices import extract_recall
from newel.recalls.matching import find_recall_numbers


@pytest.fixture
def build_row():
    """Build a fictional row in the shape of the CPSC API."""

    def build(description="This recall involves Acme ovens with model number OV100.", **fields):
        return {
            "RecallNumber": "99001",
            "RecallDate": "2026-03-05T00:00:00",
            "Title": "Acme Recalls Wall Ovens Due to Fire Hazard",
            "Description": description,
            "URL": "https://recalls.example/99001",
            "Products": [{"Name": "Wall ovens", "Model": "", "Type": ""}],
            "Manufacturers": [{"Name": "Acme Appliance Co., of Dayton, Ohio"}],
            **fields,
        }

    return build


@pytest.fixture
def is_recalled(build_row):
    def check(description, model_number, brand="Acme"):
        recall = extract_recall(Notice.model_validate(build_row(description)))
        return find_recall_numbers([recall], brand, model_number) == ["99001"]

    return check
