"""Conversion between instants and a user's local time."""

from datetime import UTC, datetime
from functools import cache
from typing import Annotated
from zoneinfo import ZoneInfo, available_timezones

from pydantic import AfterValidator, NaiveDatetime, WithJsonSchema

from deskmates.core.schemas import validate_year

_get_timezone_names = cache(available_timezones)


def _validate_timezone(name: str) -> str:
    if name not in _get_timezone_names():
        raise ValueError(f"timezone={name[:64]!r} is not an IANA time zone such as 'Europe/Madrid'")
    return name


TimezoneName = Annotated[str, AfterValidator(_validate_timezone)]

# The JSON Schema format `date-time` requires an offset, so a local time must not declare it.
LocalDateTime = Annotated[
    NaiveDatetime,
    AfterValidator(validate_year),
    WithJsonSchema({"type": "string", "description": "Local time, YYYY-MM-DDTHH:MM"}),
]


def convert_to_instant(local_time: datetime, timezone: str) -> datetime:
    """A time in a daylight-saving gap takes the earlier offset; a repeated one, its first occurrence."""
    return local_time.replace(tzinfo=ZoneInfo(timezone), fold=0).astimezone(UTC)


def convert_to_local_time(instant: datetime, timezone: str) -> datetime:
    return instant.astimezone(ZoneInfo(timezone)).replace(tzinfo=None, microsecond=0)


def move_to_timezone(instant: datetime, previous_timezone: str, timezone: str) -> datetime:
    """Return the instant whose local time in `timezone` is that of `instant` in `previous_timezone`."""
    return convert_to_instant(convert_to_local_time(instant, previous_timezone), timezone)


def format_local_time(instant: datetime, timezone: str) -> str:
    """Format `instant` for a model, as in `Saturday 2027-01-09T09:00`."""
    return convert_to_local_time(instant, timezone).strftime("%A %Y-%m-%dT%H:%M")
