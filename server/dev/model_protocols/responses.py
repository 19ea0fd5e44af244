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

RESPONSE_FIELDS: JsonObject = {
    "id": "resp_scripted",
    "object": "response",
    "created_at": 0,
    "model": "scripted",
    "tools": [],
    "tool_choice": "auto",
    "parallel_tool_calls": True,
} | dict.fromkeys(
    ("access_programs", "error", "incomplete_details", "instructions", "metadata", "temperature", "top_p")
)


def _normalize_item(item: JsonObject) -> JsonObject:
    if item.get("type") == "function_call":
        call = build_chat_call(item["call_id"], item["name"], item["arguments"])
        return {"role": "assistant", "content": None, "tool_calls": [call]}
    if item.get("type") == "function_call_output":
        return {"role": "tool", "tool_call_id": item["call_id"], "content": item["output"]}
    return item


def _normalize_request(body: JsonObject) -> JsonObject:
    messages = [_normalize_item(item) for item in body["input"] if item.get("type") != "reasoning"]
    return build_chat_request(body, body["instructions"], messages)


def _generate_items(reply: ScriptedReply) -> Iterator[JsonObject]:
    if reply.signature:
        yield {
            "type": "reasoning",
            "id": f"rs_{uuid4().hex}",
            "summary": [],
            "encrypted_content": reply.signature,
        }
    if reply.text:
        yield {
            "type": "message",
            "id": f"msg_{uuid4().hex}",
            "status": "completed",
            "role": "assistant",
            "content": [{"type": "output_text", "text": reply.text, "annotations": [], "logprobs": []}],
        }
    for call in reply.tool_calls:
        yield {
            "type": "function_call",
            "id": f"fc_{uuid4().hex}",
            "status": "completed",
            "call_id": f"call_{uuid4().hex}",
            "name": call.name,
            "arguments": "".join(call.split_arguments()),
        }


def _generate_unnumbered_events(reply: ScriptedReply, input_tokens: int) -> Iterator[JsonObject]:
    yield {"type": "response.created", "response": RESPONSE_FIELDS | {"status": "in_progress", "output": []}}
    items, tokens = list(_generate_items(reply)), reply.split_tokens()
    for index, item in enumerate(items):
        for token in tokens if item["type"] == "message" else ():
            yield TokenEvent(
                type="response.output_text.delta",
                item_id=item["id"],
                output_index=index,
                content_index=0,
                delta=token,
                logprobs=[],
            )
        yield {"type": "response.output_item.done", "output_index": index, "item": item}
    usage = {
        "input_tokens": input_tokens,
        "input_tokens_details": {"cached_tokens": 0, "cache_write_tokens": 0},
        "output_tokens": len(tokens),
        "output_tokens_details": {"reasoning_tokens": 0},
        "total_tokens": input_tokens + len(tokens),
    }
    response = RESPONSE_FIELDS | {"status": "completed", "output": items, "usage": usage}
    yield {"type": "response.completed", "response": response}


def _generate_events(reply: ScriptedReply, input_tokens: int) -> Iterator[JsonObject]:
    for sequence_number, event in enumerate(_generate_unnumbered_events(reply, input_tokens)):
        event["sequence_number"] = sequence_number
        yield event


RESPONSES = WireProtocol("/v1/responses", _normalize_request, _generate_events)
