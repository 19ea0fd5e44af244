"""Encoding of a request body."""

from typing import Any

import orjson

from deskmates.llm.types import AssistantEntry, ModelRequest, ToolCall, UserEntry


def is_json_object(text: str) -> bool:
    try:
        return isinstance(orjson.loads(text), dict)
    except orjson.JSONDecodeError:
        return False


def _encode_tool_call(call: ToolCall) -> dict[str, Any]:
    # Servers reject a history that holds malformed arguments; the call's result reports the error.
    arguments = call.arguments if is_json_object(call.arguments) else "{}"
    function = {"name": call.name, "arguments": arguments}
    return {**call.provider_data, "id": call.id, "type": "function", "function": function}


def _encode_user_entry(entry: UserEntry) -> dict[str, Any]:
    if not entry.images:
        return {"role": "user", "content": entry.text}
    images = [{"type": "image_url", "image_url": {"url": image.encode_data_url()}} for image in entry.images]
    return {"role": "user", "content": [{"type": "text", "text": entry.text}, *images]}


def _encode_assistant_entry(entry: AssistantEntry) -> list[dict[str, Any]]:
    message: dict[str, Any] = {"role": "assistant", "content": entry.text or None}
    if entry.tool_exchanges:
        message["tool_calls"] = [_encode_tool_call(exchange.call) for exchange in entry.tool_exchanges]
    results = [
        {"role": "tool", "tool_call_id": exchange.call.id, "content": exchange.result}
        for exchange in entry.tool_exchanges
    ]
    return [message, *results]


def encode_request(request: ModelRequest) -> dict[str, Any]:
    messages: list[dict[str, Any]] = [{"role": "system", "content": request.system_prompt}]
    for entry in request.entries:
        if isinstance(entry, UserEntry):
            messages.append(_encode_user_entry(entry))
        else:
            messages.extend(_encode_assistant_entry(entry))
    body: dict[str, Any] = {"messages": messages}
    if request.tools:
        body["tools"] = [{"type": "function", "function": vars(tool)} for tool in request.tools]
    return body
