"""The agents that a turn may hand work to."""

from collections.abc import Sequence

import orjson

from deskmates.agents.models import Agent
from deskmates.agents.service import list_counted_agents
from deskmates.core.database import DatabaseSession
from deskmates.handoffs.errors import (
    HandoffCycleError,
    HandoffTargetAmbiguousError,
    HandoffTargetNotFoundError,
    HandoffTooDeepError,
)
from deskmates.tools.types import TurnContext, is_text_agent
from deskmates.users.service import get_user

MAX_DEPTH = 3
PURPOSE_LENGTH = 100


def _list_active_agents(session: DatabaseSession, context: TurnContext) -> Sequence[Agent]:
    return [agent for agent in list_counted_agents(session, context.user_id) if not agent.is_read_only]


def describe_targets(session: DatabaseSession, context: TurnContext) -> str | None:
    """List the user's other agents for the system prompt."""
    if not is_text_agent(context) or get_user(session, context.user_id).agent_limit == 1:
        return None
    targets = [
        {"name": agent.name, "kind": agent.kind, "purpose": agent.instructions[:PURPOSE_LENGTH]}
        for agent in _list_active_agents(session, context)
        if agent.id != context.agent_id
    ]
    return f"Agents that create_handoff can ask: {orjson.dumps(targets).decode()}" if targets else None


def resolve_target(session: DatabaseSession, context: TurnContext, agent_name: str) -> Agent:
    """Return the agent called `agent_name`, or raise if this turn may not hand work to it."""
    chain_ids = {*context.handoff_chain, context.agent_id}
    agents = _list_active_agents(session, context)
    named_agents = [agent for agent in agents if agent.name.casefold() == agent_name.casefold()]
    targets = [agent for agent in named_agents if agent.id not in chain_ids]
    if not named_agents:
        available_names = [agent.name for agent in agents if agent.id not in chain_ids]
        raise HandoffTargetNotFoundError(
            f"No active agent has agent_name={agent_name!r}; available: {available_names}"
        )
    if not targets:
        raise HandoffCycleError(
            f"Handoff rejected as a cycle: agent_name={agent_name!r} is already in the chain"
        )
    if len(chain_ids) > MAX_DEPTH:
        raise HandoffTooDeepError(f"Handoff rejected: depth={len(chain_ids)} exceeds the maximum {MAX_DEPTH}")
    if len(targets) > 1:
        raise HandoffTargetAmbiguousError(f"{len(targets)} agents have agent_name={agent_name!r}")
    return targets[0]
