"""Returns a record to its state before an action."""

from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlmodel import select

from deskmates.agents.models import Agent
from deskmates.core.database import DatabaseSession
from deskmates.core.errors import InvalidStateError
from deskmates.core.models import EditableRecord
from deskmates.history.models import Action, Snapshot
from deskmates.history.record_types import UNDOABLE_TYPES, UndoableType
from deskmates.history.snapshots import take_snapshot
from deskmates.messages.models import Message
from deskmates.users.edits import merge_changes
from deskmates.users.limits import check_record_limit
from deskmates.users.records import delete_record, find_record, get_record, save_record


class UndoUnavailableError(InvalidStateError):
    code = "undo_unavailable"


class UndoRecordChangedError(InvalidStateError):
    code = "undo_record_changed"


class UndoRecordDeletedError(InvalidStateError):
    code = "undo_record_deleted"


def _get_unchanged_record(session: DatabaseSession, undoable: UndoableType, action: Action) -> EditableRecord:
    """Compare content and not revisions, so that undoing a later action makes this one undoable again."""
    assert action.record_id is not None and action.snapshot_after is not None
    record = find_record(session, undoable.model, action.user_id, action.record_id)
    if record is None:
        raise UndoRecordDeletedError(f"id={action.record_id} was deleted from {action.record_type} since")
    snapshot = take_snapshot(record)
    if changed_fields := [
        name for name in undoable.content_fields if snapshot[name] != action.snapshot_after[name]
    ]:
        raise UndoRecordChangedError(f"The fields {changed_fields} of id={record.id} have changed since")
    return record


def _restore_values(
    session: DatabaseSession, undoable: UndoableType, record: EditableRecord, snapshot: Snapshot
) -> None:
    values: dict[str, Any] = {
        name: TypeAdapter(field.rebuild_annotation()).validate_python(snapshot[name])
        for name, field in undoable.model.model_fields.items()
        if name in snapshot
    }
    if values.get("agent_id") and not find_record(session, Agent, record.user_id, values["agent_id"]):
        values["agent_id"] = None
    merge_changes(session, record, values, None)
    if undoable.refresh_record:
        undoable.refresh_record(session, record, snapshot)


def _redirect_references(session: DatabaseSession, action: Action, record_id: UUID) -> None:
    """Point the actions on `action`'s record, and the cards of their messages, to `record_id`."""
    previous_id = str(action.record_id)
    statement = select(Action).filter_by(user_id=action.user_id, record_id=action.record_id)
    for related_action in session.exec(statement).all():
        related_action.record_id = record_id
        if message := session.get(Message, related_action.id):
            message.cards = [
                {key: str(record_id) if value == previous_id else value for key, value in card.items()}
                for card in message.cards
            ]
            save_record(session, message)


def _revert_change(session: DatabaseSession, undoable: UndoableType, action: Action) -> None:
    before, after = action.snapshot_before, action.snapshot_after
    if before is None:
        delete_record(session, _get_unchanged_record(session, undoable, action))
    elif after is None:
        check_record_limit(session, undoable.model, action.user_id)
        # A tombstone wins over every later write to its id, so the record returns under a new one.
        record = undoable.model(user_id=action.user_id, created_at=session.current_time)
        _restore_values(session, undoable, record, before)
        _redirect_references(session, action, record.id)
    else:
        previous_values = {name: value for name, value in before.items() if value != after[name]}
        _restore_values(session, undoable, _get_unchanged_record(session, undoable, action), previous_values)


def undo_action(session: DatabaseSession, user_id: UUID, action_id: UUID) -> Action:
    """Revert the action's change. Repeating the request changes nothing."""
    action = get_record(session, Action, user_id, action_id)
    if action.record_type is None:
        raise UndoUnavailableError(f"action_id={action_id} with tool={action.tool_name} changed no record")
    if action.undo_state == "undone":
        return action
    _revert_change(session, UNDOABLE_TYPES[action.record_type], action)
    action.undo_state = "undone"
    if message := session.get(Message, action.id):
        message.undo_state = action.undo_state
        save_record(session, message)
    return action
