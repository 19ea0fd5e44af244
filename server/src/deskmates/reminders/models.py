from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import String
from sqlmodel import Field

from deskmates.core.models import EditableRecord, create_sync_indexes

ReminderState = Literal["scheduled", "fired", "snoozed", "cancelled"]


class Reminder(EditableRecord, table=True):
    __tablename__ = "reminders"
    __table_args__ = create_sync_indexes()

    agent_id: UUID | None = Field(default=None, foreign_key="agents.id", ondelete="SET NULL", index=True)
    text: str
    fire_at: datetime
    rrule: str | None = None
    state: ReminderState = Field(default="scheduled", sa_type=String)
