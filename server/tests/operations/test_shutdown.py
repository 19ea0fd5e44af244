from tests.support.waiting import wait_until


async def test_running_reply_finishes_before_the_process_exits(settings, model, start_node):
    settings.shutdown_grace_seconds = 60
    node = await start_node()
    user = await node.sign_up()
    agent, socket = await user.create_agent(), await user.connect_socket()
    resume_event = model.queue_paused_reply("One two", token_index=1)
    await socket.send_message(agent, "Count")
    await socket.wait_for_event("message:delta")

    node.process.terminate()
    await wait_until(lambda: not socket.client.connected)
    resume_event.set()
    await node.process.wait()
    await node.start()

    assert [message["text"] for message in await user.list_messages(agent)] == ["Count", "One two"]
