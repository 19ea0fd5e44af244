from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import JSON, Index, String
from sqlmodel import Field

from deskmates.core.models import OwnedRecord

NotificationKind = Literal[
    "reminder", "reply", "approval", "handoff", "job", "routine", "monitor", "integration", "budget"
]


class Notification(OwnedRecord, table=True):
    __tablename__ = "notifications"
    __table_args__ = (Index(None, "user_id", "created_at", "id"), Index(None, "created_at"))

    kind: NotificationKind = Field(sa_type=String)
    title: str
    body: str
    # The thread that a tap opens.
    agent_id: UUID | None = None
    # Identifies one firing of a reminder. A device's local copy has the same identifier.
    occurrence_id: str | None = None
    # When delivery is next attempted; null once it has ended.
    due_at: datetime | None = Field(default=None, index=True)
    # Set on a reminder until its text has been posted to the thread.
    notice_due_at: datetime | None = Field(default=None, index=True)
    attempt_count: int = 0
    # The devices that a further attempt leaves out.
    completed_device_ids: list[str] = Field(default=[], sa_type=JSON)
