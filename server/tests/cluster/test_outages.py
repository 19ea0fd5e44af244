from contextlib import asynccontextmanager

import pytest

from tests.support.assertions import assert_error


@pytest.fixture
def stop_service(control_service):
    @asynccontextmanager
    async def stop_service(name):
        await control_service("stop", name)
        try:
            yield
        finally:
            await control_service("start", name)

    return stop_service


async def test_database_outage_is_a_coded_error_and_not_a_sign_out(user, agent, socket, stop_service):
    async with stop_service("postgres"):
        assert_error(await user.get("/me"), 503, "database_unavailable")
        assert (await socket.send_message(agent, "Hello"))["error"]["code"] == "database_unavailable"


async def test_reply_that_ends_during_a_database_outage_is_stored_once(
    user, agent, socket, model, stop_service
):
    resume_event = model.queue_paused_reply("One two", token_index=1)
    await socket.send_message(agent, "Count")
    await socket.wait_for_event("message:delta")

    async with stop_service("postgres"):
        resume_event.set()
        await socket.wait_for_event("message:delta", sequence=1)
    await socket.wait_for_event("message:done")

    assert [message["status"] for message in await user.list_messages(agent)] == ["sent", "done"]


async def test_chat_on_one_node_continues_without_redis(settings, start_node, stop_service):
    settings.rate_limits_enabled = True
    user = await (await start_node()).sign_up()
    agent, socket = await user.create_agent(), await user.connect_socket()

    async with stop_service("redis"):
        assert (await socket.run_turn(agent))["message"]["text"] == "OK"


async def test_events_cross_nodes_again_after_a_redis_restart(
    agent, socket, remote_socket, control_service, wait_for_subscriptions
):
    await control_service("stop", "redis")
    await control_service("start", "redis")
    await wait_for_subscriptions()

    outcome = await socket.run_turn(agent)

    assert await remote_socket.wait_for_event("message:done") == outcome
