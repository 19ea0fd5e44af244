from datetime import datetime
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import JSON, Index, String, UniqueConstraint, text
from sqlmodel import Field

from deskmates.core.leases import LeasedRecord
from deskmates.core.models import SyncedRecord, create_sync_indexes
from deskmates.tools.types import TurnOrigin

TurnState = Literal["queued", "running", "done", "failed", "cancelled"]
ApprovalState = Literal["pending", "approved", "rejected", "expired", "cancelled"]
ApprovalOutcome = Literal["succeeded", "failed", "unknown", "cancelled"]

_IS_RUNNING = text("state = 'running'")


class Turn(LeasedRecord, table=True):
    __tablename__ = "turns"
    __table_args__ = (
        Index(None, "user_id"),
        Index(None, "agent_id", "state", "sequence"),
        UniqueConstraint("agent_id", "client_message_id"),
        Index(
            "ix_turns_running",
            "agent_id",
            unique=True,
            sqlite_where=_IS_RUNNING,
            postgresql_where=_IS_RUNNING,
        ),
    )

    agent_id: UUID = Field(foreign_key="agents.id", ondelete="CASCADE")
    sequence: int
    state: TurnState = Field(default="queued", sa_type=String, index=True)
    origin: TurnOrigin = Field(sa_type=String)
    # The routine, handoff, approval or job that started the turn.
    source_id: UUID | None = None
    # For a turn that follows a decision, the first turn of the request that it continues.
    root_turn_id: UUID | None = Field(default=None, index=True)
    # Outlives the user's message, so that a repeated send runs nothing after the thread was cleared.
    client_message_id: str | None = None
    timezone: str
    handoff_chain: list[str] = Field(default=[], sa_type=JSON)
    # Demands confirmation even if the agent's own switch is off.
    requires_confirmation: bool = False
    has_untrusted_content: bool = False
    is_cancel_requested: bool = False


class Approval(SyncedRecord, table=True):
    __tablename__ = "approvals"
    __table_args__ = (*create_sync_indexes(), Index(None, "state", "expires_at"))

    agent_id: UUID = Field(foreign_key="agents.id", ondelete="CASCADE", index=True)
    # Either a turn or a job requested the approval.
    turn_id: UUID | None = Field(default=None, index=True)
    job_id: UUID | None = Field(default=None, index=True)
    tool_name: str
    arguments: str
    provider_data: dict[str, Any] = Field(default_factory=dict, sa_type=JSON)
    fields: list[dict[str, Any]] = Field(sa_type=JSON)
    state: ApprovalState = Field(default="pending", sa_type=String)
    expires_at: datetime
    decided_at: datetime | None = None
    # The message of the approved call. It is set before the call starts, so the call runs at most once.
    result_message_id: UUID | None = None
    outcome: ApprovalOutcome | None = Field(default=None, sa_type=String)
    error_code: str | None = None
