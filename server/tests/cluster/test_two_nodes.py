import asyncio

from tests.support.files import upload_image
from tests.support.waiting import wait_until


async def test_reply_streams_to_a_device_on_the_other_node(agent, socket, remote_socket, model):
    model.queue_replies("One two three")

    outcome = await socket.run_turn(agent)

    assert await remote_socket.wait_for_event("message:done") == outcome
    assert "".join(delta["text"] for delta in remote_socket.list_events("message:delta")) == "One two three"


async def test_stop_reaches_a_turn_on_the_other_node(agent, socket, remote_socket, model):
    model.queue_paused_reply("One two", token_index=1)
    turn_id = (await socket.send_message(agent, "Count"))["turnId"]
    await remote_socket.wait_for_event("message:delta")

    await remote_socket.emit_event("message:cancel", {"turnId": turn_id})

    assert (await socket.wait_for_turn_end(turn_id))["message"]["stopped"]


async def test_turn_of_a_killed_node_is_answered_by_the_other(server, user, agent, socket, model, start_node):
    model.queue_paused_reply("One two", token_index=1)
    await socket.send_message(agent, "Count")
    await socket.wait_for_event("message:delta")
    remote_user = await (await start_node()).log_in(user)
    remote_socket = await remote_user.connect_socket()

    await server.kill()
    await remote_socket.wait_for_event("message:done")

    assert [message["text"] for message in await remote_user.list_messages(agent)] == ["Count", "OK"]


async def test_same_message_on_both_nodes_is_stored_once(agent, socket, remote_socket):
    first, second = await asyncio.gather(
        *(device.send_message(agent, "Hello", clientMessageId="same") for device in (socket, remote_socket))
    )

    assert first["turnId"] == second["turnId"]


async def test_agent_limit_holds_across_nodes(user, remote_user):
    responses = await asyncio.gather(
        *(device.post("/agents", {"name": "Bo"}) for device in [user, remote_user] * 5)
    )

    assert sum(response.is_success for response in responses) == 1


async def test_logout_closes_a_socket_on_the_other_node(user, socket, remote_user, remote_socket):
    await remote_user.post("/auth/logout", headers=user.headers)

    assert await wait_until(lambda: not socket.client.connected)


async def test_file_is_readable_on_the_other_node(settings, user, remote_user):
    attachment, content = await upload_image(user)

    assert (await remote_user.get(f"/attachments/{attachment['id']}")).content == content
    assert list(settings.data_directory.glob("attachments/*")) == []


async def test_rate_limit_is_shared(settings, user, start_node):
    settings.rate_limits_enabled = True
    nodes = [await start_node(), await start_node()]
    login = {"email": user.email, "password": "incorrect"}

    responses = [await node.anonymous.post("/auth/login", login) for node in nodes * 6]

    assert [response.status_code for response in responses] == [400] * 10 + [429] * 2
