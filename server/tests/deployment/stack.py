"""The production processes on their own PostgreSQL, Redis and mail relay, all on loopback."""

import asyncio
import secrets
import sys
from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from email.message import EmailMessage
from pathlib import Path
from uuid import UUID

import aiosmtplib
from httpx import AsyncClient

from dev.mail_sink import MailSink
from tests.deployment import relay
from tests.deployment.certificates import create_certificate
from tests.deployment.postgres import PostgresCluster, open_postgres_cluster
from tests.deployment.programs import HOST, TIMEOUT_SECONDS, Program, find_free_port, run_command
from tests.support.accounts import create_email
from tests.support.device import Device

CHECKOUT_COMMAND = (sys.executable, "-c", "from newel.cli import app; app()")
APPLE_APP_ID = "TEAM123456.app.newel.mobile"


class Stack:
    def __init__(self, newel_command: tuple, directory: Path, postgres: PostgresCluster) -> None:
        self.newel_command = newel_command
        self.directory = directory
        self.postgres = postgres
        self.certificate = create_certificate(directory)
        self.mail_sink = MailSink()
        self.relay_port = find_free_port()
        self.clients: list[AsyncClient] = []

        redis_port, api_port, smtp_port = find_free_port(), find_free_port(), find_free_port()
        # Without persistence, a killed Redis loses every job.
        redis_arguments = ["redis-server", "--bind", HOST, "--port", redis_port, "--save", ""]
        self.redis = Program(
            redis_arguments, directory / "redis.log", redis_port, {"cwd": directory}
        )
        # The processes inherit no other variable. A change applies at their next start.
        self.environment = self._build_environment()
        self.api = self._define_program("serve-api", api_port)
        self.worker = self._define_program("serve-worker")
        self.smtp = self._define_program(
            "serve-smtp", smtp_port, "--certificate", self.certificate.path
        )

    async def run_newel(self, *arguments: object, variable_names: tuple[str, ...] = ()) -> str:
        """Run a command whose environment holds only `variable_names`, and return its output."""
        environment = {name: self.environment[name] for name in variable_names}
        return await run_command(
            *self.newel_command, *arguments, env=environment, cwd=self.directory
        )

    def create_client(self) -> AsyncClient:
        base_url = f"http://{HOST}:{self.api.port}"
        self.clients.append(
            AsyncClient(base_url=base_url, timeout=TIMEOUT_SECONDS, trust_env=False)
        )
        return self.clients[-1]

    async def sign_in(self) -> Device:
        """Sign a new user in with the code that the relay receives."""
        client, email = self.create_client(), create_email()
        (await client.post("/auth/code", json={"email": email})).raise_for_status()
        body = {"email": email, "code": self.mail_sink.find_sign_in_code(email)}
        grant = (await client.post("/auth/verify", json=body)).raise_for_status().json()
        client.headers["Authorization"] = f"Bearer {grant['token']}"
        return Device(UUID(grant["user"]["id"]), email, grant["token"], client)

    async def create_owner(self) -> Device:
        owner = await self.sign_in()
        await owner.create_home()
        return owner

    async def send_mail(self, message: EmailMessage, recipient: str) -> None:
        """Deliver `message` to the receiver. It raises unless STARTTLS succeeds."""
        await aiosmtplib.send(
            message,
            recipients=[recipient],
            hostname=HOST,
            port=self.smtp.port,
            local_hostname="localhost",
            start_tls=True,
            tls_context=self.certificate.create_client_context(),
        )

    async def close(self) -> None:
        await asyncio.gather(*(client.aclose() for client in self.clients))
        await asyncio.gather(self.api.stop(), self.worker.stop(), self.smtp.stop())
        await self.redis.stop()

    def _define_program(self, command: str, port: int | None = None, *flags: object) -> Program:
        arguments = [*self.newel_command, command, *(["--port", port] if port else []), *flags]
        options = {"env": self.environment, "cwd": self.directory}
        return Program(arguments, self.directory / f"{command}.log", port, options)

    def _build_environment(self) -> dict[str, str]:
        return {
            "DATABASE_URL": self.postgres.get_url(),
            "REDIS_URL": f"redis://{HOST}:{self.redis.port}/0",
            "TOKEN_SECRET": secrets.token_hex(32),
            "MAIL_FROM": "Newel <hello@newel.example>",
            "MAILBOX_DOMAIN": "in.newel.example",
            "PASSKEY_RP_ID": "newel.example",
            "APPLE_APP_IDS": f'["{APPLE_APP_ID}"]',
            "MAIL_RELAY_HOST": HOST,
            "MAIL_RELAY_PORT": str(self.relay_port),
            "MAIL_RELAY_USERNAME": relay.USERNAME,
            "MAIL_RELAY_PASSWORD": relay.PASSWORD,
            "SSL_CERT_FILE": str(self.certificate.path),
            # Nothing listens here: these tests store no file.
            "S3_ENDPOINT_URL": f"http://{HOST}:{find_free_port()}",
            "S3_BUCKET": "newel",
            "S3_ACCESS_KEY_ID": "unused",
            "S3_SECRET_ACCESS_KEY": "unused",
            "AWS_EC2_METADATA_DISABLED": "true",
        }


@asynccontextmanager
async def open_stack(
    directory: Path, newel_command: tuple = CHECKOUT_COMMAND
) -> AsyncIterator[Stack]:
    """Migrate a new database and start every process. Their logs go to `directory`."""
    async with AsyncExitStack() as cleanup:
        cluster_manager = open_postgres_cluster(directory / "postgres.log")
        stack = Stack(newel_command, directory, await cleanup.enter_async_context(cluster_manager))
        relay_server = await relay.start_relay(stack.mail_sink, stack.certificate, stack.relay_port)
        cleanup.callback(relay_server.close)
        cleanup.push_async_callback(stack.close)

        await stack.redis.start()
        await stack.run_newel("migrate", variable_names=("DATABASE_URL",))
        await asyncio.gather(stack.api.start(), stack.worker.start(), stack.smtp.start())
        yield stack
