from datetime import datetime
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import JSON, Index, String, UniqueConstraint
from sqlmodel import Field
from typing_extensions import TypedDict

from deskmates.core.models import SyncedRecord

MessageRole = Literal["user", "agent", "tool", "handoff"]
MessageStatus = Literal["pending", "sent", "streaming", "done", "failed"]
ToolCallStatus = Literal["running", "succeeded", "failed", "approval_pending", "interrupted"]
UndoState = Literal["available", "undone"]


class StoredToolCall(TypedDict):
    id: str
    name: str
    arguments: str
    provider_data: dict[str, Any]
    status: ToolCallStatus
    result: str | None


class Message(SyncedRecord, table=True):
    """A `tool` message holds one call with its result or, without `tool_call`, a notice from the server."""

    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("agent_id", "sequence"),
        Index(None, "agent_id", "turn_sequence", "sequence"),
        Index(None, "user_id", "revision"),
    )

    agent_id: UUID = Field(foreign_key="agents.id", ondelete="CASCADE")
    # The display order.
    sequence: int
    # The model reads messages by turn, so one that arrives during a reply follows that reply.
    turn_sequence: int
    turn_id: UUID | None = None
    # Shared by the text and the tool calls of one model reply.
    step_id: UUID | None = None

    role: MessageRole = Field(sa_type=String)
    status: MessageStatus = Field(default="done", sa_type=String)
    text: str = ""
    # What the model reads in place of `text`.
    model_text: str | None = None
    attachments: list[str] = Field(default=[], sa_type=JSON)
    cards: list[dict[str, Any]] = Field(default=[], sa_type=JSON)
    stopped: bool = False
    error: dict[str, str] | None = Field(default=None, sa_type=JSON(none_as_null=True))

    client_message_id: str | None = None
    composed_at: datetime | None = None
    timezone: str

    tool_call: StoredToolCall | None = Field(default=None, sa_type=JSON(none_as_null=True))
    tool_effect: str | None = None
    undo_state: UndoState | None = Field(default=None, sa_type=String)
    has_untrusted_content: bool = False
    provider_data: dict[str, Any] | None = Field(default=None, sa_type=JSON(none_as_null=True))
