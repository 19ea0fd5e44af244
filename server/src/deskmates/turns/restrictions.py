"""Restrictions that a message puts on the first turn that reads it."""

from deskmates.agents.models import Agent
from deskmates.turns.models import Turn


def require_confirmation_in_next_turn(agent: Agent) -> None:
    """Demand approvals, whatever the agent's switch, until a turn has read the thread's latest message."""
    agent.confirmation_required_sequence = agent.last_sequence


def apply_thread_restrictions(agent: Agent, turn: Turn) -> None:
    """Pass the restrictions to a starting `turn`. One queued before their message does not lift them."""
    if agent.confirmation_required_sequence is not None:
        turn.requires_confirmation = True
        if turn.sequence > agent.confirmation_required_sequence:
            agent.confirmation_required_sequence = None
    if agent.untrusted_content_sequence is not None:
        turn.has_untrusted_content = True
        if turn.sequence > agent.untrusted_content_sequence:
            agent.untrusted_content_sequence = None
