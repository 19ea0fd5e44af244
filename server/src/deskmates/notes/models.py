from uuid import UUID

from sqlalchemy import JSON
from sqlmodel import Field

from deskmates.core.models import EditableRecord, create_sync_indexes


class Note(EditableRecord, table=True):
    __tablename__ = "notes"
    __table_args__ = create_sync_indexes()

    agent_id: UUID | None = Field(default=None, foreign_key="agents.id", ondelete="SET NULL", index=True)
    title: str
    body: str
    # The revision at which the body last changed, and the `editor_id` of that patch.
    body_revision: int = 0
    body_editor_id: UUID | None = None
    photo_ids: list[str] = Field(default_factory=list, sa_type=JSON)
