"""Errors with a stable code, shared by HTTP responses, socket events and tool results."""

from collections.abc import Iterable, Mapping
from typing import Any

import structlog

from deskmates.core.schemas import ErrorResponse

logger = structlog.get_logger()


class DeskmatesError(Exception):
    """Base class. The message is sent to the client, so it must hold no secret."""

    code = "internal_error"
    status_code = 500

    def to_response(self) -> ErrorResponse:
        return ErrorResponse(code=self.code, message=str(self))


class NotFoundError(DeskmatesError):
    code = "not_found"
    status_code = 404


class InvalidInputError(DeskmatesError):
    code = "invalid_input"
    status_code = 422


class InvalidStateError(DeskmatesError):
    code = "invalid_state"
    status_code = 409


def format_validation_errors(details: Iterable[Mapping[str, Any]]) -> str:
    """Name each invalid field and its problem, without its value."""
    return "; ".join(f"{'.'.join(map(str, detail['loc'])) or 'input'}: {detail['msg']}" for detail in details)


def convert_exception(exception: Exception) -> DeskmatesError:
    """Return a coded error as it is; log any other exception and hide its text from the client."""
    if isinstance(exception, DeskmatesError):
        return exception
    logger.error("unexpected_exception", exc_info=exception)
    return DeskmatesError(f"Unexpected {type(exception).__name__}; see the server log")
