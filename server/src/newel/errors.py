"""The errors that the API answers with. Each class carries its HTTP status."""

from typing import ClassVar
from uuid import UUID

from pydantic import Field

from newel.schemas import ApiModel


class ErrorBody(ApiModel):
    code: str = Field(description="A stable identifier, which the app maps to its own text.")
    message: str = Field(description="A technical description, for developers.")
    mutation_id: UUID | None = Field(default=None, description="The refused sync mutation.")


class ApiError(Exception):
    status_code: ClassVar[int]

    def __init__(self, code: str, message: str) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.mutation_id: UUID | None = None


class BadRequestError(ApiError):
    status_code = 400


class UnauthorizedError(ApiError):
    status_code = 401


class PlanRequiredError(ApiError):
    status_code = 402


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    status_code = 404


class ConflictError(ApiError):
    status_code = 409


class TooLargeError(ApiError):
    status_code = 413


class InvalidRequestError(ApiError):
    status_code = 422


class RateLimitError(ApiError):
    status_code = 429


class UnavailableError(ApiError):
    status_code = 503


class HomeNotFoundError(NotFoundError):
    """The same answer for a missing home and for another user's, so that ids reveal nothing."""

    def __init__(self, home_id: UUID) -> None:
        super().__init__("home_not_found", f"home {home_id} was not found")
