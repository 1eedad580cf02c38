"""The `import-recalls` and `check-recall` commands. Neither needs a database."""

import json
from pathlib import Path
from typing import Annotated

import typer

from newel.recalls import dataset
from newel.recalls.cpsc import InvalidResponseError, parse_response
from newel.recalls.extraction.notices import extract_recall
from newel.recalls.facts import RecallDataSet
from newel.recalls.matching import find_recall_numbers

commands = typer.Typer()


@commands.command("import-recalls")
def import_recalls(
    file: Annotated[Path, typer.Argument(exists=True, dir_okay=False, help="A CPSC API response.")],
    output: Annotated[
        Path, typer.Option(dir_okay=False, help="The data set to update.", show_default="bundled")
    ] = dataset.BUNDLED_PATH,
) -> None:
    """Add the recalls in a CPSC API response to the data set, keeping earlier recalls."""
    try:
        notices = parse_response(file.read_bytes())
    except InvalidResponseError as error:
        typer.echo(f"Nothing was imported from {file}: {error}", err=True)
        raise typer.Exit(code=1) from error
    existing = dataset.read_data_set(output).recalls if output.exists() else []
    recalls = dataset.merge_recalls(existing, [extract_recall(notice) for notice in notices])
    dataset.write_data_set(output, RecallDataSet(recalls=recalls))
    new_count = len(recalls) - len(existing)
    typer.echo(f"Read {len(notices)} recalls, {new_count} new. {output} holds {len(recalls)}.")


@commands.command("check-recall")
def check_recall(brand: str, model: str) -> None:
    """Print a JSON array of the recall numbers that match BRAND and MODEL."""
    recalls = dataset.load_bundled_data_set().recalls
    typer.echo(json.dumps(find_recall_numbers(recalls, brand, model)))
