"""The interface between the job runner and a feature."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass

from deskmates.jobs.models import Job, JobType
from deskmates.users.attempts import Attempt


@dataclass(frozen=True, kw_only=True)
class JobHandler:
    job_type: JobType
    # Ends with a transaction that calls `complete_job` or `schedule_job`. An exception fails the job.
    run: Callable[[Attempt[Job]], Awaitable[None]]
    # The number of jobs of this type that one process runs at once.
    max_concurrency: int
    # How often the job may start again after its process stopped. Zero fails it at the first interruption.
    max_interruption_count: int = 0
