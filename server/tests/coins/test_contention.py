import asyncio
from datetime import timedelta

from tests.support.coins import get_balance, list_ledger, reduce_balance, request_image
from tests.support.jobs import wait_for_job_end
from tests.support.waiting import wait_until

STREAM_COUNT = 20
REMINDER_COUNT = 200


async def test_fault_20_streams_reminders_and_competing_debits_cause_no_lock_error(
    server, user, model, image_agent
):
    await user.set_tier("pro")
    await reduce_balance(user, target_balance=5)
    for index in range(REMINDER_COUNT):
        await user.create_record("/reminders", text=f"Reminder {index}", fireAt="2027-01-08T13:00:00Z")
    agents = [await user.create_agent(f"Agent {index}") for index in range(STREAM_COUNT)]
    resume_events = [model.queue_paused_reply("one two three", token_index=1) for _ in agents]
    socket = await user.connect_socket()

    async def are_all_reminders_fired():
        reminders = await user.list_items("/reminders", limit=REMINDER_COUNT)
        return [reminder["state"] for reminder in reminders] == ["fired"] * REMINDER_COUNT

    # The clock moves first, because moving it later would expire the leases of the streams.
    server.clock.advance_time(timedelta(hours=1))
    acknowledgements, responses, _ = await asyncio.gather(
        asyncio.gather(*(socket.send_message(agent, "Count") for agent in agents)),
        asyncio.gather(request_image(user, image_agent), request_image(user, image_agent)),
        server.run_periodic_tasks(),
    )
    # All of this completes while every model call is still open, so no transaction spans one.
    await wait_until(lambda: len(socket.list_events("message:delta")) == STREAM_COUNT)
    await wait_until(are_all_reminders_fired)
    (job,) = await user.list_items("/jobs")
    job = await wait_for_job_end(user, job)
    for event in resume_events:
        event.set()
    turn_ends = [await socket.wait_for_turn_end(item["turnId"]) for item in acknowledgements]

    assert sorted(response.status_code for response in responses) == [201, 402]
    assert job["state"] == "succeeded"
    assert await list_ledger(user) == [("signup", 20), ("image", -15), ("image", -5)]
    assert await get_balance(user) == 0
    assert socket.list_events("message:failed") == []
    assert {turn_end["message"]["text"] for turn_end in turn_ends} == {"one two three"}
