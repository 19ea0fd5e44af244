"""Where the text of each kind of result is stored."""

from dataclasses import dataclass, field
from datetime import datetime
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, func, literal, null, select, true
from sqlmodel import col

from deskmates.core.database import DatabaseSession
from deskmates.core.models import SyncedRecord
from deskmates.memories.models import Memory
from deskmates.messages.models import Message, MessageRole
from deskmates.notes.models import Note
from deskmates.reminders.models import Reminder
from deskmates.search.models import SearchDocument, SearchFile, SearchKind
from deskmates.tasks.models import Task


class SourceRow(NamedTuple):
    kind: SearchKind
    id: UUID
    revision: int
    created_at: datetime
    title: str
    body: str
    # Set only for a message.
    agent_id: UUID | None = None
    sequence: int | None = None
    role: MessageRole | None = None


@dataclass(frozen=True)
class Source:
    kind: SearchKind
    model: type[SyncedRecord] | type[SearchFile]
    title: Any = field(default_factory=null)
    body: Any = field(default_factory=null)
    extra_columns: tuple[Any, ...] = ()
    is_searchable: ColumnElement[bool] = field(default_factory=true)

    @property
    def reference_column(self) -> Any:
        return getattr(SearchDocument, f"{self.kind}_id")

    def list_rows(
        self, session: DatabaseSession, *conditions: Any, row_limit: int | None = None
    ) -> list[SourceRow]:
        """List the searchable rows that meet `conditions`, in the order of their revisions."""
        statement = select(
            col(self.model.id),
            col(self.model.revision),
            col(self.model.created_at),
            func.coalesce(self.title, literal("")),
            func.coalesce(self.body, literal("")),
            *self.extra_columns,
        ).where(self.is_searchable, *conditions)
        rows = session.connection().execute(statement.order_by(col(self.model.revision)).limit(row_limit))
        return [SourceRow(self.kind, *row) for row in rows]


SOURCES = {
    source.kind: source
    for source in (
        Source(
            "message",
            Message,
            body=Message.text,
            extra_columns=(Message.agent_id, Message.sequence, Message.role),
            is_searchable=col(Message.tool_call).is_(None) & (col(Message.text) != ""),
        ),
        Source("note", Note, title=Note.title, body=Note.body),
        Source("task", Task, title=Task.title, body=Task.notes),
        Source("reminder", Reminder, body=Reminder.text),
        Source("memory", Memory, body=Memory.text),
        Source("file", SearchFile, title=SearchFile.file_name, body=SearchFile.text),
    )
}
