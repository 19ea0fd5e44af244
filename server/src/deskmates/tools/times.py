"""Times in tool arguments."""

import re
from datetime import datetime
from typing import Annotated

from pydantic import BeforeValidator

from deskmates.core.database import DatabaseSession
from deskmates.core.timezones import LocalDateTime, convert_to_instant, format_local_time
from deskmates.tools.errors import TimeInPastError
from deskmates.tools.types import TurnContext


def _is_date_only(value: object) -> bool:
    return isinstance(value, str) and re.fullmatch(r"\d{4}-\d{2}-\d{2}", value) is not None


def _default_to_end_of_day(value: object) -> object:
    return f"{value}T23:59" if _is_date_only(value) else value


def _require_time_of_day(value: object) -> object:
    if _is_date_only(value):
        raise ValueError(f"{value} has no time of day")
    return value


# `LocalDateTime` alone reads a date without a time as midnight.
DueTime = Annotated[LocalDateTime, BeforeValidator(_default_to_end_of_day)]
FireTime = Annotated[LocalDateTime, BeforeValidator(_require_time_of_day)]


def convert_future_time(session: DatabaseSession, context: TurnContext, local_time: datetime) -> datetime:
    """Convert the user's `local_time` to an instant, or raise `TimeInPastError`."""
    instant = convert_to_instant(local_time, context.timezone)
    if instant <= session.current_time:
        raise TimeInPastError(
            f"{format_local_time(instant, context.timezone)} has passed; it is now "
            f"{format_local_time(session.current_time, context.timezone)} in {context.timezone}. "
            "Ask the user which time to use."
        )
    return instant
