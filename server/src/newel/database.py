"""The connection to PostgreSQL."""

import orjson
from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

from newel.settings import DatabaseSettings


def build_driver_url(database_url: str) -> URL:
    """Turn a standard `postgresql://` address into one for SQLAlchemy's asyncpg driver."""
    url = make_url(database_url).set(drivername="postgresql+asyncpg")
    if "sslmode" in url.query:
        # asyncpg takes libpq's modes under the name `ssl`.
        url = url.update_query_dict({"ssl": str(url.query["sslmode"])})
    return url.difference_update_query(["sslmode"])


def create_engine(settings: DatabaseSettings) -> AsyncEngine:
    return create_async_engine(
        build_driver_url(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        # Parameters are personal data, and exceptions are logged.
        hide_parameters=True,
        json_serializer=lambda value: orjson.dumps(value).decode(),
        json_deserializer=orjson.loads,
    )
