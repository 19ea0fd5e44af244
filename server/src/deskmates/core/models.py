"""Base classes of database tables."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import JSON, Index
from sqlmodel import Field, SQLModel

# Alembic can only alter a SQLite constraint that has a name.
SQLModel.metadata.naming_convention = {
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s",
    "pk": "pk_%(table_name)s",
}


class Record(SQLModel):
    id: UUID = Field(default_factory=uuid4, primary_key=True)
    created_at: datetime


class OwnedRecord(Record):
    """A row that belongs to one user and is deleted with the account."""

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")


class SyncedRecord(OwnedRecord):
    """A row that devices cache. Write it with `users.records.save_record`."""

    revision: int = 0
    updated_at: datetime = Field(default=None, nullable=False)


class EditableRecord(SyncedRecord):
    """A row that devices edit offline. Each field keeps the POSIX timestamp of its last edit."""

    field_timestamps: dict[str, float] = Field(default_factory=dict, sa_type=JSON)


def create_sync_indexes() -> tuple[Index, Index]:
    """Create the indexes that `GET /sync` and list routes need on a `SyncedRecord` table."""
    return Index(None, "user_id", "revision"), Index(None, "user_id", "created_at", "id")
