import sys

import pytest
from typer.testing import CliRunner

from newel.cli import MODULES_BY_COMMAND, app
from newel.settings import LocalConnectionSettings, Settings, load_settings
from tests.deployment.programs import run_command

LIST_MODULES_SCRIPT = """
import sys
from newel.cli import app
app([sys.argv[1], "--help"], standalone_mode=False)
print(*sys.modules)
"""


@pytest.mark.parametrize("command", MODULES_BY_COMMAND)
def test_command_has_help(command):
    assert CliRunner().invoke(app, [command, "--help"]).exit_code == 0


def test_unknown_command_is_a_usage_error():
    assert CliRunner().invoke(app, ["serve-everything"]).exit_code == 2


@pytest.mark.parametrize(
    ("command", "unused_module"),
    [
        ("parse-mail", "sqlalchemy"),
        ("check-recall", "sqlalchemy"),
        ("migrate", "boto3"),
        ("set-plan", "boto3"),
    ],
)
async def test_command_does_not_import_what_only_others_use(command, unused_module):
    output = await run_command(sys.executable, "-c", LIST_MODULES_SCRIPT, command)

    assert unused_module not in output.split()


def test_empty_variable_counts_as_unset(monkeypatch):
    monkeypatch.setenv("DATABASE_POOL_SIZE", "")

    assert load_settings(LocalConnectionSettings).database_pool_size == 10


def test_list_variable_that_is_not_json_is_named(monkeypatch):
    monkeypatch.setenv("APPLE_APP_IDS", "TEAM123456.app.newel.mobile")

    with pytest.raises(SystemExit, match=r"apple_app_ids.*expected a JSON array"):
        load_settings(Settings)
