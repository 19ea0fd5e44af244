"""The summary of a user's day that a pulse receives."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import Any

from sqlalchemy import ColumnElement
from sqlmodel import col, or_, select

from deskmates.core.database import DatabaseSession
from deskmates.core.timezones import format_local_time
from deskmates.jobs.models import Job
from deskmates.reminders.models import UPCOMING_STATES, Reminder
from deskmates.routines.models import Routine
from deskmates.tasks.models import Task
from deskmates.turns.models import Approval
from deskmates.users.records import OwnedT

MAX_SECTION_LENGTH = 25
# Long enough for an evening pulse to cover all of the next day.
LOOKAHEAD = timedelta(hours=36)
JOB_LOOKBACK = timedelta(hours=24)

DigestSections = dict[str, list[dict[str, Any]]]


def build_digest(session: DatabaseSession, routine: Routine, calendar: DigestSections) -> DigestSections:
    """Return the sections that have entries, each with its `MAX_SECTION_LENGTH` most urgent ones."""

    def list_rows(
        model: type[OwnedT], order: ColumnElement[Any], *conditions: ColumnElement[bool]
    ) -> Sequence[OwnedT]:
        statement = select(model).where(model.user_id == routine.user_id, *conditions)
        return session.exec(statement.order_by(order).limit(MAX_SECTION_LENGTH)).all()

    def format_time(instant: datetime | None) -> str | None:
        return format_local_time(instant, routine.timezone) if instant else None

    tasks = list_rows(Task, col(Task.due).asc().nulls_last(), ~col(Task.done))
    reminders = list_rows(
        Reminder,
        col(Reminder.fire_at).asc(),
        col(Reminder.state).in_(UPCOMING_STATES),
        col(Reminder.fire_at) <= session.current_time + LOOKAHEAD,
    )
    jobs = list_rows(
        Job,
        col(Job.updated_at).desc(),
        or_(col(Job.ended_at).is_(None), col(Job.ended_at) > session.current_time - JOB_LOOKBACK),
    )
    approvals = list_rows(Approval, col(Approval.expires_at).asc(), col(Approval.state) == "pending")
    sections: DigestSections = {
        "open_tasks": [{"title": task.title, "due": format_time(task.due)} for task in tasks],
        "upcoming_reminders": [
            {"title": reminder.text, "due": format_time(reminder.fire_at)} for reminder in reminders
        ],
        "jobs": [{"title": job.title, "state": job.state, "summary": job.summary} for job in jobs],
        "pending_approvals": [
            {"title": approval.tool_name, "expires": format_time(approval.expires_at)}
            for approval in approvals
        ],
    }
    return {name: entries for name, entries in (calendar | sections).items() if entries}
