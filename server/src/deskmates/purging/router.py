from uuid import UUID

from fastapi import APIRouter

from deskmates.agents.models import Agent
from deskmates.agents.schemas import AgentPublic
from deskmates.core.resources import DatabaseDependency
from deskmates.messages import service as messages_service
from deskmates.purging.threads import purge_agent, purge_thread
from deskmates.users.sessions import CurrentUserId

router = APIRouter(prefix="/agents/{agent_id}")


@router.delete("", status_code=204, tags=["agents"])
async def delete_agent(database: DatabaseDependency, user_id: CurrentUserId, agent_id: UUID) -> None:
    await purge_agent(database, user_id, agent_id)


@router.delete("/messages", response_model=AgentPublic, tags=["messages"])
async def clear_thread(database: DatabaseDependency, user_id: CurrentUserId, agent_id: UUID) -> Agent:
    """Delete the thread's messages and approvals, and stop its turns. Other records stay."""
    agent = await database.run_transaction(messages_service.clear_thread, user_id, agent_id)
    await purge_thread(database, agent)
    return agent
