"""Idempotent creation and last-write-wins merging of records that devices edit offline."""

from collections.abc import Mapping
from datetime import UTC, datetime
from typing import Any, TypeVar
from uuid import UUID, uuid4

from pydantic import Field

from deskmates.core.database import DatabaseSession
from deskmates.core.errors import DeskmatesError
from deskmates.core.models import EditableRecord, SyncedRecord
from deskmates.core.schemas import InputModel, Instant, PatchModel
from deskmates.users.limits import check_record_limit
from deskmates.users.models import Tombstone
from deskmates.users.records import get_record, save_record
from deskmates.users.service import get_user

SyncedT = TypeVar("SyncedT", bound=SyncedRecord)
EditableT = TypeVar("EditableT", bound=EditableRecord)


class RecordDeletedError(DeskmatesError):
    code = "record_deleted"
    status_code = 410


class RecordCreate(InputModel):
    id: UUID = Field(default_factory=uuid4, description="A repeated id returns the existing record.")
    updated_at: Instant | None = None


class RecordUpdate(PatchModel):
    updated_at: Instant | None = Field(default=None, description="When the edit was made; defaults to now.")


def is_record_deleted(
    session: DatabaseSession, model: type[SyncedRecord], user_id: UUID, record_id: UUID
) -> bool:
    get_user(session, user_id)
    return session.get(Tombstone, (user_id, model.__tablename__, record_id)) is not None


def find_created_record(
    session: DatabaseSession, model: type[SyncedT], user_id: UUID, record_id: UUID
) -> SyncedT | None:
    """Return the record that an earlier request created with the client-chosen `record_id`."""
    if is_record_deleted(session, model, user_id, record_id):
        raise RecordDeletedError(f"id={record_id} was deleted from {model.__tablename__}")
    if session.get(model, record_id) is None:
        return None
    return get_record(session, model, user_id, record_id)


def clamp_edit_time(session: DatabaseSession, updated_at: datetime | None) -> datetime:
    return min(updated_at or session.current_time, session.current_time)


def create_editable_record(
    session: DatabaseSession,
    model: type[EditableT],
    user_id: UUID,
    payload: RecordCreate,
    **extra_values: Any,
) -> EditableT:
    """Create a record from `payload` and `extra_values`, once for each `payload.id`."""
    if existing_record := find_created_record(session, model, user_id, payload.id):
        return existing_record
    check_record_limit(session, model, user_id)
    values = payload.model_dump(by_alias=False, exclude={"id", "updated_at"}) | extra_values
    record = model(id=payload.id, user_id=user_id, created_at=session.current_time)
    merge_changes(session, record, values, payload.updated_at)
    return record


def merge_changes(
    session: DatabaseSession, record: EditableRecord, changes: Mapping[str, Any], updated_at: datetime | None
) -> None:
    """Apply each of `changes` unless its field was edited after `updated_at`, and save the record."""
    edit_timestamp = clamp_edit_time(session, updated_at).timestamp()
    field_timestamps = dict(record.field_timestamps)
    for field_name, value in changes.items():
        if edit_timestamp >= field_timestamps.get(field_name, edit_timestamp):
            setattr(record, field_name, value)
            field_timestamps[field_name] = edit_timestamp
    record.field_timestamps = field_timestamps
    save_record(session, record)
    record.updated_at = datetime.fromtimestamp(max(field_timestamps.values()), UTC)
