from typing import Annotated, Literal
from uuid import UUID

from pydantic import StringConstraints

from deskmates.core.schemas import SyncedPublic, declare_optional
from deskmates.memories.models import MemorySource
from deskmates.tools.cards import Card
from deskmates.users.edits import RecordCreate, RecordUpdate

MemoryText = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=500)]


class MemoryCreate(RecordCreate):
    text: MemoryText


class MemoryUpdate(RecordUpdate):
    text: MemoryText = declare_optional()


class MemoryPublic(SyncedPublic):
    text: str
    source: MemorySource
    agent_id: UUID | None
    message_sequence: int | None


class MemoryCard(Card):
    kind: Literal["memory"] = "memory"
    memory_id: UUID
    text: str
