"""The FastAPI dependencies that every router uses."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from starlette.requests import HTTPConnection

from newel.context import AppContext
from newel.transaction import Transaction, open_transaction


def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


# FastAPI would run the synchronous `get_context` in a thread.
async def _provide_context(connection: HTTPConnection) -> AppContext:
    return get_context(connection)


async def _provide_transaction(connection: HTTPConnection) -> AsyncIterator[Transaction]:
    async with open_transaction(get_context(connection)) as transaction:
        yield transaction


Context = Annotated[AppContext, Depends(_provide_context)]
# The "function" scope commits before the response is sent.
RequestTransaction = Annotated[Transaction, Depends(_provide_transaction, scope="function")]
