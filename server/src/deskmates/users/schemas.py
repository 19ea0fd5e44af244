from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import StringConstraints, model_validator

from deskmates.core.events import SocketEvent
from deskmates.core.localization import Language
from deskmates.core.schemas import ApiModel, PatchModel, declare_optional
from deskmates.core.timezones import TimezoneName
from deskmates.users.models import Tier

Region = Annotated[str, StringConstraints(pattern=r"^[A-Za-z]{2}$", to_upper=True)]
ClockTime = Annotated[str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]


class QuietHours(ApiModel):
    """Pushes from routines and monitors wait from `start` until the next `end`."""

    start: ClockTime
    end: ClockTime

    @model_validator(mode="after")
    def validate_duration(self) -> Self:
        if self.start == self.end:
            raise ValueError(f"start and end must differ; both are {self.start}")
        return self


class UserPublic(ApiModel):
    id: UUID
    email: str
    region: str
    timezone: str
    language: Language
    quiet_hours: QuietHours | None
    tier: Tier
    coin_balance: int
    agent_limit: int
    has_password: bool
    created_at: datetime


class UserUpdate(PatchModel):
    timezone: TimezoneName = declare_optional()
    language: Language = declare_optional()
    quiet_hours: QuietHours | None = declare_optional()


class SyncChangedEvent(SocketEvent):
    event_name = "sync:changed"

    revision: int
