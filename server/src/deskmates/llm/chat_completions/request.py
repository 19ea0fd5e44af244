"""Encoding of a request body."""

from typing import Any

from deskmates.llm.types import AssistantEntry, ModelRequest, ToolCall, UserEntry

# Gemini requires a signature on a step's first call, and accepts this one for a call that it did not make.
GEMINI_PLACEHOLDER_SIGNATURE = {"google": {"thought_signature": "skip_thought_signature_validator"}}


def _encode_tool_call(call: ToolCall) -> dict[str, Any]:
    function = {"name": call.name, "arguments": call.get_valid_arguments()}
    return {**call.provider_data, "id": call.id, "type": "function", "function": function}


def _encode_user_entry(entry: UserEntry) -> dict[str, Any]:
    if not entry.images:
        return {"role": "user", "content": entry.text}
    images = [{"type": "image_url", "image_url": {"url": image.encode_data_url()}} for image in entry.images]
    return {"role": "user", "content": [{"type": "text", "text": entry.text}, *images]}


def _encode_assistant_entry(entry: AssistantEntry, requires_signatures: bool) -> list[dict[str, Any]]:
    message: dict[str, Any] = {
        **(entry.provider_data or {}),
        "role": "assistant",
        "content": entry.text or None,
    }
    if entry.tool_exchanges:
        message["tool_calls"] = [_encode_tool_call(call) for call in entry.tool_calls]
        if requires_signatures:
            message["tool_calls"][0].setdefault("extra_content", GEMINI_PLACEHOLDER_SIGNATURE)
    results = [
        {"role": "tool", "tool_call_id": exchange.call.id, "content": exchange.result}
        for exchange in entry.tool_exchanges
    ]
    return [message, *results]


def encode_request(request: ModelRequest, *, requires_signatures: bool) -> dict[str, Any]:
    messages: list[dict[str, Any]] = [{"role": "system", "content": request.system_prompt}]
    for entry in request.entries:
        if isinstance(entry, UserEntry):
            messages.append(_encode_user_entry(entry))
        else:
            messages.extend(_encode_assistant_entry(entry, requires_signatures))
    body: dict[str, Any] = {"messages": messages}
    if request.tools:
        body["tools"] = [{"type": "function", "function": vars(tool)} for tool in request.tools]
    return body
