from uuid import UUID

from fastapi import APIRouter

from deskmates.core.pagination import Page, PageQuery, RecordPage, list_records
from deskmates.core.resources import DatabaseDependency
from deskmates.tasks import service
from deskmates.tasks.models import Task
from deskmates.tasks.schemas import TaskCreate, TaskPublic, TaskUpdate
from deskmates.users.sessions import CurrentUserId

router = APIRouter(prefix="/tasks", tags=["tasks"])


@router.get("", response_model=Page[TaskPublic])
async def list_tasks(
    database: DatabaseDependency, user_id: CurrentUserId, page: PageQuery
) -> RecordPage[Task]:
    return await database.run_query(list_records, Task, user_id, page)


@router.post("", response_model=TaskPublic, status_code=201)
async def create_task(database: DatabaseDependency, user_id: CurrentUserId, payload: TaskCreate) -> Task:
    return await database.run_transaction(service.create_task, user_id, payload)


@router.patch("/{task_id}", response_model=TaskPublic)
async def update_task(
    database: DatabaseDependency, user_id: CurrentUserId, task_id: UUID, patch: TaskUpdate
) -> Task:
    return await database.run_transaction(service.update_task, user_id, task_id, patch)


@router.delete("/{task_id}", status_code=204)
async def delete_task(database: DatabaseDependency, user_id: CurrentUserId, task_id: UUID) -> None:
    await database.run_transaction(service.delete_task, user_id, task_id)
