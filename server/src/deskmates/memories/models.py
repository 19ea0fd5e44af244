from typing import Literal
from uuid import UUID

from sqlalchemy import String
from sqlmodel import Field

from deskmates.core.models import EditableRecord, create_sync_indexes

# `approval`: an agent proposed the fact after reading third-party text, and the user approved it.
MemorySource = Literal["user", "agent", "approval"]


class Memory(EditableRecord, table=True):
    __tablename__ = "memories"
    __table_args__ = create_sync_indexes()

    text: str
    # Who wrote the current text, and the `sequence` of the tool call in that agent's thread.
    source: MemorySource = Field(default="user", sa_type=String)
    agent_id: UUID | None = Field(default=None, foreign_key="agents.id", ondelete="SET NULL", index=True)
    message_sequence: int | None = None
