from datetime import datetime
from typing import Any
from uuid import UUID

from sqlmodel import col, select

from deskmates.core.database import DatabaseSession
from deskmates.core.timezones import convert_to_local_time, move_to_timezone
from deskmates.recurrence.schedule import Schedule
from deskmates.reminders.models import UPCOMING_STATES, Reminder
from deskmates.reminders.schemas import ReminderCreate, ReminderUpdate
from deskmates.users.edits import clamp_edit_time, create_editable_record, find_created_record, merge_changes
from deskmates.users.models import User
from deskmates.users.records import delete_record, get_record, save_record
from deskmates.users.service import TimezoneChanged, get_user


def update_due_time(reminder: Reminder) -> None:
    reminder.due_at = reminder.fire_at if reminder.state in UPCOMING_STATES else None


def _build_series_start(
    user: User, fire_at: datetime, rrule: str | None, edit_time: datetime
) -> dict[str, Any]:
    """Return the fields of a reminder set for `fire_at`. With `rrule` it starts at the next occurrence."""
    starts_at = convert_to_local_time(fire_at, user.timezone)
    if rrule is not None:
        fire_at = Schedule(rrule, starts_at, user.timezone).validate_occurrences(edit_time)
    return {"fire_at": fire_at, "starts_at": starts_at, "state": "scheduled"}


def create_reminder(
    session: DatabaseSession, user_id: UUID, payload: ReminderCreate, agent_id: UUID | None = None
) -> Reminder:
    if existing_reminder := find_created_record(session, Reminder, user_id, payload.id):
        return existing_reminder
    edit_time = clamp_edit_time(session, payload.updated_at)
    series_start = _build_series_start(get_user(session, user_id), payload.fire_at, payload.rrule, edit_time)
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
            get_user(session, user_id),
            changes.get("fire_at", reminder.fire_at),
            changes.get("rrule", reminder.rrule),
            clamp_edit_time(session, patch.updated_at),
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
