"""Writes the API's OpenAPI description: `python -m newel.openapi FILE`."""

import json
from pathlib import Path

import typer

from newel.app import create_unbound_app


def write_openapi(file: Path) -> None:
    file.write_text(json.dumps(create_unbound_app().openapi(), indent=2) + "\n", encoding="utf-8")


if __name__ == "__main__":
    typer.run(write_openapi)
