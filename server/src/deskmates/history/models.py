from datetime import datetime
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import JSON, Index, String
from sqlmodel import Field

from deskmates.core.models import OwnedRecord
from deskmates.messages.models import UndoState
from deskmates.tools.types import TurnOrigin

# `unknown`: it may have been sent. `approved`: a job carries it out, and reports the outcome in its thread.
ActionStatus = Literal["succeeded", "failed", "unknown", "approved"]
RecordType = Literal["tasks", "reminders", "notes", "routines", "memories"]
Snapshot = dict[str, Any]


class Action(OwnedRecord, table=True):
    """One tool call with an effect. It has the id of the call's message, and outlives it and the agent."""

    __tablename__ = "actions"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index(None, "agent_id", "user_id", "created_at", "id"),
    )

    agent_id: UUID | None = Field(foreign_key="agents.id", ondelete="SET NULL")
    agent_name: str
    message_sequence: int | None = None
    origin: TurnOrigin = Field(sa_type=String)
    tool_name: str
    status: ActionStatus = Field(sa_type=String)
    error_code: str | None = None
    # The name of the connected account that was used.
    account: str | None = None
    # When the user approved the call; null if it needed no approval.
    approved_at: datetime | None = None
    fields: list[dict[str, Any]] = Field(sa_type=JSON)

    record_type: RecordType | None = Field(default=None, sa_type=String)
    record_id: UUID | None = Field(default=None, index=True)
    record_title: str | None = None
    # Null before a creation and after a deletion.
    snapshot_before: Snapshot | None = Field(default=None, sa_type=JSON(none_as_null=True))
    snapshot_after: Snapshot | None = Field(default=None, sa_type=JSON(none_as_null=True))
    undo_state: UndoState | None = Field(default=None, sa_type=String)
