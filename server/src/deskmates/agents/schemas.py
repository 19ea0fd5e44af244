from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import Field, StringConstraints

from deskmates.agents.models import AgentKind
from deskmates.core.schemas import (
    MAX_INTEGER,
    InputModel,
    PatchModel,
    SyncedPublic,
    declare_optional,
)

IntegrationProvider = Literal[
    "google_calendar",
    "outlook_calendar",
    "gmail",
    "outlook_mail",
    "imap",
    "google_drive",
    "trello",
    "telegram",
    "whatsapp",
    "notion",
    "slack",
    "discord",
    "github",
    "jira",
]

AgentName = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=40)]
AgentIcon = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=16)]
Instructions = Annotated[str, Field(max_length=4_000)]
AllowedIntegrations = Annotated[list[IntegrationProvider], Field(max_length=50)]
VoiceIdentifier = Annotated[str, Field(max_length=200)]
TokenLimit = Annotated[int, Field(ge=1, le=MAX_INTEGER)]


class AgentCreate(InputModel):
    id: UUID = Field(default_factory=uuid4, description="A repeated id returns the existing agent.")
    name: AgentName
    kind: Literal["text", "image"] = "text"
    icon: AgentIcon = "🤖"
    instructions: Instructions = ""
    allowed_integrations: AllowedIntegrations = Field(default_factory=list)
    tts_voice: VoiceIdentifier | None = None
    requires_confirmation: bool = True
    daily_token_limit: TokenLimit | None = None


class AgentUpdate(PatchModel):
    name: AgentName = declare_optional()
    icon: AgentIcon = declare_optional()
    instructions: Instructions = declare_optional()
    allowed_integrations: AllowedIntegrations = declare_optional()
    tts_voice: VoiceIdentifier | None = declare_optional()
    requires_confirmation: bool = declare_optional()
    daily_token_limit: TokenLimit | None = declare_optional()
    archived: bool = declare_optional()


class AgentPublic(SyncedPublic):
    name: str
    kind: AgentKind
    icon: str
    instructions: str
    allowed_integrations: list[IntegrationProvider]
    tts_voice: str | None
    requires_confirmation: bool
    daily_token_limit: int | None
    archived: bool
    over_limit: bool = Field(description="Read-only because the user's tier allows fewer agents.")
    unread_count: int
    last_message_text: str | None
    last_message_at: datetime | None
    last_sequence: int
    cleared_through_sequence: int = Field(description="Messages up to this sequence were deleted.")
    active_turn_id: UUID | None
