from datetime import datetime
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import JSON, Index, String
from sqlmodel import Field

from deskmates.core.leases import LeasedRecord
from deskmates.core.models import SyncedRecord, create_sync_indexes

JobType = Literal["handoff", "monitor", "browse", "doc", "image"]
JobState = Literal["queued", "running", "succeeded", "failed", "cancelled"]


class Job(SyncedRecord, LeasedRecord, table=True):
    __tablename__ = "jobs"
    __table_args__ = (*create_sync_indexes(), Index(None, "state", "type", "due_at"))

    agent_id: UUID | None = Field(default=None, foreign_key="agents.id", ondelete="SET NULL", index=True)
    type: JobType = Field(sa_type=String)
    state: JobState = Field(default="queued", sa_type=String)
    title: str
    input: dict[str, Any] = Field(default_factory=dict, sa_type=JSON)
    result: dict[str, Any] | None = Field(default=None, sa_type=JSON(none_as_null=True))
    # One line for the user: the progress of an unfinished job, or its outcome.
    summary: str | None = None
    error: str | None = None
    error_code: str | None = None
    interruption_count: int = 0
    due_at: datetime | None = None
    started_at: datetime | None = None
    ended_at: datetime | None = None
