from uuid import UUID

from deskmates.core.database import DatabaseSession
from deskmates.notes.models import Note
from deskmates.notes.schemas import NoteCreate, NoteUpdate
from deskmates.users.edits import create_editable_record, merge_changes
from deskmates.users.records import delete_record, get_record


def create_note(
    session: DatabaseSession, user_id: UUID, payload: NoteCreate, agent_id: UUID | None = None
) -> Note:
    return create_editable_record(session, Note, user_id, payload, agent_id=agent_id)


def update_note(session: DatabaseSession, user_id: UUID, note_id: UUID, patch: NoteUpdate) -> Note:
    note = get_record(session, Note, user_id, note_id)
    merge_changes(session, note, patch.get_changes(), patch.updated_at)
    return note


def delete_note(session: DatabaseSession, user_id: UUID, note_id: UUID) -> Note:
    note = get_record(session, Note, user_id, note_id)
    delete_record(session, note)
    return note
