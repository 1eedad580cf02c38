"""The `newel parse-mail` command."""

import json
from dataclasses import asdict
from datetime import UTC, datetime
from pathlib import Path
from typing import Annotated

import typer
from pydantic.alias_generators import to_camel

from newel.mailbox.parsing.parser import parse_mail
from newel.mailbox.parsing.types import Extraction, UnreadableMailError

commands = typer.Typer()


@commands.command("parse-mail")
def print_extractions(
    files: Annotated[list[Path], typer.Argument(exists=True, dir_okay=False, help=".eml files")],
) -> None:
    """Print what the mailbox reads from each message, as one JSON line per file."""
    for path in files:
        try:
            extraction = parse_mail(path.read_bytes(), datetime.now(UTC)).extraction
        except UnreadableMailError as error:
            typer.echo(f"{path}: {error}", err=True)
            extraction = Extraction()
        values = {to_camel(name): value for name, value in asdict(extraction).items()}
        typer.echo(json.dumps({"file": str(path), **values}, default=str))
