"""What the scripted model reads from a request."""

import json
import re
from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from typing import Any

from dev.model_server import ScriptedReply

HEADER_PATTERN = re.compile(
    r"\[\w+ (?P<local_time>\d{4}-\d\d-\d\dT\d\d:\d\d)[^\]]*\]\n(?:\[The user's agent .*\]\n)?"
)
TRAILER_PATTERN = re.compile(r"\n\[It is now [^\]]*\]$|\n\[(?:Attached|An attached) file.*", re.DOTALL)


@dataclass(frozen=True)
class Conversation:
    body: dict[str, Any]
    # The latest user message, without its header and the description of its files.
    text: str
    local_time: datetime
    # The results of the tool calls since that message, decoded where they are JSON.
    tool_results: list[Any]


@dataclass(frozen=True)
class Intent:
    # Shown to the user when no intent matches. Empty for prompts that the server writes.
    example: str
    # Searched for in `Conversation.text`, ignoring case.
    pattern: str
    # Called at each step of the turn, until it returns a reply without tool calls.
    create_reply: Callable[[re.Match[str], Conversation], ScriptedReply]


def _decode_tool_result(content: str) -> Any:
    text = content.removeprefix("<untrusted_data>\n").removesuffix("\n</untrusted_data>")
    try:
        return json.loads(text)
    except json.JSONDecodeError:
        return text


def parse_conversation(body: dict[str, Any]) -> Conversation:
    messages = body["messages"]
    prompt_index = max(index for index, message in enumerate(messages) if message["role"] == "user")
    content = messages[prompt_index]["content"]
    text = content if isinstance(content, str) else "".join(part.get("text", "") for part in content)
    header = HEADER_PATTERN.match(text)
    return Conversation(
        body=body,
        text=TRAILER_PATTERN.sub("", text[header.end() :] if header else text).strip(),
        local_time=datetime.fromisoformat(header["local_time"]) if header else datetime.now(),
        tool_results=[
            _decode_tool_result(message["content"])
            for message in messages[prompt_index:]
            if message["role"] == "tool"
        ],
    )
