from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import Index, String
from sqlmodel import Field

from deskmates.core.models import OwnedRecord

HandoffMode = Literal["sync", "async"]


class Handoff(OwnedRecord, table=True):
    __tablename__ = "handoffs"
    __table_args__ = (Index(None, "user_id"), Index(None, "from_agent_id", "wait_expires_at"))

    from_agent_id: UUID = Field(foreign_key="agents.id", ondelete="CASCADE")
    to_agent_id: UUID = Field(foreign_key="agents.id", ondelete="CASCADE", index=True)
    mode: HandoffMode = Field(sa_type=String)
    # A `handoff` job, or for an image agent the `image` job. Its end delivers the result.
    job_id: UUID = Field(foreign_key="jobs.id", ondelete="CASCADE", unique=True)
    depth: int
    asking_turn_id: UUID = Field(index=True)
    # The message of the `create_handoff` call.
    message_id: UUID = Field(unique=True)
    # The first turn of a text agent on this handoff.
    target_turn_id: UUID | None = Field(default=None, index=True)
    # Set only while the asking turn waits for the result.
    wait_expires_at: datetime | None = None

    def is_awaited(self, current_time: datetime) -> bool:
        return self.wait_expires_at is not None and current_time < self.wait_expires_at
