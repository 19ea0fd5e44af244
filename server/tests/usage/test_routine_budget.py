import pytest
from sqlmodel import select

from deskmates.notifications.models import Notification
from deskmates.turns.loop import MAX_STEP_COUNT
from deskmates.usage.budgets import PAUSE_NOTICE
from dev.model_server import call_tool
from tests.support.routines import create_routine, wait_for_run_end


async def run_next_hour(server, user):
    await server.advance_time(hours=1)
    return await wait_for_run_end(user)


@pytest.fixture
async def looping_routine(server, user, agent, model):
    """An hourly routine after its first run, in which the model never stopped calling a tool."""
    model.create_default_reply = lambda body: call_tool("list_tasks")
    await create_routine(user, agent)
    return await run_next_hour(server, user)


@pytest.fixture
async def capped_routine(looping_routine, server, user, agent):
    """The same routine after its second run, which reached the daily limit halfway."""
    (usage,) = (await user.get_json("/usage"))["entries"]
    await user.patch(f"/agents/{agent['id']}", {"dailyTokenLimit": usage["backgroundTokens"] * 3 // 2})
    return await run_next_hour(server, user)


async def test_fault_16_looping_routine_stops_at_the_step_limit(looping_routine, model):
    assert looping_routine["lastErrorCode"] == "step_limit_reached"
    assert len(model.requests) == MAX_STEP_COUNT


async def test_fault_16_routine_pauses_at_the_daily_limit_with_one_notice(
    capped_routine, server, user, agent, model
):
    messages, request_count = await user.list_messages(agent), len(model.requests)

    for _ in range(3):
        await run_next_hour(server, user)

    assert len(model.requests) == request_count < 2 * MAX_STEP_COUNT
    assert await user.list_messages(agent) == messages
    assert [message["text"] for message in messages].count(PAUSE_NOTICE.en) == 1
    assert await server.list_rows(select(Notification.kind)) == ["budget"]


async def test_fault_16_routine_resumes_the_next_day(capped_routine, server, user, model):
    model.queue_replies("Two new stories")

    await server.set_time("2027-01-09T00:00:30Z")

    assert (await wait_for_run_end(user))["lastResult"] == "Two new stories"
