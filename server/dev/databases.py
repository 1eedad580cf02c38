"""Creates and drops whole databases, for development and tests."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncConnection, create_async_engine

from newel.database import build_driver_url


async def create_database(database_url: str) -> None:
    """Create the database that `database_url` names, unless it exists."""
    name = str(build_driver_url(database_url).database)
    async with _connect_to_server(database_url) as connection:
        statement = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not await connection.scalar(statement, {"name": name}):
            quoted_name = connection.dialect.identifier_preparer.quote(name)
            await connection.exec_driver_sql(f"CREATE DATABASE {quoted_name}")


async def drop_database(database_url: str) -> None:
    name = str(build_driver_url(database_url).database)
    async with _connect_to_server(database_url) as connection:
        quoted_name = connection.dialect.identifier_preparer.quote(name)
        await connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)")


@asynccontextmanager
async def _connect_to_server(database_url: str) -> AsyncIterator[AsyncConnection]:
    url = build_driver_url(database_url).set(database="postgres")
    engine = create_async_engine(url, isolation_level="AUTOCOMMIT")
    try:
        async with engine.connect() as connection:
            yield connection
    finally:
        await engine.dispose()
