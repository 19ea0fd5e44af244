"""The records whose changes can be undone."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Any

from deskmates.core.database import DatabaseSession
from deskmates.core.errors import InvalidStateError
from deskmates.core.models import EditableRecord
from deskmates.history.models import RecordType, Snapshot
from deskmates.memories.models import Memory
from deskmates.notes.models import Note
from deskmates.reminders.models import Reminder
from deskmates.reminders.service import update_due_time
from deskmates.routines.models import Routine
from deskmates.tasks.models import Task
from deskmates.users.service import get_user


class UndoAgentDeletedError(InvalidStateError):
    code = "undo_agent_deleted"


@dataclass(frozen=True)
class UndoableType:
    model: type[EditableRecord]
    # A later change to one of these fields prevents Undo. The first is the record's title.
    content_fields: tuple[str, ...]
    # Recomputes derived fields, after the values in the snapshot were restored.
    refresh_record: Callable[[DatabaseSession, Any, Snapshot], None] | None = None


def _refresh_note(_session: DatabaseSession, note: Note, restored_values: Snapshot) -> None:
    if "body" in restored_values:
        note.body_revision, note.body_editor_id = note.revision, None


def _refresh_reminder(_session: DatabaseSession, reminder: Reminder, _restored_values: Snapshot) -> None:
    update_due_time(reminder)


def _refresh_routine(session: DatabaseSession, routine: Routine, _restored_values: Snapshot) -> None:
    if routine.agent_id is None:
        raise UndoAgentDeletedError("The routine cannot be restored, because its agent was deleted")
    routine.timezone = get_user(session, routine.user_id).timezone
    next_run_at = routine.build_schedule().find_next_occurrence(session.current_time)
    routine.next_run_at = None if routine.paused else next_run_at
    # A run that was in progress at the deletion reports to the old id.
    if routine in session.new and routine.last_run_state == "running":
        routine.last_run_state = "cancelled"


UNDOABLE_TYPES: dict[RecordType, UndoableType] = {
    "tasks": UndoableType(Task, ("title", "notes", "due", "done")),
    "reminders": UndoableType(Reminder, ("text", "fire_at", "rrule", "state"), _refresh_reminder),
    "notes": UndoableType(Note, ("title", "body", "photo_ids"), _refresh_note),
    "routines": UndoableType(
        Routine, ("title", "prompt", "is_pulse", "rrule", "starts_at", "paused"), _refresh_routine
    ),
    "memories": UndoableType(Memory, ("text",)),
}
