import asyncio
from collections.abc import Iterator, Sequence
from datetime import datetime, time, timedelta
from functools import partial
from typing import Any, Self

from pydantic import Field, model_validator

from deskmates.core.resources import Resources
from deskmates.core.text import truncate_with_ellipsis
from deskmates.core.timezones import LocalDateTime, convert_to_instant
from deskmates.integrations.access import StoredAccount
from deskmates.integrations.connection import open_connection
from deskmates.integrations.paging import collect_pages, slice_items
from deskmates.integrations.provider import JsonObject
from deskmates.integrations.tool_types import IntegrationTool, JsonPage, PagedArguments
from deskmates.integrations.toolsets.calendar.types import (
    CalendarCall,
    CalendarEvent,
    CalendarService,
    Period,
)
from deskmates.tools.errors import InvalidToolArgumentsError

MAX_RANGE = timedelta(days=366)
MAX_EVENT_COUNT = 2_000
MAX_DESCRIPTION_LENGTH = 500


class RangeArguments(PagedArguments):
    start: LocalDateTime
    end: LocalDateTime

    @model_validator(mode="after")
    def validate_range(self) -> Self:
        if not timedelta() < self.end - self.start <= MAX_RANGE:
            raise ValueError(f"end must be after start, by at most {MAX_RANGE.days} days")
        return self

    def to_period(self, timezone: str) -> Period:
        start, end = convert_to_instant(self.start, timezone), convert_to_instant(self.end, timezone)
        return Period(start, end, timezone)


class FindFreeTimeArguments(RangeArguments):
    duration_minutes: int = Field(default=30, ge=1, le=1_440)
    day_start_hour: int = Field(default=9, ge=0, le=23)
    day_end_hour: int = Field(default=18, ge=1, le=24)


async def fetch_account_events(
    resources: Resources, account: StoredAccount, period: Period
) -> list[CalendarEvent]:
    async with open_connection(resources, *account) as connection:
        service: CalendarService = account.provider.create_service(connection)
        page = await collect_pages(partial(service.list_events, period), MAX_EVENT_COUNT)
    if page.next_cursor:
        raise InvalidToolArgumentsError(f"The range holds over {MAX_EVENT_COUNT} events; use a shorter one")
    # A provider places all-day events in the calendar's time zone, which can differ from the user's.
    return [
        event
        for event in page.items
        if not event.period.is_all_day
        or (event.period.start < period.end and event.period.end > period.start)
    ]


async def _fetch_all_events(call: CalendarCall, period: Period) -> list[tuple[str, CalendarEvent]]:
    """Return each event with the name of its account, in order of start."""
    event_lists = await asyncio.gather(
        *(fetch_account_events(call.resources, account, period) for account in call.accounts)
    )
    named_events = [
        (account.name, event)
        for account, events in zip(call.accounts, event_lists, strict=True)
        for event in events
    ]
    return sorted(named_events, key=lambda named_event: named_event[1].period.start)


def _describe_event(event: CalendarEvent, account_name: str | None) -> JsonObject:
    details = {
        "location": event.location,
        "attendees": list(event.attendees),
        "description": truncate_with_ellipsis(event.description, MAX_DESCRIPTION_LENGTH),
        "account": account_name,
    }
    present_details = {name: value for name, value in details.items() if value}
    return {"id": event.id, "title": event.title, **event.period.describe_for_model(), **present_details}


async def list_events(call: CalendarCall, arguments: RangeArguments) -> JsonPage:
    named_events = await _fetch_all_events(call, arguments.to_period(call.context.timezone))
    has_several_accounts = len(call.accounts) > 1
    items = [_describe_event(event, name if has_several_accounts else None) for name, event in named_events]
    return slice_items(items, arguments.cursor)


def _iterate_gaps(window: Period, sorted_busy_periods: Sequence[Period]) -> Iterator[Period]:
    gap_start = window.start
    for busy_period in sorted_busy_periods:
        if busy_period.start >= window.end:
            break
        if busy_period.start > gap_start:
            yield Period(gap_start, busy_period.start, window.timezone)
        gap_start = max(gap_start, busy_period.end)
    if gap_start < window.end:
        yield Period(gap_start, window.end, window.timezone)


def _iterate_daily_windows(period: Period, start_hour: int, end_hour: int) -> Iterator[Period]:
    for day_index in range((period.last_day - period.first_day).days + 1):
        midnight = datetime.combine(period.first_day, time()) + timedelta(days=day_index)
        start = convert_to_instant(midnight + timedelta(hours=start_hour), period.timezone)
        end = convert_to_instant(midnight + timedelta(hours=end_hour), period.timezone)
        yield Period(max(start, period.start), min(end, period.end), period.timezone)


async def find_free_time(call: CalendarCall, arguments: FindFreeTimeArguments) -> JsonPage:
    if arguments.day_end_hour <= arguments.day_start_hour:
        raise InvalidToolArgumentsError(f"day_end_hour={arguments.day_end_hour} must exceed day_start_hour")
    period = arguments.to_period(call.context.timezone)
    busy_periods = [event.period for _, event in await _fetch_all_events(call, period) if event.is_busy]
    future = Period(max(period.start, call.resources.clock.get_current_time()), period.end, period.timezone)
    gaps = [
        gap.describe_for_model()
        for window in _iterate_daily_windows(future, arguments.day_start_hour, arguments.day_end_hour)
        for gap in _iterate_gaps(window, busy_periods)
        if gap.end - gap.start >= timedelta(minutes=arguments.duration_minutes)
    ]
    return slice_items(gaps, arguments.cursor)


READING_TOOLS: list[IntegrationTool[CalendarService, Any]] = [
    IntegrationTool(
        name="list_events",
        description="List the events of the user's calendars between two times.",
        arguments_model=RangeArguments,
        effect="read",
        spans_accounts=True,
        run=list_events,
    ),
    IntegrationTool(
        name="find_free_time",
        description="List the periods that are free in all the user's calendars, within the daily hours.",
        arguments_model=FindFreeTimeArguments,
        effect="read",
        spans_accounts=True,
        run=find_free_time,
    ),
]
