"""Delivery of due reminders, word for word and with no model call."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import col, select

from deskmates.agents.models import Agent
from deskmates.core.database import Database, DatabaseSession
from deskmates.core.localization import LocalizedText
from deskmates.messages.service import append_message
from deskmates.notifications.models import Notification
from deskmates.notifications.service import create_notification
from deskmates.recurrence.schedule import Schedule
from deskmates.reminders.models import Reminder
from deskmates.reminders.service import update_due_time
from deskmates.users.due_records import has_due_records, lock_due_records
from deskmates.users.records import save_record
from deskmates.users.service import get_user

# These bound the time for which one transaction delays the writes of running chats.
FIRING_BATCH_SIZE = 500
NOTICE_BATCH_SIZE = 100
LATE_THRESHOLD = timedelta(minutes=2)

ON_TIME_TITLE = LocalizedText(en="Reminder", es="Recordatorio", zh="提醒")
LATE_TITLE = LocalizedText(en="Late reminder", es="Recordatorio con retraso", zh="延迟的提醒")


def _queue_notification(session: DatabaseSession, reminder: Reminder) -> None:
    is_late = session.current_time - reminder.fire_at > LATE_THRESHOLD
    title = (LATE_TITLE if is_late else ON_TIME_TITLE).format(get_user(session, reminder.user_id).language)
    notification = create_notification(
        session,
        reminder.user_id,
        "reminder",
        title=title,
        body=reminder.text,
        agent_id=reminder.agent_id,
        occurrence_id=f"{reminder.id}:{int(reminder.fire_at.timestamp())}",
    )
    notification.notice_due_at = reminder.last_fired_at = reminder.fire_at


def _find_next_fire_time(session: DatabaseSession, reminder: Reminder) -> datetime | None:
    if reminder.rrule is None or reminder.starts_at is None:
        return None
    schedule = Schedule(reminder.rrule, reminder.starts_at, get_user(session, reminder.user_id).timezone)
    return schedule.find_next_occurrence(session.current_time)


def _fire_batch(session: DatabaseSession) -> None:
    for reminder in lock_due_records(session, Reminder, col(Reminder.due_at), FIRING_BATCH_SIZE):
        # An edit that a device sends again can restore an occurrence that was already delivered.
        if reminder.last_fired_at is None or reminder.fire_at > reminder.last_fired_at:
            _queue_notification(session, reminder)
        # No field timestamp is set, so an offline edit made before this firing still applies.
        if next_fire_time := _find_next_fire_time(session, reminder):
            reminder.fire_at, reminder.state = next_fire_time, "scheduled"
        else:
            reminder.state = "fired"
        update_due_time(reminder)
        save_record(session, reminder)


def _load_agents(session: DatabaseSession, notifications: Sequence[Notification]) -> list[Agent]:
    """Return each notification's agent, or the guide if it has none that is on the grid."""
    agent_ids = {notification.agent_id for notification in notifications if notification.agent_id}
    statement = select(Agent).where(col(Agent.id).in_(agent_ids), ~col(Agent.archived))
    agents: dict[UUID | None, Agent] = {agent.id: agent for agent in session.exec(statement)}
    user_ids = {notification.user_id for notification in notifications if notification.agent_id not in agents}
    statement = select(Agent).where(col(Agent.user_id).in_(user_ids), Agent.kind == "guide")
    guides = {agent.user_id: agent for agent in session.exec(statement)}
    return [
        agents.get(notification.agent_id) or guides[notification.user_id] for notification in notifications
    ]


def _post_notices(session: DatabaseSession) -> None:
    notifications = lock_due_records(
        session, Notification, col(Notification.notice_due_at), NOTICE_BATCH_SIZE
    )
    for notification, agent in zip(notifications, _load_agents(session, notifications), strict=True):
        text = f"{notification.title}: {notification.body}"
        model_text = f"This reminder was shown to the user. It is not a request to you: {notification.body}"
        append_message(session, agent, "tool", text, model_text=model_text)
        notification.notice_due_at = None


async def fire_due_reminders(database: Database) -> None:
    """Queue every due push before posting to threads, which costs as much and is less urgent."""
    while True:
        if await database.run_query(has_due_records, col(Reminder.due_at)):
            await database.run_transaction(_fire_batch)
        elif await database.run_query(has_due_records, col(Notification.notice_due_at)):
            await database.run_transaction(_post_notices)
        else:
            return
