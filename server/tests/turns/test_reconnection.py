import pytest

from dev.scripted_model.conversation import parse_conversation
from dev.scripted_model.stand_in import choose_reply
from tests.support.waiting import wait_until

REPLY = " ".join(str(number) for number in range(1, 21))


def join_deltas(socket):
    return "".join(delta["text"] for delta in socket.list_events("message:delta"))


@pytest.fixture
async def resume_event(agent, socket, model):
    """Drop the socket after 3 of 20 tokens."""
    resume_event = model.queue_paused_reply(REPLY, token_index=3)
    await socket.send_message(agent, "Count")
    await wait_until(lambda: join_deltas(socket) == "1 2 3")
    await socket.client.disconnect()
    return resume_event


async def test_fault_18_reply_is_stored_once_without_a_socket(
    server, user, model, agent, resume_event, wait_until_idle
):
    cursor = (await user.get_json("/sync"))["cursor"]

    resume_event.set()
    await wait_until_idle()
    await server.advance_time(minutes=2)

    changes = await user.get_json("/sync", cursor=cursor)
    assert [message["text"] for message in changes["messages"]] == [REPLY]
    assert [item["activeTurnId"] for item in changes["agents"]] == [None]
    assert len(model.requests) == 1


async def test_fault_18_device_that_returns_during_the_reply_gets_the_missed_text(user, resume_event):
    socket = await user.connect_socket()
    snapshot = await socket.wait_for_event("message:snapshot")

    resume_event.set()
    await socket.wait_for_event("message:done")

    assert snapshot["text"] + join_deltas(socket) == REPLY
    assert socket.list_events("message:delta")[0]["sequence"] == snapshot["nextSequence"]


@pytest.fixture
def deliver_offline_message(server, agent, socket, model):
    """Deliver a message that was typed on Monday at 23:50 into a month-old thread."""

    async def deliver_offline_message(delivery_time):
        await socket.run_turn(agent)
        model.create_default_reply = lambda body: choose_reply(parse_conversation(body))
        await server.set_time(delivery_time)
        text = "remind me to call the plumber tomorrow at 9"
        return await socket.run_turn(agent, text, composedAt="2027-02-08T23:50:00Z")

    return deliver_offline_message


async def test_fault_2_relative_date_counts_from_when_it_was_typed(user, deliver_offline_message):
    await deliver_offline_message("2027-02-09T07:00Z")

    assert [item["fireAt"] for item in await user.list_items("/reminders")] == ["2027-02-09T09:00:00Z"]


async def test_fault_2_agent_asks_when_that_time_has_passed(user, model, deliver_offline_message):
    await deliver_offline_message("2027-02-09T10:00Z")

    assert "Ask the user which time to use" in model.get_latest_messages()[-1]["content"]
    assert await user.list_items("/reminders") == []
