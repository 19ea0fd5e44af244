import asyncio
from datetime import datetime

import pytest

from deskmates.core.resources import Resources
from deskmates.push.dispatcher import PushDispatcher
from deskmates.routines.runs import start_due_runs
from dev.model_server import ScriptedReply
from tests.support.assertions import assert_error
from tests.support.routines import create_routine, get_routine, run_routine, wait_for_run_end
from tests.support.waiting import wait_until

pytestmark = pytest.mark.usefixtures("push_token")


async def test_due_routine_reports_in_the_thread_and_by_push(server, user, agent, model, push_server):
    await create_routine(user, agent)
    model.queue_replies("**Two** new stories")

    await server.set_time("2027-01-08T13:00Z")
    routine = await wait_for_run_end(user)

    assert (routine["lastResult"], routine["nextRunAt"]) == ("Two new stories", "2027-01-08T14:00:00Z")
    assert [message["text"] for message in await user.list_messages(agent)] == [
        "Check-in: News",
        "**Two** new stories",
    ]
    assert [(push["body"], push["data"]["agentId"]) for push in push_server.messages] == [
        ("Two new stories", agent["id"])
    ]


@pytest.mark.parametrize(
    ("starts_at", "expected_run_at", "expected_next_run_at"),
    [
        ("2027-03-14T02:30", "2027-03-14T07:30:00Z", "2027-03-15T06:30:00Z"),
        ("2027-11-07T01:30", "2027-11-07T05:30:00Z", "2027-11-08T06:30:00Z"),
    ],
)
async def test_fault_3_daylight_saving_change_gives_one_run(
    server, user, agent, starts_at, expected_run_at, expected_next_run_at
):
    routine = await create_routine(
        user, agent, rrule="FREQ=DAILY", timezone="America/New_York", startsAt=starts_at
    )

    await server.set_time(expected_run_at)

    assert routine["nextRunAt"] == expected_run_at
    assert (await wait_for_run_end(user))["nextRunAt"] == expected_next_run_at


async def test_fault_4_runs_missed_in_downtime_collapse_into_one(server, user, agent, clock, model):
    await create_routine(user, agent, startsAt="2027-01-09T09:00")
    await server.stop()
    clock.set_time(datetime.fromisoformat("2027-01-09T12:10Z"))

    await server.start()

    assert (await wait_for_run_end(user))["nextRunAt"] == "2027-01-09T13:00:00Z"
    assert len(model.requests) == 1


async def test_fault_5_two_dispatchers_make_one_run_and_one_push(
    server, user, agent, settings, clock, push_server
):
    await create_routine(user, agent)
    second_resources = Resources(settings, clock)

    clock.set_time(datetime.fromisoformat("2027-01-08T13:00Z"))
    await asyncio.gather(start_due_runs(server.resources), start_due_runs(second_resources))

    async def has_reported():
        return (await get_routine(user))["lastRunState"] == "reported"

    await wait_until(has_reported)
    clock.set_time(datetime.fromisoformat("2027-01-08T13:30Z"))
    await asyncio.gather(
        *(
            PushDispatcher(resources).send_due_notifications()
            for resources in (server.resources, second_resources)
        )
    )
    await server.run_periodic_tasks()
    await second_resources.close()

    assert [message["role"] for message in await user.list_messages(agent)] == ["tool", "agent"]
    assert len(push_server.messages) == 1


async def test_run_is_skipped_while_the_previous_one_has_not_ended(user, agent, model):
    routine = await create_routine(user, agent)
    resume_event = model.queue_paused_reply("Still working", token_index=1)

    for _ in range(2):
        await user.create_record(f"/routines/{routine['id']}/run")
    resume_event.set()
    await wait_for_run_end(user)

    assert len(await user.list_messages(agent)) == 2


@pytest.mark.parametrize("reply", ["", "Nothing to report."])
async def test_run_with_nothing_to_report_is_silent(user, agent, model, push_server, reply):
    model.queue_replies(reply)

    routine = await run_routine(user, await create_routine(user, agent))

    assert (routine["lastRunState"], push_server.messages) == ("nothing_to_report", [])
    assert (await user.get_json(f"/agents/{agent['id']}"))["unreadCount"] == 0


async def test_pulse_receives_the_digest(user, agent, model):
    await user.create_record("/tasks", title="Open task")
    await user.create_record("/tasks", title="Finished task", done=True)
    await user.create_record("/reminders", text="Near reminder", fireAt="2027-01-09T09:00:00Z")
    await user.create_record("/reminders", text="Distant reminder", fireAt="2027-02-09T09:00:00Z")

    await run_routine(user, await create_routine(user, agent, isPulse=True))

    prompt = model.get_latest_messages()[-1]["content"]
    titles = ["Open task", "Finished task", "Near reminder", "Distant reminder"]
    assert [title for title in titles if title in prompt] == ["Open task", "Near reminder"]


async def test_three_failures_pause_the_routine_and_say_why(user, agent, settings, push_server):
    settings.llm_model = None
    routine = await create_routine(user, agent)

    routines = [await run_routine(user, routine) for _ in range(3)]

    assert [routine["paused"] for routine in routines] == [False, False, True]
    assert (routines[-1]["pauseErrorCode"], routines[-1]["nextRunAt"]) == ("model_key_missing", None)
    assert [push["body"] for push in push_server.messages] == [
        "“News” is paused because its last 3 runs failed."
    ]


async def test_success_resets_the_failure_count(user, agent, model):
    routine = await create_routine(user, agent)

    for status_code in (401, 401, 200, 401):
        model.queue_replies(ScriptedReply("Text", status_code=status_code))
        routine = await run_routine(user, routine)

    assert (routine["lastRunState"], routine["paused"]) == ("failed", False)


async def test_paused_routine_resumes_at_its_next_occurrence(server, user, agent):
    path = f"/routines/{(await create_routine(user, agent))['id']}"
    await user.patch(path, {"paused": True})
    await server.set_time("2027-01-08T15:30Z")

    routine = (await user.patch(path, {"paused": False})).json()

    assert (routine["lastRunAt"], routine["nextRunAt"]) == (None, "2027-01-08T16:00:00Z")


async def test_routine_of_a_read_only_agent_pauses_and_resumes(server, user, agent):
    await create_routine(user, agent)
    await user.patch(f"/agents/{agent['id']}", {"archived": True})
    await server.set_time("2027-01-08T13:00Z")
    assert (await get_routine(user))["lastRunAt"] is None

    await user.patch(f"/agents/{agent['id']}", {"archived": False})
    await server.set_time("2027-01-08T14:00Z")

    assert (await wait_for_run_end(user))["lastRunState"] == "reported"


async def test_routine_follows_the_users_time_zone(user, agent):
    await create_routine(user, agent, rrule="FREQ=DAILY", startsAt="2027-01-01T09:00")

    await user.patch("/me", {"timezone": "America/New_York"})

    assert (await get_routine(user))["nextRunAt"] == "2027-01-08T14:00:00Z"


async def test_daily_routine_is_not_repeated_after_westward_travel(user, agent):
    routine = await create_routine(user, agent, rrule="FREQ=DAILY", startsAt="2027-01-01T09:00")
    await run_routine(user, routine)

    await user.patch("/me", {"timezone": "America/New_York"})

    assert (await get_routine(user))["nextRunAt"] == "2027-01-09T14:00:00Z"


async def test_hourly_routine_continues_after_westward_travel(user, agent):
    await user.patch("/me", {"timezone": "Asia/Tokyo"})
    routine = await run_routine(user, await create_routine(user, agent, startsAt="2027-01-01T09:00"))

    await user.patch("/me", {"timezone": "America/Los_Angeles"})

    assert (await get_routine(user))["nextRunAt"] == routine["nextRunAt"]


async def test_invalid_schedule_changes_nothing(user, agent):
    routine = await create_routine(user, agent)

    response = await user.patch(f"/routines/{routine['id']}", {"title": "New", "rrule": "FREQ=MINUTELY"})

    assert_error(response, 422, "rrule_interval_too_short")
    assert await get_routine(user) == routine


async def test_deleting_an_agent_leaves_tombstones_for_its_routines(user, agent):
    routine = await create_routine(user, agent)
    cursor = (await user.get_json("/sync"))["cursor"]

    await user.delete(f"/agents/{agent['id']}")

    deletions = (await user.get_json("/sync", cursor=cursor))["deletions"]
    assert ("routines", routine["id"]) in [(deletion["recordType"], deletion["id"]) for deletion in deletions]


async def test_other_user_gets_404(user, other_user, agent):
    path = f"/routines/{(await create_routine(user, agent))['id']}"

    responses = [
        await other_user.patch(path, {"paused": True}),
        await other_user.post(f"{path}/run"),
        await other_user.delete(path),
        await other_user.post(
            "/routines", {"agentId": agent["id"], "prompt": "Check", "rrule": "FREQ=DAILY"}
        ),
    ]

    assert [response.status_code for response in responses] == [404] * 4
    assert await other_user.list_items("/routines") == []


async def test_routine_waits_for_the_quota_reset_with_one_push(server, user, agent, settings, push_server):
    settings.rate_limits_enabled, settings.daily_token_quota_free = True, 0
    await create_routine(user, agent)

    await server.set_time("2027-01-08T13:00Z")
    routine = await wait_for_run_end(user)

    assert (routine["paused"], routine["nextRunAt"]) == (False, "2027-01-09T00:00:00Z")
    assert [push["data"]["kind"] for push in push_server.messages] == ["routine"]
