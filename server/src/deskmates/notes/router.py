from uuid import UUID

from fastapi import APIRouter

from deskmates.core.errors import NotFoundError
from deskmates.core.pagination import Page, PageQuery, RecordPage, list_records
from deskmates.core.resources import DatabaseDependency
from deskmates.notes import service
from deskmates.notes.models import Note
from deskmates.notes.schemas import NoteCreate, NotePublic, NoteUpdate
from deskmates.users.sessions import CurrentUserId

router = APIRouter(prefix="/notes", tags=["notes"])


@router.get("", response_model=Page[NotePublic])
async def list_notes(
    database: DatabaseDependency, user_id: CurrentUserId, page: PageQuery
) -> RecordPage[Note]:
    return await database.run_query(list_records, Note, user_id, page)


@router.post("", response_model=NotePublic, status_code=201)
async def create_note(database: DatabaseDependency, user_id: CurrentUserId, payload: NoteCreate) -> Note:
    return await database.run_transaction(service.create_note, user_id, payload)


@router.patch("/{note_id}", response_model=NotePublic)
async def update_note(
    database: DatabaseDependency, user_id: CurrentUserId, note_id: UUID, patch: NoteUpdate
) -> Note:
    note = await database.run_transaction(service.apply_device_patch, user_id, note_id, patch)
    if note is None:
        raise NotFoundError(f"id={note_id} was deleted from notes; the body was kept as a new note")
    return note


@router.delete("/{note_id}", status_code=204)
async def delete_note(database: DatabaseDependency, user_id: CurrentUserId, note_id: UUID) -> None:
    await database.run_transaction(service.delete_note, user_id, note_id)
