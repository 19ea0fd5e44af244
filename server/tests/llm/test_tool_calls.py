import json

import pytest

from deskmates.feature import Feature
from deskmates.tools.types import AsyncTool, ToolArguments, ToolResult
from dev.model_protocols.chat_completions import build_delta_chunk
from dev.model_server import ScriptedCall, ScriptedReply

START, END_ONE, END_TWO = '{"title": ', '"One"}', '"Two"}'
ONE, TWO = START + END_ONE, START + END_TWO
NAME = "create_task"

# Each fragment is (index, id, name, arguments).
FRAGMENTS_BY_STYLE = {
    "interleaved": [
        (0, "a", NAME, START),
        (1, "b", NAME, START),
        (0, None, None, END_ONE),
        (1, None, None, END_TWO),
    ],
    "shared_index": [
        (0, "a", NAME, START),
        (0, None, None, END_ONE),
        (0, "b", NAME, START),
        (0, None, None, END_TWO),
    ],
    "no_index": [(None, "a", NAME, ONE), (None, "b", NAME, TWO)],
    "no_id": [(0, "", NAME, ONE), (0, "", NAME, TWO)],
    "no_id_and_separate_name": [(0, "", NAME, ""), (0, "", None, ONE), (0, "", NAME, ""), (0, "", None, TWO)],
    "shared_id": [(0, "a", NAME, ONE), (1, "a", NAME, TWO)],
    "shared_index_and_id": [(0, "a", NAME, ONE), (0, "a", NAME, TWO)],
    "repeated_name": [
        (0, "a", NAME, START),
        (0, "a", NAME, END_ONE),
        (0, "a", NAME, ""),
        (1, "b", NAME, TWO),
    ],
    "interleaved_by_id": [
        (0, "a", NAME, START),
        (0, "b", NAME, START),
        (0, "a", None, END_ONE),
        (0, "b", None, END_TWO),
    ],
    "new_id_per_fragment": [(0, "a", NAME, START), (0, "b", None, END_ONE), (1, "c", NAME, TWO)],
    "new_index_per_fragment": [
        (0, "a", NAME, START),
        (1, None, None, END_ONE),
        (2, "b", NAME, TWO),
        (3, None, None, ""),
    ],
    "name_after_arguments": [(0, "a", NAME, ONE), (1, None, None, TWO), (1, None, NAME, "")],
    "decoded_arguments": [(0, "a", NAME, json.loads(ONE)), (1, "b", NAME, json.loads(TWO))],
}


class SendPostcardArguments(ToolArguments):
    text: str


@pytest.fixture
def extra_features():
    async def send_postcard(context, arguments):
        return ToolResult("Sent")

    tool = AsyncTool(
        name="send_postcard",
        description="Send a postcard.",
        arguments_model=SendPostcardArguments,
        effect="external",
        run=send_postcard,
    )
    return [lambda resources: Feature(tools=[tool])]


def build_fragmented_reply(fragments, finish_reason="tool_calls"):
    events = [
        build_delta_chunk(
            {
                "tool_calls": [
                    {"index": index, "id": call_id, "function": {"name": name, "arguments": arguments}}
                ]
            }
        )
        for index, call_id, name, arguments in fragments
    ]
    return ScriptedReply(raw_events=[*events, build_delta_chunk({}, finish_reason)])


@pytest.mark.parametrize("style", FRAGMENTS_BY_STYLE)
async def test_fault_11_each_parallel_call_runs_once(user, agent, socket, model, style):
    model.queue_replies(build_fragmented_reply(FRAGMENTS_BY_STYLE[style]))

    await socket.run_turn(agent)

    assert sorted(task["title"] for task in await user.list_items("/tasks")) == ["One", "Two"]
    assert len({call["id"] for call in model.get_latest_messages()[2]["tool_calls"]}) == 2


@pytest.mark.parametrize("cut_arguments", ['{"done": tr', ""])
async def test_fault_11_cut_off_json_is_a_tool_error(agent, socket, model, cut_arguments):
    fragments = [(0, "a", NAME, ONE), (1, "b", "list_tasks", cut_arguments)]
    model.queue_replies(build_fragmented_reply(fragments, finish_reason="length"))

    await socket.run_turn(agent)

    first_result, second_result = (
        json.loads(message["content"]) for message in model.get_latest_messages()[-2:]
    )
    assert first_result["title"] == "One"
    assert second_result["error"]["code"] == "invalid_tool_arguments"


async def test_fault_12_signature_returns_after_an_approval_wait_and_restart(
    server, settings, user, agent, socket, model, provider
):
    settings.llm_provider = provider
    call = ScriptedCall("send_postcard", {"text": "Hello"})
    model.queue_replies(ScriptedReply(tool_calls=[call], signature="opaque-signature"))
    await socket.run_turn(agent)
    await server.restart()
    socket = await user.connect_socket()

    await user.post(f"/approvals/{(await user.list_items('/approvals'))[0]['id']}/approve", {})
    await socket.wait_for_event("message:done")

    # A chat completions signature belongs to the call, so the approved call repeats it.
    expected_count = 1 if provider in ("openai", "anthropic") else 2
    assert json.dumps(model.wire_requests[-1].body).count("opaque-signature") == expected_count
    results = [message for message in model.get_latest_messages() if message["role"] == "tool"]
    assert results[-1]["content"] == "Sent"
    assert len({result["tool_call_id"] for result in results}) == 2


async def test_thread_continues_through_every_provider(settings, user, agent, socket, model):
    providers = ["openai", "anthropic", "gemini", "openai_compatible"]
    for settings.llm_provider in providers:
        call = ScriptedCall(NAME, {"title": "Pay"})
        model.queue_replies(ScriptedReply(tool_calls=[call], signature=f"signed-by-{settings.llm_provider}"))

        outcome = await socket.run_turn(agent)

        assert outcome["message"]["text"] == "OK"
        assert json.dumps(model.wire_requests[-1].body).count("signed-by-") == 1
    assert len(await user.list_items("/tasks")) == len(providers)
