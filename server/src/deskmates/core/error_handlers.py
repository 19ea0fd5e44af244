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


async def _render_exception(_request: Request, exception: Exception) -> JSONResponse:
    if isinstance(exception, HTTPException):
        body = {"code": HTTPStatus(exception.status_code).name.lower(), "message": exception.detail}
        return JSONResponse(body, exception.status_code, exception.headers)
    if isinstance(exception, RequestValidationError):
        exception = InvalidInputError(format_validation_errors(exception.errors()))
    error = convert_exception(exception)
    return JSONResponse(error.to_response().model_dump(), error.status_code)


def register_error_handlers(app: FastAPI) -> None:
    for exception_type in (DeskmatesError, HTTPException, RequestValidationError, Exception):
        app.add_exception_handler(exception_type, _render_exception)
