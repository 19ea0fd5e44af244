import json

import pytest

from dev.scripted_model.conversation import parse_conversation
from dev.scripted_model.stand_in import choose_reply

ARGUMENTS_BY_RECORD_TYPE = {
    "task": {"title": "Pay rent"},
    "reminder": {"text": "Call", "fire_at": "2027-01-09T09:00"},
    "note": {"title": "Ideas", "body": "Blue door"},
}


@pytest.fixture(params=ARGUMENTS_BY_RECORD_TYPE)
def record_type(request):
    return request.param


@pytest.fixture
async def record(user, agent, record_type):
    await user.run_tool(agent, f"create_{record_type}", **ARGUMENTS_BY_RECORD_TYPE[record_type])
    (record,) = await user.list_items(f"/{record_type}s")
    return record


async def test_created_record_names_its_agent(agent, record):
    assert record["agentId"] == agent["id"]


async def test_list_tool_returns_the_record(user, agent, record_type, record):
    message = await user.run_tool(agent, f"list_{record_type}s")

    assert [item["id"] for item in json.loads(message["toolCall"]["result"])["items"]] == [record["id"]]


async def test_update_tool_changes_the_record(user, agent, record_type, record):
    text_field = next(iter(ARGUMENTS_BY_RECORD_TYPE[record_type]))

    await user.run_tool(
        agent, f"update_{record_type}", **{f"{record_type}_id": record["id"], text_field: "Changed"}
    )

    assert (await user.list_items(f"/{record_type}s"))[0][text_field] == "Changed"


async def test_delete_tool_removes_the_record(user, agent, record_type, record):
    await user.run_tool(agent, f"delete_{record_type}", **{f"{record_type}_id": record["id"]})

    assert await user.list_items(f"/{record_type}s") == []


async def test_tool_cannot_reach_another_users_record(other_user, record_type, record):
    other_agent = await other_user.create_agent()

    message = await other_user.run_tool(
        other_agent, f"delete_{record_type}", **{f"{record_type}_id": record["id"]}
    )

    assert message["error"]["code"] == "not_found"


@pytest.mark.parametrize(
    ("timezone", "current_time", "expected_fire_at"),
    [
        ("America/Los_Angeles", "2027-01-08T20:00-08:00", "2027-01-09T17:00:00Z"),
        ("Asia/Kolkata", "2027-01-08T20:00+05:30", "2027-01-09T03:30:00Z"),
    ],
)
async def test_fault_1_tomorrow_at_9_is_local_time(server, model, timezone, current_time, expected_fire_at):
    model.create_default_reply = lambda body: choose_reply(parse_conversation(body))
    await server.set_time(current_time)
    user = await server.sign_up(timezone=timezone)
    socket = await user.connect_socket()

    await socket.run_turn(await user.create_agent(), "remind me to call the plumber tomorrow at 9")

    (reminder,) = await user.list_items("/reminders")
    (card,) = socket.list_events("tool:call")[0]["message"]["cards"]
    assert (reminder["fireAt"], card["fireAt"], card["timezone"]) == (
        expected_fire_at,
        expected_fire_at,
        timezone,
    )
