import pytest

from deskmates.integrations.agenda import list_upcoming_events
from dev.providers.sample_calls import WEEK
from tests.integrations.workspace import read_fields


@pytest.fixture(params=["google_calendar", "outlook_calendar"])
async def calendar(request, workspace, fakes):
    await workspace.connect(request.param)
    return fakes.apis[request.param]


async def find_event(workspace, title):
    events = (await workspace.get_result("list_events", **WEEK))["items"]
    return next(event for event in events if event["title"] == title)


async def test_times_are_in_the_users_time_zone(workspace, user, calendar):
    await user.patch("/me", {"timezone": "Asia/Kolkata"})

    result = await workspace.get_result("create_event", title="Call", start="2027-01-11T09:00")

    assert calendar.items[result["id"]]["start"]["dateTime"].startswith("2027-01-11T03:30:00")
    assert (await find_event(workspace, "Call"))["end"] == "Monday 2027-01-11T10:00"


async def test_all_day_event_keeps_its_days_west_of_utc(workspace, user, calendar):
    await user.patch("/me", {"timezone": "America/Los_Angeles"})

    result = await workspace.get_result(
        "create_event", title="Fair", start="2027-01-11", end="2027-01-12", all_day=True
    )

    event = await find_event(workspace, "Fair")
    assert (event["start"], event["end"], event["all_day"]) == (
        "Monday 2027-01-11",
        "Tuesday 2027-01-12",
        True,
    )
    assert "2027-01-13" in str(calendar.items[result["id"]]["end"])


async def test_only_an_event_with_attendees_needs_approval(workspace, calendar):
    event = {"title": "Call", "start": "2027-01-11T09:00"}
    assert (await workspace.call_tool("create_event", **event))["toolCall"]["status"] == "succeeded"

    fields = read_fields(
        await workspace.request_approval("create_event", **event, attendees=["leo@example.com"])
    )

    assert (fields["attendees"], fields["time"]) == (["leo@example.com"], "2027-01-11 09:00 – 10:00 (UTC)")


async def test_moving_an_event_keeps_its_duration(workspace, calendar):
    await workspace.get_result("update_event", event_id="event2", start="2027-01-11T16:00")

    assert (await find_event(workspace, "Call with the accountant"))["end"] == "Monday 2027-01-11T16:30"


async def test_adding_an_attendee_keeps_the_others_and_their_answers(workspace, calendar):
    await workspace.get_result("update_event", event_id="event1", add_attendees=["leo@example.com"])

    assert (await find_event(workspace, "Design review"))["attendees"] == [
        "maya@example.com",
        "leo@example.com",
    ]
    assert "accepted" in str(calendar.items["event1"]["attendees"][0])


async def test_description_stays_text(workspace, calendar):
    await workspace.get_result("update_event", event_id="event1", description="a <b>& c\nd")

    assert (await find_event(workspace, "Design review"))["description"] == "a <b>& c\nd"


async def test_deletion_shows_the_event_and_its_attendees(workspace, calendar):
    approval = await workspace.request_approval("delete_event", event_id="event1")
    await workspace.approve(approval)

    assert (read_fields(approval)["event"], read_fields(approval)["attendees"]) == (
        "Design review",
        ["maya@example.com"],
    )
    assert "event1" not in calendar.items


async def test_end_before_start_is_refused(workspace, calendar):
    arguments = {"title": "Call", "start": "2027-01-11T09:00", "end": "2027-01-11T08:00"}

    assert await workspace.get_error_code("create_event", **arguments) == "invalid_tool_arguments"


async def test_free_time_is_free_in_every_calendar(workspace):
    await workspace.connect("google_calendar")
    await workspace.connect("outlook_calendar")
    await workspace.get_result(
        "create_event", account="outlook_calendar", title="Gym", start="2027-01-09T12:30"
    )
    await workspace.get_result(
        "create_event", account="google_calendar", title="Walk", start="2027-01-09T14:00"
    )

    result = await workspace.get_result(
        "find_free_time", start="2027-01-09", end="2027-01-10", duration_minutes=45
    )

    assert [(gap["start"][-5:], gap["end"][-5:]) for gap in result["items"]] == [
        ("09:00", "12:00"),
        ("15:00", "18:00"),
    ]


async def test_agenda_reads_only_allowed_calendars(workspace, server, user):
    await workspace.connect("google_calendar")
    await workspace.connect("outlook_calendar")

    agenda = await list_upcoming_events(server.resources, user.id, ["google_calendar"], "UTC")

    assert [event.title for event in agenda.events] == [
        "Design review",
        "Call with the accountant",
        "Lunch with Leo",
    ]


async def test_agenda_names_a_calendar_that_fails(workspace, fakes, server, user):
    await workspace.connect("google_calendar")
    fakes.oauth.revoke_grants()

    agenda = await list_upcoming_events(server.resources, user.id, ["google_calendar"], "UTC")

    assert agenda.failed_account_names == ["demo@example.com (Google Calendar)"]
