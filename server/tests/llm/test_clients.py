import json

import pytest

from deskmates.llm.errors import ModelError
from dev.model_protocols.chat_completions import build_delta_chunk
from dev.model_server import ScriptedCall, ScriptedReply, call_tool
from tests.support.waiting import wait_until

OVERLOAD_EVENTS = {
    "openai": {
        "type": "response.failed",
        "response": {"error": {"code": "server_error", "message": "Retry"}},
    },
    "anthropic": {"type": "error", "error": {"type": "overloaded_error", "message": "Overloaded"}},
    "gemini": {"error": {"code": 503, "message": "Overloaded"}},
    "openai_compatible": {"error": "Overloaded"},
}


async def capture_error(coroutine):
    with pytest.raises(ModelError) as exception_info:
        await coroutine
    return exception_info.value


async def test_text_is_streamed(caller, model):
    model.queue_replies("One two\u2028你好")

    reply = await caller.request_reply()

    assert caller.fragments == ["One", " two", "\u2028你好"]
    assert reply.text == "One two\u2028你好"


async def test_nul_characters_are_removed(caller, model):
    model.queue_replies("O\x00K")

    assert [(await caller.request_reply()).text] == caller.fragments == ["OK"]


async def test_usage_is_the_providers_count(caller, model):
    model.queue_replies("One two three")

    usage = (await caller.request_reply()).usage

    assert usage.output_tokens == 3
    assert usage.input_tokens == len(json.dumps(model.wire_requests[0].body, separators=(",", ":"))) // 4


async def test_key_is_sent_in_the_providers_header(caller, model):
    await caller.request_reply()

    assert model.wire_requests[0].api_key == "test-key"


async def test_parallel_calls_are_assembled(caller, model):
    calls = [ScriptedCall("create_task", {"title": title}) for title in ("One", "Two")]
    model.queue_replies(ScriptedReply("On it", tool_calls=calls))

    reply = await caller.request_reply()

    assert [ScriptedCall(call.name, json.loads(call.arguments)) for call in reply.tool_calls] == calls


async def test_call_without_arguments_has_an_empty_object(caller, model):
    model.queue_replies(call_tool("list_tasks"))

    assert (await caller.request_reply()).tool_calls[0].arguments == "{}"


async def test_429_and_5xx_are_retried(caller, model):
    model.queue_replies(ScriptedReply(status_code=429), ScriptedReply(status_code=529), "Done")

    assert (await caller.request_reply()).text == "Done"


async def test_retries_end_after_three_requests(caller, model):
    model.create_default_reply = lambda body: ScriptedReply(status_code=503)

    assert (await capture_error(caller.request_reply())).code == "model_unavailable"
    assert len(model.requests) == 3


async def test_error_event_before_the_first_token_is_retried(caller, model, provider):
    model.queue_replies(ScriptedReply(raw_events=[OVERLOAD_EVENTS[provider]]), "Done")

    assert (await caller.request_reply()).text == "Done"


async def test_stream_that_breaks_after_the_first_token_fails_without_a_retry(caller, model):
    async def break_connection(token_index):
        if token_index == 1:
            await wait_until(lambda: caller.fragments)
            raise ConnectionResetError

    model.queue_replies(ScriptedReply("One two", before_token=break_connection))

    assert (await capture_error(caller.request_reply())).code == "model_unavailable"
    assert (caller.fragments, len(model.requests)) == (["One"], 1)


async def test_stream_that_ends_without_its_final_event_fails(caller, model):
    first_token_events = [
        build_delta_chunk({"content": "One"}),
        {"type": "response.output_text.delta", "delta": "One"},
        {"type": "content_block_start", "index": 0, "content_block": {"type": "text", "text": ""}},
        {"type": "content_block_delta", "index": 0, "delta": {"type": "text_delta", "text": "One"}},
    ]
    model.queue_replies(ScriptedReply(raw_events=first_token_events))

    assert (await capture_error(caller.request_reply())).code == "model_unavailable"


async def test_stalled_stream_times_out(caller, model):
    model.queue_paused_reply("One two", token_index=1)

    assert (await capture_error(caller.request_reply(stall_timeout_seconds=0.2))).code == "model_timed_out"


async def test_auth_error_does_not_quote_the_key(caller):
    error = await capture_error(caller.request_reply(api_key="invalid-secret"))

    assert error.code == "model_auth_failed"
    assert "secret" not in str(error)


@pytest.mark.parametrize(
    ("provider", "status_code", "message", "expected_code"),
    [
        ("openai", 429, "insufficient_quota", "model_credit_exhausted"),
        ("openai", 400, "Your input exceeds the context window of this model.", "model_context_overflow"),
        ("anthropic", 400, "Your credit balance is too low to access the API.", "model_credit_exhausted"),
        ("anthropic", 400, "prompt is too long: 210000 tokens > 200000 maximum", "model_context_overflow"),
        ("gemini", 400, "API key not valid. Please pass a valid API key.", "model_auth_failed"),
        ("gemini", 400, "The input exceeds the maximum number of tokens allowed", "model_context_overflow"),
        ("openai_compatible", 500, "image input is not supported", "model_request_rejected"),
    ],
)
async def test_permanent_failure_has_its_code_and_is_not_retried(
    caller, model, status_code, message, expected_code
):
    model.queue_replies(ScriptedReply(message, status_code=status_code))

    assert (await capture_error(caller.request_reply())).code == expected_code


async def test_only_text_models_are_listed(caller):
    models = await caller.client.list_models(caller.build_config())

    assert [model.id for model in models] == ["scripted", "scripted-small"]


@pytest.mark.parametrize("provider", ["openai_compatible"])
async def test_usage_is_estimated_when_the_server_reports_none(caller, model):
    model.queue_replies(ScriptedReply(raw_events=[build_delta_chunk({"content": "x" * 30}, "stop")]))

    assert (await caller.request_reply()).usage.output_tokens == 10
