"""Throwaway databases, and the API on a real socket."""

import asyncio
import socket
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import uuid4

import uvicorn
from fastapi import FastAPI
from sqlalchemy import make_url

from dev.databases import create_database, drop_database
from dev.settings import DevSettings


@asynccontextmanager
async def open_empty_database() -> AsyncIterator[str]:
    """Create a database on the server of DATABASE_URL, and yield its address."""
    url = make_url(DevSettings().database_url).set(database=f"newel_test_{uuid4().hex}")
    database_url = url.render_as_string(hide_password=False)
    await create_database(database_url)
    try:
        yield database_url
    finally:
        await drop_database(database_url)


@asynccontextmanager
async def serve_app(app: FastAPI) -> AsyncIterator[str]:
    """Serve `app` on a free loopback port, and yield its `host:port`."""
    server = uvicorn.Server(uvicorn.Config(app, log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        task = asyncio.create_task(server.serve([listener]))
        try:
            yield f"127.0.0.1:{listener.getsockname()[1]}"
        finally:
            server.should_exit = True
            await task
