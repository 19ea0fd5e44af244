"""Cursor pagination of list routes."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Annotated, Generic, TypeVar
from uuid import UUID

from fastapi import Query
from pydantic import BaseModel, Field
from sqlalchemy import ColumnElement, tuple_
from sqlmodel import col, select

from deskmates.core.database import DatabaseSession
from deskmates.core.errors import InvalidInputError
from deskmates.core.models import OwnedRecord
from deskmates.core.schemas import ApiModel

ItemT = TypeVar("ItemT")
OwnedT = TypeVar("OwnedT", bound=OwnedRecord)

_CURSOR_TIME_FORMAT = "%Y%m%dT%H%M%S.%f"


class PageRequest(BaseModel):
    cursor: str | None = Field(default=None, max_length=200)
    limit: int = Field(default=50, ge=1, le=200)


PageQuery = Annotated[PageRequest, Query()]


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class RecordPage(Generic[ItemT]):
    items: Sequence[ItemT]
    next_cursor: str | None


class InvalidCursorError(InvalidInputError):
    code = "invalid_cursor"

    def __init__(self, cursor: str) -> None:
        super().__init__(f"cursor={cursor!r} was not issued by this route")


def build_page(rows: Sequence[ItemT], limit: int, encode_cursor: Callable[[ItemT], str]) -> RecordPage[ItemT]:
    """Build a page from the result of a query for `limit + 1` rows."""
    return RecordPage(rows[:limit], encode_cursor(rows[limit - 1]) if len(rows) > limit else None)


def parse_integer_cursor(cursor: str, max_value: int) -> int:
    """Return the decimal `cursor`, or raise `InvalidCursorError` unless it is from 0 to `max_value`."""
    # `int` raises `ValueError` for a text of thousands of digits.
    if not cursor.isdecimal() or len(cursor) > len(str(max_value)) or int(cursor) > max_value:
        raise InvalidCursorError(cursor)
    return int(cursor)


def _encode_cursor(record: OwnedRecord) -> str:
    return f"{record.created_at.strftime(_CURSOR_TIME_FORMAT)}_{record.id.hex}"


def _decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        created_at, record_id = cursor.split("_")
        return datetime.strptime(created_at, _CURSOR_TIME_FORMAT).replace(tzinfo=UTC), UUID(record_id)
    except ValueError:
        raise InvalidCursorError(cursor) from None


def list_records(
    session: DatabaseSession,
    model: type[OwnedT],
    user_id: UUID,
    page: PageRequest,
    *conditions: ColumnElement[bool],
) -> RecordPage[OwnedT]:
    """List the user's rows of `model` that meet `conditions`, newest first."""
    created_at, record_id = col(model.created_at), col(model.id)
    statement = select(model).where(model.user_id == user_id, *conditions)
    if page.cursor:
        statement = statement.where(tuple_(created_at, record_id) < _decode_cursor(page.cursor))
    rows = session.exec(statement.order_by(created_at.desc(), record_id.desc()).limit(page.limit + 1)).all()
    return build_page(rows, page.limit, _encode_cursor)
