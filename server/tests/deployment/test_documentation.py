import re

from newel.production import ProductionSettings
from tests.deployment.wheel import SERVER_DIRECTORY


def test_configuration_table_lists_every_setting():
    text = (SERVER_DIRECTORY.parent / "docs" / "operations.md").read_text()

    documented_names = set(re.findall(r"^\| `([A-Z0-9_]+)` ", text, re.MULTILINE))

    assert documented_names == {name.upper() for name in ProductionSettings.model_fields}
