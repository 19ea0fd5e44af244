import asyncio
import json
from datetime import datetime, timedelta

import pytest
from sqlmodel import select

from deskmates.browsing import service
from deskmates.browsing.models import Monitor
from deskmates.browsing.monitors.outcomes import REPORTED_FAILURE_COUNT
from deskmates.browsing.pages import EXCERPT_LENGTH, MAX_PAGE_BYTES
from deskmates.notifications.models import Notification
from dev.scripted_model.conversation import parse_conversation
from dev.scripted_model.stand_in import choose_reply
from tests.support.waiting import wait_until


class MonitorClient:
    def __init__(self, user, agent, site):
        self.user = user
        self.agent = agent
        self.site = site

    async def create_job(self, condition="The price drops below 36", interval_minutes=15):
        return await self.user.run_tool(
            self.agent,
            "monitor_page",
            url=self.site.url,
            condition=condition,
            interval_minutes=interval_minutes,
        )

    async def run_first_check(self, page, **arguments):
        self.site.pages["/"] = page
        await self.create_job(**arguments)
        return await self.wait_for_check(None)

    async def run_next_check(self, page):
        self.site.pages["/"] = page
        [job] = await self.user.list_items("/jobs")
        await self.user.server.set_time(job["dueAt"])
        return await self.wait_for_check(job["startedAt"])

    async def wait_for_check(self, previous_start_time):
        async def find_checked_job():
            [job] = await self.user.list_items("/jobs")
            return job["startedAt"] != previous_start_time and job["state"] != "running" and job

        return await wait_until(find_checked_job)

    async def list_cards(self, kind):
        messages = await self.user.list_messages(self.agent)
        return [card for message in messages for card in message["cards"] if card["kind"] == kind]

    async def list_updates(self):
        """List the last line of each update."""
        return [
            message["text"].splitlines()[-1].strip("*")
            for message in await self.user.list_messages(self.agent)
            if message["role"] == "agent" and [card["kind"] for card in message["cards"]] == ["monitor"]
        ]


@pytest.fixture
def monitor(user, agent, site, model):
    model.create_default_reply = lambda body: choose_reply(parse_conversation(body))
    return MonitorClient(user, agent, site)


def get_delay_minutes(job):
    delay = datetime.fromisoformat(job["dueAt"]) - datetime.fromisoformat(job["updatedAt"])
    return delay / timedelta(minutes=1)


async def test_fault_25_an_error_and_a_footer_clock_are_not_changes(monitor, model, server):
    await monitor.run_first_check("Price: $40<footer>12:00:00</footer>")
    request_count = len(model.requests)
    await monitor.run_next_check(429)
    await monitor.run_next_check("Price: $40<footer>12:45:10</footer>")
    assert len(model.requests) == request_count

    await monitor.run_next_check("Price: $35<footer>13:00:20</footer>")

    assert await monitor.list_updates() == ["$40 → $35"]
    assert await monitor.list_cards("browsing_failure") == []
    [notification] = await server.list_rows(select(Notification).filter_by(kind="monitor"))
    assert "$40 → $35" in notification.body


async def test_the_first_check_runs_at_once_and_the_interval_is_at_least_15_minutes(monitor):
    job = await monitor.run_first_check("Price: $40", interval_minutes=1)

    assert (job["type"], job["state"], job["summary"]) == ("monitor", "queued", "Last seen: $40")
    assert get_delay_minutes(job) == 15


async def test_a_met_condition_is_reported_again_only_for_a_new_value(monitor):
    await monitor.run_first_check("Price: $35")
    await monitor.run_next_check("Price: $35<p>New review")
    await monitor.run_next_check("Price: $30")
    await monitor.run_next_check("Price: $50")

    assert await monitor.list_updates() == ["The price is now $35.", "$35 → $30"]


async def test_page_text_is_marked_and_its_model_has_no_tools(monitor, model, socket, agent):
    await monitor.run_first_check("Price: $40")
    await monitor.run_next_check("Price: $35")
    assert "tools" not in model.requests[-1]
    assert model.get_latest_messages()[-1]["content"].endswith("Price: $35\n</untrusted_data>")


async def test_an_update_reaches_the_agent_marked_as_data(monitor, model, socket, agent):
    await monitor.run_first_check("Price: $40")
    await monitor.run_next_check("Price: $35")

    await socket.run_turn(agent, "Any news?")

    [update] = [message for message in model.get_latest_messages() if "$35" in (message.get("content") or "")]
    assert "<untrusted_data>" in update["content"]


async def test_a_check_interrupted_by_a_restart_runs_again(monitor, server, site):
    job = await monitor.run_first_check("Price: $40")
    site.pages["/"] = lambda _request: asyncio.Event().wait()
    await server.set_time(job["dueAt"])
    await wait_until(lambda: len(site.requested_paths) == 2)
    site.pages["/"] = "Price: $35"

    await server.restart()

    assert await wait_until(monitor.list_updates) == ["$40 → $35"]


async def test_errors_back_off_and_a_lasting_failure_is_reported_once(monitor):
    await monitor.run_first_check("Price: $40")

    delays = [get_delay_minutes(await monitor.run_next_check(503)) for _ in range(REPORTED_FAILURE_COUNT + 2)]

    assert delays == [30, 60, 120, 240, 480, 480]
    assert [card["errorCode"] for card in await monitor.list_cards("browsing_failure")] == [
        "page_unavailable"
    ]
    assert get_delay_minutes(await monitor.run_next_check("Price: $40")) == 15
    assert await monitor.list_updates() == []


async def test_an_error_page_with_status_200_is_not_a_change(monitor, model):
    await monitor.run_first_check("Price: $40", condition="Anything changes")
    model.queue_replies('{"condition_met": true, "is_error_page": true}')

    job = await monitor.run_next_check("Down for maintenance")

    assert job["summary"] == "The last check failed"
    assert await monitor.list_updates() == []


async def test_a_change_is_evaluated_again_after_unusable_replies(monitor, model):
    await monitor.run_first_check("Price: $40")
    model.queue_replies("It dropped!", "As I said, it dropped.")
    await monitor.run_next_check("Price: $35")
    assert await monitor.list_updates() == []

    await monitor.run_next_check("Price: $35")

    assert await monitor.list_updates() == ["$40 → $35"]


async def test_the_daily_token_limit_pauses_checks_without_losing_a_change(monitor, user, agent, server):
    await monitor.run_first_check("Price: $40")
    assert (await user.patch(f"/agents/{agent['id']}", {"dailyTokenLimit": 1_000})).is_success

    job = await monitor.run_next_check("Price: $35")
    assert (job["summary"], get_delay_minutes(job)) == ("Paused until the daily limit resets", 15)

    await server.advance_time(days=1)
    assert await wait_until(monitor.list_updates) == ["$40 → $35"]


async def test_a_value_far_down_a_long_page_is_found(monitor):
    filler = "<p>Filler</p>" * (EXCERPT_LENGTH // 3)
    await monitor.run_first_check(f"{filler}Price: $40")

    await monitor.run_next_check(f"{filler}Price: $35")

    assert await monitor.list_updates() == ["$40 → $35"]


async def test_a_value_that_a_script_adds_is_monitored_through_the_browser(monitor):
    page = "<p>A fine kettle.</p>" * 30 + "<script>document.body.append('Price: $%d')</script>"
    await monitor.run_first_check(page % 40)

    await monitor.run_next_check(page % 35)

    assert await monitor.list_updates() == ["$40 → $35"]


async def test_removing_the_site_from_the_allowlist_ends_the_monitor(monitor, settings, site):
    await monitor.run_first_check("Price: $40")
    settings.browsing_allowlist = []

    job = await monitor.run_next_check("Price: $35")

    assert (job["state"], job["error"]) == ("failed", "Site not allowed by operator")
    assert site.requested_paths == ["/"]
    assert len(await monitor.list_cards("browsing_failure")) == 1


async def test_an_oversized_page_fails_the_job(monitor):
    job = await monitor.run_first_check("a" * (MAX_PAGE_BYTES + 1))

    assert (job["state"], job["errorCode"]) == ("failed", "page_too_large")


async def test_an_agent_lists_and_stops_a_monitor(monitor, user, agent, server):
    await monitor.run_first_check("Price: $40")
    [item] = json.loads((await user.run_tool(agent, "list_monitors"))["toolCall"]["result"])["items"]

    await user.run_tool(agent, "stop_monitor", monitor_id=item["id"])

    assert (await user.get_json(f"/jobs/{item['id']}"))["state"] == "cancelled"
    assert await server.list_rows(select(Monitor)) == []


async def test_another_user_cannot_stop_a_monitor(monitor, other_user):
    job = await monitor.run_first_check("Price: $40")

    message = await other_user.run_tool(await other_user.create_agent(), "stop_monitor", monitor_id=job["id"])

    assert message["error"]["code"] == "not_found"


async def test_a_repeated_request_changes_the_interval_of_the_same_monitor(monitor):
    await monitor.run_first_check("Price: $40")

    await monitor.create_job(interval_minutes=120)

    assert get_delay_minutes(await monitor.run_next_check("Price: $40")) == 120


async def test_a_shorter_interval_brings_the_next_check_forward(monitor, user):
    await monitor.run_first_check("Price: $40", interval_minutes=7 * 24 * 60)

    await monitor.create_job(interval_minutes=15)

    [job] = await user.list_items("/jobs")
    assert get_delay_minutes(job) == 15


async def test_the_number_of_monitors_is_limited(monitor, monkeypatch):
    monkeypatch.setattr(service, "MAX_MONITOR_COUNT", 1)
    await monitor.run_first_check("Price: $40")

    message = await monitor.create_job(condition="It is in stock")

    assert message["error"]["code"] == "monitor_limit_reached"
