"""Requests, and the local server's events, against OpenAI's contract and the types of Anthropic's SDK."""

import json
import os
import re
from functools import cache
from pathlib import Path

import pytest
from anthropic.types import RawMessageStreamEvent
from anthropic.types.message_create_params import MessageCreateParamsStreaming
from jsonschema import Draft202012Validator
from pydantic import TypeAdapter

from deskmates.llm.types import AssistantEntry, ModelImage, ToolCall, ToolExchange, UserEntry
from dev.model_protocols.anthropic_messages import ANTHROPIC_MESSAGES
from dev.model_protocols.chat_completions import CHAT_COMPLETIONS, build_delta_chunk
from dev.model_protocols.responses import RESPONSES
from dev.model_server import ScriptedCall, ScriptedReply

PROMPT = UserEntry("What is on this receipt?", [ModelImage("image/png", b"png bytes")])
SIGNATURE = "opaque-signature"
CALLS = [ScriptedCall("create_task", {"title": title}) for title in ("One", "Two")]
SIGNED_REPLY = ScriptedReply("On it", CALLS, signature=SIGNATURE)
FOREIGN_EXCHANGE = ToolExchange(ToolCall("functions.add:0", "add task!", '{"cut'), "Failed", is_error=True)


@cache
def load_openai_components():
    if "CONTRACTS_DIRECTORY" not in os.environ:
        pytest.skip("CONTRACTS_DIRECTORY is not set")
    components = json.loads(Path(os.environ["CONTRACTS_DIRECTORY"], "openai.json").read_text())["components"]
    # The contract accepts undeclared keys, which would hide a misspelled field.
    for name, schema in components["schemas"].items():
        if re.match(
            r"EasyInput|Input(Text|Image)|Function(Tool|Call|Object)|ChatCompletion(Request|Tool)", name
        ):
            schema["unevaluatedProperties"] = False
    return components


def validate_openai_schema(schema_name, value):
    schema = {
        "$ref": f"#/components/schemas/{schema_name}",
        "unevaluatedProperties": False,
        "components": load_openai_components(),
    }
    Draft202012Validator(schema).validate(value)


def get_latest_body_text(model):
    return json.dumps(model.wire_requests[-1].body)


@pytest.fixture
async def signed_step(caller, model):
    model.queue_replies(SIGNED_REPLY)
    reply = await caller.request_reply(PROMPT)
    exchanges = [ToolExchange(call, "Created", is_error=False) for call in reply.tool_calls]
    return AssistantEntry(reply.text, exchanges, reply.provider_data)


@pytest.fixture
async def full_request_body(caller, model, signed_step):
    """A request with an image, the provider's own step, another provider's step and a plain reply."""
    entries = [PROMPT, signed_step, AssistantEntry("", [FOREIGN_EXCHANGE]), AssistantEntry("Done")]
    await caller.request_reply(*entries, UserEntry("Thanks"))
    return model.wire_requests[-1].body


@pytest.mark.parametrize(
    ("provider", "schema_name"),
    [
        ("openai", "CreateResponse"),
        ("gemini", "CreateChatCompletionRequest"),
        ("openai_compatible", "CreateChatCompletionRequest"),
    ],
)
async def test_request_matches_the_openai_contract(full_request_body, schema_name):
    validate_openai_schema(schema_name, full_request_body)


@pytest.mark.parametrize("provider", ["anthropic"])
async def test_request_matches_the_anthropic_sdk_types(full_request_body):
    schema = TypeAdapter(MessageCreateParamsStreaming).json_schema()
    for object_schema in (schema, *schema["$defs"].values()):
        if "properties" in object_schema:
            object_schema.setdefault("additionalProperties", False)

    Draft202012Validator(schema).validate(full_request_body)


@pytest.mark.parametrize(
    ("protocol", "schema_name"),
    [(RESPONSES, "ResponseStreamEvent"), (CHAT_COMPLETIONS, "CreateChatCompletionStreamResponse")],
)
def test_local_server_events_match_the_openai_contract(protocol, schema_name):
    for event in protocol.generate_events(SIGNED_REPLY, 10):
        validate_openai_schema(schema_name, event)


def test_local_server_events_match_the_anthropic_sdk_types():
    for event in ANTHROPIC_MESSAGES.generate_events(SIGNED_REPLY, 10):
        assert TypeAdapter(RawMessageStreamEvent).validate_python(event).type == event["type"]


@pytest.mark.parametrize("provider", ["openai"])
async def test_openai_is_told_not_to_store_the_conversation(full_request_body):
    assert full_request_body["store"] is False


async def test_image_is_sent(caller, model):
    await caller.request_reply(PROMPT)

    assert PROMPT.images[0].encode_base64() in get_latest_body_text(model)


async def test_signature_returns_to_the_provider_that_made_it(caller, model, signed_step):
    await caller.request_reply(PROMPT, signed_step)

    assert get_latest_body_text(model).count(SIGNATURE) == 1


@pytest.mark.parametrize("changed_field", ["provider", "model", "api_key"])
async def test_signature_reaches_no_other_configuration(caller, model, provider, signed_step, changed_field):
    other_value = "gemini" if provider != "gemini" else "anthropic"

    await caller.request_reply(PROMPT, signed_step, **{changed_field: other_value})

    assert SIGNATURE not in get_latest_body_text(model)
    assert [message["content"] for message in model.get_latest_messages()[-2:]] == ["Created"] * 2


async def test_call_that_never_ran_is_left_out_of_a_signed_step(caller, model, signed_step):
    unstarted_call = signed_step.tool_exchanges.pop().call

    await caller.request_reply(PROMPT, signed_step)

    assert unstarted_call.id not in get_latest_body_text(model)


async def test_call_ids_of_another_provider_become_valid_and_unique(caller, model):
    await caller.request_reply(PROMPT, *[AssistantEntry("", [FOREIGN_EXCHANGE])] * 2)

    messages = model.get_latest_messages()
    call_ids = [call["id"] for message in messages for call in message.get("tool_calls", [])]
    assert call_ids == [message["tool_call_id"] for message in messages if message["role"] == "tool"]
    assert len(set(call_ids)) == 2
    assert all(call_id.isalnum() for call_id in call_ids)


@pytest.mark.parametrize("provider", ["gemini"])
async def test_gemini_gets_a_placeholder_signature_for_another_providers_call(caller, model):
    await caller.request_reply(PROMPT, AssistantEntry("", [FOREIGN_EXCHANGE]))

    assert "skip_thought_signature_validator" in get_latest_body_text(model)


@pytest.mark.parametrize("provider", ["anthropic"])
async def test_anthropic_thinking_is_dropped_once_its_prefix_changes(caller, model, signed_step):
    await caller.request_reply(PROMPT, signed_step, system_prompt="Answer in rhyme.")

    assert SIGNATURE not in get_latest_body_text(model)


@pytest.mark.parametrize("provider", ["openai_compatible"])
async def test_streamed_reasoning_content_is_returned_whole(caller, model):
    deltas = [{"reasoning_content": "First "}, {"reasoning_content": "think"}, {"content": "Hi"}]
    model.queue_replies(ScriptedReply(raw_events=[build_delta_chunk(delta, "stop") for delta in deltas]))
    reply = await caller.request_reply()

    await caller.request_reply(PROMPT, AssistantEntry(reply.text, [], reply.provider_data), PROMPT)

    assert model.get_latest_messages()[2]["reasoning_content"] == "First think"
