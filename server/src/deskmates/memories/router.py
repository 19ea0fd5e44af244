from uuid import UUID

from fastapi import APIRouter

from deskmates.core.pagination import Page, PageQuery, RecordPage, list_records
from deskmates.core.resources import DatabaseDependency
from deskmates.memories import service
from deskmates.memories.models import Memory
from deskmates.memories.schemas import MemoryCreate, MemoryPublic, MemoryUpdate
from deskmates.users.sessions import CurrentUserId

router = APIRouter(prefix="/memories", tags=["memories"])


@router.get("", response_model=Page[MemoryPublic])
async def list_memories(
    database: DatabaseDependency, user_id: CurrentUserId, page: PageQuery
) -> RecordPage[Memory]:
    return await database.run_query(list_records, Memory, user_id, page)


@router.post("", response_model=MemoryPublic, status_code=201)
async def create_memory(
    database: DatabaseDependency, user_id: CurrentUserId, payload: MemoryCreate
) -> Memory:
    return await database.run_transaction(service.create_memory, user_id, payload)


@router.patch("/{memory_id}", response_model=MemoryPublic)
async def update_memory(
    database: DatabaseDependency, user_id: CurrentUserId, memory_id: UUID, patch: MemoryUpdate
) -> Memory:
    return await database.run_transaction(service.update_memory, user_id, memory_id, patch)


@router.delete("/{memory_id}", status_code=204)
async def delete_memory(database: DatabaseDependency, user_id: CurrentUserId, memory_id: UUID) -> None:
    await database.run_transaction(service.delete_memory, user_id, memory_id)
