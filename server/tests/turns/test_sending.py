import asyncio

import pytest


async def list_texts(user, agent, role):
    return [message["text"] for message in await user.list_messages(agent) if message["role"] == role]


async def test_deltas_add_up_to_the_stored_reply(agent, socket, model):
    model.queue_replies("One two three four")

    message = (await socket.run_turn(agent))["message"]

    deltas = socket.list_events("message:delta", messageId=message["id"])
    assert [delta["sequence"] for delta in deltas] == list(range(len(deltas)))
    assert "".join(delta["text"] for delta in deltas) == message["text"] == "One two three four"


async def test_tokens_after_the_first_are_coalesced(agent, socket, model):
    model.queue_replies("word " * 500)

    await socket.run_turn(agent)

    deltas = socket.list_events("message:delta")
    assert deltas[0]["text"] == "word"
    assert len(deltas) < 250


async def test_repeated_client_message_id_returns_the_first_turn(agent, socket, model):
    first = await socket.run_turn(agent, clientMessageId="same")

    second = await socket.send_message(agent, "Hello", clientMessageId="same")

    assert second["turnId"] == first["turnId"]
    assert len(model.requests) == 1


async def test_fault_33_concurrent_sends_keep_their_order(user, agent, socket):
    acknowledgements = await asyncio.gather(
        *(socket.send_message(agent, text, clientMessageId=text) for text in ["1", "2", "3", "3", "4", "5"])
    )
    await socket.wait_for_turn_end(acknowledgements[-1]["turnId"])

    assert await list_texts(user, agent, "user") == ["1", "2", "3", "4", "5"]
    assert len(await list_texts(user, agent, "agent")) == 5


async def test_fault_19_oversized_message_fails_without_closing_the_socket(user, agent, socket):
    acknowledgement = await socket.send_message(agent, "x" * 1_200_000)
    await socket.run_turn(agent, "hello")

    assert acknowledgement["error"]["code"] == "message_too_long"
    assert await list_texts(user, agent, "user") == ["hello"]


@pytest.mark.parametrize("text", ["  ", "a\x00b", "a\ud800b", 7, None], ids=repr)
async def test_invalid_text_is_not_stored(user, agent, socket, text):
    assert (await socket.send_message(agent, text))["error"]["code"] == "invalid_input"
    assert await user.list_messages(agent) == []


async def test_message_sent_during_a_reply_follows_it_in_the_history(agent, socket, model):
    resume_event = model.queue_paused_reply("First reply", token_index=1)
    await socket.send_message(agent, "First question")
    await socket.wait_for_event("message:delta")
    second = await socket.send_message(agent, "Second question")

    resume_event.set()
    await socket.wait_for_turn_end(second["turnId"])

    texts = [message["content"].splitlines()[-1] for message in model.get_latest_messages()[1:]]
    assert texts == ["First question", "First reply", "Second question"]


async def test_second_device_receives_the_reply(server, user, agent, socket):
    second_socket = await (await server.log_in(user)).connect_socket()

    outcome = await socket.run_turn(agent)

    assert await second_socket.wait_for_event("message:done") == outcome


async def test_other_user_receives_no_event(other_user, agent, socket):
    other_socket = await other_user.connect_socket()

    await socket.run_turn(agent)

    assert other_socket.events == []


async def test_history_is_paged_newest_first(user, agent, socket, model):
    model.queue_replies("b", "d")
    for text in ("a", "c"):
        await socket.run_turn(agent, text)

    first_page = await user.get_json(f"/agents/{agent['id']}/messages", limit=3)
    second_page = await user.get_json(
        f"/agents/{agent['id']}/messages", limit=3, cursor=first_page["nextCursor"]
    )

    assert [message["text"] for message in first_page["items"] + second_page["items"]] == ["d", "c", "b", "a"]
    assert second_page["nextCursor"] is None


async def test_replies_after_the_read_marker_stay_unread(user, agent, socket):
    first_reply = (await socket.run_turn(agent))["message"]
    await socket.run_turn(agent)
    assert (await user.get_json(f"/agents/{agent['id']}"))["unreadCount"] == 2

    response = await user.post(f"/agents/{agent['id']}/read", {"sequence": first_reply["sequence"]})

    assert response.json()["unreadCount"] == 1


async def test_thread_and_reminder_survive_a_restart(server, user, agent):
    await user.run_tool(agent, "create_reminder", text="Call the plumber", fire_at="2027-01-09T09:00")
    expected_messages = await user.list_messages(agent)

    await server.restart()

    assert await user.list_messages(agent) == expected_messages
    assert [reminder["text"] for reminder in await user.list_items("/reminders")] == ["Call the plumber"]
