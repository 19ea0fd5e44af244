import json

import pytest

from dev.model_server import ScriptedReply
from tests.support.assertions import assert_error
from tests.support.letters import LETTER


@pytest.fixture
def messages_path(agent):
    return f"/agents/{agent['id']}/messages"


async def test_clearing_deletes_messages_and_keeps_other_records(user, agent, messages_path):
    await user.run_tool(agent, "create_task", title="Pay rent")

    cleared_agent = (await user.delete(messages_path)).json()

    assert await user.list_messages(agent) == []
    assert cleared_agent["clearedThroughSequence"] == cleared_agent["lastSequence"]
    assert (cleared_agent["unreadCount"], cleared_agent["lastMessageText"]) == (0, None)
    assert len(await user.list_items("/tasks")) == 1


async def test_model_reads_nothing_from_before_the_clearing(user, agent, socket, model, messages_path):
    await socket.run_turn(agent, "The gate code is 4711")
    await user.delete(messages_path)

    await socket.run_turn(agent)

    assert "4711" not in json.dumps(model.get_latest_messages())


async def test_clearing_stops_running_and_queued_turns(user, agent, socket, model, messages_path):
    model.queue_paused_reply("One two", token_index=1)
    await socket.send_message(agent, "First")
    await socket.wait_for_event("message:delta")
    await socket.send_message(agent, "Second")

    await user.delete(messages_path)
    await socket.run_turn(agent, "Third")

    assert [message["text"] for message in await user.list_messages(agent)] == ["Third", "OK"]


async def test_clearing_deletes_waiting_approvals(user, agent, messages_path):
    await user.run_tool(agent, "send_letter", **LETTER)

    await user.delete(messages_path)

    assert await user.list_items("/approvals") == []


async def test_repeated_send_of_a_cleared_message_runs_nothing(user, agent, socket, messages_path):
    await socket.run_turn(agent, "Pay", clientMessageId="first")
    await user.delete(messages_path)

    acknowledgement = await socket.send_message(agent, "Pay", clientMessageId="first")

    assert acknowledgement["error"]["code"] == "message_cleared"


async def test_cleared_turn_cannot_be_retried(user, agent, socket, model, messages_path):
    model.queue_replies(ScriptedReply(status_code=401))
    turn_id = (await socket.run_turn(agent))["turnId"]
    await user.delete(messages_path)

    assert_error(await user.post(f"/turns/{turn_id}/retry"), 409, "message_cleared")


async def test_other_user_gets_404(other_user, messages_path):
    assert_error(await other_user.delete(messages_path), 404, "not_found")
