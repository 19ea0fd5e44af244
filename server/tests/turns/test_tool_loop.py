import pytest

from deskmates.turns.loop import MAX_STEP_COUNT
from dev.model_server import ScriptedCall, ScriptedReply, call_tool


async def test_fault_7_claim_without_a_call_shows_no_chip(user, agent, socket, model):
    model.queue_replies("Reminder set")

    await socket.run_turn(agent)

    assert [(message["toolCall"], message["cards"]) for message in await user.list_messages(agent)] == [
        (None, [])
    ] * 2


async def test_fault_7_failed_call_shows_its_reason_and_reaches_the_model(user, agent, model):
    message = await user.run_tool(agent, "create_reminder", text="Call", fire_at="2020-01-01T09:00")

    assert (message["toolCall"]["status"], message["error"]["code"], message["cards"]) == (
        "failed",
        "time_in_past",
        [],
    )
    assert "time_in_past" in model.get_latest_messages()[-1]["content"]
    assert await user.list_items("/reminders") == []


async def test_task_with_only_a_date_is_due_at_the_end_of_that_day(user, agent):
    await user.run_tool(agent, "create_task", title="Pay", due="2027-01-15")

    [task] = await user.list_items("/tasks")
    assert task["due"] == "2027-01-15T23:59:00Z"


async def test_reminder_with_only_a_date_is_a_tool_error(user, agent):
    message = await user.run_tool(agent, "create_reminder", text="Call", fire_at="2027-01-15")

    assert "no time of day" in message["error"]["message"]


@pytest.mark.parametrize("arguments", ['{"title": "Pay', "", {"title": "Pay", "deadline": "soon"}])
async def test_invalid_arguments_are_a_tool_error(user, agent, socket, model, arguments):
    model.queue_replies(ScriptedReply(tool_calls=[ScriptedCall("create_task", arguments)]))

    await socket.run_turn(agent)

    assert "invalid_tool_arguments" in model.get_latest_messages()[-1]["content"]
    assert await user.list_items("/tasks") == []


async def test_unknown_tool_is_a_tool_error(user, agent):
    assert (await user.run_tool(agent, "order_pizza"))["error"]["code"] == "unknown_tool"


async def test_text_and_parallel_calls_return_to_the_model_as_one_step(agent, socket, model):
    calls = [ScriptedCall("create_task", {"title": title}) for title in ("One", "Two")]
    model.queue_replies(ScriptedReply("On it", tool_calls=calls))

    await socket.run_turn(agent)

    step, *results = model.get_latest_messages()[2:]
    assert step["content"] == "On it"
    assert len(results) == 2
    assert [call["id"] for call in step["tool_calls"]] == [result["tool_call_id"] for result in results]


async def test_looping_model_stops_at_the_step_limit(agent, socket, model):
    model.create_default_reply = lambda body: call_tool("list_tasks")

    outcome = await socket.run_turn(agent)

    assert outcome["error"]["code"] == "step_limit_reached"
    assert len(model.requests) == MAX_STEP_COUNT


async def test_model_reads_the_instructions(user, socket, model):
    await socket.run_turn(await user.create_agent(instructions="Answer in rhyme"))

    assert "Answer in rhyme" in model.get_latest_messages()[0]["content"]


async def test_model_is_told_the_local_time_on_each_turn(server, agent, socket, model):
    await socket.run_turn(agent, timezone="Asia/Kolkata")
    await server.set_time("2027-02-10T20:00Z")

    await socket.run_turn(agent, "Hello", timezone="Asia/Kolkata")

    assert model.get_latest_messages()[-1]["content"] == "[Thursday 2027-02-11T01:30 Asia/Kolkata]\nHello"
