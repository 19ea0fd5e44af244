from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from deskmates.core.events import SocketEvent
from deskmates.core.localization import Language
from deskmates.core.schemas import ApiModel, PatchModel, declare_optional
from deskmates.core.timezones import TimezoneName
from deskmates.users.models import Tier

Region = Annotated[str, StringConstraints(pattern=r"^[A-Za-z]{2}$", to_upper=True)]


class UserPublic(ApiModel):
    id: UUID
    email: str
    region: str
    timezone: str
    language: Language
    tier: Tier
    coin_balance: int
    agent_limit: int
    has_password: bool
    created_at: datetime


class UserUpdate(PatchModel):
    timezone: TimezoneName = declare_optional()
    language: Language = declare_optional()


class SyncChangedEvent(SocketEvent):
    event_name = "sync:changed"

    revision: int
