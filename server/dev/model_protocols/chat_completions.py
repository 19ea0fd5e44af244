from collections.abc import Iterator
from typing import Any
from uuid import uuid4

from dev.model_protocols.script import JsonObject, ScriptedReply, TokenEvent, WireProtocol


def _build_chunk(choices: list[JsonObject], **fields: Any) -> JsonObject:
    chunk = {"id": "chatcmpl-scripted", "object": "chat.completion.chunk", "created": 0, "model": "scripted"}
    return chunk | {"choices": choices} | fields


def build_delta_chunk(delta: JsonObject, finish_reason: str | None = None) -> JsonObject:
    return _build_chunk([{"index": 0, "delta": delta, "finish_reason": finish_reason}])


def _generate_events(reply: ScriptedReply, input_tokens: int) -> Iterator[JsonObject]:
    tokens = reply.split_tokens()
    for token in tokens:
        yield TokenEvent(build_delta_chunk({"content": token}))
    for index, call in enumerate(reply.tool_calls):
        first_part, second_part = call.split_arguments()
        function = {"name": call.name, "arguments": first_part}
        fragment = {"index": index, "id": f"call_{uuid4().hex}", "type": "function", "function": function}
        if reply.signature and index == 0:
            fragment["extra_content"] = {"google": {"thought_signature": reply.signature}}
        yield build_delta_chunk({"tool_calls": [fragment | call.provider_data]})
        yield build_delta_chunk({"tool_calls": [{"index": index, "function": {"arguments": second_part}}]})
    yield build_delta_chunk({}, "tool_calls" if reply.tool_calls else "stop")
    usage = {"prompt_tokens": input_tokens, "completion_tokens": len(tokens)}
    yield _build_chunk([], usage=usage | {"total_tokens": sum(usage.values())})


CHAT_COMPLETIONS = WireProtocol("/v1/chat/completions", lambda body: body, _generate_events)
