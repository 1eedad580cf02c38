import asyncio

from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from newel.database import create_engine
from newel.metadata import METADATA
from newel.migration import migrate_database
from newel.settings import DatabaseSettings
from tests.support.servers import open_empty_database


async def test_migrations_produce_the_schema_of_the_models():
    async with open_empty_database() as database_url:
        await asyncio.to_thread(migrate_database, database_url)

        engine = create_engine(DatabaseSettings(database_url=database_url))
        async with engine.connect() as connection:
            differences = await connection.run_sync(
                lambda inner: compare_metadata(MigrationContext.configure(inner), METADATA)
            )
        await engine.dispose()

    assert differences == []
