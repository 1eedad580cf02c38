"""Turns every failure into an `ErrorBody`."""

from collections.abc import Mapping
from http import HTTPStatus
from uuid import UUID

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from starlette.exceptions import HTTPException
from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY
from starlette.types import Scope

from newel.errors import ApiError, ErrorBody

MAX_MESSAGE_LENGTH = 500


def build_error_response(
    status_code: int, body: ErrorBody, headers: Mapping[str, str] | None = None
) -> Response:
    return Response(body.model_dump_json(by_alias=True), status_code, headers, "application/json")


def build_body_limit_response(scope: Scope) -> Response:
    message = f"the body exceeds {scope.get(MAX_BODY_SIZE_SCOPE_KEY)} bytes"
    body = ErrorBody(code="too_large", message=message)
    return build_error_response(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, body)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> Response:
        body = ErrorBody(code=error.code, message=error.message, mutation_id=error.mutation_id)
        is_unauthorized = error.status_code == HTTPStatus.UNAUTHORIZED
        headers = {"WWW-Authenticate": "Bearer"} if is_unauthorized else None
        return build_error_response(error.status_code, body, headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: RequestValidationError) -> Response:
        first_error = error.errors()[0]
        message = f"{'.'.join(map(str, first_error['loc']))}: {first_error['msg']}"
        body = ErrorBody(
            code="invalid_request",
            # The location repeats keys of the request, which may be long or not valid Unicode.
            message=message[:MAX_MESSAGE_LENGTH].encode(errors="replace").decode(),
            mutation_id=_find_mutation_id(error),
        )
        return build_error_response(HTTPStatus.UNPROCESSABLE_ENTITY, body)

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> Response:
        if error.status_code == HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
            return build_body_limit_response(request.scope)
        body = ErrorBody(code=HTTPStatus(error.status_code).name.lower(), message=error.detail)
        return build_error_response(error.status_code, body, error.headers)


def _find_mutation_id(error: RequestValidationError) -> UUID | None:
    match error.errors()[0]["loc"]:
        case ("body", "mutations", int(index), *_):
            try:
                return UUID(str(error.body["mutations"][index]["id"]))
            except (KeyError, TypeError, ValueError):
                return None
    return None
