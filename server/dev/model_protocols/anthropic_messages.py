import json
from collections.abc import Iterator
from uuid import uuid4

from dev.model_protocols.script import (
    JsonObject,
    ScriptedReply,
    TokenEvent,
    WireProtocol,
    build_chat_call,
    build_chat_request,
)


def _normalize_blocks(role: str, blocks: list[JsonObject]) -> Iterator[JsonObject]:
    for block in blocks:
        match block["type"]:
            case "text":
                yield {"role": role, "content": block["text"]}
            case "tool_use":
                call = build_chat_call(block["id"], block["name"], json.dumps(block["input"]))
                yield {"role": "assistant", "content": None, "tool_calls": [call]}
            case "tool_result":
                yield {"role": "tool", "tool_call_id": block["tool_use_id"], "content": block["content"]}


def _normalize_request(body: JsonObject) -> JsonObject:
    messages = [
        normalized_message
        for message in body["messages"]
        for normalized_message in _normalize_blocks(message["role"], message["content"])
    ]
    return build_chat_request(body, body["system"][0]["text"], messages)


def _generate_blocks(reply: ScriptedReply) -> Iterator[tuple[JsonObject, list[JsonObject]]]:
    """Yield each content block's initial value and its deltas."""
    if reply.signature:
        deltas = [
            {"type": "thinking_delta", "thinking": "Planning"},
            {"type": "signature_delta", "signature": reply.signature},
        ]
        yield {"type": "thinking", "thinking": "", "signature": ""}, deltas
    if reply.text:
        yield (
            {"type": "text", "text": ""},
            [{"type": "text_delta", "text": token} for token in reply.split_tokens()],
        )
    for call in reply.tool_calls:
        parts = ("",) if call.arguments == {} else call.split_arguments()
        deltas = [{"type": "input_json_delta", "partial_json": part} for part in parts]
        yield {"type": "tool_use", "id": f"toolu_{uuid4().hex}", "name": call.name, "input": {}}, deltas


def _generate_events(reply: ScriptedReply, input_tokens: int) -> Iterator[JsonObject]:
    cached_tokens = input_tokens // 2
    message = {
        "id": "msg_scripted",
        "type": "message",
        "role": "assistant",
        "model": "scripted",
        "content": [],
        "usage": {
            "input_tokens": input_tokens - cached_tokens,
            "cache_read_input_tokens": cached_tokens,
            "output_tokens": 1,
        },
    }
    yield {"type": "message_start", "message": message}
    for index, (block, deltas) in enumerate(_generate_blocks(reply)):
        yield {"type": "content_block_start", "index": index, "content_block": block}
        for delta in deltas:
            event = {"type": "content_block_delta", "index": index, "delta": delta}
            yield TokenEvent(event) if block["type"] == "text" else event
        yield {"type": "content_block_stop", "index": index}
    yield {
        "type": "message_delta",
        "delta": {"stop_reason": "tool_use" if reply.tool_calls else "end_turn"},
        "usage": {"input_tokens": None, "output_tokens": len(reply.split_tokens())},
    }
    yield {"type": "message_stop"}


ANTHROPIC_MESSAGES = WireProtocol("/v1/messages", _normalize_request, _generate_events)
