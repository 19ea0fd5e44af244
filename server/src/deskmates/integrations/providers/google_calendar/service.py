import asyncio
import html
from dataclasses import dataclass
from datetime import date, datetime
from http import HTTPStatus
from uuid import uuid4

from deskmates.integrations.connection import Connection
from deskmates.integrations.errors import ProviderRejectedError
from deskmates.integrations.markup import extract_html_text
from deskmates.integrations.provider import JsonObject
from deskmates.integrations.tool_types import ResultPage
from deskmates.integrations.toolsets.calendar.types import (
    ONE_DAY,
    CalendarEvent,
    CalendarService,
    EventChanges,
    Period,
)
from deskmates.integrations.transport import encode_segment, omit_none

EVENTS_URL = "https://www.googleapis.com/calendar/v3/calendars/primary/events"
NOTIFY_ATTENDEES = {"sendUpdates": "all"}


def _parse_period(start: JsonObject, end: JsonObject, timezone: str) -> Period:
    if start.get("date"):
        last_day = date.fromisoformat(end["date"]) - ONE_DAY
        return Period.from_days(date.fromisoformat(start["date"]), last_day, timezone)
    return Period(
        datetime.fromisoformat(start["dateTime"]), datetime.fromisoformat(end["dateTime"]), timezone
    )


def _parse_event(item: JsonObject, timezone: str) -> CalendarEvent:
    attendees = [attendee for attendee in item.get("attendees", []) if "email" in attendee]
    is_declined = any(entry.get("self") and entry.get("responseStatus") == "declined" for entry in attendees)
    description = item.get("description", "")
    return CalendarEvent(
        id=item["id"],
        title=item.get("summary", ""),
        period=_parse_period(item["start"], item["end"], timezone),
        location=item.get("location", ""),
        description=description and extract_html_text(description.replace("\n", "<br>")),
        attendees={attendee["email"].lower(): attendee for attendee in attendees},
        is_busy=item.get("transparency") != "transparent" and not is_declined,
    )


def _serialize_changes(changes: EventChanges) -> JsonObject:
    description = changes.description and html.escape(changes.description, quote=False)
    body = omit_none({"summary": changes.title, "location": changes.location, "description": description})
    # PATCH merges objects, so the unused form of a time is cleared with null.
    if (period := changes.period) and period.is_all_day:
        body["start"] = {"date": period.first_day, "dateTime": None}
        body["end"] = {"date": period.last_day + ONE_DAY, "dateTime": None}
    elif period:
        body["start"] = {"date": None, "dateTime": period.start, "timeZone": period.timezone}
        body["end"] = {"date": None, "dateTime": period.end, "timeZone": period.timezone}
    if changes.attendees is not None:
        body["attendees"] = [record or {"email": address} for address, record in changes.attendees.items()]
    return body


def _build_event_url(event_id: str) -> str:
    return f"{EVENTS_URL}/{encode_segment(event_id)}"


@dataclass(frozen=True)
class GoogleCalendarService(CalendarService):
    connection: Connection

    async def list_events(self, period: Period, cursor: str) -> ResultPage[CalendarEvent]:
        query = {
            "timeMin": period.start.isoformat(),
            "timeMax": period.end.isoformat(),
            "timeZone": period.timezone,
            "singleEvents": "true",
            "orderBy": "startTime",
            "maxResults": 250,
            "pageToken": cursor or None,
        }
        reply = await self.connection.get_json(EVENTS_URL, query=query)
        events = await asyncio.to_thread(
            lambda: [_parse_event(item, period.timezone) for item in reply.get("items", [])]
        )
        return ResultPage(events, reply.get("nextPageToken"))

    async def get_event(self, event_id: str, timezone: str) -> CalendarEvent:
        item = await self.connection.get_json(_build_event_url(event_id))
        if item.get("status") == "cancelled":
            raise ProviderRejectedError(f"event_id={event_id} has been deleted")
        return await asyncio.to_thread(_parse_event, item, timezone)

    async def create_event(self, changes: EventChanges) -> str:
        event_id = uuid4().hex
        body = _serialize_changes(changes) | {"id": event_id}
        try:
            await self.connection.post_json(
                EVENTS_URL, query=NOTIFY_ATTENDEES, json=body, kind="idempotent_write"
            )
        except ProviderRejectedError as error:
            # A conflict on a random id means that an earlier attempt succeeded.
            if error.provider_status != HTTPStatus.CONFLICT:
                raise
        return event_id

    async def update_event(self, event_id: str, changes: EventChanges) -> None:
        await self.connection.send_request(
            "PATCH", _build_event_url(event_id), query=NOTIFY_ATTENDEES, json=_serialize_changes(changes)
        )

    async def delete_event(self, event_id: str) -> None:
        await self.connection.send_request("DELETE", _build_event_url(event_id), query=NOTIFY_ATTENDEES)
