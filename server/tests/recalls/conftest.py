import pytest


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
