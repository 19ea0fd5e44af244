from datetime import UTC, datetime, timedelta

from tests.support.routines import create_routine
from tests.support.waiting import wait_until

REMINDER_COUNT = 30


def format_time_after(**duration):
    return (datetime.now(UTC) + timedelta(**duration)).isoformat()


async def test_each_due_reminder_is_delivered_once(user, remote_user, start_node):
    await start_node(is_worker=True)
    fire_at = format_time_after(seconds=3)
    for index in range(REMINDER_COUNT):
        await user.create_record("/reminders", text=f"Number {index}", fireAt=fire_at)

    guide = await user.get_guide()

    async def are_all_posted():
        return len(await user.list_messages(guide)) >= REMINDER_COUNT

    await wait_until(are_all_posted)

    texts = [message["text"] for message in await user.list_messages(guide)]
    assert sorted(texts) == sorted(f"Reminder: Number {index}" for index in range(REMINDER_COUNT))


async def test_worker_runs_a_routine_while_no_node_serves(server, user, agent, model, start_node):
    starts_at = format_time_after(seconds=10)[:19]
    await create_routine(user, agent, prompt="Check the news", startsAt=starts_at)
    await server.kill()

    await start_node(is_worker=True)

    await wait_until(lambda: model.requests)
    assert "Check the news" in model.get_latest_messages()[-1]["content"]
