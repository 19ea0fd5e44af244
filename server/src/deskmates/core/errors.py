"""Errors with a stable code, shared by HTTP responses, socket events and tool results."""

import errno
import sqlite3
from collections.abc import Iterable, Mapping
from typing import Any

import structlog
from sqlalchemy.exc import OperationalError

from deskmates.core.schemas import ErrorResponse

logger = structlog.get_logger()

POSTGRESQL_DISK_FULL_STATE = "53100"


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


class StorageFullError(DeskmatesError):
    code = "storage_full"
    status_code = 507


class DatabaseUnavailableError(DeskmatesError):
    code = "database_unavailable"
    status_code = 503


def _is_disk_full(exception: BaseException | None) -> bool:
    return (
        getattr(exception, "errno", None) in (errno.ENOSPC, errno.EDQUOT)
        or getattr(exception, "sqlite_errorcode", None) == sqlite3.SQLITE_FULL
        or getattr(exception, "sqlstate", None) == POSTGRESQL_DISK_FULL_STATE
    )


def format_validation_errors(details: Iterable[Mapping[str, Any]]) -> str:
    """Name each invalid field and its problem, without its value."""
    return "; ".join(f"{'.'.join(map(str, detail['loc'])) or 'input'}: {detail['msg']}" for detail in details)


def convert_exception(exception: Exception) -> DeskmatesError:
    """Return a coded error as it is; log any other exception and hide its text from the client."""
    if isinstance(exception, DeskmatesError):
        return exception
    logger.error("unexpected_exception", exc_info=exception)
    if _is_disk_full(exception.orig if isinstance(exception, OperationalError) else exception):
        return StorageFullError("The server's disk is full; nothing was stored")
    if isinstance(exception, OperationalError):
        return DatabaseUnavailableError("The database is unavailable; retry the request")
    return DeskmatesError(f"Unexpected {type(exception).__name__}; see the server log")
