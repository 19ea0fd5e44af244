"""Provider-neutral requests and replies."""

import base64
from collections.abc import Callable, Sequence
from dataclasses import dataclass, field
from typing import Any, Literal, Protocol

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


@dataclass(frozen=True)
class ModelImage:
    mime: Literal["image/jpeg", "image/png"]
    data: bytes = field(repr=False)

    def encode_base64(self) -> str:
        return base64.b64encode(self.data).decode()

    def encode_data_url(self) -> str:
        return f"data:{self.mime};base64,{self.encode_base64()}"


@dataclass
class UserEntry:
    text: str
    images: Sequence[ModelImage] = ()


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
