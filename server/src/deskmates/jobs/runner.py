"""Claims due jobs and runs their handlers."""

from collections import Counter
from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select

from deskmates.agents.models import Agent
from deskmates.agents.service import IS_AGENT_ACTIVE
from deskmates.core.background import PeriodicTask, TaskSet
from deskmates.core.database import DatabaseSession
from deskmates.core.errors import DeskmatesError, convert_exception
from deskmates.core.leases import LEASE_RENEWAL_INTERVAL_SECONDS, LeaseLostError, acquire_lease
from deskmates.core.resources import Resources
from deskmates.jobs.handlers import JobHandler
from deskmates.jobs.models import Job, JobType
from deskmates.jobs.service import JOB_CANCELLED, JOB_QUEUED, fail_job, mark_job_running, schedule_job
from deskmates.users.attempts import Attempt
from deskmates.users.lease_holder import LeaseHolder
from deskmates.users.records import find_record

DISPATCH_INTERVAL_SECONDS = 2


class JobInterruptedError(DeskmatesError):
    code = "job_interrupted"


def _list_due_jobs(session: DatabaseSession, capacity_by_type: dict[JobType, int]) -> list[tuple[UUID, UUID]]:
    """List `(user_id, job_id)` pairs. The jobs of a read-only agent wait until it is active again."""
    statement = (
        select(Job.user_id, Job.id)
        .outerjoin(Agent, col(Job.agent_id) == Agent.id)
        .where(Job.state == "queued", col(Job.due_at) <= session.current_time)
        .where(col(Job.agent_id).is_(None) | IS_AGENT_ACTIVE)
        .order_by(col(Job.due_at))
    )
    return [
        row
        for job_type, capacity in capacity_by_type.items()
        for row in session.exec(statement.where(Job.type == job_type).limit(capacity))
    ]


def _claim_job(session: DatabaseSession, user_id: UUID, job_id: UUID) -> Job | None:
    job = find_record(session, Job, user_id, job_id)
    if job is None or job.due_at is None or job.due_at > session.current_time:
        return None
    acquire_lease(session, job)
    mark_job_running(session, job)
    return job


class JobRunner:
    def __init__(self, resources: Resources, handlers: Sequence[JobHandler]) -> None:
        self._resources = resources
        self._handlers = {handler.job_type: handler for handler in handlers}
        self._running_counts: Counter[JobType] = Counter()
        self._tasks = TaskSet()
        self._leases = LeaseHolder(resources.database, Job, self._recover_job)
        self.periodic_tasks = [
            PeriodicTask(self._leases.maintain_leases, LEASE_RENEWAL_INTERVAL_SECONDS),
            PeriodicTask(self._dispatch_jobs, DISPATCH_INTERVAL_SECONDS, wake_signal=JOB_QUEUED),
        ]

    async def __aenter__(self) -> None:
        self._resources.signals.add_listener(JOB_CANCELLED, self._leases.cancel_task)
        await self._leases.recover_after_restart()

    async def __aexit__(self, *_exception_info: object) -> None:
        await self._leases.stop_work(self._tasks, self._resources.settings.shutdown_grace_seconds)

    async def _dispatch_jobs(self) -> None:
        database = self._resources.database
        capacity_by_type = {
            job_type: handler.max_concurrency - self._running_counts[job_type]
            for job_type, handler in self._handlers.items()
        }
        for user_id, job_id in await database.run_query(_list_due_jobs, capacity_by_type):
            if job := await database.run_transaction(_claim_job, user_id, job_id):
                self._running_counts[job.type] += 1
                self._tasks.start_task(self._run_job(job))

    async def _run_job(self, job: Job) -> None:
        attempt = Attempt(job, self._resources.database)
        with self._leases.hold_lease(job):
            try:
                await self._handlers[job.type].run(attempt)
            except LeaseLostError:
                raise
            except Exception as exception:
                await attempt.run_transaction(fail_job, convert_exception(exception))
            finally:
                self._running_counts[job.type] -= 1
                self._resources.signals.send_signal(JOB_QUEUED, "")

    def _recover_job(self, session: DatabaseSession, job: Job) -> None:
        job.interruption_count += 1
        if job.interruption_count <= self._handlers[job.type].max_interruption_count:
            schedule_job(session, job, session.current_time)
        else:
            fail_job(session, job, JobInterruptedError(f"The server stopped during attempt={job.attempt}"))
