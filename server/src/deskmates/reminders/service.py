from datetime import datetime
from typing import Any
from uuid import UUID

from sqlmodel import col, select

from deskmates.core.database import DatabaseSession
from deskmates.recurrence.schedule import Schedule, convert_to_local_time, move_to_timezone
from deskmates.reminders.models import UPCOMING_STATES, Reminder
from deskmates.reminders.schemas import ReminderCreate, ReminderUpdate
from deskmates.users.edits import create_editable_record, merge_changes
from deskmates.users.records import delete_record, get_record, save_record
from deskmates.users.service import TimezoneChanged, get_user


def update_due_time(reminder: Reminder) -> None:
    reminder.due_at = reminder.fire_at if reminder.state in UPCOMING_STATES else None


def _build_series_start(fire_at: datetime, rrule: str | None, timezone: str) -> dict[str, Any]:
    """Return the fields of a reminder that first fires at `fire_at`, or at the rule's next occurrence."""
    starts_at = convert_to_local_time(fire_at, timezone)
    if rrule is not None:
        fire_at = Schedule(rrule, starts_at, timezone).validate_occurrences()
    return {"fire_at": fire_at, "starts_at": starts_at, "state": "scheduled"}


def create_reminder(
    session: DatabaseSession, user_id: UUID, payload: ReminderCreate, agent_id: UUID | None = None
) -> Reminder:
    series_start = _build_series_start(payload.fire_at, payload.rrule, get_user(session, user_id).timezone)
    reminder = create_editable_record(session, Reminder, user_id, payload, agent_id=agent_id, **series_start)
    update_due_time(reminder)
    return reminder


def update_reminder(
    session: DatabaseSession, user_id: UUID, reminder_id: UUID, patch: ReminderUpdate
) -> Reminder:
    reminder = get_record(session, Reminder, user_id, reminder_id)
    changes = patch.get_changes()
    if patch.rrule is not None or ("fire_at" in changes and patch.state != "snoozed"):
        changes |= _build_series_start(
            changes.get("fire_at", reminder.fire_at),
            changes.get("rrule", reminder.rrule),
            get_user(session, user_id).timezone,
        )
        changes["state"] = patch.state or "scheduled"
    merge_changes(session, reminder, changes, patch.updated_at)
    update_due_time(reminder)
    return reminder


def delete_reminder(session: DatabaseSession, user_id: UUID, reminder_id: UUID) -> Reminder:
    reminder = get_record(session, Reminder, user_id, reminder_id)
    delete_record(session, reminder)
    return reminder


def move_repeating_reminders(session: DatabaseSession, change: TimezoneChanged) -> None:
    """Keep the local time of repeating reminders. Single and snoozed ones keep their instant."""
    statement = select(Reminder).filter_by(user_id=change.user.id, state="scheduled")
    for reminder in session.exec(statement.where(col(Reminder.rrule).is_not(None))).all():
        reminder.fire_at = move_to_timezone(reminder.fire_at, change.previous_timezone, change.user.timezone)
        update_due_time(reminder)
        save_record(session, reminder)
