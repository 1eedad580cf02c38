"""The HTTP and WebSocket API."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI

from newel import health
from newel.activity import router as activity
from newel.auth import router as auth
from newel.bootstrap import create_context
from newel.error_handlers import add_error_handlers
from newel.errors import ErrorBody
from newel.files import router as files
from newel.homes import router as homes
from newel.live import router as live
from newel.live.hub import NoticeHub
from newel.mailbox import router as mailbox
from newel.members import router as members
from newel.middleware import BodyLimitErrorMiddleware, RequestLogMiddleware
from newel.passkeys import router as passkeys
from newel.plans import router as plans
from newel.ports import Ports
from newel.proposals import router as proposals
from newel.push import router as push
from newel.recalls import router as recalls
from newel.settings import Settings
from newel.sync import router as sync
from newel.users import router as users

# A route that takes more sets its own `max_body_size`.
DEFAULT_MAX_BODY_BYTES = 1024 * 1024
# Above the objects of one page of rows, which reference counting frees without a collection.
GC_ALLOCATION_THRESHOLD = 20_000

# Routes are matched in this order, so the most frequent come first.
_ROUTER_MODULES = (
    sync,
    homes,
    auth,
    passkeys,
    users,
    live,
    mailbox,
    recalls,
    files,
    plans,
    push,
    members,
    proposals,
    activity,
    health,
)


def create_app(settings: Settings, ports: Ports) -> FastAPI:
    app = create_unbound_app()
    app.state.context = create_context(settings, ports)
    return app


def create_unbound_app() -> FastAPI:
    """Create the app without a context, which is enough to describe its API."""
    app = FastAPI(
        title="Newel",
        version=version("newel"),
        lifespan=_manage_lifespan,
        responses={"4XX": {"model": ErrorBody}, "5XX": {"model": ErrorBody}},
        generate_unique_id_function=lambda route: route.name,
        docs=None,
        # Otherwise every request searches for OpenTelemetry providers, and none is set up.
        telemetry={"tracing": False, "metrics": False, "logs": False},
    )
    add_error_handlers(app)
    app.add_middleware(BodyLimitErrorMiddleware)
    app.add_middleware(RequestLogMiddleware)
    for module in _ROUTER_MODULES:
        # A limit on the app itself would answer outside the middleware, in plain text.
        app.include_router(module.router, max_body_size=DEFAULT_MAX_BODY_BYTES)
    return app


@asynccontextmanager
async def _manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    context = app.state.context
    app.state.notice_hub = NoticeHub(context)
    # Schemas and modules live as long as the process, so spare each collection from scanning them.
    gc.collect()
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    try:
        async with app.state.notice_hub.run_in_background():
            yield
    finally:
        await context.close()
