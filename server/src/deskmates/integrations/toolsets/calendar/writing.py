from datetime import timedelta
from typing import Annotated, Any

from pydantic import Field

from deskmates.core.timezones import LocalDateTime, convert_to_instant
from deskmates.integrations.addresses import Addresses
from deskmates.integrations.tool_types import (
    AccountArguments,
    Identifier,
    IntegrationTool,
    SingleLine,
    Title,
    create_preview,
)
from deskmates.integrations.toolsets.calendar.types import (
    CalendarCall,
    CalendarEvent,
    CalendarService,
    EventChanges,
    Period,
)
from deskmates.tools.errors import InvalidToolArgumentsError
from deskmates.tools.types import ApprovalPreview

DEFAULT_DURATION = timedelta(hours=1)
CLEARED_VALUE = "—"

Description = Annotated[str, Field(max_length=8_000)]


class CreateEventArguments(AccountArguments):
    title: Title
    start: LocalDateTime
    end: LocalDateTime | None = None
    all_day: bool = False
    location: SingleLine = ""
    description: Description = ""
    attendees: Addresses = []


class EventArguments(AccountArguments):
    event_id: Identifier


class UpdateEventArguments(EventArguments):
    title: Title | None = None
    start: LocalDateTime | None = None
    end: LocalDateTime | None = None
    all_day: bool | None = None
    location: SingleLine | None = None
    description: Description | None = None
    add_attendees: Addresses = []
    remove_attendees: Addresses = []


def _build_period(arguments: CreateEventArguments | UpdateEventArguments, base: Period) -> Period:
    """Apply the given times to `base`. Without an end, the duration is kept."""
    timezone = base.timezone
    if base.is_all_day if arguments.all_day is None else arguments.all_day:
        first_day = arguments.start.date() if arguments.start else base.first_day
        extra_days = base.last_day - base.first_day if base.is_all_day else timedelta()
        last_day = arguments.end.date() if arguments.end else first_day + extra_days
        period = Period.from_days(first_day, last_day, timezone)
    else:
        start = convert_to_instant(arguments.start, timezone) if arguments.start else base.start
        duration = DEFAULT_DURATION if base.is_all_day else base.end - base.start
        end = convert_to_instant(arguments.end, timezone) if arguments.end else start + duration
        period = Period(start, end, timezone)
    if arguments.end and period.end <= period.start:
        raise InvalidToolArgumentsError(f"end={arguments.end} must be after the start")
    return period


def _describe_new_event(arguments: CreateEventArguments, timezone: str) -> tuple[EventChanges, Period]:
    start = convert_to_instant(arguments.start, timezone)
    period = _build_period(arguments, Period(start, start + DEFAULT_DURATION, timezone))
    changes = EventChanges(
        title=arguments.title,
        period=period,
        location=arguments.location or None,
        description=arguments.description or None,
        attendees=dict.fromkeys(arguments.attendees) or None,
    )
    return changes, period


async def preview_new_event(call: CalendarCall, arguments: CreateEventArguments) -> ApprovalPreview:
    _, period = _describe_new_event(arguments, call.context.timezone)
    return create_preview(
        arguments,
        editable=("title", "attendees", "location", "description"),
        title=arguments.title,
        time=period.format_for_user(),
        attendees=arguments.attendees,
        location=arguments.location,
        description=arguments.description,
    )


async def create_event(call: CalendarCall, arguments: CreateEventArguments) -> object:
    changes, period = _describe_new_event(arguments, call.context.timezone)
    return {"id": await call.service.create_event(changes), **period.describe_for_model()}


def _describe_changes(arguments: UpdateEventArguments, event: CalendarEvent) -> EventChanges:
    changes_time = arguments.start or arguments.end or arguments.all_day is not None
    removed_addresses = {address.lower() for address in arguments.remove_attendees}
    attendees = {
        address: event.attendees.get(address)
        for address in (*event.attendees, *map(str.lower, arguments.add_attendees))
        if address not in removed_addresses
    }
    return EventChanges(
        title=arguments.title,
        period=_build_period(arguments, event.period) if changes_time else None,
        location=arguments.location,
        description=arguments.description,
        attendees=attendees if arguments.add_attendees or removed_addresses else None,
    )


async def preview_event_update(call: CalendarCall, arguments: UpdateEventArguments) -> ApprovalPreview:
    event = await call.service.get_event(arguments.event_id, call.context.timezone)
    new_period = _describe_changes(arguments, event).period
    return create_preview(
        arguments,
        event=f"{event.title}\n{event.period.format_for_user()}",
        attendees=list(event.attendees),
        new_title=arguments.title,
        new_time=new_period.format_for_user() if new_period else None,
        location=CLEARED_VALUE if arguments.location == "" else arguments.location,
        description=CLEARED_VALUE if arguments.description == "" else arguments.description,
        add_attendees=arguments.add_attendees,
        remove_attendees=arguments.remove_attendees,
    )


async def update_event(call: CalendarCall, arguments: UpdateEventArguments) -> object:
    event = await call.service.get_event(arguments.event_id, call.context.timezone)
    changes = _describe_changes(arguments, event)
    await call.service.update_event(arguments.event_id, changes)
    return {"id": arguments.event_id, **(changes.period or event.period).describe_for_model()}


async def preview_event_deletion(call: CalendarCall, arguments: EventArguments) -> ApprovalPreview:
    event = await call.service.get_event(arguments.event_id, call.context.timezone)
    return create_preview(
        arguments, event=event.title, time=event.period.format_for_user(), attendees=list(event.attendees)
    )


async def delete_event(call: CalendarCall, arguments: EventArguments) -> object:
    await call.service.delete_event(arguments.event_id)
    return {"status": "deleted"}


WRITING_TOOLS: list[IntegrationTool[CalendarService, Any]] = [
    IntegrationTool(
        name="create_event",
        description="Add a calendar event and invite its attendees. With all_day, end is the last day.",
        arguments_model=CreateEventArguments,
        effect="write",
        is_external=lambda arguments: bool(arguments.attendees),
        build_preview=preview_new_event,
        run=create_event,
    ),
    IntegrationTool(
        name="update_event",
        description="Change the given fields of a calendar event. A new start alone keeps the duration.",
        arguments_model=UpdateEventArguments,
        effect="external",
        build_preview=preview_event_update,
        run=update_event,
    ),
    IntegrationTool(
        name="delete_event",
        description="Delete a calendar event and notify its attendees.",
        arguments_model=EventArguments,
        effect="external",
        build_preview=preview_event_deletion,
        run=delete_event,
    ),
]
