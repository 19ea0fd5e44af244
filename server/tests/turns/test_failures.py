import pytest

from dev.model_server import ScriptedReply, call_tool
from tests.support.assertions import assert_error


@pytest.mark.parametrize(
    ("status_code", "expected_code"),
    [
        (401, "model_auth_failed"),
        (429, "model_rate_limited"),
        (503, "model_unavailable"),
        (404, "model_request_rejected"),
    ],
)
async def test_provider_error_fails_the_turn_with_a_code(agent, socket, model, status_code, expected_code):
    model.create_default_reply = lambda body: ScriptedReply(status_code=status_code)

    assert (await socket.run_turn(agent))["error"]["code"] == expected_code


async def test_turn_fails_without_a_model(settings, agent, socket):
    settings.llm_api_key = settings.llm_base_url = None

    assert (await socket.run_turn(agent))["error"] == {
        "code": "model_key_missing",
        "message": "No model key configured",
    }


async def test_retry_continues_after_the_stored_tool_result(user, agent, socket, model):
    model.queue_replies(call_tool("create_task", title="Pay rent"), ScriptedReply(status_code=401), "Added")
    turn_id = (await socket.run_turn(agent))["turnId"]

    await user.post(f"/turns/{turn_id}/retry")
    await socket.wait_for_event("message:done")

    assert model.get_latest_messages()[-1]["role"] == "tool"
    assert [message["status"] for message in await user.list_messages(agent)] == ["sent", "done", "done"]


async def test_finished_turn_cannot_be_retried(user, agent, socket):
    turn_id = (await socket.run_turn(agent))["turnId"]

    assert_error(await user.post(f"/turns/{turn_id}/retry"), 409, "invalid_state")


async def test_stop_keeps_the_streamed_text(agent, socket, model):
    model.queue_paused_reply("One two", token_index=1)
    turn_id = (await socket.send_message(agent, "Count"))["turnId"]
    await socket.wait_for_event("message:delta")

    await socket.emit_event("message:cancel", {"turnId": turn_id})

    message = (await socket.wait_for_turn_end(turn_id))["message"]
    assert (message["text"], message["stopped"]) == ("One", True)


async def test_reply_interrupted_by_a_restart_is_answered_once(server, user, agent, socket, model):
    model.queue_paused_reply("One two", token_index=1)
    resume_event = model.queue_paused_reply("Second attempt", token_index=0)
    await socket.send_message(agent, "Count")
    await socket.wait_for_event("message:delta")

    await server.restart()
    socket = await user.connect_socket()
    resume_event.set()
    await socket.wait_for_event("message:done")

    assert [message["text"] for message in await user.list_messages(agent)] == ["Count", "Second attempt"]
