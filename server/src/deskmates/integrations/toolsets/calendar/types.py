from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from typing import Protocol, Self

from deskmates.core.timezones import convert_to_instant, convert_to_local_time, format_local_time
from deskmates.integrations.provider import JsonObject
from deskmates.integrations.tool_types import IntegrationCall, ResultPage

ONE_DAY = timedelta(days=1)


@dataclass(frozen=True)
class Period:
    """`start` and `end` are instants, and `end` is exclusive. An all-day period has local midnights."""

    start: datetime
    end: datetime
    timezone: str
    is_all_day: bool = False

    @classmethod
    def from_days(cls, first_day: date, last_day: date, timezone: str) -> Self:
        start = convert_to_instant(datetime.combine(first_day, time()), timezone)
        end = convert_to_instant(datetime.combine(last_day + ONE_DAY, time()), timezone)
        return cls(start, end, timezone, is_all_day=True)

    @property
    def first_day(self) -> date:
        return convert_to_local_time(self.start, self.timezone).date()

    @property
    def last_day(self) -> date:
        return convert_to_local_time(self.end - timedelta(seconds=1), self.timezone).date()

    def describe_for_model(self) -> JsonObject:
        if self.is_all_day:
            return {"start": f"{self.first_day:%A %F}", "end": f"{self.last_day:%A %F}", "all_day": True}
        return {
            "start": format_local_time(self.start, self.timezone),
            "end": format_local_time(self.end, self.timezone),
        }

    def format_for_user(self) -> str:
        if self.is_all_day:
            return " – ".join(dict.fromkeys([str(self.first_day), str(self.last_day)]))
        start, end = (convert_to_local_time(instant, self.timezone) for instant in (self.start, self.end))
        end_format = "%H:%M" if start.date() == end.date() else "%F %H:%M"
        return f"{start:%F %H:%M} – {end:{end_format}} ({self.timezone})"


@dataclass(frozen=True, kw_only=True)
class CalendarEvent:
    id: str
    title: str
    period: Period
    location: str
    description: str
    # The provider's record of each attendee, by address in lower case. An update sends it back unchanged.
    attendees: dict[str, JsonObject]
    is_busy: bool


@dataclass(frozen=True, kw_only=True)
class EventChanges:
    """A field that is None stays as it is."""

    title: str | None
    period: Period | None
    location: str | None
    description: str | None
    # The whole list. A new attendee has no provider record.
    attendees: dict[str, JsonObject | None] | None


class CalendarService(Protocol):
    async def list_events(self, period: Period, cursor: str) -> ResultPage[CalendarEvent]: ...

    async def get_event(self, event_id: str, timezone: str) -> CalendarEvent: ...

    async def create_event(self, changes: EventChanges) -> str:
        """Return the id of the new event."""

    async def update_event(self, event_id: str, changes: EventChanges) -> None: ...

    async def delete_event(self, event_id: str) -> None: ...


CalendarCall = IntegrationCall[CalendarService]
