from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import Index, String
from sqlmodel import Field

from deskmates.core.models import OwnedRecord

NotificationKind = Literal[
    "reminder", "reply", "approval", "handoff", "job", "routine", "monitor", "integration"
]


class Notification(OwnedRecord, table=True):
    __tablename__ = "notifications"
    __table_args__ = (Index(None, "user_id", "created_at", "id"),)

    kind: NotificationKind = Field(sa_type=String)
    title: str
    body: str
    # The thread that a tap opens.
    agent_id: UUID | None = None
    # When delivery is next attempted; null once it has ended.
    due_at: datetime | None = Field(default=None, index=True)
