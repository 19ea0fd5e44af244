from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from deskmates.core.schemas import ApiModel, InputModel, Instant, SyncedPublic, declare_optional
from deskmates.core.timezones import LocalDateTime, TimezoneName
from deskmates.recurrence.rules import RuleText
from deskmates.routines.models import RunState
from deskmates.tools.cards import Card
from deskmates.users.edits import RecordCreate, RecordUpdate

MAX_TITLE_LENGTH = 80

RoutineTitle = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_TITLE_LENGTH)
]
RoutinePrompt = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=4_000)]


class RoutineCreate(RecordCreate):
    agent_id: UUID
    title: RoutineTitle | None = Field(default=None, description="Defaults to the start of the prompt.")
    prompt: RoutinePrompt
    is_pulse: bool = Field(default=False, description="A pulse receives a digest of the user's day.")
    rrule: RuleText
    timezone: TimezoneName | None = Field(default=None, description="Defaults to the user's.")
    starts_at: LocalDateTime | None = Field(default=None, description="Defaults to the current hour.")
    paused: bool = False


class RoutineUpdate(RecordUpdate):
    title: RoutineTitle = declare_optional()
    prompt: RoutinePrompt = declare_optional()
    is_pulse: bool = declare_optional()
    rrule: RuleText = declare_optional()
    timezone: TimezoneName = declare_optional()
    starts_at: LocalDateTime = declare_optional()
    paused: bool = declare_optional()


class RoutinePublic(SyncedPublic):
    agent_id: UUID
    title: str
    prompt: str
    is_pulse: bool
    rrule: str
    timezone: str
    starts_at: LocalDateTime
    next_run_at: datetime | None = Field(description="Null while paused, and after the last occurrence.")
    paused: bool
    pause_error_code: str | None = Field(description="Set if the routine was paused by repeated failures.")
    last_run_at: datetime | None
    last_run_state: RunState | None
    last_result: str | None = Field(description="The start of the latest report, as plain text.")
    last_error_code: str | None


class SchedulePreviewRequest(InputModel):
    rrule: RuleText
    timezone: TimezoneName
    starts_at: LocalDateTime
    occurrence_count: int = Field(default=5, ge=1, le=1_000)
    after: Instant | None = Field(default=None, description="Leaves out occurrences up to this instant.")


class SchedulePreview(ApiModel):
    occurrences: list[datetime]


class RoutineCard(Card):
    kind: Literal["routine"] = "routine"
    routine_id: UUID
    title: str
    next_run_at: datetime | None
