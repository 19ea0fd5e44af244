import json
from datetime import UTC, datetime, timedelta

import pytest

from dev.model_server import ScriptedReply, call_tool
from tests.handoffs.team import hand_off
from tests.support.letters import LETTER
from tests.support.notifications import list_notifications

START_TIME = datetime(2027, 1, 9, tzinfo=UTC)
FAILURE = ScriptedReply(status_code=401)


async def get_job_state(user):
    (job,) = await user.list_items("/jobs")
    return job["state"]


async def test_sync_result_is_the_result_of_the_call(team, user, socket):
    team.queue_replies("Ada", hand_off("bob", request="Count the invoices"))

    await socket.run_turn(team.agents["Ada"])

    assert team.get_latest_input("Bob").endswith("Count the invoices")
    assert json.loads(team.get_latest_input("Ada"))["reply"] == "Bob is done"
    assert await team.list_posted_results("Ada") == []
    assert await get_job_state(user) == "succeeded"


async def test_each_thread_links_to_the_other(team, socket):
    team.queue_replies("Ada", hand_off("Bob"))

    await socket.run_turn(team.agents["Ada"])

    call, request = (await team.list_messages("Ada"))[1], (await team.list_messages("Bob"))[0]
    assert (call["role"], call["cards"][0]["agentId"]) == ("handoff", team.agents["Bob"]["id"])
    assert (request["role"], request["cards"][0]["agentId"]) == ("handoff", team.agents["Ada"]["id"])


async def test_async_result_is_posted_with_a_notification(server, team, socket):
    team.queue_replies("Ada", hand_off("Bob", "async"))
    resume_event = team.queue_paused_reply("Bob")
    await socket.run_turn(team.agents["Ada"])

    resume_event.set()
    event = await socket.wait_for_event("handoff:result")

    assert await team.list_posted_results("Ada") == [event["message"]]
    (notification,) = await list_notifications(server, "handoff")
    assert (notification.body, str(notification.agent_id)) == ("Late result", team.agents["Ada"]["id"])


@pytest.mark.parametrize(
    ("elapsed_seconds", "expected_mode"), [(59.9, "sync"), (60.1, "async"), (90, "async")]
)
async def test_fault_15_result_arrives_once_around_the_timeout(
    server, clock, team, socket, wait_until_idle, elapsed_seconds, expected_mode
):
    async def freeze_time(seconds):
        clock.get_current_time = lambda: START_TIME + timedelta(seconds=seconds)
        await server.run_periodic_tasks()

    await freeze_time(0)
    team.queue_replies("Ada", hand_off("Bob"))
    resume_asker = team.queue_paused_reply("Ada", "Still busy")
    resume_target = team.queue_paused_reply("Bob")
    await socket.send_message(team.agents["Ada"], "Ask Bob")
    await team.wait_for_request_count("Bob", 1)

    # Steps shorter than a lease, which is renewed after each.
    for seconds in (*range(20, int(elapsed_seconds), 20), elapsed_seconds):
        await freeze_time(seconds)
    resume_target.set()
    await socket.wait_for_event("handoff:result")
    resume_asker.set()
    await wait_until_idle()
    await socket.run_turn(team.agents["Ada"])

    assert [event["mode"] for event in socket.list_events("handoff:result")] == [expected_mode]
    assert json.dumps(team.requests["Ada"][-1]).count("Late result") == 1
    assert len(team.requests["Bob"]) == 1


async def test_fault_15_timeout_releases_the_asking_turn(server, team, user, socket):
    team.queue_replies("Ada", hand_off("Bob"))
    team.queue_paused_reply("Bob")
    turn_id = (await socket.send_message(team.agents["Ada"], "Ask Bob"))["turnId"]
    await team.wait_for_request_count("Bob", 1)

    for _ in range(3):
        await server.advance_time(seconds=20)
    await socket.wait_for_turn_end(turn_id)

    assert "in_progress" in team.get_latest_input("Ada")
    assert await get_job_state(user) == "running"


async def test_fault_15_failure_is_posted_too(server, team, user, socket, wait_until_idle):
    team.queue_replies("Ada", hand_off("Bob", "async"))
    team.queue_replies("Bob", FAILURE)

    await socket.run_turn(team.agents["Ada"])
    await wait_until_idle()

    (message,) = await team.list_posted_results("Ada")
    assert "couldn’t be finished" in message["text"]
    assert len(await list_notifications(server, "handoff")) == 1
    assert await get_job_state(user) == "failed"


async def test_crossing_sync_handoffs_do_not_block(team, socket, wait_until_idle):
    resume_event = team.queue_paused_reply("Bob", "Asking", hand_off("Ada").tool_calls)
    team.queue_replies("Ada", hand_off("Bob"))
    await socket.send_message(team.agents["Bob"], "Ask Ada")
    await socket.send_message(team.agents["Ada"], "Ask Bob")
    await socket.wait_for_event("tool:call")

    resume_event.set()

    for name, expected_mode in [("Ada", "sync"), ("Bob", "async")]:
        event = await socket.wait_for_event("handoff:result", agentId=team.agents[name]["id"])
        assert (event["mode"], event["state"]) == (expected_mode, "succeeded")


async def test_result_is_posted_after_a_restart_during_the_wait(server, team, socket, wait_until_idle):
    team.queue_replies("Ada", hand_off("Bob"))
    team.queue_paused_reply("Bob")
    await socket.send_message(team.agents["Ada"], "Ask Bob")
    await team.wait_for_request_count("Bob", 1)

    await server.restart()
    await wait_until_idle()

    assert [message["text"] for message in await team.list_posted_results("Ada")] == ["Bob is done"]


@pytest.fixture
async def approvals(team, user, socket):
    """Two pending approvals of Bob, who works on a sync handoff from Ada."""
    calls = [call_tool("send_letter", **LETTER | {"body": body}).tool_calls[0] for body in ("One", "Two")]
    team.queue_replies("Ada", hand_off("Bob"))
    team.queue_replies(
        "Bob", ScriptedReply(tool_calls=calls), ScriptedReply("Partial"), ScriptedReply("Final")
    )
    await socket.run_turn(team.agents["Ada"])
    return await user.list_items("/approvals")


@pytest.mark.parametrize("decision", ["approve", "reject"])
async def test_result_is_posted_once_after_the_last_decision(
    team, user, approvals, wait_until_idle, decision
):
    for approval in approvals:
        assert await team.list_posted_results("Ada") == []
        await user.post(f"/approvals/{approval['id']}/{decision}")
        await wait_until_idle()

    assert [message["text"] for message in await team.list_posted_results("Ada")] == ["Final"]


async def test_expired_approvals_fail_the_handoff(server, team, user, approvals):
    await server.advance_time(days=8)

    assert len(await team.list_posted_results("Ada")) == 1
    assert (await user.list_items("/jobs"))[0]["errorCode"] == "handoff_not_approved"


async def test_cancelling_the_job_cancels_its_approvals(user, approvals):
    await user.post(f"/jobs/{(await user.list_items('/jobs'))[0]['id']}/cancel")

    assert [approval["state"] for approval in await user.list_items("/approvals")] == ["cancelled"] * 2


@pytest.mark.parametrize("path_suffix", ["", "/messages"])
async def test_deleting_the_target_or_its_thread_ends_the_handoff(team, user, approvals, path_suffix):
    response = await user.delete(f"/agents/{team.agents['Bob']['id']}{path_suffix}")

    assert response.is_success
    assert len(await team.list_posted_results("Ada")) == 1


@pytest.fixture
async def asking_turn_id(team, socket):
    """Ada waits for Bob, who waits for Cleo."""
    await team.add_agent("Cleo")
    team.queue_replies("Ada", hand_off("Bob"))
    team.queue_replies("Bob", hand_off("Cleo"))
    team.queue_paused_reply("Cleo")
    turn_id = (await socket.send_message(team.agents["Ada"], "Ask Bob"))["turnId"]
    await team.wait_for_request_count("Cleo", 1)
    return turn_id


async def test_stop_reaches_the_whole_chain(team, user, socket, asking_turn_id, wait_until_idle):
    await socket.emit_event("message:cancel", {"turnId": asking_turn_id})
    await wait_until_idle()

    assert (await team.list_messages("Cleo"))[-1]["stopped"]
    assert [job["state"] for job in await user.list_items("/jobs")] == ["cancelled"] * 2


async def test_cancelling_the_job_stops_the_target_and_tells_the_asker(
    team, user, asking_turn_id, wait_until_idle
):
    await user.post(f"/jobs/{(await user.list_items('/jobs'))[-1]['id']}/cancel")
    await wait_until_idle()

    assert (await team.list_messages("Cleo"))[-1]["stopped"]
    assert "handoff_cancelled" in team.get_latest_input("Ada")


@pytest.mark.parametrize("path_suffix", ["", "/messages"])
@pytest.mark.parametrize("name", ["Ada", "Bob"])
async def test_deleting_an_agent_or_thread_of_a_chain_cancels_it(
    team, user, asking_turn_id, wait_until_idle, name, path_suffix
):
    response = await user.delete(f"/agents/{team.agents[name]['id']}{path_suffix}")
    assert response.is_success
    await wait_until_idle()

    assert [job["state"] for job in await user.list_items("/jobs")] == ["cancelled"] * 2
