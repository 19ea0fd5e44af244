from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from deskmates.core.schemas import Instant, SyncedPublic, declare_optional
from deskmates.tools.cards import Card
from deskmates.users.edits import RecordCreate, RecordUpdate

TaskTitle = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=500)]
TaskNotes = Annotated[str, Field(max_length=10_000)]


class TaskCreate(RecordCreate):
    agent_id: UUID | None = None
    title: TaskTitle
    notes: TaskNotes | None = None
    due: Instant | None = None
    done: bool = False


class TaskUpdate(RecordUpdate):
    title: TaskTitle = declare_optional()
    notes: TaskNotes | None = declare_optional()
    due: Instant | None = declare_optional()
    done: bool = declare_optional()


class TaskPublic(SyncedPublic):
    agent_id: UUID | None
    title: str
    notes: str | None
    due: datetime | None
    done: bool


class TaskCard(Card):
    kind: Literal["task"] = "task"
    task_id: UUID
    title: str
    due: datetime | None
