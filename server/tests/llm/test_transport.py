"""Addresses and headers against those that the vendors' SDKs send, and the batched reading of a stream."""

from contextlib import suppress
from types import SimpleNamespace

import anthropic
import openai
import pytest
from aiohttp import web

from deskmates.llm import streaming
from deskmates.llm.errors import ModelError, ModelRequestRejectedError, ModelUnavailableError
from dev.loopback import serve_on_loopback
from dev.model_protocols.chat_completions import build_delta_chunk
from dev.model_server import ScriptedReply

COMPARED_HEADERS = ("Authorization", "X-Api-Key", "anthropic-version")


@pytest.fixture
async def recorder():
    """A server that records each request and answers with `response_options`."""
    recorder = SimpleNamespace(requests=[], response_options={"status": 400})

    async def record_request(request):
        headers = [request.headers.get(name) for name in COMPARED_HEADERS]
        content_type = request.content_type if request.body_exists else None
        recorder.requests.append((request.method, request.path_qs, content_type, headers))
        return web.Response(**recorder.response_options)

    application = web.Application()
    application.router.add_route("*", "/{path:.*}", record_request)
    async with serve_on_loopback(application) as recorder.url:
        yield recorder


@pytest.fixture
async def sdk_client(provider, recorder):
    client_class = anthropic.AsyncAnthropic if provider == "anthropic" else openai.AsyncOpenAI
    async with client_class(api_key="test-key", base_url=recorder.url) as client:
        yield client


async def send_sdk_request(provider, sdk_client):
    if provider == "anthropic":
        await sdk_client.messages.create(model="scripted", messages=[], max_tokens=1, stream=True)
    elif provider == "openai":
        await sdk_client.responses.create(model="scripted", stream=True)
    else:
        await sdk_client.chat.completions.create(model="scripted", messages=[], stream=True)


async def test_reply_request_has_the_path_and_headers_of_the_sdk(caller, provider, sdk_client, recorder):
    with suppress(anthropic.BadRequestError, openai.BadRequestError):
        await send_sdk_request(provider, sdk_client)
    with suppress(ModelError):
        await caller.request_reply(base_url=recorder.url)

    expected_request, request = recorder.requests
    assert request == expected_request


async def test_listing_request_has_the_path_and_headers_of_the_sdk(caller, provider, sdk_client, recorder):
    with suppress(anthropic.BadRequestError, openai.BadRequestError):
        await sdk_client.models.list(**({"limit": 1000} if provider == "anthropic" else {}))
    with suppress(ModelError):
        await caller.client.list_models(caller.build_config(base_url=recorder.url))

    expected_request, request = recorder.requests
    assert request == expected_request


async def test_redirect_is_not_followed(caller, recorder):
    recorder.response_options = {"status": 307, "headers": {"Location": f"{recorder.url}/other"}}

    with pytest.raises(ModelRequestRejectedError):
        await caller.request_reply(base_url=recorder.url)

    assert len(recorder.requests) == 1


async def test_listing_that_is_not_json_raises_a_model_error(caller, recorder):
    recorder.response_options = {"text": "<html>"}

    with pytest.raises(ModelUnavailableError):
        await caller.client.list_models(caller.build_config(base_url=recorder.url))


async def test_batched_reading_keeps_every_token_and_a_reusable_connection(caller, model, monkeypatch):
    monkeypatch.setattr(streaming, "UNBATCHED_SECONDS", 0)
    text = " ".join(str(number) for number in range(30))
    model.queue_replies(*[ScriptedReply(text, token_interval_seconds=0.005)] * 2)

    replies = [await caller.request_reply(), await caller.request_reply()]

    assert [reply.text for reply in replies] == [text, text]
    assert "".join(caller.fragments) == text * 2


@pytest.mark.parametrize(
    ("stream_count", "expected_seconds"), [(1, 0.1), (80, 0.1), (160, 0.2), (5_000, 0.25)]
)
def test_read_interval_grows_with_the_stream_count_up_to_a_limit(stream_count, expected_seconds):
    assert streaming.compute_read_interval(stream_count) == expected_seconds


@pytest.mark.parametrize("provider", ["openai_compatible"])
async def test_content_given_as_parts_yields_only_its_text(caller, model):
    parts = [{"type": "thinking", "thinking": []}, {"type": "text", "text": "Hello"}]
    model.queue_replies(ScriptedReply(raw_events=[build_delta_chunk({"content": parts}, "stop")]))

    assert (await caller.request_reply()).text == "Hello"
