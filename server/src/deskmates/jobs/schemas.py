from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import Field

from deskmates.core.events import SocketEvent
from deskmates.core.schemas import SyncedPublic
from deskmates.jobs.models import JobState, JobType


class JobPublic(SyncedPublic):
    agent_id: UUID | None
    type: JobType
    state: JobState
    title: str
    summary: str | None
    result: dict[str, Any] | None
    error: str | None
    error_code: str | None
    due_at: datetime | None = Field(description="When a queued job next runs.")
    started_at: datetime | None = Field(description="When the latest run started.")
    ended_at: datetime | None


class JobUpdateEvent(SocketEvent):
    event_name = "job:update"

    job: JobPublic
