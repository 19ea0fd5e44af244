from uuid import UUID

from fastapi import APIRouter

from deskmates.agents.models import Agent
from deskmates.agents.schemas import AgentPublic
from deskmates.core.pagination import Page, PageQuery, RecordPage
from deskmates.core.resources import DatabaseDependency
from deskmates.messages import service
from deskmates.messages.models import Message
from deskmates.messages.schemas import MessagePublic, ReadMarkerUpdate
from deskmates.users.sessions import CurrentUserId

router = APIRouter(prefix="/agents/{agent_id}", tags=["messages"])


@router.get("/messages", response_model=Page[MessagePublic])
async def list_messages(
    database: DatabaseDependency, user_id: CurrentUserId, agent_id: UUID, page: PageQuery
) -> RecordPage[Message]:
    """List messages newest first. The cursor is the decimal `sequence` below which to read."""
    return await database.run_query(service.list_messages, user_id, agent_id, page)


@router.post("/read", response_model=AgentPublic)
async def mark_thread_read(
    database: DatabaseDependency, user_id: CurrentUserId, agent_id: UUID, marker: ReadMarkerUpdate
) -> Agent:
    return await database.run_transaction(service.mark_thread_read, user_id, agent_id, marker.sequence)
