"""A local server that speaks the chat completions protocol, for development, tests and benchmarks."""

import asyncio
import json
import re
from collections.abc import AsyncIterator, Awaitable, Callable, Sequence
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from typing import Any
from uuid import uuid4

from aiohttp import web

from dev.loopback import serve_on_loopback


@dataclass(frozen=True)
class ScriptedCall:
    name: str
    # A string is sent as it is, which allows malformed JSON.
    arguments: dict[str, Any] | str
    provider_data: dict[str, Any] = field(default_factory=dict)


@dataclass(frozen=True)
class ScriptedReply:
    text: str = ""
    tool_calls: Sequence[ScriptedCall] = ()
    status_code: int = 200
    token_interval_seconds: float = 0
    # Awaited before each token, with the token's index.
    before_token: Callable[[int], Awaitable[object]] | None = None


# Receives the request body.
Responder = Callable[[dict[str, Any]], ScriptedReply]


def call_tool(name: str, /, **arguments: Any) -> ScriptedReply:
    return ScriptedReply(tool_calls=[ScriptedCall(name, arguments)])


def _encode_chunk(choices: list[dict[str, Any]], **fields: Any) -> bytes:
    chunk = {"id": "chatcmpl-scripted", "object": "chat.completion.chunk", "created": 0, "model": "scripted"}
    return f"data: {json.dumps(chunk | {'choices': choices} | fields)}\n\n".encode()


def _encode_delta(delta: dict[str, Any], finish_reason: str | None = None) -> bytes:
    return _encode_chunk([{"index": 0, "delta": delta, "finish_reason": finish_reason}])


def _split_call(index: int, call: ScriptedCall) -> list[dict[str, Any]]:
    arguments = call.arguments if isinstance(call.arguments, str) else json.dumps(call.arguments)
    middle = len(arguments) // 2
    function = {"name": call.name, "arguments": arguments[:middle]}
    return [
        {"index": index, "id": f"call_{uuid4().hex}", "type": "function", "function": function}
        | call.provider_data,
        {"index": index, "function": {"arguments": arguments[middle:]}},
    ]


async def _stream_reply(request: web.Request, reply: ScriptedReply) -> web.StreamResponse:
    response = web.StreamResponse(headers={"Content-Type": "text/event-stream"})
    await response.prepare(request)
    tokens = re.findall(r"\s*\S+", reply.text)
    for token_index, token in enumerate(tokens):
        if reply.before_token:
            await reply.before_token(token_index)
        await response.write(_encode_delta({"content": token}))
        await asyncio.sleep(reply.token_interval_seconds)
    for index, call in enumerate(reply.tool_calls):
        for fragment in _split_call(index, call):
            await response.write(_encode_delta({"tool_calls": [fragment]}))
    await response.write(_encode_delta({}, "tool_calls" if reply.tool_calls else "stop"))
    usage = {"prompt_tokens": (request.content_length or 0) // 4, "completion_tokens": len(tokens)}
    await response.write(_encode_chunk([], usage=usage | {"total_tokens": sum(usage.values())}))
    await response.write(b"data: [DONE]\n\n")
    return response


@asynccontextmanager
async def start_model_server(create_reply: Responder) -> AsyncIterator[str]:
    """Yield the value for `DESKMATES_LLM_BASE_URL`."""

    async def create_completion(request: web.Request) -> web.StreamResponse:
        reply = create_reply(await request.json())
        if reply.status_code != 200:
            error = {"error": {"message": reply.text}}
            return web.json_response(error, status=reply.status_code, headers={"retry-after-ms": "1"})
        return await _stream_reply(request, reply)

    application = web.Application(client_max_size=64 * 1024 * 1024)
    application.router.add_post("/v1/chat/completions", create_completion)
    async with serve_on_loopback(application) as url:
        yield f"{url}/v1"
