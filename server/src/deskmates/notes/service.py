from collections.abc import Sequence
from uuid import UUID, uuid5

from deskmates.attachments.formats import IMAGE_MIMES
from deskmates.attachments.service import get_attachments
from deskmates.core.database import DatabaseSession
from deskmates.core.errors import InvalidInputError
from deskmates.core.localization import LocalizedText
from deskmates.notes.models import Note
from deskmates.notes.schemas import MAX_TITLE_LENGTH, NoteCreate, NoteUpdate
from deskmates.users.edits import (
    create_editable_record,
    find_created_record,
    is_record_deleted,
    merge_changes,
)
from deskmates.users.records import delete_record, get_record
from deskmates.users.service import get_user

COPY_LABEL = LocalizedText(en="(other version)", es="(otra versión)", zh="（另一版本）")


def _check_photos(session: DatabaseSession, user_id: UUID, photo_ids: Sequence[UUID]) -> None:
    for attachment in get_attachments(session, user_id, photo_ids):
        if attachment.mime not in IMAGE_MIMES:
            raise InvalidInputError(
                f"photoIds: id={attachment.id} has mime={attachment.mime}, not an image type"
            )


def create_note(
    session: DatabaseSession, user_id: UUID, payload: NoteCreate, agent_id: UUID | None = None
) -> Note:
    if existing_note := find_created_record(session, Note, user_id, payload.id):
        return existing_note
    _check_photos(session, user_id, payload.photo_ids)
    return create_editable_record(session, Note, user_id, payload, agent_id=agent_id)


def _save_losing_body(session: DatabaseSession, user_id: UUID, note_id: UUID, title: str, body: str) -> None:
    # The id depends on the body, so a patch that is sent again makes no second copy.
    copy_id = uuid5(note_id, body)
    if body.strip() and not is_record_deleted(session, Note, user_id, copy_id):
        label = COPY_LABEL.format(get_user(session, user_id).language)
        copy_title = f"{title[: MAX_TITLE_LENGTH - len(label) - 1]} {label}"
        create_note(session, user_id, NoteCreate(id=copy_id, title=copy_title, body=body))


def update_note(session: DatabaseSession, user_id: UUID, note_id: UUID, patch: NoteUpdate) -> Note:
    """Merge `patch`. If the body was edited concurrently, the version that loses becomes a new note."""
    note = get_record(session, Note, user_id, note_id)
    # A photo that the note already has may have been deleted from the user's files since.
    _check_photos(
        session,
        user_id,
        [photo_id for photo_id in patch.photo_ids or [] if str(photo_id) not in note.photo_ids],
    )
    changes = patch.get_changes()
    base_revision, editor_id = changes.pop("base_revision", None), changes.pop("editor_id", None)
    is_same_editor = editor_id is not None and editor_id == note.body_editor_id
    is_concurrent = base_revision is not None and base_revision < note.body_revision and not is_same_editor

    previous_body = note.body
    merge_changes(session, note, changes, patch.updated_at)
    if note.body != previous_body:
        note.body_revision, note.body_editor_id = note.revision, editor_id
        if is_concurrent:
            _save_losing_body(session, user_id, note_id, note.title, previous_body)
    elif base_revision is not None and changes.get("body", note.body) != note.body:
        _save_losing_body(session, user_id, note_id, note.title, patch.body)
    return note


def apply_device_patch(
    session: DatabaseSession, user_id: UUID, note_id: UUID, patch: NoteUpdate
) -> Note | None:
    """Like `update_note`, but for a deleted note keep the patch's body as a new note and return None."""
    if patch.base_revision is not None and patch.body and is_record_deleted(session, Note, user_id, note_id):
        title = patch.title or patch.body.strip().partition("\n")[0][:80]
        _save_losing_body(session, user_id, note_id, title, patch.body)
        return None
    return update_note(session, user_id, note_id, patch)


def delete_note(session: DatabaseSession, user_id: UUID, note_id: UUID) -> Note:
    note = get_record(session, Note, user_id, note_id)
    delete_record(session, note)
    return note
