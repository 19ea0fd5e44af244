"""Translation of exceptions into `{code, message}` HTTP responses."""

from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from deskmates.core.errors import (
    DeskmatesError,
    InvalidInputError,
    convert_exception,
    format_validation_errors,
)

CODE_BY_STATUS = {400: "invalid_input", 413: "body_too_large"}


def render_exception(exception: Exception) -> JSONResponse:
    if isinstance(exception, HTTPException):
        code = CODE_BY_STATUS.get(exception.status_code) or HTTPStatus(exception.status_code).name.lower()
        body = {"code": code, "message": exception.detail}
        return JSONResponse(body, exception.status_code, exception.headers)
    if isinstance(exception, RequestValidationError):
        exception = InvalidInputError(format_validation_errors(exception.errors()))
    error = convert_exception(exception)
    return JSONResponse(error.to_response().model_dump(), error.status_code)


async def _handle_exception(_request: Request, exception: Exception) -> JSONResponse:
    return render_exception(exception)


def register_error_handlers(app: FastAPI) -> None:
    """Handle the expected exceptions. `RequestLogMiddleware` renders all others."""
    for exception_type in (DeskmatesError, HTTPException, RequestValidationError):
        app.add_exception_handler(exception_type, _handle_exception)
