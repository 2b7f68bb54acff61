"""Converts every exception into a `{code, message}` response."""

import logging

import limits.errors
import sqlalchemy.exc
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from app.errors import (
    ApiError,
    ErrorResponse,
    InternalError,
    InvalidRequestError,
    MethodNotAllowedError,
    RouteNotFoundError,
    ServiceUnavailableError,
)
from app.logs import describe_exception

logger = logging.getLogger(__name__)

# The location of an unknown field contains its name, which can be as long as the request.
MAX_LOCATION_LENGTH = 100

OUTAGE_EXCEPTIONS = (
    sqlalchemy.exc.OperationalError,
    sqlalchemy.exc.InterfaceError,
    # Includes a read-only standby during a failover, and the idle transaction timeout.
    sqlalchemy.exc.InternalError,
    sqlalchemy.exc.TimeoutError,
    limits.errors.StorageError,
)


def create_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=str(error))
    return JSONResponse(body.model_dump(), error.status_code, error.headers)


async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
    return create_error_response(error)


async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    first_error = error.errors()[0]
    location = ".".join(str(part) for part in first_error["loc"])[:MAX_LOCATION_LENGTH]
    return create_error_response(InvalidRequestError(f"{location}: {first_error['msg']}"))


async def handle_unparsable_body(request: Request, error: HTTPException) -> JSONResponse:
    return create_error_response(InvalidRequestError("body: expected JSON in UTF-8"))


async def handle_unknown_route(request: Request, error: HTTPException) -> JSONResponse:
    return create_error_response(RouteNotFoundError())


async def handle_unknown_method(request: Request, error: HTTPException) -> JSONResponse:
    response = create_error_response(MethodNotAllowedError())
    response.headers.update(error.headers or {})
    return response


async def handle_outage(request: Request, error: Exception) -> JSONResponse:
    logger.warning("Responding with 503 after %s", describe_exception(error))
    return create_error_response(ServiceUnavailableError())


async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
    response = create_error_response(InternalError())
    # Starlette raises the exception again, and uvicorn then logs it and closes the connection.
    response.headers["Connection"] = "close"
    return response


def add_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(handle_api_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(400)(handle_unparsable_body)
    app.exception_handler(404)(handle_unknown_route)
    app.exception_handler(405)(handle_unknown_method)
    for exception_class in OUTAGE_EXCEPTIONS:
        app.exception_handler(exception_class)(handle_outage)
    app.exception_handler(Exception)(handle_unexpected_error)
