from datetime import datetime
from uuid import UUID

from pydantic import Field

from deskmates.core.pagination import PageRequest
from deskmates.core.schemas import ApiModel
from deskmates.history.models import ActionStatus, RecordType
from deskmates.messages.models import UndoState
from deskmates.tools.types import ApprovalField, TurnOrigin


class HistoryRequest(PageRequest):
    agent_id: UUID | None = Field(default=None, alias="agentId")


class ActionPublic(ApiModel):
    id: UUID = Field(description="Also the id of the tool call's message.")
    created_at: datetime
    agent_id: UUID | None = Field(description="Null once the agent is deleted.")
    agent_name: str
    message_sequence: int | None
    origin: TurnOrigin
    tool_name: str
    status: ActionStatus
    error_code: str | None
    account: str | None
    approved_at: datetime | None = Field(description="Null if the call needed no approval.")
    fields: list[ApprovalField] = Field(description="The values that the call ran with.")
    record_type: RecordType | None
    record_id: UUID | None
    record_title: str | None
    undo_state: UndoState | None
