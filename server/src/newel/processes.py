"""The commands that start the production processes."""

import asyncio
import signal
import ssl
from collections.abc import Coroutine
from contextlib import suppress
from pathlib import Path
from typing import Annotated, Any

import typer
import uvicorn

from newel.mailbox.smtp import start_smtp_server
from newel.production import ProductionSettings, open_production_context
from newel.settings import load_settings
from newel.worker import run_worker

# The handshake is the only message that a device sends.
MAX_WEBSOCKET_MESSAGE_BYTES = 4096
# Above the idle timeout of common load balancers, which would otherwise reuse closed connections.
KEEP_ALIVE_TIMEOUT_SECONDS = 75
# Below the 30 seconds after which orchestrators send SIGKILL.
SHUTDOWN_TIMEOUT_SECONDS = 20

commands = typer.Typer()


@commands.command("serve-api")
def serve_api(
    host: str = "127.0.0.1",
    port: int = 8000,
    workers: Annotated[int, typer.Option(min=1, help="The number of processes.")] = 1,
) -> None:
    """Serve the HTTP and WebSocket API."""
    load_settings(ProductionSettings)
    uvicorn.run(
        "newel.asgi:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        log_config=None,
        access_log=False,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        ws_per_message_deflate=False,
    )


@commands.command("serve-worker")
def serve_worker() -> None:
    """Run background and cron jobs."""
    _run_until_signal(_serve_worker(load_settings(ProductionSettings)))


@commands.command("serve-smtp")
def serve_smtp(
    host: str = "127.0.0.1",
    port: int = 2525,
    certificate: Annotated[
        Path | None,
        typer.Option(exists=True, help="A PEM file with a key and its chain. Enables STARTTLS."),
    ] = None,
) -> None:
    """Receive the mail that users forward to their mailbox."""
    tls_context = None
    if certificate:
        tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
        tls_context.load_cert_chain(certificate)
    _run_until_signal(_serve_smtp(load_settings(ProductionSettings), host, port, tls_context))


async def _serve_smtp(
    settings: ProductionSettings, host: str, port: int, tls_context: ssl.SSLContext | None
) -> None:
    async with open_production_context(settings) as context:
        await (await start_smtp_server(context, host, port, tls_context)).serve_forever()


async def _serve_worker(settings: ProductionSettings) -> None:
    async with open_production_context(settings) as context:
        await run_worker(context)


def _run_until_signal(coroutine: Coroutine[Any, Any, None]) -> None:
    """Run `coroutine`, and cancel it on SIGINT or SIGTERM so that its cleanup runs."""

    async def run() -> None:
        task = asyncio.create_task(coroutine)
        for signal_number in (signal.SIGINT, signal.SIGTERM):
            asyncio.get_running_loop().add_signal_handler(signal_number, task.cancel)
        with suppress(asyncio.CancelledError):
            await task

    asyncio.run(run())
