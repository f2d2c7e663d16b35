"""The API's one error shape, `{code, message}`, and the handler that produces it."""

import logging
from collections import defaultdict
from http import HTTPStatus
from typing import Any, ClassVar

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from app.schemas import ApiModel

logger = logging.getLogger(__name__)

DATABASE_OUTAGE_ERRORS = (exc.OperationalError, exc.InterfaceError, exc.TimeoutError)


class ErrorResponse(ApiModel):
    """Clients branch on `code`. `message` is for developers and is never shown to users."""

    code: str
    message: str


class ApiError(HTTPException):
    """An error that reaches the client. Subclasses set the three class variables."""

    status: ClassVar[HTTPStatus]
    code: ClassVar[str]
    description: ClassVar[str]

    def __init__(self, message: str | None = None, *, retry_after_seconds: int | None = None):
        headers = {} if retry_after_seconds is None else {"Retry-After": str(retry_after_seconds)}
        if self.status == HTTPStatus.UNAUTHORIZED:
            headers["WWW-Authenticate"] = "Bearer"
        super().__init__(self.status, message or self.description, headers)


class InvalidRequestError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_request"
    description = "The request body does not match the schema."


class DatabaseUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "database_unavailable"
    description = "PostgreSQL is unreachable or overloaded."


class InternalError(ApiError):
    status = HTTPStatus.INTERNAL_SERVER_ERROR
    code = "internal_error"
    description = "The server failed to handle the request."


def describe_errors(*error_types: type[ApiError]) -> dict[int | str, dict[str, Any]]:
    """Build a route's OpenAPI `responses`. Every route can also fail on the database."""
    all_error_types: list[type[ApiError]] = [*error_types, DatabaseUnavailableError]
    descriptions_by_status: dict[int, list[str]] = defaultdict(list)
    for error_type in all_error_types:
        descriptions_by_status[error_type.status.value].append(
            f"`{error_type.code}`: {error_type.description}"
        )
    return {
        status: {"model": ErrorResponse, "description": " ".join(descriptions)}
        for status, descriptions in sorted(descriptions_by_status.items())
    }


def convert_to_http_error(error: Exception) -> HTTPException:
    if isinstance(error, ApiError):
        return error
    if isinstance(error, HTTPException):
        # FastAPI raises a plain 400 for a body that it cannot decode.
        if error.status_code == HTTPStatus.BAD_REQUEST:
            return InvalidRequestError(error.detail)
        return error
    if isinstance(error, RequestValidationError):
        problems = (f"{'.'.join(map(str, item['loc']))}: {item['msg']}" for item in error.errors())
        return InvalidRequestError("; ".join(problems))
    if isinstance(error, DATABASE_OUTAGE_ERRORS):
        logger.warning("Database request failed: %s", error)
        return DatabaseUnavailableError()
    return InternalError()


async def handle_error(_request: Request, error: Exception) -> JSONResponse:
    http_error = convert_to_http_error(error)
    code = (
        http_error.code
        if isinstance(http_error, ApiError)
        else HTTPStatus(http_error.status_code).name.lower()
    )
    body = ErrorResponse(code=code, message=http_error.detail)
    return JSONResponse(body.model_dump(), http_error.status_code, http_error.headers)


def register_error_handler(app: FastAPI) -> None:
    for error_type in (HTTPException, RequestValidationError, *DATABASE_OUTAGE_ERRORS, Exception):
        app.add_exception_handler(error_type, handle_error)
