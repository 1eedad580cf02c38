"""Starts the development server: `python -m dev [--reset]`."""

import asyncio
import shutil
from contextlib import suppress
from typing import Annotated

import typer
from asyncpg import PostgresError
from pydantic import HttpUrl
from redis import Redis, RedisError
from sqlalchemy import make_url
from sqlalchemy.exc import DBAPIError

from dev.databases import create_database, drop_database
from dev.logs import configure_dev_logging
from dev.servers import run_servers
from dev.settings import DevSettings
from newel.migration import migrate_database
from newel.settings import load_settings

ResetOption = Annotated[bool, typer.Option(help="Drop the database and stored files first.")]


def load_dev_settings() -> DevSettings:
    settings = load_settings(DevSettings)
    # Each database gets its own job queue and files, so that several servers can run at once.
    database_name = str(make_url(settings.database_url).database)
    settings.redis_namespace = database_name
    settings.storage_directory /= database_name
    settings.passkey_extra_origins += settings.preview_origins
    settings.public_url = settings.public_url or HttpUrl(settings.api_url)
    return settings


def check_redis(redis_url: str) -> None:
    try:
        with Redis.from_url(redis_url) as redis:
            redis.ping()
    except RedisError as error:
        raise SystemExit(f"Redis is not usable; start it or set REDIS_URL. {error}") from None


def prepare_database(database_url: str, should_reset: bool) -> None:
    try:
        if should_reset:
            asyncio.run(drop_database(database_url))
        asyncio.run(create_database(database_url))
    except (OSError, DBAPIError, PostgresError) as error:
        reason = str(error).splitlines()[0]
        raise SystemExit(
            f"PostgreSQL is not usable; start it or set DATABASE_URL. {reason}"
        ) from None
    migrate_database(database_url)


def start_dev_server(reset: ResetOption = False) -> None:
    settings = load_dev_settings()
    configure_dev_logging()
    check_redis(settings.redis_url)
    prepare_database(settings.database_url, reset)
    if reset:
        shutil.rmtree(settings.storage_directory, ignore_errors=True)
    with suppress(KeyboardInterrupt):
        asyncio.run(run_servers(settings))


if __name__ == "__main__":
    typer.run(start_dev_server)
