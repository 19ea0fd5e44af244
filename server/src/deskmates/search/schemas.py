from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from deskmates.core.pagination import PageRequest
from deskmates.core.schemas import ApiModel
from deskmates.messages.models import MessageRole
from deskmates.search.models import SearchKind

QueryText = Annotated[str, Field(max_length=200)]


class SearchRequest(PageRequest):
    query: QueryText
    kind: SearchKind | None = None
    limit: int = Field(default=20, ge=1, le=200)


class TextSegment(ApiModel):
    text: str
    is_match: bool


class SearchResult(ApiModel):
    kind: SearchKind
    id: UUID = Field(description="The id of the message, record or attachment.")
    created_at: datetime
    title: list[TextSegment]
    excerpt: list[TextSegment]
    agent_id: UUID | None = Field(description="Set only for a message, like `sequence` and `role`.")
    sequence: int | None
    role: MessageRole | None
