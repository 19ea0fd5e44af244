from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import DateTime, String
from sqlmodel import Field

from deskmates.core.models import EditableRecord, create_sync_indexes

ReminderState = Literal["scheduled", "fired", "snoozed", "cancelled"]

UPCOMING_STATES: tuple[ReminderState, ...] = ("scheduled", "snoozed")


class Reminder(EditableRecord, table=True):
    __tablename__ = "reminders"
    __table_args__ = create_sync_indexes()

    agent_id: UUID | None = Field(default=None, foreign_key="agents.id", ondelete="SET NULL", index=True)
    text: str
    fire_at: datetime
    rrule: str | None = None
    # The local time from which `rrule` counts. A snooze leaves it unchanged.
    starts_at: datetime | None = Field(default=None, sa_type=DateTime)
    state: ReminderState = Field(default="scheduled", sa_type=String)
    # `fire_at` while the reminder is upcoming, and otherwise null.
    due_at: datetime | None = Field(default=None, index=True)
    # The `fire_at` of the latest occurrence that was delivered.
    last_fired_at: datetime | None = None
