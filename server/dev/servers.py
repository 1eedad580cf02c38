"""Runs the API, the worker and both SMTP servers in one process, with stand-ins for the ports."""

import asyncio
from contextlib import AsyncExitStack

import uvicorn
from fastapi.middleware.cors import CORSMiddleware

from dev.disk_storage import DiskStorage
from dev.mail_sink import MailSink
from dev.purchase_verifier import FakePurchaseVerifier
from dev.push_sender import FakePushSender
from dev.router import create_dev_router
from dev.sample_mail import create_sample_mail_router
from dev.settings import DevSettings
from newel.adapters.smtp_mail_sender import SmtpMailSender
from newel.adapters.system_clock import SystemClock
from newel.app import create_app
from newel.bootstrap import open_context
from newel.mailbox.smtp import start_smtp_server
from newel.ports import Ports
from newel.processes import KEEP_ALIVE_TIMEOUT_SECONDS
from newel.worker import run_worker

SHUTDOWN_TIMEOUT_SECONDS = 2


async def run_servers(settings: DevSettings) -> None:
    clock = SystemClock()
    mail_sink = MailSink()
    storage = DiskStorage(settings.storage_directory, settings.api_url, clock)
    ports = Ports(
        clock=clock,
        mail_sender=SmtpMailSender("127.0.0.1", settings.mail_sink_port, is_tls_required=False),
        storage=storage,
        purchase_verifier=FakePurchaseVerifier(),
        push_sender=FakePushSender(),
    )

    app = create_app(settings, ports)
    app.include_router(create_dev_router(mail_sink, storage))
    app.include_router(create_sample_mail_router(settings.smtp_port))
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.preview_origins,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    config = uvicorn.Config(
        app,
        host=settings.api_host,
        port=settings.api_port,
        log_level="warning",
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )

    async with AsyncExitStack() as stack:
        context = await stack.enter_async_context(open_context(settings, ports))
        stack.callback((await mail_sink.start_server(settings.mail_sink_port)).close)
        stack.callback((await start_smtp_server(context, "127.0.0.1", settings.smtp_port)).close)
        worker_task = asyncio.create_task(run_worker(context))
        stack.push_async_callback(asyncio.wait, [worker_task])
        stack.callback(worker_task.cancel)
        print(f"API at {settings.api_url}", flush=True)
        await uvicorn.Server(config).serve()
