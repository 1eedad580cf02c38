import asyncio

import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from newel.database import create_engine
from newel.metadata import METADATA
from newel.migration import migrate_database
from newel.settings import DatabaseSettings
from tests.support.servers import open_empty_database

pytestmark = pytest.mark.xdist_group("migrations")

SELECT_CONSTRAINTS = """
SELECT conname, pg_get_constraintdef(oid) FROM pg_constraint
WHERE connamespace = 'public'::regnamespace AND conname != 'alembic_version_pkc'
"""


@pytest.fixture(scope="module")
async def migrated_engine():
    async with open_empty_database() as database_url:
        await asyncio.to_thread(migrate_database, database_url)
        engine = create_engine(DatabaseSettings(database_url=database_url))
        yield engine
        await engine.dispose()


async def list_constraints(engine) -> dict[str, str]:
    async with engine.connect() as connection:
        return dict((await connection.exec_driver_sql(SELECT_CONSTRAINTS)).all())


async def test_migrations_produce_the_schema_of_the_models(migrated_engine):
    async with migrated_engine.connect() as connection:
        differences = await connection.run_sync(
            lambda inner: compare_metadata(MigrationContext.configure(inner), METADATA)
        )

    assert differences == []


async def test_migrations_produce_the_constraints_of_the_models(migrated_engine, engine):
    """Alembic does not compare CHECK constraints, so it misses a new enum value."""
    assert await list_constraints(migrated_engine) == await list_constraints(engine)
