"""Observes which record a tool changes, through the events of its transaction's session."""

from dataclasses import dataclass

from pydantic_core import to_jsonable_python
from sqlalchemy import event

from deskmates.core.database import DatabaseSession
from deskmates.core.models import EditableRecord
from deskmates.history.models import RecordType, Snapshot
from deskmates.history.record_types import UNDOABLE_TYPES
from deskmates.turns.tool_calls import DatabaseToolStarting

_SESSION_KEY = "observed_records"
_SYNC_FIELDS = {"id", "user_id", "revision", "updated_at", "field_timestamps"}
_RECORD_TYPES_BY_MODEL = {undoable.model: record_type for record_type, undoable in UNDOABLE_TYPES.items()}


@dataclass(frozen=True)
class RecordChange:
    record_type: RecordType
    record: EditableRecord
    before: Snapshot | None
    after: Snapshot | None


def take_snapshot(record: EditableRecord) -> Snapshot:
    field_names = type(record).model_fields.keys() - _SYNC_FIELDS
    return {name: to_jsonable_python(getattr(record, name)) for name in sorted(field_names)}


def observe_records(session: DatabaseSession, change: DatabaseToolStarting) -> None:
    """Keep the state in which the tool loads or adds each undoable record."""
    if change.tool.effect == "read":
        return
    observed_records = session.info[_SESSION_KEY] = []

    @event.listens_for(session, "loaded_as_persistent")
    def observe_loaded_record(_session: object, record: EditableRecord) -> None:
        if type(record) in _RECORD_TYPES_BY_MODEL:
            observed_records.append((record, take_snapshot(record)))

    @event.listens_for(session, "transient_to_pending")
    def observe_added_record(_session: object, record: EditableRecord) -> None:
        if type(record) in _RECORD_TYPES_BY_MODEL:
            observed_records.append((record, None))


def find_record_change(session: DatabaseSession) -> RecordChange | None:
    """Return the change of this transaction's tool, if it changed exactly one undoable record."""
    changes = []
    for record, before in session.info.pop(_SESSION_KEY, []):
        is_deleted = record in session.deleted or record not in session
        after = None if is_deleted else take_snapshot(record)
        if before != after:
            changes.append(RecordChange(_RECORD_TYPES_BY_MODEL[type(record)], record, before, after))
    return changes[0] if len(changes) == 1 else None
