from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from pydantic import BaseModel
from sqlmodel import col, select

from deskmates.agents.service import AgentDeleting
from deskmates.core.database import DatabaseSession
from deskmates.core.errors import DeskmatesError
from deskmates.core.localization import LocalizedText
from deskmates.core.metrics import ENDED_JOBS
from deskmates.core.signals import Signal
from deskmates.jobs.models import Job, JobState, JobType
from deskmates.jobs.schemas import JobPublic, JobUpdateEvent
from deskmates.users.records import get_record, save_record

JOB_QUEUED = Signal("job_queued")
JOB_CANCELLED = Signal("job_cancelled")
JOB_ENDED = Signal("job_ended")

AWAITING_APPROVAL_SUMMARY = LocalizedText(
    en="Waiting for your approval", es="Esperando tu aprobación", zh="等待你的批准"
)


@dataclass(frozen=True)
class JobEnded:
    """Passed to hooks exactly once for each job, whether it succeeded, failed or was cancelled."""

    job: Job


def save_job(session: DatabaseSession, job: Job) -> None:
    save_record(session, job)
    session.publish_event(job.user_id, JobUpdateEvent(job=JobPublic.model_validate(job)))


def enqueue_job(
    session: DatabaseSession,
    user_id: UUID,
    job_type: JobType,
    *,
    agent_id: UUID | None,
    title: str,
    job_input: BaseModel,
    job_id: UUID | None = None,
) -> Job:
    job = Job(
        id=job_id or uuid4(),
        user_id=user_id,
        agent_id=agent_id,
        type=job_type,
        title=title,
        input=job_input.model_dump(mode="json"),
        created_at=session.current_time,
    )
    schedule_job(session, job, session.current_time)
    session.flush()
    return job


def schedule_job(session: DatabaseSession, job: Job, due_at: datetime) -> None:
    """Queue `job` to run at `due_at`. A recurring job ends each run with this."""
    job.state = "queued"
    job.due_at = due_at
    job.lease_expires_at = None
    save_job(session, job)
    session.send_signal(JOB_QUEUED)


def mark_job_running(session: DatabaseSession, job: Job) -> None:
    job.state = "running"
    job.due_at = None
    job.started_at = session.current_time
    save_job(session, job)


def _end_job(session: DatabaseSession, job: Job, state: JobState) -> None:
    job.state = state
    job.ended_at = session.current_time
    job.due_at = None
    job.lease_expires_at = None
    save_job(session, job)
    ENDED_JOBS.labels(job.type, state).inc()
    session.run_hooks(JobEnded(job))
    session.send_signal(JOB_ENDED, job.id)


def complete_job(
    session: DatabaseSession, job: Job, result: dict[str, Any], summary: str | None = None
) -> None:
    if job.ended_at is None:
        job.result = result
        job.summary = summary
        _end_job(session, job, "succeeded")


def fail_job(session: DatabaseSession, job: Job, error: DeskmatesError) -> None:
    if job.ended_at is None:
        job.error = str(error)
        job.error_code = error.code
        _end_job(session, job, "failed")


def cancel_job(session: DatabaseSession, user_id: UUID, job_id: UUID) -> Job:
    """Cancel a queued or running job. An ended job is returned unchanged."""
    job = get_record(session, Job, user_id, job_id)
    if job.ended_at is None:
        _end_job(session, job, "cancelled")
        session.send_signal(JOB_CANCELLED, job.id)
    return job


def cancel_agent_jobs(session: DatabaseSession, change: AgentDeleting) -> None:
    statement = select(Job).where(Job.agent_id == change.agent.id, col(Job.ended_at).is_(None))
    for job in session.exec(statement).all():
        cancel_job(session, job.user_id, job.id)
