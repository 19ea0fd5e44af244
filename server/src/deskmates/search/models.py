from datetime import datetime
from typing import Any, Literal, get_args
from uuid import UUID

from sqlalchemy import BigInteger, Index, Integer, String, text
from sqlmodel import Field, SQLModel

SearchKind = Literal["message", "note", "task", "reminder", "memory", "file"]

# SQLite generates ids only for a primary key whose type is exactly INTEGER.
_ROW_ID_TYPE = BigInteger().with_variant(Integer(), "sqlite")


def _declare_reference(table_name: str) -> Any:
    return Field(default=None, foreign_key=f"{table_name}.id", ondelete="CASCADE")


def _create_sparse_index(column_name: str) -> Index:
    has_value = text(f"{column_name} IS NOT NULL")
    return Index(None, column_name, sqlite_where=has_value, postgresql_where=has_value)


class SearchPartition(SQLModel, table=True):
    """One user's share of the index. Their terms start with its `id`, so a query reads no other user's."""

    __tablename__ = "search_partitions"

    id: int = Field(default=None, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", unique=True)
    # Every change up to this revision of the user is indexed.
    revision: int = 0


class SearchDocument(SQLModel, table=True):
    """The terms of one record. The column `<kind>_id` refers to it, so both are deleted together."""

    __tablename__ = "search_documents"
    __table_args__ = (
        Index(None, "user_id"),
        *(_create_sparse_index(f"{kind}_id") for kind in get_args(SearchKind)),
    )

    # Grows with each indexed change, so it orders results by recency.
    id: int = Field(default=None, primary_key=True, sa_type=_ROW_ID_TYPE)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    kind: SearchKind = Field(sa_type=String)
    terms: str

    message_id: UUID | None = _declare_reference("messages")
    note_id: UUID | None = _declare_reference("notes")
    task_id: UUID | None = _declare_reference("tasks")
    reminder_id: UUID | None = _declare_reference("reminders")
    memory_id: UUID | None = _declare_reference("memories")
    file_id: UUID | None = _declare_reference("attachments")


class SearchFile(SQLModel, table=True):
    """The searchable text of an attachment. It takes a revision when created and when its text arrives."""

    __tablename__ = "search_files"
    __table_args__ = (Index(None, "user_id", "revision"), _create_sparse_index("extraction_due_at"))

    id: UUID = Field(foreign_key="attachments.id", ondelete="CASCADE", primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    revision: int
    created_at: datetime
    file_name: str
    # Null once the text is stored, or extraction was given up.
    extraction_due_at: datetime | None
    attempt_count: int = 0
    text: str = ""
