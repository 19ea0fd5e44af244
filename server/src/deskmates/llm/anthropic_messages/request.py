"""Encoding of a request body.

The API rejects a thinking block if anything before it has changed: the system prompt, the tools or a
message. Each reply therefore stores a hash of its request, and its blocks return only after the same prefix.
"""

import hashlib
from typing import Any

import orjson

from deskmates.llm.types import AssistantEntry, HistoryEntry, ModelRequest, UserEntry

CACHE_CONTROL = {"type": "ephemeral"}

Block = dict[str, Any]


def _encode_user_blocks(entry: UserEntry) -> list[Block]:
    images = [
        {
            "type": "image",
            "source": {"type": "base64", "media_type": image.mime, "data": image.encode_base64()},
        }
        for image in entry.images
    ]
    return [*images, {"type": "text", "text": entry.text}]


def _encode_assistant_blocks(entry: AssistantEntry, prefix_hash: str) -> list[Block]:
    if entry.provider_data and entry.provider_data["prefix_hash"] == prefix_hash:
        blocks: list[Block] = entry.provider_data["blocks"]
        if entry.has_valid_calls([block["id"] for block in blocks if block["type"] == "tool_use"]):
            return blocks
    calls = [
        {
            "type": "tool_use",
            "id": call.id,
            "name": call.name,
            "input": orjson.loads(call.get_valid_arguments()),
        }
        for call in entry.tool_calls
    ]
    return [{"type": "text", "text": entry.text}, *calls]


def _encode_result_blocks(entry: AssistantEntry) -> list[Block]:
    return [
        {
            "type": "tool_result",
            "tool_use_id": exchange.call.id,
            "content": exchange.result,
            "is_error": exchange.is_error,
        }
        for exchange in entry.tool_exchanges
    ]


def _build_messages(role: str, blocks: list[Block]) -> list[dict[str, Any]]:
    """The API rejects a blank text block and a message without blocks."""
    content = [block for block in blocks if block["type"] != "text" or block["text"].strip()]
    return [{"role": role, "content": content}] if content else []


def _encode_entry(entry: HistoryEntry, prefix_hash: str) -> list[dict[str, Any]]:
    if isinstance(entry, UserEntry):
        return _build_messages("user", _encode_user_blocks(entry))
    return [
        *_build_messages("assistant", _encode_assistant_blocks(entry, prefix_hash)),
        *_build_messages("user", _encode_result_blocks(entry)),
    ]


def encode_request(request: ModelRequest) -> tuple[dict[str, Any], str]:
    """Return the body and the hash that its reply is bound to."""
    # One cache breakpoint follows the tools and system prompt; the top-level one follows the last message.
    body: dict[str, Any] = {
        "system": [{"type": "text", "text": request.system_prompt, "cache_control": CACHE_CONTROL}],
        "cache_control": CACHE_CONTROL,
    }
    if request.tools:
        body["tools"] = [
            {"name": tool.name, "description": tool.description, "input_schema": tool.parameters}
            for tool in request.tools
        ]
    prefix_hash = hashlib.sha256(orjson.dumps(body))
    body["messages"] = []
    for entry in request.entries:
        for message in _encode_entry(entry, prefix_hash.hexdigest()):
            body["messages"].append(message)
            prefix_hash.update(orjson.dumps(message))
    return body, prefix_hash.hexdigest()
