"""Provider-neutral requests and replies."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass, field
from typing import Any, Protocol

from deskmates.core.settings import ModelProvider


@dataclass(frozen=True)
class ModelConfig:
    provider: ModelProvider
    model: str
    base_url: str | None
    api_key: str | None = field(repr=False)
    context_tokens: int


@dataclass(frozen=True)
class ToolDefinition:
    name: str
    description: str
    parameters: dict[str, Any]


@dataclass
class ToolCall:
    id: str
    name: str
    # JSON text exactly as the model produced it, which may be invalid.
    arguments: str
    # Opaque fields that the provider requires back, such as a signature.
    provider_data: dict[str, Any] = field(default_factory=dict)


@dataclass(frozen=True)
class ToolExchange:
    """A call with its result. History holds only these, so that no call can lack a result."""

    call: ToolCall
    result: str
    is_error: bool


@dataclass
class UserEntry:
    text: str


@dataclass
class AssistantEntry:
    text: str
    tool_exchanges: list[ToolExchange] = field(default_factory=list)
    provider_data: dict[str, Any] | None = None


HistoryEntry = UserEntry | AssistantEntry


@dataclass(frozen=True)
class ModelRequest:
    system_prompt: str
    entries: Sequence[HistoryEntry]
    tools: Sequence[ToolDefinition] = ()


@dataclass(frozen=True)
class TokenUsage:
    input_tokens: int = 0
    output_tokens: int = 0


@dataclass(frozen=True)
class ModelReply:
    text: str
    tool_calls: Sequence[ToolCall] = ()
    provider_data: dict[str, Any] | None = None
    usage: TokenUsage = TokenUsage()


TextListener = Callable[[str], None]


class ModelClient(Protocol):
    async def stream_reply(
        self, config: ModelConfig, request: ModelRequest, on_text: TextListener
    ) -> ModelReply:
        """Call `on_text` with each text fragment and return the whole reply, or raise a `ModelError`."""

    async def close(self) -> None: ...
