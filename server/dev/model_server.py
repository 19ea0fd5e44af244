"""A local server that speaks each model provider's protocol, for development, tests and benchmarks."""

import asyncio
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from dataclasses import dataclass
from functools import partial
from itertools import count
from typing import Any

import orjson
from aiohttp import web
from aiohttp.typedefs import Handler

from dev.loopback import serve_on_loopback
from dev.model_protocols.anthropic_messages import ANTHROPIC_MESSAGES
from dev.model_protocols.chat_completions import CHAT_COMPLETIONS
from dev.model_protocols.responses import RESPONSES
from dev.model_protocols.script import JsonObject, ScriptedCall, ScriptedReply, TokenEvent, WireProtocol

__all__ = [
    "Responder",
    "ScriptedCall",
    "ScriptedReply",
    "WireRequest",
    "call_tool",
    "encode_event",
    "start_model_server",
]

MODEL_IDS = ("scripted", "scripted-small")
# A key that contains this word is refused; any other is accepted.
INVALID_KEY_MARKER = "invalid"

# Receives the request body in the chat completions form, whatever its protocol.
Responder = Callable[[JsonObject], ScriptedReply]


@dataclass(frozen=True)
class WireRequest:
    """A request as it was sent."""

    path: str
    api_key: str
    body: JsonObject | None


def call_tool(name: str, /, **arguments: Any) -> ScriptedReply:
    return ScriptedReply(tool_calls=[ScriptedCall(name, arguments)])


def _build_error_response(status_code: int, message: str) -> web.Response:
    return web.json_response(
        {"error": {"message": message}}, status=status_code, headers={"retry-after-ms": "1"}
    )


def encode_event(event: JsonObject) -> bytes:
    name_line = f"event: {event['type']}\n" if "type" in event else ""
    return name_line.encode() + b"data: " + orjson.dumps(event) + b"\n\n"


async def _stream_reply(
    request: web.Request, protocol: WireProtocol, reply: ScriptedReply
) -> web.StreamResponse:
    response = web.StreamResponse(headers={"Content-Type": "text/event-stream"})
    await response.prepare(request)
    token_indexes = count()
    for event in reply.raw_events or protocol.generate_events(reply, (request.content_length or 0) // 4):
        if isinstance(event, TokenEvent) and reply.before_token:
            await reply.before_token(next(token_indexes))
        await response.write(encode_event(event))
        if isinstance(event, TokenEvent):
            await asyncio.sleep(reply.token_interval_seconds)
    if protocol is CHAT_COMPLETIONS and not reply.raw_events:
        await response.write(b"data: [DONE]\n\n")
    return response


async def _answer_request(
    create_reply: Responder, protocol: WireProtocol, request: web.Request
) -> web.StreamResponse:
    reply = create_reply(protocol.normalize_request(await request.json()))
    if reply.status_code != 200:
        return _build_error_response(reply.status_code, reply.text)
    return await _stream_reply(request, protocol, reply)


async def _list_models(request: web.Request) -> web.Response:
    if "anthropic-version" in request.headers:
        fields = {"type": "model", "created_at": "2027-01-01T00:00:00Z", "lifecycle": "active"}
        models: list[JsonObject] = [
            fields | {"id": model_id, "display_name": model_id} for model_id in MODEL_IDS
        ]
        return web.json_response({"data": models, "has_more": False})
    models = [
        {"id": model_id, "object": "model", "created": 1_000 - index, "owned_by": "deskmates"}
        for index, model_id in enumerate((*MODEL_IDS, "scripted-embedding"))
    ]
    return web.json_response({"object": "list", "data": models})


@asynccontextmanager
async def start_model_server(
    create_reply: Responder, on_request: Callable[[WireRequest], None] | None = None
) -> AsyncIterator[str]:
    """Yield the value for `DESKMATES_LLM_BASE_URL`, which is the same for every provider."""

    @web.middleware
    async def check_api_key(request: web.Request, handler: Handler) -> web.StreamResponse:
        api_key = request.headers.get("Authorization", "").removeprefix("Bearer ")
        if on_request:
            on_request(
                WireRequest(request.path, api_key, await request.json() if request.body_exists else None)
            )
        if INVALID_KEY_MARKER in api_key:
            return _build_error_response(401, f"Incorrect API key provided: {api_key}")
        return await handler(request)

    application = web.Application(client_max_size=64 * 1024 * 1024, middlewares=[check_api_key])
    application.router.add_get("/v1/models", _list_models)
    for protocol in (CHAT_COMPLETIONS, RESPONSES, ANTHROPIC_MESSAGES):
        application.router.add_post(protocol.path, partial(_answer_request, create_reply, protocol))
    async with serve_on_loopback(application) as url:
        yield f"{url}/v1"
