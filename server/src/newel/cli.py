"""The `newel` command."""

import typer

from newel import processes
from newel.mailbox import cli as mailbox
from newel.plans import cli as plans
from newel.recalls import cli as recalls

app = typer.Typer(
    help="Run and operate the Newel server.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
for module in (processes, plans, mailbox, recalls):
    app.add_typer(module.commands)
