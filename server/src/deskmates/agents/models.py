from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import JSON, String
from sqlmodel import Field

from deskmates.core.models import SyncedRecord, create_sync_indexes

AgentKind = Literal["text", "image", "guide"]


class Agent(SyncedRecord, table=True):
    """An agent and the state of its one thread."""

    __tablename__ = "agents"
    __table_args__ = create_sync_indexes()

    name: str
    kind: AgentKind = Field(sa_type=String)
    icon: str
    instructions: str = ""
    allowed_integrations: list[str] = Field(default_factory=list, sa_type=JSON)
    tts_voice: str | None = None
    requires_confirmation: bool = True
    daily_token_limit: int | None = None
    archived: bool = False
    over_limit: bool = False

    last_sequence: int = 0
    last_read_sequence: int = 0
    cleared_through_sequence: int = 0
    # True while messages up to `cleared_through_sequence` remain to be deleted.
    is_purge_pending: bool = Field(default=False, index=True)
    unread_count: int = 0
    last_message_text: str | None = None
    last_message_at: datetime | None = None
    active_turn_id: UUID | None = None
    # The latest messages that restrict the first turn to read them; null once one has.
    confirmation_required_sequence: int | None = None
    untrusted_content_sequence: int | None = None

    @property
    def is_read_only(self) -> bool:
        return self.archived or self.over_limit
