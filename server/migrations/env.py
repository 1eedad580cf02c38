import asyncio

from alembic import context
from sqlalchemy import Connection

from newel.database import create_engine
from newel.metadata import METADATA
from newel.settings import DatabaseSettings


def run_migrations(connection: Connection) -> None:
    context.configure(connection, target_metadata=METADATA)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_migrate() -> None:
    # The `alembic` command passes no attributes, so it reads DATABASE_URL.
    engine = create_engine(DatabaseSettings(**context.config.attributes))
    try:
        async with engine.execution_options(
            isolation_level="READ COMMITTED"
        ).connect() as connection:
            await connection.run_sync(run_migrations)
    finally:
        await engine.dispose()


asyncio.run(connect_and_migrate())
