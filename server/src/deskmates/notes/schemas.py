from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, PlainSerializer, StringConstraints

from deskmates.core.schemas import SyncedPublic, declare_optional
from deskmates.tools.cards import Card
from deskmates.users.edits import RecordCreate, RecordUpdate

MAX_TITLE_LENGTH = 500

NoteTitle = Annotated[str, StringConstraints(strip_whitespace=True, max_length=MAX_TITLE_LENGTH)]
NoteBody = Annotated[str, Field(max_length=200_000)]
PhotoIds = Annotated[list[Annotated[UUID, PlainSerializer(str)]], Field(max_length=50)]


class NoteCreate(RecordCreate):
    title: NoteTitle
    body: NoteBody = ""
    photo_ids: PhotoIds = []


class NoteUpdate(RecordUpdate):
    title: NoteTitle = declare_optional()
    body: NoteBody = declare_optional()
    photo_ids: PhotoIds = declare_optional()
    base_revision: int | None = Field(
        default=None,
        description="The revision that was edited. With it, a body that loses to a concurrent edit "
        "or to a deletion is kept as a new note.",
    )
    editor_id: UUID | None = Field(
        default=None, description="Consecutive patches with the same value do not conflict with each other."
    )


class NotePublic(SyncedPublic):
    agent_id: UUID | None
    title: str
    body: str
    photo_ids: list[UUID]


class NoteCard(Card):
    kind: Literal["note"] = "note"
    note_id: UUID
    title: str
