from datetime import datetime, time, timedelta

from deskmates.core.timezones import convert_to_instant, convert_to_local_time
from deskmates.notifications.models import NotificationKind
from deskmates.users.models import User

QUIET_KINDS: set[NotificationKind] = {"routine", "monitor"}


def find_quiet_hours_end(user: User, current_time: datetime) -> datetime | None:
    """Return when the user's quiet hours end, or None if `current_time` is outside them."""
    if user.quiet_hours is None:
        return None
    start_time, end_time = (time.fromisoformat(user.quiet_hours[key]) for key in ("start", "end"))
    today = convert_to_local_time(current_time, user.timezone).date()
    for start_date in (today - timedelta(days=1), today):
        end_date = start_date if start_time < end_time else start_date + timedelta(days=1)
        starts_at = convert_to_instant(datetime.combine(start_date, start_time), user.timezone)
        ends_at = convert_to_instant(datetime.combine(end_date, end_time), user.timezone)
        if starts_at <= current_time < ends_at:
            return ends_at
    return None
