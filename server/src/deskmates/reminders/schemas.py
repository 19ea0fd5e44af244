from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from deskmates.core.schemas import Instant, SyncedPublic, declare_optional
from deskmates.recurrence.rules import RuleText
from deskmates.reminders.models import ReminderState
from deskmates.tools.cards import Card
from deskmates.users.edits import RecordCreate, RecordUpdate

ReminderText = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=1_000)]


class ReminderCreate(RecordCreate):
    text: ReminderText
    fire_at: Instant
    rrule: RuleText | None = None


class ReminderUpdate(RecordUpdate):
    text: ReminderText = declare_optional()
    fire_at: Instant = declare_optional("With state=snoozed this moves one occurrence, and otherwise all.")
    rrule: RuleText | None = declare_optional()
    state: ReminderState = declare_optional()


class ReminderPublic(SyncedPublic):
    agent_id: UUID | None
    text: str
    fire_at: datetime
    rrule: str | None
    state: ReminderState
    last_fired_at: datetime | None = Field(description="The fireAt of the latest delivered occurrence.")


class ReminderCard(Card):
    kind: Literal["reminder"] = "reminder"
    reminder_id: UUID
    text: str
    fire_at: datetime
    timezone: str
