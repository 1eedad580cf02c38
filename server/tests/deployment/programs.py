"""Child processes that a test starts, kills and starts again."""

import asyncio
import random
import signal
import socket
import subprocess
import time
from collections.abc import Awaitable, Callable
from contextlib import suppress
from dataclasses import dataclass, field
from pathlib import Path

HOST = "127.0.0.1"
# Below the ephemeral range, so that no connection takes a port while its server is down.
PORT_RANGE = range(10_000, 20_000)
TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.1
LOG_TAIL_LENGTH = 4_000

_unassigned_ports = iter(random.SystemRandom().sample(PORT_RANGE, len(PORT_RANGE)))


def find_free_port() -> int:
    for port in _unassigned_ports:
        with suppress(OSError), socket.create_server((HOST, port)):
            return port
    raise OSError(f"no port in {PORT_RANGE} is free")


async def is_listening(port: int) -> bool:
    try:
        _, writer = await asyncio.open_connection(HOST, port)
    except OSError:
        return False
    writer.close()
    return True


async def wait_until(condition: Callable[[], Awaitable[bool]], description: str) -> None:
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not await condition():
        assert time.monotonic() < deadline, f"waited {TIMEOUT_SECONDS} s until {description}"
        await asyncio.sleep(POLL_INTERVAL_SECONDS)


async def run_command(*arguments: object, **options) -> str:
    """Run a command to its end, and return its standard output. `options` are Popen's."""
    result = await asyncio.to_thread(
        subprocess.run, list(map(str, arguments)), capture_output=True, text=True, **options
    )
    assert result.returncode == 0, f"{arguments} failed:\n{result.stdout}\n{result.stderr}"
    return result.stdout


@dataclass
class Program:
    arguments: list[object]
    log_path: Path
    port: int | None = None
    popen_options: dict = field(default_factory=dict)
    stop_signal: signal.Signals = signal.SIGTERM
    process: subprocess.Popen | None = None

    @property
    def is_running(self) -> bool:
        return self.process is not None and self.process.poll() is None

    def read_log(self) -> str:
        return self.log_path.read_text()

    def spawn_process(self) -> None:
        with self.log_path.open("a") as log:
            self.process = subprocess.Popen(
                list(map(str, self.arguments)), stdout=log, stderr=log, **self.popen_options
            )

    async def is_ready(self) -> bool:
        assert self.is_running, f"{self.arguments} exited:\n{self.read_log()[-LOG_TAIL_LENGTH:]}"
        return self.port is None or await is_listening(self.port)

    async def start(self) -> None:
        self.spawn_process()
        await wait_until(self.is_ready, f"{self.log_path.stem} is ready")

    async def kill(self) -> None:
        self.process.kill()
        await asyncio.to_thread(self.process.wait)

    async def stop(self) -> int | None:
        """Ask the process to stop, kill it after a timeout, and return its exit code."""
        if self.process is None:
            return None
        self.process.send_signal(self.stop_signal)
        with suppress(subprocess.TimeoutExpired):
            await asyncio.to_thread(self.process.wait, TIMEOUT_SECONDS)
        await self.kill()
        return self.process.returncode
