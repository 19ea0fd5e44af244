from datetime import datetime

import pytest

from tests.support.assertions import assert_error

FIRE_AT = "2027-01-09T09:00:00Z"

pytestmark = pytest.mark.usefixtures("push_token")


async def create_reminder(user, **fields):
    return await user.create_record("/reminders", **{"text": "Call", "fireAt": FIRE_AT} | fields)


async def get_schedule(user):
    (reminder,) = await user.list_items("/reminders")
    return reminder["state"], reminder["fireAt"]


async def test_reminder_does_not_fire_early(server, user, push_server):
    await create_reminder(user)

    await server.set_time("2027-01-09T08:50Z")

    assert push_server.messages == []


async def test_fault_6_reminder_is_delivered_word_for_word(server, user, agent, model, push_server):
    await user.run_tool(agent, "create_reminder", text="Cancel the hosting plan", fire_at="2027-01-09T09:00")
    model.requests.clear()

    await server.set_time(FIRE_AT)

    (push,) = (push for push in push_server.messages if push["data"]["kind"] == "reminder")
    assert (push["title"], push["body"], push["categoryId"]) == (
        "Reminder",
        "Cancel the hosting plan",
        "reminder",
    )
    assert (await user.list_messages(agent))[-1]["text"] == "Reminder: Cancel the hosting plan"
    assert model.requests == []
    assert await get_schedule(user) == ("fired", FIRE_AT)


async def test_reminder_without_an_agent_appears_in_the_guides_thread(server, user):
    await create_reminder(user)

    await server.set_time(FIRE_AT)

    assert (await user.list_messages(await user.get_guide()))[-1]["text"] == "Reminder: Call"


async def test_fault_4_reminder_missed_in_downtime_fires_once_marked_late(server, user, clock, push_server):
    await create_reminder(user, rrule="FREQ=HOURLY")
    await server.stop()
    clock.set_time(datetime.fromisoformat("2027-01-09T12:10Z"))

    await server.start()
    await server.run_periodic_tasks()

    assert [push["title"] for push in push_server.messages] == ["Late reminder"]
    assert await get_schedule(user) == ("scheduled", "2027-01-09T13:00:00Z")


async def test_fault_8_all_100_reminders_go_by_push(server, user, push_server):
    for index in range(100):
        await create_reminder(user, text=str(index))

    await server.set_time(FIRE_AT)

    assert sorted(int(push["body"]) for push in push_server.messages) == list(range(100))


async def test_push_is_silent_only_for_a_device_that_holds_the_occurrence(
    server, user, push_token, register_device, push_server
):
    reminder = await create_reminder(user)
    occurrence_id = f"{reminder['id']}:1799485200"
    holder_token = await register_device(await server.log_in(user), occurrenceIds=[occurrence_id])

    await server.set_time(FIRE_AT)

    assert {
        push["to"]: (push.get("sound"), push["channelId"], push["tag"]) for push in push_server.messages
    } == {
        push_token: ("default", "reminders", occurrence_id),
        holder_token: (None, "silent", occurrence_id),
    }


async def test_snooze_moves_one_occurrence_of_a_repeating_reminder(server, user, push_server):
    reminder = await create_reminder(user, rrule="FREQ=DAILY")
    await server.set_time(FIRE_AT)

    await user.patch(f"/reminders/{reminder['id']}", {"state": "snoozed", "fireAt": "2027-01-09T09:10:00Z"})
    await server.set_time("2027-01-09T09:10Z")

    assert len(push_server.messages) == 2
    assert await get_schedule(user) == ("scheduled", "2027-01-10T09:00:00Z")


async def test_offline_edit_made_before_the_firing_still_applies(server, user):
    reminder = await create_reminder(user)
    await server.set_time(FIRE_AT)

    patch = {"fireAt": "2027-01-09T15:00:00Z", "updatedAt": "2027-01-09T08:00:00Z"}
    await user.patch(f"/reminders/{reminder['id']}", patch)

    assert await get_schedule(user) == ("scheduled", "2027-01-09T15:00:00Z")


async def test_edit_sent_again_after_the_firing_does_not_fire_twice(server, user, push_server):
    reminder = await create_reminder(user)
    for _ in range(2):
        await user.patch(f"/reminders/{reminder['id']}", {"fireAt": FIRE_AT})
        await server.advance_time(days=1)

    assert len(push_server.messages) == 1


async def test_cancelled_reminder_does_not_fire(server, user, push_server):
    reminder = await create_reminder(user)
    await user.patch(f"/reminders/{reminder['id']}", {"state": "cancelled"})

    await server.set_time(FIRE_AT)

    assert push_server.messages == []


async def test_repeating_reminder_starts_at_the_first_day_of_its_rule(user, agent):
    await user.run_tool(
        agent, "create_reminder", text="Call", fire_at="2027-01-09T09:00", rrule="FREQ=WEEKLY;BYDAY=MO"
    )

    assert await get_schedule(user) == ("scheduled", "2027-01-11T09:00:00Z")


@pytest.mark.parametrize(
    ("rrule", "expected_fire_at"), [("FREQ=DAILY", "2027-01-09T14:00:00Z"), (None, FIRE_AT)]
)
async def test_only_a_repeating_reminder_follows_the_time_zone(user, rrule, expected_fire_at):
    await create_reminder(user, rrule=rrule)

    await user.patch("/me", {"timezone": "America/New_York"})

    assert await get_schedule(user) == ("scheduled", expected_fire_at)


async def test_invalid_rule_changes_nothing(user):
    reminder = await create_reminder(user)

    response = await user.patch(f"/reminders/{reminder['id']}", {"text": "New", "rrule": "FREQ=MINUTELY"})

    assert_error(response, 422, "rrule_interval_too_short")
    assert await user.list_items("/reminders") == [reminder]


async def test_repeating_reminder_whose_time_has_passed_today_starts_tomorrow(user):
    await create_reminder(user, fireAt="2027-01-08T09:00:00Z", rrule="FREQ=DAILY")

    assert await get_schedule(user) == ("scheduled", FIRE_AT)
