"""The connection to PostgreSQL."""

import msgspec
from sqlalchemy import URL, event, make_url
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.pool import ConnectionPoolEntry

from newel.settings import DatabaseSettings


def build_driver_url(database_url: str) -> URL:
    """Turn a standard `postgresql://` address into one for SQLAlchemy's asyncpg driver."""
    url = make_url(database_url).set(drivername="postgresql+asyncpg")
    if "sslmode" in url.query:
        # asyncpg takes libpq's modes under the name `ssl`.
        url = url.update_query_dict({"ssl": str(url.query["sslmode"])})
    return url.difference_update_query(["sslmode"])


def encode_json(value: object) -> str:
    return msgspec.json.encode(value).decode()


def create_engine(settings: DatabaseSettings) -> AsyncEngine:
    """Create an engine that sends no BEGIN or COMMIT: `open_transaction` does."""
    engine = create_async_engine(
        build_driver_url(settings.database_url),
        isolation_level="AUTOCOMMIT",
        pool_size=settings.database_pool_size,
        max_overflow=0,
        # Parameters are personal data, and exceptions are logged.
        hide_parameters=True,
        json_serializer=encode_json,
        json_deserializer=msgspec.json.decode,
    )
    event.listen(engine.sync_engine, "checkout", _refuse_closed_connection)
    return engine


def _refuse_closed_connection(_: object, entry: ConnectionPoolEntry, __: object) -> None:
    """Make the pool replace a connection that was closed, as by a restart of PostgreSQL."""
    if entry.driver_connection is None or entry.driver_connection.is_closed():
        raise DisconnectionError("the pooled connection is closed")
