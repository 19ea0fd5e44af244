from uuid import UUID

from fastapi import APIRouter

from deskmates.agents import service
from deskmates.agents.models import Agent
from deskmates.agents.schemas import AgentCreate, AgentPublic, AgentUpdate
from deskmates.core.pagination import Page, PageQuery, RecordPage, list_records
from deskmates.core.resources import DatabaseDependency
from deskmates.users.records import get_record
from deskmates.users.sessions import CurrentUserId

router = APIRouter(prefix="/agents", tags=["agents"])


@router.get("", response_model=Page[AgentPublic])
async def list_agents(
    database: DatabaseDependency, user_id: CurrentUserId, page: PageQuery
) -> RecordPage[Agent]:
    return await database.run_query(list_records, Agent, user_id, page)


@router.post("", response_model=AgentPublic, status_code=201)
async def create_agent(database: DatabaseDependency, user_id: CurrentUserId, payload: AgentCreate) -> Agent:
    return await database.run_transaction(service.create_agent, user_id, payload)


@router.get("/{agent_id}", response_model=AgentPublic)
async def get_agent(database: DatabaseDependency, user_id: CurrentUserId, agent_id: UUID) -> Agent:
    return await database.run_query(get_record, Agent, user_id, agent_id)


@router.patch("/{agent_id}", response_model=AgentPublic)
async def update_agent(
    database: DatabaseDependency, user_id: CurrentUserId, agent_id: UUID, patch: AgentUpdate
) -> Agent:
    return await database.run_transaction(service.update_agent, user_id, agent_id, patch)
