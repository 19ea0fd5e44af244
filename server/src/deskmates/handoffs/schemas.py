from typing import Annotated, Literal
from uuid import UUID

from pydantic import StringConstraints
from pydantic.json_schema import SkipJsonSchema

from deskmates.agents.schemas import AgentName
from deskmates.core.events import SocketEvent
from deskmates.handoffs.models import HandoffMode
from deskmates.jobs.models import JobState
from deskmates.messages.schemas import MessagePublic
from deskmates.tools.cards import Card
from deskmates.tools.types import ToolArguments
from deskmates.turns.schemas import MAX_MESSAGE_LENGTH


class HandoffArguments(ToolArguments):
    agent_name: AgentName
    request: Annotated[
        str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_MESSAGE_LENGTH)
    ]
    mode: HandoffMode = "sync"
    # The image price that the approval showed. The preview overwrites a value that the model passes.
    approved_price: SkipJsonSchema[int | None] = None


class HandoffCard(Card):
    """A link to the other agent's thread. `relation` says what that agent is to this message."""

    kind: Literal["handoff"] = "handoff"
    relation: Literal["target", "requester", "responder"]
    agent_id: UUID
    agent_name: str
    job_id: UUID


class HandoffResultEvent(SocketEvent):
    """Sent once for each handoff. `message` holds the result in the thread of the asking `agent_id`."""

    event_name = "handoff:result"

    agent_id: UUID
    to_agent_id: UUID
    job_id: UUID
    mode: HandoffMode
    state: JobState
    message: MessagePublic
