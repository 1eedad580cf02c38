import asyncio
from dataclasses import replace

import pytest
from sqlalchemy import func, select

from newel.compiled_query import CompiledQuery
from newel.database import create_engine
from newel.settings import DatabaseSettings
from newel.transaction import open_reader, open_transaction

SELECT_TRANSACTION_ID = select(func.txid_current().label("id"))
SELECT_BACKEND = CompiledQuery(select(func.pg_backend_pid().label("pid")))


@pytest.fixture
async def single_connection_context(context, database_url):
    engine = create_engine(DatabaseSettings(database_url=database_url, database_pool_size=1))
    yield replace(context, engine=engine)
    await engine.dispose()


async def fetch_transaction_ids(transaction) -> set[int]:
    """Return the transaction ids that a compiled query, a Core statement and the ORM see."""
    [compiled_row] = await transaction.fetch_rows(CompiledQuery(SELECT_TRANSACTION_ID))
    [core_row] = await transaction.fetch_rows(SELECT_TRANSACTION_ID)
    orm_id = await transaction.session.scalar(SELECT_TRANSACTION_ID)
    return {compiled_row["id"], core_row["id"], orm_id}


async def test_every_kind_of_statement_shares_the_transaction(context):
    async with open_transaction(context) as transaction:
        assert len(await fetch_transaction_ids(transaction)) == 1


@pytest.mark.parametrize("loop_iteration_count", range(1, 6))
async def test_cancellation_leaves_no_open_transaction_in_the_pool(
    single_connection_context, loop_iteration_count
):
    async def hold_transaction() -> None:
        async with open_transaction(single_connection_context):
            await asyncio.Event().wait()

    async with open_reader(single_connection_context):
        task = asyncio.create_task(hold_transaction())
    for _ in range(loop_iteration_count):
        await asyncio.sleep(0)
    task.cancel()
    await asyncio.wait([task])

    async with open_reader(single_connection_context) as reader:
        assert len(await fetch_transaction_ids(reader)) == 3


async def test_pool_replaces_a_connection_that_postgresql_closed(
    context, single_connection_context
):
    async with open_reader(single_connection_context) as reader:
        [closed_backend] = await reader.fetch_rows(SELECT_BACKEND)
    async with open_reader(context) as reader:
        await reader.execute(select(func.pg_terminate_backend(closed_backend["pid"], 5000)))

    async with open_reader(single_connection_context) as reader:
        assert await reader.fetch_rows(SELECT_BACKEND) != [closed_backend]
