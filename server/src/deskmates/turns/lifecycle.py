"""State changes of a turn: claim, end and recovery."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, select

from deskmates.agents.models import Agent
from deskmates.agents.service import AgentDeleting
from deskmates.core.database import DatabaseSession
from deskmates.core.errors import DeskmatesError
from deskmates.core.leases import acquire_lease
from deskmates.core.localization import LocalizedText
from deskmates.core.metrics import ENDED_TURNS
from deskmates.core.signals import Signal
from deskmates.messages.models import Message
from deskmates.messages.schemas import MessagePublic
from deskmates.messages.service import ThreadClearing, set_thread_preview
from deskmates.tools.errors import OutcomeUnknownError, ToolError, ToolInterruptedError
from deskmates.turns.models import Turn
from deskmates.turns.restrictions import apply_thread_restrictions
from deskmates.turns.schemas import MessageDoneEvent, MessageFailedEvent
from deskmates.turns.transcript import (
    append_turn_message,
    discard_unfinished_reply,
    find_decided_approval,
    list_turn_messages,
    store_call_failure,
)
from deskmates.users.records import find_record, get_record, save_record
from deskmates.users.service import get_user

# The key is the agent's id.
TURN_QUEUED = Signal("turn_queued", is_local=True)
TURN_CANCELLED = Signal("turn_cancelled")

MAX_AUTOMATIC_ATTEMPT_COUNT = 3

FAILURE_PREVIEW = LocalizedText(
    en="Couldn’t finish the reply", es="No se pudo terminar la respuesta", zh="未能完成回复"
)

_SELECT_NEXT_TURN = (
    select(Turn)
    .filter_by(agent_id=bindparam("agent_id"), state="queued")
    .order_by(col(Turn.sequence))
    .limit(1)
)


class TurnInterruptedError(DeskmatesError):
    code = "turn_interrupted"


@dataclass(frozen=True)
class TurnEnded:
    """Passed to hooks with the final message, which they may complete. A retried turn ends again."""

    turn: Turn
    message: Message


def list_agents_with_queued_turns(session: DatabaseSession) -> Sequence[UUID]:
    statement = (
        select(Turn.agent_id).join(Agent).where(Turn.state == "queued", col(Agent.active_turn_id).is_(None))
    )
    return session.exec(statement.distinct()).all()


def list_turns_to_cancel(session: DatabaseSession) -> Sequence[UUID]:
    return session.exec(select(Turn.id).where(Turn.state == "running", Turn.is_cancel_requested)).all()


def _find_next_turn(session: DatabaseSession, agent_id: UUID) -> Turn | None:
    return session.scalar(_SELECT_NEXT_TURN, {"agent_id": agent_id})


def _start_turn(session: DatabaseSession, agent: Agent, turn: Turn) -> None:
    turn.state = "running"
    acquire_lease(session, turn)
    apply_thread_restrictions(agent, turn)
    agent.active_turn_id = turn.id
    save_record(session, agent)


def claim_next_turn(session: DatabaseSession, agent_id: UUID) -> Turn | None:
    """Start the agent's oldest queued turn, unless one is running."""
    user_id = session.exec(select(Agent.user_id).where(Agent.id == agent_id)).first()
    agent = find_record(session, Agent, user_id, agent_id) if user_id else None
    if agent is None or agent.active_turn_id is not None:
        return None
    if turn := _find_next_turn(session, agent_id):
        _start_turn(session, agent, turn)
    return turn


def claim_after_enqueue(session: DatabaseSession, new_turn: Turn) -> Turn | None:
    """Like `claim_next_turn`, in the transaction that queued `new_turn`."""
    agent = get_record(session, Agent, new_turn.user_id, new_turn.agent_id)
    # Either the thread starts now, or the end of its running turn sends the signal.
    session.discard_signal(TURN_QUEUED, agent.id)
    if agent.active_turn_id is not None:
        return None
    # A flush here would write the turn, the agent and the user twice.
    with session.no_autoflush:
        turn = _find_next_turn(session, agent.id) or new_turn
    _start_turn(session, agent, turn)
    return turn


def _release_thread(session: DatabaseSession, turn: Turn, agent: Agent) -> None:
    turn.lease_expires_at = None
    if agent.active_turn_id == turn.id:
        agent.active_turn_id = None
        save_record(session, agent)
    if _find_next_turn(session, agent.id):
        session.send_signal(TURN_QUEUED, agent.id)


def _interrupt_running_calls(session: DatabaseSession, turn: Turn) -> None:
    for message in list_turn_messages(session, turn):
        if message.tool_call and message.tool_call["status"] == "running":
            error: ToolError
            if message.tool_effect == "external":
                error = OutcomeUnknownError(
                    "The call was interrupted and may have been sent; do not repeat it"
                )
            else:
                error = ToolInterruptedError("The call was interrupted before it returned a result")
            store_call_failure(session, turn, message.id, error, "interrupted")


def _cancel_unstarted_approved_call(session: DatabaseSession, turn: Turn) -> None:
    approval = find_decided_approval(session, turn)
    if approval and approval.state == "approved" and approval.result_message_id is None:
        approval.outcome = "cancelled"
        save_record(session, approval)


def end_turn(
    session: DatabaseSession,
    turn: Turn,
    /,
    outcome: Literal["done", "cancelled"] | DeskmatesError,
    text: str = "",
    **column_values: Any,
) -> None:
    """Store the turn's final message, publish its outcome and release the thread."""
    agent = get_record(session, Agent, turn.user_id, turn.agent_id)
    if outcome != "done":
        _interrupt_running_calls(session, turn)
        _cancel_unstarted_approved_call(session, turn)
    if isinstance(outcome, DeskmatesError):
        turn.state = "failed"
        column_values |= {"status": "failed", "error": outcome.to_response().model_dump()}
    else:
        turn.state = outcome
    message = append_turn_message(
        session, turn, "agent", text, stopped=outcome == "cancelled", **column_values
    )
    if turn.state == "failed":
        set_thread_preview(session, agent, FAILURE_PREVIEW.format(get_user(session, turn.user_id).language))
    _release_thread(session, turn, agent)
    ENDED_TURNS.labels(turn.origin, turn.state).inc()
    session.run_hooks(TurnEnded(turn, message))
    session.publish_event(turn.user_id, _build_outcome_event(turn, MessagePublic.model_validate(message)))


def _build_outcome_event(turn: Turn, message: MessagePublic) -> MessageDoneEvent | MessageFailedEvent:
    if message.error:
        return MessageFailedEvent(
            agent_id=turn.agent_id, turn_id=turn.id, error=message.error, message=message
        )
    return MessageDoneEvent(agent_id=turn.agent_id, turn_id=turn.id, message=message)


def recover_turn(session: DatabaseSession, turn: Turn) -> None:
    """Restart an abandoned turn that has called no tool; fail any other, so that the user decides."""
    has_called_tools = any(message.tool_call for message in list_turn_messages(session, turn))
    if turn.is_cancel_requested:
        end_turn(session, turn, "cancelled")
    elif has_called_tools or turn.attempt >= MAX_AUTOMATIC_ATTEMPT_COUNT:
        end_turn(session, turn, TurnInterruptedError(f"The server stopped during attempt={turn.attempt}"))
    else:
        discard_unfinished_reply(session, turn)
        turn.state = "queued"
        _release_thread(session, turn, get_record(session, Agent, turn.user_id, turn.agent_id))


def cancel_agent_turns(session: DatabaseSession, change: AgentDeleting | ThreadClearing) -> None:
    statement = select(Turn).where(
        Turn.agent_id == change.agent.id, col(Turn.state).in_(("queued", "running"))
    )
    # A hook of one turn may end others, so each is read after the previous one has ended.
    while turn := session.exec(statement.limit(1)).first():
        end_turn(session, turn, "cancelled")
        session.send_signal(TURN_CANCELLED, turn.id)
