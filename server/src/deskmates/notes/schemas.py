from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from deskmates.core.schemas import SyncedPublic, declare_optional
from deskmates.tools.cards import Card
from deskmates.users.edits import RecordCreate, RecordUpdate

NoteTitle = Annotated[str, StringConstraints(strip_whitespace=True, max_length=500)]
NoteBody = Annotated[str, Field(max_length=200_000)]


class NoteCreate(RecordCreate):
    title: NoteTitle
    body: NoteBody = ""


class NoteUpdate(RecordUpdate):
    title: NoteTitle = declare_optional()
    body: NoteBody = declare_optional()


class NotePublic(SyncedPublic):
    agent_id: UUID | None
    title: str
    body: str
    photo_ids: list[UUID]


class NoteCard(Card):
    kind: Literal["note"] = "note"
    note_id: UUID
    title: str
