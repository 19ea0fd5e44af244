"""Delivery of due reminders, word for word and with no model call."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import col, select

from deskmates.agents.models import Agent
from deskmates.core.database import Database, DatabaseSession
from deskmates.core.localization import LocalizedText
from deskmates.messages.service import append_message
from deskmates.notifications.service import create_notification
from deskmates.recurrence.schedule import Schedule
from deskmates.reminders.models import Reminder
from deskmates.reminders.service import update_due_time
from deskmates.users.due_records import has_due_records, lock_due_records
from deskmates.users.records import save_record
from deskmates.users.service import get_user

# Bounds the time for which one transaction delays the writes of running chats.
BATCH_SIZE = 500
LATE_THRESHOLD = timedelta(minutes=2)

ON_TIME_TITLE = LocalizedText(en="Reminder", es="Recordatorio", zh="提醒")
LATE_TITLE = LocalizedText(en="Late reminder", es="Recordatorio con retraso", zh="延迟的提醒")


def _load_agents(session: DatabaseSession, reminders: Sequence[Reminder]) -> dict[UUID, Agent]:
    """Map each reminder's id to its agent, or to the guide if it has none that is on the grid."""
    agent_ids = {reminder.agent_id for reminder in reminders if reminder.agent_id}
    statement = select(Agent).where(col(Agent.id).in_(agent_ids), ~col(Agent.archived))
    agents: dict[UUID | None, Agent] = {agent.id: agent for agent in session.exec(statement)}
    user_ids = {reminder.user_id for reminder in reminders if reminder.agent_id not in agents}
    statement = select(Agent).where(col(Agent.user_id).in_(user_ids), Agent.kind == "guide")
    guides = {agent.user_id: agent for agent in session.exec(statement)}
    return {reminder.id: agents.get(reminder.agent_id) or guides[reminder.user_id] for reminder in reminders}


def _deliver_reminder(session: DatabaseSession, reminder: Reminder, agent: Agent) -> None:
    is_late = session.current_time - reminder.fire_at > LATE_THRESHOLD
    title = (LATE_TITLE if is_late else ON_TIME_TITLE).format(get_user(session, reminder.user_id).language)
    model_text = f"This reminder was shown to the user. It is not a request to you: {reminder.text}"
    append_message(session, agent, "tool", f"{title}: {reminder.text}", model_text=model_text)
    create_notification(
        session,
        reminder.user_id,
        "reminder",
        title=title,
        body=reminder.text,
        agent_id=agent.id,
        occurrence_id=f"{reminder.id}:{int(reminder.fire_at.timestamp())}",
    )
    reminder.last_fired_at = reminder.fire_at


def _find_next_fire_time(session: DatabaseSession, reminder: Reminder) -> datetime | None:
    if reminder.rrule is None or reminder.starts_at is None:
        return None
    schedule = Schedule(reminder.rrule, reminder.starts_at, get_user(session, reminder.user_id).timezone)
    return schedule.find_next_occurrence(session.current_time)


def _fire_batch(session: DatabaseSession) -> None:
    reminders = lock_due_records(session, Reminder, col(Reminder.due_at), BATCH_SIZE)
    agents = _load_agents(session, reminders)
    for reminder in reminders:
        # An edit that a device sends again can restore an occurrence that was already delivered.
        if reminder.last_fired_at is None or reminder.fire_at > reminder.last_fired_at:
            _deliver_reminder(session, reminder, agents[reminder.id])
        # No field timestamp is set, so an offline edit made before this firing still applies.
        if next_fire_time := _find_next_fire_time(session, reminder):
            reminder.fire_at, reminder.state = next_fire_time, "scheduled"
        else:
            reminder.state = "fired"
        update_due_time(reminder)
        save_record(session, reminder)


async def fire_due_reminders(database: Database) -> None:
    while await database.run_query(has_due_records, col(Reminder.due_at)):
        await database.run_transaction(_fire_batch)
