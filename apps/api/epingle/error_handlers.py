"""Conversion of every failure to an `ErrorResponse` body."""

import logging
from http import HTTPStatus

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from sqlalchemy import exc as sqlalchemy_errors
from starlette.exceptions import HTTPException
from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY
from starlette.requests import ClientDisconnect
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from epingle.errors import (
    ApiError,
    ContentTooLargeError,
    ErrorResponse,
    InternalError,
    InvalidInputError,
    ServiceUnavailableError,
)
from epingle.language import UserMessage, get_request_language
from epingle.validation_messages import translate_validation_error

logger = logging.getLogger(__name__)

KILOBYTE = 1024
MEGABYTE = 1024 * KILOBYTE
GENERIC_MESSAGE = UserMessage(
    "Something went wrong. Please try again.", "Une erreur est survenue. Veuillez réessayer."
)


def build_error_response(request: Request, error: ApiError, status_code: int) -> Response:
    language = get_request_language(request)
    field_errors = {path: text.get_text(language) for path, text in error.field_errors.items()}
    body = ErrorResponse(
        code=error.code,
        message=error.message,
        user_message=error.user_message.get_text(language),
        field_errors=field_errors or None,
    )
    return Response(
        body.model_dump_json(exclude_none=True), status_code, error.headers, "application/json"
    )


async def handle_api_error(request: Request, error: ApiError) -> Response:
    return build_error_response(request, error, error.status_code)


async def handle_validation_error(request: Request, error: RequestValidationError) -> Response:
    # The first element of `loc` is the input's source: "body", "query" or "path".
    errors_by_path = {
        ".".join(map(str, detail["loc"][1:])) or "body": detail for detail in error.errors()
    }
    field_errors = {
        path: translate_validation_error(detail) for path, detail in errors_by_path.items()
    }
    message = "; ".join(f"{path}: {detail['msg']}" for path, detail in errors_by_path.items())
    first_error = next(iter(field_errors.values()))
    return await handle_api_error(
        request, InvalidInputError("invalid_input", message, first_error, field_errors=field_errors)
    )


async def handle_http_exception(request: Request, error: HTTPException) -> Response:
    code = HTTPStatus(error.status_code).name.lower()
    api_error = ApiError(code, error.detail, GENERIC_MESSAGE, headers=error.headers)
    return build_error_response(request, api_error, error.status_code)


async def handle_client_disconnect(request: Request, error: ClientDisconnect) -> Response:
    return await handle_http_exception(request, HTTPException(400, "Incomplete request body"))


async def handle_database_outage(request: Request, error: Exception) -> Response:
    logger.warning("Database unavailable: %s", type(error).__name__)
    user_message = UserMessage(
        "Épingle is unavailable right now. Please try again in a moment.",
        "Épingle est indisponible pour le moment. Réessayez dans un instant.",
    )
    return await handle_api_error(
        request,
        ServiceUnavailableError("database_unavailable", "Database unavailable", user_message),
    )


async def handle_unexpected_error(request: Request, error: Exception) -> Response:
    return await handle_api_error(
        request, InternalError("internal_error", "Internal server error", GENERIC_MESSAGE)
    )


def create_body_limit_error(limit_bytes: int) -> ContentTooLargeError:
    size, prefix = (
        (limit_bytes // MEGABYTE, "M")
        if limit_bytes >= MEGABYTE
        else (limit_bytes // KILOBYTE, "K")
    )
    return ContentTooLargeError(
        "content_too_large",
        f"Request body exceeds the limit of {size} {prefix}B",
        UserMessage(
            f"This is too large to send. The limit is {size} {prefix}B.",
            f"Cet envoi est trop volumineux. La limite est de {size} {prefix}o.",
        ),
    )


class BodyLimitErrorMiddleware:
    """Replaces Starlette's plain-text 413 with an `ErrorResponse` that names the limit."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_message(message: Message) -> None:
            nonlocal is_replaced
            if message.get("status") == ContentTooLargeError.status_code:
                is_replaced = True
                error = create_body_limit_error(scope[MAX_BODY_SIZE_SCOPE_KEY])
                response = await handle_api_error(Request(scope), error)
                await response(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_message)


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(handle_api_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_exception)
    app.exception_handler(ClientDisconnect)(handle_client_disconnect)
    app.exception_handler(sqlalchemy_errors.OperationalError)(handle_database_outage)
    app.exception_handler(sqlalchemy_errors.InterfaceError)(handle_database_outage)
    app.exception_handler(sqlalchemy_errors.TimeoutError)(handle_database_outage)
    app.exception_handler(TimeoutError)(handle_database_outage)
    app.exception_handler(Exception)(handle_unexpected_error)
    app.add_middleware(BodyLimitErrorMiddleware)
