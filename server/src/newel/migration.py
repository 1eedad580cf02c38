"""Runs the Alembic migrations."""

from pathlib import Path

import typer
from alembic import command
from alembic.config import Config

from newel.settings import DatabaseSettings, load_settings

_PACKAGE_DIRECTORY = Path(__file__).parent

commands = typer.Typer()


def build_alembic_config(database_url: str) -> Config:
    # A wheel has the migrations inside the package; a checkout has them beside `src`.
    directory = _PACKAGE_DIRECTORY / "migrations"
    if not directory.is_dir():
        directory = _PACKAGE_DIRECTORY.parents[1] / "migrations"
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", str(directory).replace("%", "%%"))
    return config


def migrate_database(database_url: str) -> None:
    """Upgrade to the latest schema. It starts its own event loop, so call it outside one."""
    command.upgrade(build_alembic_config(database_url), "head")


@commands.command("migrate")
def migrate() -> None:
    """Upgrade the database at DATABASE_URL to the latest schema."""
    migrate_database(load_settings(DatabaseSettings).database_url)
