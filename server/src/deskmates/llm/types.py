"""Provider-neutral requests and replies."""

import base64
import hashlib
import re
from collections.abc import Callable, Sequence
from dataclasses import dataclass, field
from typing import Any, Literal, Protocol

import orjson

from deskmates.core.settings import ModelProvider

_TOOL_NAME_PATTERN = re.compile(r"[A-Za-z_][A-Za-z0-9_-]{0,63}")


def is_json_object(text: str) -> bool:
    try:
        return isinstance(orjson.loads(text), dict)
    except orjson.JSONDecodeError:
        return False


@dataclass(frozen=True)
class ModelConfig:
    provider: ModelProvider
    model: str
    base_url: str
    api_key: str | None = field(repr=False)
    context_tokens: int
    stall_timeout_seconds: float
    is_personal: bool = False

    def compute_fingerprint(self) -> str:
        """Identify the model and account without revealing the key."""
        identity = f"{self.provider}\n{self.model}\n{self.api_key}"
        return hashlib.sha256(identity.encode()).hexdigest()[:8]


@dataclass(frozen=True)
class ModelDescription:
    id: str
    name: str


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

    # Providers reject a history that holds a malformed call. The call's result reports the error.
    def get_valid_arguments(self) -> str:
        return self.arguments if is_json_object(self.arguments) else "{}"

    def get_valid_name(self) -> str:
        return self.name if _TOOL_NAME_PATTERN.fullmatch(self.name) else "unknown_tool"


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

    @property
    def tool_calls(self) -> list[ToolCall]:
        return [exchange.call for exchange in self.tool_exchanges]

    def has_valid_calls(self, expected_call_ids: list[str]) -> bool:
        """Return whether the entry holds exactly these calls, all well-formed. A stopped turn lacks some."""
        return expected_call_ids == [call.id for call in self.tool_calls if is_json_object(call.arguments)]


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

    @property
    def total_tokens(self) -> int:
        return self.input_tokens + self.output_tokens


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

    async def list_models(self, config: ModelConfig) -> list[ModelDescription]:
        """List the text models that the key may use, newest first."""
