"""Creation and listing of monitors and browse jobs."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlmodel import col, select

from deskmates.browsing.browse.steps import BrowseInput
from deskmates.browsing.errors import BrowseLimitError, MonitorLimitError
from deskmates.browsing.models import Monitor, MonitorInput
from deskmates.browsing.reports import summarize_text
from deskmates.browsing.sites import get_host
from deskmates.core.database import DatabaseSession
from deskmates.jobs.models import Job, JobType
from deskmates.jobs.service import enqueue_job, schedule_job
from deskmates.users.service import get_user

MAX_MONITOR_COUNT = 20
MAX_BROWSE_JOB_COUNT = 2


def list_unfinished_jobs(session: DatabaseSession, user_id: UUID, job_type: JobType) -> Sequence[Job]:
    # Locks the user in a write transaction, so that concurrent calls cannot exceed a limit.
    get_user(session, user_id)
    statement = select(Job).filter_by(user_id=user_id, type=job_type, ended_at=None)
    return session.exec(statement.order_by(col(Job.created_at))).all()


def _change_interval(session: DatabaseSession, job: Job, job_input: MonitorInput) -> None:
    """Store the interval, and bring forward a check that is due more than one interval from now."""
    job.input = job_input.model_dump()
    latest_due_at = session.current_time + timedelta(minutes=job_input.interval_minutes)
    if job.due_at is not None and job.due_at > latest_due_at:
        schedule_job(session, job, latest_due_at)


def create_monitor(session: DatabaseSession, user_id: UUID, agent_id: UUID, job_input: MonitorInput) -> Job:
    """Queue the first check. A repeated request only changes the interval of the existing monitor."""
    jobs = list_unfinished_jobs(session, user_id, "monitor")
    identity = (agent_id, job_input.url, job_input.condition)
    for job in jobs:
        if (job.agent_id, job.input["url"], job.input["condition"]) == identity:
            _change_interval(session, job, job_input)
            return job
    if len(jobs) >= MAX_MONITOR_COUNT:
        raise MonitorLimitError(f"The user has MAX_MONITOR_COUNT={MAX_MONITOR_COUNT} monitors; stop one")
    title = summarize_text(f"{get_host(job_input.url)}: {job_input.condition}")
    job = enqueue_job(session, user_id, "monitor", agent_id=agent_id, title=title, job_input=job_input)
    session.add(Monitor(id=job.id, user_id=user_id, created_at=session.current_time))
    return job


def create_browse_job(session: DatabaseSession, user_id: UUID, agent_id: UUID, job_input: BrowseInput) -> Job:
    """Queue the job, unless the agent has an identical one that has not ended."""
    jobs = list_unfinished_jobs(session, user_id, "browse")
    for job in jobs:
        if job.agent_id == agent_id and job.input == job_input.model_dump():
            return job
    if len(jobs) >= MAX_BROWSE_JOB_COUNT:
        raise BrowseLimitError(f"The user has MAX_BROWSE_JOB_COUNT={MAX_BROWSE_JOB_COUNT} unfinished jobs")
    title = summarize_text(f"{get_host(job_input.url)}: {job_input.goal}")
    return enqueue_job(session, user_id, "browse", agent_id=agent_id, title=title, job_input=job_input)
