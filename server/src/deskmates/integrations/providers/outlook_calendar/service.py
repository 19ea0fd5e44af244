from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import uuid4

from deskmates.integrations.connection import Connection
from deskmates.integrations.provider import JsonObject
from deskmates.integrations.providers.microsoft import USER_URL, fetch_page
from deskmates.integrations.tool_types import ResultPage
from deskmates.integrations.toolsets.calendar.types import (
    ONE_DAY,
    CalendarEvent,
    CalendarService,
    EventChanges,
    Period,
)
from deskmates.integrations.transport import encode_segment, omit_none

EVENT_FIELDS = "id,subject,start,end,isAllDay,isCancelled,showAs,location,body,attendees"


def _parse_event(item: JsonObject, timezone: str) -> CalendarEvent:
    # Times are in UTC. An all-day event has midnights whatever the zone.
    start, end = (datetime.fromisoformat(item[name]["dateTime"]) for name in ("start", "end"))
    if item.get("isAllDay"):
        period = Period.from_days(start.date(), end.date() - ONE_DAY, timezone)
    else:
        period = Period(start.replace(tzinfo=UTC), end.replace(tzinfo=UTC), timezone)
    return CalendarEvent(
        id=item["id"],
        title=item.get("subject") or "",
        period=period,
        location=(item.get("location") or {}).get("displayName") or "",
        description=((item.get("body") or {}).get("content") or "").strip(),
        attendees={
            address.lower(): attendee
            for attendee in item.get("attendees") or []
            if (address := attendee["emailAddress"].get("address"))
        },
        is_busy=item.get("showAs") not in ("free", "workingElsewhere"),
    )


def _serialize_period(period: Period) -> JsonObject:
    if period.is_all_day:
        timezone = period.timezone
        start, end = (f"{day}T00:00:00" for day in (period.first_day, period.last_day + ONE_DAY))
    else:
        timezone = "UTC"
        start, end = (f"{instant.astimezone(UTC):%FT%T}" for instant in (period.start, period.end))
    return {
        "isAllDay": period.is_all_day,
        "start": {"dateTime": start, "timeZone": timezone},
        "end": {"dateTime": end, "timeZone": timezone},
    }


def _serialize_changes(changes: EventChanges) -> JsonObject:
    body = omit_none({"subject": changes.title})
    if changes.period:
        body |= _serialize_period(changes.period)
    if changes.location is not None:
        body["location"] = {"displayName": changes.location}
    if changes.description is not None:
        body["body"] = {"contentType": "text", "content": changes.description}
    if changes.attendees is not None:
        body["attendees"] = [
            record or {"emailAddress": {"address": address}, "type": "required"}
            for address, record in changes.attendees.items()
        ]
    return body


def _build_event_url(event_id: str) -> str:
    return f"{USER_URL}/events/{encode_segment(event_id)}"


@dataclass(frozen=True)
class OutlookCalendarService(CalendarService):
    connection: Connection

    async def list_events(self, period: Period, cursor: str) -> ResultPage[CalendarEvent]:
        query = {
            "startDateTime": period.start.isoformat(),
            "endDateTime": period.end.isoformat(),
            "$select": EVENT_FIELDS,
            "$top": 250,
        }
        page = await fetch_page(self.connection, f"{USER_URL}/calendarView", query, cursor)
        events = [_parse_event(item, period.timezone) for item in page.items if not item.get("isCancelled")]
        return ResultPage(events, page.next_cursor)

    async def get_event(self, event_id: str, timezone: str) -> CalendarEvent:
        item = await self.connection.get_json(_build_event_url(event_id), query={"$select": EVENT_FIELDS})
        return _parse_event(item, timezone)

    async def create_event(self, changes: EventChanges) -> str:
        body = _serialize_changes(changes) | {"transactionId": str(uuid4())}
        reply = await self.connection.post_json(f"{USER_URL}/events", json=body, kind="idempotent_write")
        return str(reply["id"])

    async def update_event(self, event_id: str, changes: EventChanges) -> None:
        body = _serialize_changes(changes)
        await self.connection.send_request("PATCH", _build_event_url(event_id), json=body)

    async def delete_event(self, event_id: str) -> None:
        await self.connection.send_request("DELETE", _build_event_url(event_id))
