"""The exception hierarchy that services raise, and the error body that clients receive."""

from collections.abc import Mapping
from typing import ClassVar

from epingle.language import UserMessage
from epingle.schemas import ApiModel


class ErrorResponse(ApiModel):
    code: str
    message: str
    user_message: str
    field_errors: dict[str, str] | None = None


class ApiError(Exception):
    """An expected failure. `field_errors` is keyed by dotted JSON path, such as `title.en`."""

    status_code: ClassVar[int]

    def __init__(
        self,
        code: str,
        message: str,
        user_message: UserMessage,
        *,
        field_errors: Mapping[str, UserMessage] | None = None,
        headers: Mapping[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.user_message = user_message
        self.field_errors = field_errors or {}
        self.headers = headers


class UnauthorizedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    status_code = 404


class ConflictError(ApiError):
    status_code = 409


class GoneError(ApiError):
    status_code = 410


class ContentTooLargeError(ApiError):
    status_code = 413


class InvalidInputError(ApiError):
    status_code = 422


class RateLimitError(ApiError):
    status_code = 429


class InternalError(ApiError):
    status_code = 500


class ServiceUnavailableError(ApiError):
    status_code = 503
