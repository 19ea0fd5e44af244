from uuid import UUID

from deskmates.core.database import DatabaseSession
from deskmates.reminders.models import Reminder
from deskmates.reminders.schemas import ReminderCreate, ReminderUpdate
from deskmates.users.edits import create_editable_record, merge_changes
from deskmates.users.records import delete_record, get_record


def create_reminder(
    session: DatabaseSession, user_id: UUID, payload: ReminderCreate, agent_id: UUID | None = None
) -> Reminder:
    return create_editable_record(session, Reminder, user_id, payload, agent_id=agent_id)


def update_reminder(
    session: DatabaseSession, user_id: UUID, reminder_id: UUID, patch: ReminderUpdate
) -> Reminder:
    reminder = get_record(session, Reminder, user_id, reminder_id)
    merge_changes(session, reminder, patch.get_changes(), patch.updated_at)
    return reminder


def delete_reminder(session: DatabaseSession, user_id: UUID, reminder_id: UUID) -> Reminder:
    reminder = get_record(session, Reminder, user_id, reminder_id)
    delete_record(session, reminder)
    return reminder
