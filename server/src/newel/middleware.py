"""Pure ASGI middleware, which costs far less per request than `BaseHTTPMiddleware`."""

import time
from dataclasses import dataclass
from http import HTTPStatus

import asyncpg
import structlog
from sqlalchemy.exc import InterfaceError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from newel.error_handlers import build_body_limit_response, build_error_response
from newel.errors import ErrorBody

logger = structlog.get_logger()

CONNECTION_ERRORS = (
    OSError,
    InterfaceError,
    OperationalError,
    PoolTimeoutError,
    # Compiled queries, BEGIN and COMMIT raise the driver's own errors.
    asyncpg.InterfaceError,
    asyncpg.OperatorInterventionError,
    asyncpg.PostgresConnectionError,
)


@dataclass(frozen=True)
class RequestLogMiddleware:
    """Logs each request by its route template, and answers an unhandled exception."""

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)
        started_at = time.perf_counter()
        status_code = None

        async def record_status(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = int(message["status"])
            await send(message)

        try:
            await self.app(scope, receive, record_status)
        except Exception as error:
            logger.exception("request_failed")
            if status_code is None:
                await build_error_response(*_describe_failure(error))(scope, receive, record_status)
        logger.info(
            "request",
            method=scope["method"],
            route=getattr(scope.get("route"), "path", None),
            status=status_code,
            duration_ms=round((time.perf_counter() - started_at) * 1000, 1),
        )
        return None


def _describe_failure(error: Exception) -> tuple[int, ErrorBody]:
    if isinstance(error, CONNECTION_ERRORS) or getattr(error, "connection_invalidated", False):
        body = ErrorBody(code="unavailable", message="a backing service is unavailable")
        return HTTPStatus.SERVICE_UNAVAILABLE, body
    body = ErrorBody(code="internal_error", message="the server failed to handle the request")
    return HTTPStatus.INTERNAL_SERVER_ERROR, body


@dataclass(frozen=True)
class BodyLimitErrorMiddleware:
    """Replaces the plain-text 413 of Starlette's body limit with an error that names the limit."""

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def replace_response(message: Message) -> None:
            nonlocal is_replaced
            if message.get("status") == HTTPStatus.REQUEST_ENTITY_TOO_LARGE and _is_text(message):
                is_replaced = True
                await build_body_limit_response(scope)(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, replace_response)


def _is_text(response_start: Message) -> bool:
    return Headers(raw=response_start["headers"]).get("content-type", "").startswith("text/")
