"""Times in tool arguments."""

from datetime import datetime

from deskmates.core.database import DatabaseSession
from deskmates.core.timezones import convert_to_instant, format_local_time
from deskmates.tools.errors import TimeInPastError
from deskmates.tools.types import TurnContext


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
