from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import DateTime, String
from sqlmodel import Field

from deskmates.core.models import EditableRecord, create_sync_indexes
from deskmates.recurrence.schedule import Schedule

RunState = Literal["running", "reported", "nothing_to_report", "approval_requested", "failed", "cancelled"]


class Routine(EditableRecord, table=True):
    __tablename__ = "routines"
    __table_args__ = create_sync_indexes()

    agent_id: UUID = Field(foreign_key="agents.id", ondelete="CASCADE", index=True)
    title: str
    prompt: str
    is_pulse: bool = False
    rrule: str
    timezone: str
    # The local time from which `rrule` counts.
    starts_at: datetime = Field(sa_type=DateTime)
    # Null while paused, and after the rule's last occurrence.
    next_run_at: datetime | None = Field(default=None, index=True)
    paused: bool = False
    pause_error_code: str | None = None
    consecutive_failure_count: int = 0

    # Inherited from the turns that wrote the routine, and passed on to each run.
    requires_confirmation: bool = False
    has_untrusted_content: bool = False

    last_run_at: datetime | None = None
    last_run_state: RunState | None = Field(default=None, sa_type=String)
    last_result: str | None = None
    last_error_code: str | None = None

    def build_schedule(self) -> Schedule:
        return Schedule(self.rrule, self.starts_at, self.timezone)
