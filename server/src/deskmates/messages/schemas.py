from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import Field
from typing_extensions import TypeAliasType

from deskmates.core.schemas import MAX_INTEGER, ApiModel, ErrorResponse, InputModel
from deskmates.messages.models import MessageRole, MessageStatus, ToolCallStatus, UndoState

# The OpenAPI document defines this name as the union of all `Card` subclasses.
MessageCard = TypeAliasType("MessageCard", dict[str, Any])


class ToolCallPublic(ApiModel):
    name: str
    arguments: str = Field(description="JSON text as the model produced it; it may be invalid.")
    status: ToolCallStatus
    result: str | None


class MessagePublic(ApiModel):
    id: UUID
    agent_id: UUID
    turn_id: UUID | None
    client_message_id: str | None
    sequence: int
    role: MessageRole
    text: str
    attachments: list[UUID]
    status: MessageStatus
    stopped: bool
    error: ErrorResponse | None
    tool_call: ToolCallPublic | None
    undo_state: UndoState | None = Field(description="Set if the call changed a record that has Undo.")
    cards: list[MessageCard]
    created_at: datetime
    revision: int


class ReadMarkerUpdate(InputModel):
    sequence: int = Field(ge=0, le=MAX_INTEGER)
