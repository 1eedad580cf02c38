"""The `newel` command."""

from importlib import import_module
from typing import cast

import typer
from typer.core import TyperCommand, TyperGroup

# Each module has a `typer.Typer` named `commands`.
MODULES_BY_COMMAND = {
    "migrate": "newel.migration",
    "serve-api": "newel.processes",
    "serve-worker": "newel.processes",
    "serve-smtp": "newel.processes",
    "set-plan": "newel.plans.cli",
    "parse-mail": "newel.mailbox.cli",
    "check-recall": "newel.recalls.cli",
    "import-recalls": "newel.recalls.cli",
}


class LazyGroup(TyperGroup):
    """Imports only the module of the invoked command, since importing all takes seconds."""

    def list_commands(self, ctx: object) -> list[str]:
        return list(MODULES_BY_COMMAND)

    def get_command(self, ctx: object, cmd_name: str) -> TyperCommand | None:
        if cmd_name not in MODULES_BY_COMMAND:
            return None
        module = import_module(MODULES_BY_COMMAND[cmd_name])
        return cast(TyperCommand, typer.main.get_group(module.commands).commands[cmd_name])


app = typer.Typer(
    cls=LazyGroup, no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False
)


@app.callback()
def describe_program() -> None:
    """Run and operate the Newel server."""
