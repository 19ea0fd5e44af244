import asyncio
from uuid import UUID

from fastapi import APIRouter
from limits import RateLimitItemPerMinute

from deskmates.core.pagination import Page, PageQuery, RecordPage, list_records
from deskmates.core.resources import DatabaseDependency, ResourcesDependency
from deskmates.routines import runs, service
from deskmates.routines.models import Routine
from deskmates.routines.schemas import (
    RoutineCreate,
    RoutinePublic,
    RoutineUpdate,
    SchedulePreview,
    SchedulePreviewRequest,
)
from deskmates.users.sessions import CurrentUserId

PREVIEWS_PER_USER = RateLimitItemPerMinute(120, namespace="schedule_preview_per_user")
RUNS_PER_USER = RateLimitItemPerMinute(30, namespace="routine_run_per_user")

router = APIRouter(prefix="/routines", tags=["routines"])


@router.get("", response_model=Page[RoutinePublic])
async def list_routines(
    database: DatabaseDependency, user_id: CurrentUserId, page: PageQuery
) -> RecordPage[Routine]:
    return await database.run_query(list_records, Routine, user_id, page)


@router.post("", response_model=RoutinePublic, status_code=201)
async def create_routine(
    database: DatabaseDependency, user_id: CurrentUserId, payload: RoutineCreate
) -> Routine:
    return await database.run_transaction(service.create_routine, user_id, payload)


@router.post("/preview")
async def preview_schedule(
    resources: ResourcesDependency, user_id: CurrentUserId, request: SchedulePreviewRequest
) -> SchedulePreview:
    """List the rule's occurrences from `startsAt` on, past or future."""
    await resources.rate_limiter.enforce_limit(PREVIEWS_PER_USER, str(user_id))
    return await asyncio.to_thread(service.preview_schedule, request)


@router.patch("/{routine_id}", response_model=RoutinePublic)
async def update_routine(
    database: DatabaseDependency, user_id: CurrentUserId, routine_id: UUID, patch: RoutineUpdate
) -> Routine:
    return await database.run_transaction(service.update_routine, user_id, routine_id, patch)


@router.delete("/{routine_id}", status_code=204)
async def delete_routine(database: DatabaseDependency, user_id: CurrentUserId, routine_id: UUID) -> None:
    await database.run_transaction(service.delete_routine, user_id, routine_id)


@router.post("/{routine_id}/run", response_model=RoutinePublic)
async def run_routine(resources: ResourcesDependency, user_id: CurrentUserId, routine_id: UUID) -> Routine:
    """Run the routine now, unless it is running. Its schedule is unchanged."""
    await resources.rate_limiter.enforce_limit(RUNS_PER_USER, str(user_id))
    return await runs.start_requested_run(resources, user_id, routine_id)
