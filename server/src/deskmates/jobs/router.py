from uuid import UUID

from fastapi import APIRouter

from deskmates.core.pagination import Page, PageQuery, RecordPage, list_records
from deskmates.core.resources import DatabaseDependency
from deskmates.jobs import service
from deskmates.jobs.models import Job
from deskmates.jobs.schemas import JobPublic
from deskmates.users.records import get_record
from deskmates.users.sessions import CurrentUserId

router = APIRouter(prefix="/jobs", tags=["jobs"])


@router.get("", response_model=Page[JobPublic])
async def list_jobs(database: DatabaseDependency, user_id: CurrentUserId, page: PageQuery) -> RecordPage[Job]:
    return await database.run_query(list_records, Job, user_id, page)


@router.get("/{job_id}", response_model=JobPublic)
async def get_job(database: DatabaseDependency, user_id: CurrentUserId, job_id: UUID) -> Job:
    return await database.run_query(get_record, Job, user_id, job_id)


@router.post("/{job_id}/cancel", response_model=JobPublic)
async def cancel_job(database: DatabaseDependency, user_id: CurrentUserId, job_id: UUID) -> Job:
    return await database.run_transaction(service.cancel_job, user_id, job_id)
