"""A throwaway PostgreSQL cluster on loopback."""

import os
import shutil
import signal
import subprocess
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from pathlib import Path
from tempfile import TemporaryDirectory

import asyncpg

from tests.deployment.programs import HOST, Program, find_free_port, run_command

ROLE = "newel"


def find_postgres_program(name: str) -> str:
    """Search the directory that pg_config names, which Debian keeps out of PATH, and then PATH."""
    directory = None
    if shutil.which("pg_config"):
        result = subprocess.run(["pg_config", "--bindir"], capture_output=True, text=True)
        directory = result.stdout.strip()
    path = shutil.which(name, path=directory) or shutil.which(name)
    assert path, f"{name} is neither in `pg_config --bindir` nor in PATH"
    return path


class PostgresCluster(Program):
    def get_url(self, database_name: str = "postgres") -> str:
        return f"postgresql://{ROLE}@{HOST}:{self.port}/{database_name}"

    async def is_ready(self) -> bool:
        # After a kill, the server refuses to start until its last old process has exited.
        if not self.is_running:
            self.spawn_process()
        try:
            await self._list_child_ids()
        except (OSError, asyncpg.PostgresError):
            return False
        return True

    async def kill(self) -> None:
        """Kill every process of the cluster. Each has its own process group."""
        child_ids = await self._list_child_ids() if self.is_running else []
        self.process.kill()
        for child_id in child_ids:
            with suppress(ProcessLookupError):
                os.kill(child_id, signal.SIGKILL)
        await super().kill()

    async def _list_child_ids(self) -> list[int]:
        connection = await asyncpg.connect(self.get_url())
        try:
            return await connection.fetchval("SELECT array_agg(pid) FROM pg_stat_activity")
        finally:
            await connection.close()


@asynccontextmanager
async def open_postgres_cluster(log_path: Path) -> AsyncIterator[PostgresCluster]:
    # Not under pytest's temporary directory, which only its owner may enter.
    with TemporaryDirectory(prefix="newel-postgres-") as directory:
        options = {"cwd": directory, "env": {"LC_ALL": "C"}}
        # PostgreSQL refuses to run as root.
        if os.geteuid() == 0:
            options["user"] = "nobody"
            shutil.chown(directory, "nobody")
        initdb_flags = [f"--username={ROLE}", "--auth=trust", "--encoding=UTF8", "--no-sync"]
        await run_command(find_postgres_program("initdb"), *initdb_flags, directory, **options)

        port = find_free_port()
        flags = ["-D", directory, "-h", HOST, "-p", port, "-k", directory]
        arguments = [find_postgres_program("postgres"), *flags]
        cluster = PostgresCluster(arguments, log_path, port, options, signal.SIGINT)
        try:
            await cluster.start()
            yield cluster
        finally:
            await cluster.stop()
