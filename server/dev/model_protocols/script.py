"""A protocol-neutral description of what the local model server answers."""

import json
import re
from collections.abc import Awaitable, Callable, Iterator, Sequence
from dataclasses import dataclass, field
from typing import Any

JsonObject = dict[str, Any]


@dataclass(frozen=True)
class ScriptedCall:
    name: str
    # A string is sent as it is, which allows malformed JSON.
    arguments: JsonObject | str
    provider_data: JsonObject = field(default_factory=dict)

    def split_arguments(self) -> tuple[str, str]:
        text = self.arguments if isinstance(self.arguments, str) else json.dumps(self.arguments)
        return text[: len(text) // 2], text[len(text) // 2 :]


@dataclass(frozen=True)
class ScriptedReply:
    text: str = ""
    tool_calls: Sequence[ScriptedCall] = ()
    status_code: int = 200
    token_interval_seconds: float = 0
    # Awaited before each token, with the token's index. Raising `ConnectionError` breaks the connection.
    before_token: Callable[[int], Awaitable[object]] | None = None
    # Sent as the protocol's signed or encrypted reasoning.
    signature: str | None = None
    # Sent in place of the events that the other fields describe.
    raw_events: Sequence[JsonObject] | None = None

    def split_tokens(self) -> list[str]:
        return re.findall(r"\s*\S+", self.text)


class TokenEvent(JsonObject):
    """An event that carries one token of the text."""


@dataclass(frozen=True)
class WireProtocol:
    path: str
    # Converts a request body to the chat completions form, which is the one that scripts read.
    normalize_request: Callable[[JsonObject], JsonObject]
    # Receives the reply and the number of input tokens to report.
    generate_events: Callable[[ScriptedReply, int], Iterator[JsonObject]]


def build_chat_call(call_id: str, name: str, arguments: str) -> JsonObject:
    return {"id": call_id, "type": "function", "function": {"name": name, "arguments": arguments}}


def build_chat_request(body: JsonObject, system_prompt: str, messages: list[JsonObject]) -> JsonObject:
    return {
        "model": body["model"],
        "messages": [{"role": "system", "content": system_prompt}, *messages],
        "tools": [{"type": "function", "function": tool} for tool in body.get("tools", [])],
    }
