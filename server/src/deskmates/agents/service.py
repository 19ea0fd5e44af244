from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlmodel import col, select

from deskmates.agents.models import Agent
from deskmates.agents.schemas import AgentCreate, AgentUpdate
from deskmates.core.database import DatabaseSession
from deskmates.core.errors import DeskmatesError
from deskmates.core.localization import LocalizedText
from deskmates.users.edits import find_created_record
from deskmates.users.limits import check_record_limit
from deskmates.users.models import Tier, User
from deskmates.users.records import delete_record, get_record, save_record
from deskmates.users.service import LanguageChanged, allocate_revision, get_user

GUIDE_NAME = LocalizedText(en="Guide", es="Guía", zh="向导")
GUIDE_EDITABLE_FIELDS = {"tts_voice"}

# The SQL form of `not Agent.is_read_only`.
IS_AGENT_ACTIVE = ~col(Agent.archived) & ~col(Agent.over_limit)


class AgentLimitReachedError(DeskmatesError):
    code = "agent_limit_reached"
    status_code = 403


class AgentReadOnlyError(DeskmatesError):
    code = "agent_read_only"
    status_code = 403


class GuideProtectedError(DeskmatesError):
    code = "guide_protected"
    status_code = 403


@dataclass(frozen=True)
class AgentDeleting:
    """Passed to hooks before foreign keys remove the agent's rows."""

    agent: Agent


def get_active_agent(session: DatabaseSession, user_id: UUID, agent_id: UUID) -> Agent:
    agent = get_record(session, Agent, user_id, agent_id)
    if agent.is_read_only:
        raise AgentReadOnlyError(
            f"agent_id={agent_id} is read-only: archived={agent.archived}, over_limit={agent.over_limit}"
        )
    return agent


def list_counted_agents(session: DatabaseSession, user_id: UUID) -> Sequence[Agent]:
    """List the agents that count toward the tier's limit, oldest first."""
    statement = select(Agent).where(Agent.user_id == user_id, Agent.kind != "guide", ~col(Agent.archived))
    return session.exec(statement.order_by(col(Agent.created_at), col(Agent.id))).all()


def _check_agent_limit(session: DatabaseSession, user_id: UUID) -> None:
    user = get_user(session, user_id)
    if len(list_counted_agents(session, user_id)) >= user.agent_limit:
        raise AgentLimitReachedError(f"tier={user.tier} allows agent_limit={user.agent_limit}")


def _apply_agent_limit(session: DatabaseSession, user_id: UUID) -> None:
    """Keep the oldest agents active, up to the limit, and make the rest read-only."""
    agent_limit = get_user(session, user_id).agent_limit
    for index, agent in enumerate(list_counted_agents(session, user_id)):
        is_over_limit = index >= agent_limit
        if agent.over_limit != is_over_limit:
            agent.over_limit = is_over_limit
            save_record(session, agent)


def set_user_tier(session: DatabaseSession, user_id: UUID, tier: Tier) -> None:
    get_user(session, user_id).tier = tier
    allocate_revision(session, user_id)
    _apply_agent_limit(session, user_id)


def create_guide_agent(session: DatabaseSession, user: User) -> None:
    name = GUIDE_NAME.format(user.language)
    save_record(
        session, Agent(user_id=user.id, name=name, kind="guide", icon="🧭", created_at=session.current_time)
    )


def translate_guide_name(session: DatabaseSession, change: LanguageChanged) -> None:
    guide = session.exec(select(Agent).where(Agent.user_id == change.user.id, Agent.kind == "guide")).one()
    guide.name = GUIDE_NAME.format(change.user.language)
    save_record(session, guide)


def create_agent(session: DatabaseSession, user_id: UUID, payload: AgentCreate) -> Agent:
    if existing_agent := find_created_record(session, Agent, user_id, payload.id):
        return existing_agent
    _check_agent_limit(session, user_id)
    check_record_limit(session, Agent, user_id)
    agent = Agent(user_id=user_id, created_at=session.current_time, **payload.model_dump(by_alias=False))
    save_record(session, agent)
    return agent


def update_agent(session: DatabaseSession, user_id: UUID, agent_id: UUID, patch: AgentUpdate) -> Agent:
    agent = get_record(session, Agent, user_id, agent_id)
    changes = {name: value for name, value in patch.get_changes().items() if getattr(agent, name) != value}
    if agent.kind == "guide" and (protected_fields := changes.keys() - GUIDE_EDITABLE_FIELDS):
        raise GuideProtectedError(f"The guide agent's fields {sorted(protected_fields)} cannot be changed")
    if changes.get("archived") is False:
        _check_agent_limit(session, user_id)
    agent.sqlmodel_update(changes)
    save_record(session, agent)
    if "archived" in changes:
        _apply_agent_limit(session, user_id)
    return agent


def prepare_agent_deletion(session: DatabaseSession, agent: Agent) -> None:
    """End the agent's turns, jobs, approvals and routines."""
    if agent.kind == "guide":
        raise GuideProtectedError("The guide agent cannot be deleted")
    session.run_hooks(AgentDeleting(agent))
    session.flush()


def delete_agent(session: DatabaseSession, agent: Agent) -> None:
    prepare_agent_deletion(session, agent)
    delete_record(session, agent)
    _apply_agent_limit(session, agent.user_id)
