"""Encoding of a request body."""

from typing import Any

from deskmates.llm.types import AssistantEntry, ModelRequest, UserEntry


def _encode_user_entry(entry: UserEntry) -> dict[str, Any]:
    if not entry.images:
        return {"role": "user", "content": entry.text}
    images = [
        {"type": "input_image", "image_url": image.encode_data_url(), "detail": "auto"}
        for image in entry.images
    ]
    return {"role": "user", "content": [{"type": "input_text", "text": entry.text}, *images]}


def _encode_output_items(entry: AssistantEntry) -> list[dict[str, Any]]:
    """A reasoning item is valid only with the items that followed it, so they return all or not at all."""
    items: list[dict[str, Any]] = entry.provider_data["items"] if entry.provider_data else []
    if items and entry.has_valid_calls([item["call_id"] for item in items if "call_id" in item]):
        return items
    calls = [
        {
            "type": "function_call",
            "call_id": call.id,
            "name": call.name,
            "arguments": call.get_valid_arguments(),
        }
        for call in entry.tool_calls
    ]
    return [{"role": "assistant", "content": entry.text}, *calls] if entry.text else calls


def encode_request(request: ModelRequest) -> dict[str, Any]:
    items: list[dict[str, Any]] = []
    for entry in request.entries:
        if isinstance(entry, UserEntry):
            items.append(_encode_user_entry(entry))
            continue
        items += _encode_output_items(entry)
        items += (
            {"type": "function_call_output", "call_id": exchange.call.id, "output": exchange.result}
            for exchange in entry.tool_exchanges
        )
    # Strict mode would make every optional parameter required.
    tools = [{"type": "function", "strict": False, **vars(tool)} for tool in request.tools]
    return {"instructions": request.system_prompt, "input": items, "tools": tools}
