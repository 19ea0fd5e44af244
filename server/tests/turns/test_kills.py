"""`deskmates serve` as a child process that receives SIGKILL."""

import asyncio

import pytest
from aiohttp import web

from dev.loopback import serve_on_loopback
from dev.model_server import call_tool
from tests.support.databases import requires_sqlite
from tests.support.waiting import wait_until

# On PostgreSQL recovery waits for the lease to expire.
pytestmark = requires_sqlite


@pytest.fixture
def page_requests():
    return []


@pytest.fixture
async def unresponsive_url(page_requests):
    async def handle_request(request):
        page_requests.append(request.path)
        await asyncio.Event().wait()

    application = web.Application()
    application.router.add_get("/page", handle_request)
    async with serve_on_loopback(application) as url:
        yield f"{url}/page"


@pytest.fixture
async def server(settings, start_node):
    settings.browsing_allowlist = settings.private_host_allowlist = ["127.0.0.1"]
    return await start_node()


async def kill_and_restart(server):
    await server.kill()
    await server.start()


async def wait_for_reply(user, agent):
    """Return the thread once it ends with the model's default reply."""

    async def get_answered_thread():
        messages = await user.list_messages(agent)
        return messages[-1]["text"] == "OK" and messages

    return await wait_until(get_answered_thread)


@pytest.mark.parametrize("is_sent_during_call", [False, True])
async def test_fault_10_interrupted_call_is_not_repeated_and_the_next_turn_works(
    server, user, agent, socket, model, unresponsive_url, page_requests, is_sent_during_call
):
    model.queue_replies(call_tool("read_page", url=unresponsive_url))
    await socket.send_message(agent, "Read the page")
    await wait_until(lambda: page_requests)

    if is_sent_during_call:
        await socket.send_message(agent, "hi")
    await kill_and_restart(server)
    if not is_sent_during_call:
        await (await user.connect_socket()).send_message(agent, "hi")

    messages = await wait_for_reply(user, agent)
    assert messages[1]["toolCall"]["status"] == "interrupted"
    assert [item["error"]["code"] for item in messages if item["error"]] == [
        "tool_interrupted",
        "turn_interrupted",
    ]
    assert [item["role"] for item in model.get_latest_messages()[1:]] == ["user", "assistant", "tool", "user"]
    assert page_requests == ["/page"]


async def test_reply_killed_while_streaming_is_answered_once(server, user, agent, socket, model):
    model.queue_paused_reply("One two", token_index=1)
    await socket.send_message(agent, "Count")
    await socket.wait_for_event("message:delta")

    await kill_and_restart(server)

    assert [message["text"] for message in await wait_for_reply(user, agent)] == ["Count", "OK"]


async def test_retry_after_a_kill_runs_no_tool_twice(server, user, agent, socket, model):
    model.queue_replies(call_tool("create_task", title="Pay rent"))
    model.queue_paused_reply("Task added", token_index=1)
    turn_id = (await socket.send_message(agent, "Add a task"))["turnId"]
    await socket.wait_for_event("message:delta")
    await kill_and_restart(server)

    response = await user.post(f"/turns/{turn_id}/retry")
    await wait_for_reply(user, agent)

    assert response.status_code == 204
    assert len(await user.list_items("/tasks")) == 1
