from datetime import datetime
from uuid import UUID

from sqlmodel import Field

from deskmates.core.models import EditableRecord, create_sync_indexes


class Task(EditableRecord, table=True):
    __tablename__ = "tasks"
    __table_args__ = create_sync_indexes()

    agent_id: UUID | None = Field(default=None, foreign_key="agents.id", ondelete="SET NULL", index=True)
    title: str
    notes: str | None = None
    due: datetime | None = None
    done: bool = False
