from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from deskmates.core.events import SocketEvent
from deskmates.core.schemas import ApiModel, ErrorResponse, InputModel, Instant, SyncedPublic
from deskmates.core.timezones import TimezoneName
from deskmates.messages.schemas import MessagePublic
from deskmates.tools.types import ApprovalField
from deskmates.turns.models import ApprovalOutcome, ApprovalState

MAX_MESSAGE_LENGTH = 32_000


class MessageSendRequest(InputModel):
    agent_id: UUID
    client_message_id: str = Field(min_length=1, max_length=100)
    text: str = Field(description=f"At most {MAX_MESSAGE_LENGTH} characters, or `message_too_long`.")
    attachment_ids: list[UUID] = Field(default_factory=list, max_length=10)
    composed_at: Instant | None = None
    timezone: TimezoneName | None = None

    @model_validator(mode="after")
    def require_content(self) -> Self:
        if not self.text.strip() and not self.attachment_ids:
            raise ValueError("text must not be blank when attachmentIds is empty")
        return self


class MessageSendAcknowledgement(ApiModel):
    message: MessagePublic
    turn_id: UUID


class MessageCancelRequest(InputModel):
    turn_id: UUID


class MessageCancelAcknowledgement(ApiModel):
    turn_id: UUID


class ErrorAcknowledgement(ApiModel):
    error: ErrorResponse


class MessageDeltaEvent(SocketEvent):
    event_name = "message:delta"

    agent_id: UUID
    message_id: UUID
    sequence: int = Field(description="Counts the deltas of this message from 0.")
    text: str


class MessageSnapshotEvent(SocketEvent):
    """The text of a reply's deltas so far, sent when a device connects during the reply."""

    event_name = "message:snapshot"

    agent_id: UUID
    message_id: UUID
    next_sequence: int = Field(description="The `sequence` of the first delta that `text` does not include.")
    text: str


class MessageDoneEvent(SocketEvent):
    event_name = "message:done"

    agent_id: UUID
    turn_id: UUID
    message: MessagePublic


class MessageFailedEvent(SocketEvent):
    event_name = "message:failed"

    agent_id: UUID
    turn_id: UUID
    error: ErrorResponse
    message: MessagePublic


class ToolCallEvent(SocketEvent):
    """Sent when a call ends, and for a call that waits on I/O also when it starts."""

    event_name = "tool:call"

    agent_id: UUID
    turn_id: UUID
    message: MessagePublic


class ApprovalPublic(SyncedPublic):
    agent_id: UUID
    job_id: UUID | None = Field(description="The job that acts on the decision and reports its own outcome.")
    tool_name: str
    fields: list[ApprovalField]
    state: ApprovalState
    outcome: ApprovalOutcome | None = Field(
        description="How the call ended. `unknown`: it may have been sent. `cancelled`: it never ran."
    )
    error_code: str | None
    expires_at: datetime
    decided_at: datetime | None


class ApprovalEdits(InputModel):
    edits: dict[str, str | list[str]] = Field(
        default_factory=dict, description="New values of editable fields, by field name."
    )

    @model_validator(mode="after")
    def reject_unstorable_edits(self) -> Self:
        for value in (list(self.edits), *self.edits.values()):
            self.reject_unstorable_text(value)
        return self
